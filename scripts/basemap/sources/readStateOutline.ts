import { createRequire } from 'node:module';

import type { MultiPolygon } from '@ptarmigan/domain/geo/geometry';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const ALASKA_FIPS_CODE = '02';

/** The Census Bureau's generalized outline of Alaska. */
export function readStateOutline(): MultiPolygon {
  const atlas = createRequire(import.meta.url)('us-atlas/states-10m.json') as Topology<{
    states: GeometryCollection;
  }>;
  const states = feature(atlas, atlas.objects.states).features;
  return states.find(({ id }) => id === ALASKA_FIPS_CODE)?.geometry as MultiPolygon;
}
