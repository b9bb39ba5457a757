import type { Geometry } from 'geojson';
import GeoJSONVT, { type RawFeature } from 'geojson-vt';

import { METATILE_POINTS, METATILE_ZOOM_OFFSET, type Metatile } from '../metatiles';

const UNITS_PER_POINT = 16;
// Hides the edges that clipping adds, and takes in the symbols that compete with one at the edge.
const BUFFER_POINTS = 16;

export type FeatureKind =
  | 'sea'
  | 'lake'
  | 'riverArea'
  // Not drawn: it only carries a name.
  | 'riverBank'
  | 'glacier'
  | 'majorRiver'
  | 'river'
  | 'highway'
  | 'majorRoad'
  | 'localRoad'
  | 'railway'
  | 'airstrip'
  | 'seaplaneBase';

interface FeatureProperties {
  kind: FeatureKind;
  minZoom: number;
  maxZoom?: number;
  name?: string;
}

export interface SourceFeature extends FeatureProperties {
  geometry: Geometry;
}

export interface MetatileFeature extends FeatureProperties {
  /** Rings, lines or points, as alternating x and y in points from the metatile's corner. */
  parts: Float32Array[];
}

function convertParts(feature: RawFeature): Float32Array[] {
  const parts = 'geometry' in feature ? [feature.geometry].flat() : [[feature.x, feature.y]];
  return parts.map((part) => new Float32Array(part).map((value) => value / UNITS_PER_POINT));
}

/** Returns a function that clips and simplifies `features` for a metatile. */
export function indexFeatures(
  features: SourceFeature[],
  maxZoom: number,
): (metatile: Metatile) => MetatileFeature[] {
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry, ...properties }) => ({
        type: 'Feature',
        geometry,
        properties,
      })),
    },
    {
      maxZoom: maxZoom - METATILE_ZOOM_OFFSET,
      indexMaxZoom: 0,
      extent: METATILE_POINTS * UNITS_PER_POINT,
      buffer: BUFFER_POINTS * UNITS_PER_POINT,
    },
  );
  return ({ zoom, column, row }) =>
    (index.getTileRaw(zoom - METATILE_ZOOM_OFFSET, column, row)?.features ?? []).flatMap(
      (feature) => {
        const properties = feature.tags as unknown as FeatureProperties;
        const isShown = properties.minZoom <= zoom && zoom <= (properties.maxZoom ?? maxZoom);
        return isShown ? [{ ...properties, parts: convertParts(feature) }] : [];
      },
    );
}
