import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { computeBoundingBox, type BoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import type { Polygon, Position } from '@ptarmigan/domain/geo/geometry';
import { numberTextSchema } from '@ptarmigan/domain/schemas';
import { shiftLongitude } from '@ptarmigan/server/regulations/parseGeometry';
import { parse } from 'csv-parse/sync';
import { Delaunay } from 'd3-delaunay';
import polygonClipping from 'polygon-clipping';
import * as v from 'valibot';

import { readStateOutline } from '../../../scripts/basemap/sources/readStateOutline';

export const SAMPLE_PLACES_PATH = fileURLToPath(new URL('places.csv', import.meta.url));

/** `area` is model-labelled. `import places` ignores it; the outlines are generated from it. */
const samplePlaceSchema = v.object({
  area: v.string(),
  name: v.string(),
  lat: numberTextSchema,
  lon: numberTextSchema,
});
type SamplePlace = v.InferOutput<typeof samplePlaceSchema>;

const LABELS_BY_REGION = {
  1: ['1', '2', '3', '4', '5'],
  2: ['6', '7', '8', '14C', '15'],
  3: ['12', '19', '20', '21', '24', '25', '26B', '26C'],
  4: ['9', '10', '11', '13', '14A', '14B', '16', '17'],
  5: ['18', '22', '23', '26A'],
};

/** Longitudes are kept near this one, so the Aleutians run on past -180. The importer wraps them. */
const CENTER_LONGITUDE = -155;
/** The length of a degree of longitude relative to one of latitude, at 60° N. */
const LONGITUDE_SCALE = 0.5;
/** The atlas's coast is coarse, so land is added around each place: about 3 km in radius. */
const PLACE_RADIUS_DEGREES = 0.03;
const DISC_VERTEX_COUNT = 10;

/** The places that have an `area`. The others are only names for the map and for search. */
export function readSamplePlaces(): SamplePlace[] {
  const rows = parse(readFileSync(SAMPLE_PLACES_PATH), { columns: true });
  return v.parse(v.array(samplePlaceSchema), rows).filter(({ area }) => area !== '');
}

function getPosition({ lon, lat }: SamplePlace): Position {
  return [shiftLongitude(lon, CENTER_LONGITUDE), lat];
}

function readAlaskaPolygons(): Polygon[] {
  return readStateOutline().coordinates.map((polygon) =>
    polygon.map((ring) => ring.map(([lon, lat]) => [shiftLongitude(lon, CENTER_LONGITUDE), lat])),
  );
}

function createDisc([lon, lat]: Position): Polygon {
  const ring = Array.from({ length: DISC_VERTEX_COUNT }, (_, index): Position => {
    const angle = (2 * Math.PI * index) / DISC_VERTEX_COUNT;
    return [
      lon + (PLACE_RADIUS_DEGREES / LONGITUDE_SCALE) * Math.cos(angle),
      lat + PLACE_RADIUS_DEGREES * Math.sin(angle),
    ];
  });
  return [ring];
}

/** For each position, the polygon of the points that are nearest to it. */
function createVoronoiCells(positions: Position[]): Polygon[] {
  const points = positions.map(([lon, lat]): Position => [lon * LONGITUDE_SCALE, lat]);
  const voronoi = Delaunay.from(points).voronoi([-180, 0, 0, 90]);
  return positions.map((_, index) => [
    voronoi.cellPolygon(index).map(([x, y]): Position => [x / LONGITUDE_SCALE, y]),
  ]);
}

function doBoxesOverlap(left: BoundingBox, right: BoundingBox): boolean {
  return (
    left.west <= right.east &&
    right.west <= left.east &&
    left.south <= right.north &&
    right.south <= left.north
  );
}

function clipToLand(cells: Polygon[], land: Polygon[]): Polygon[] {
  const box = computeBoundingBox(cells.flat(2));
  const nearbyLand = land.filter((polygon) =>
    doBoxesOverlap(box, computeBoundingBox(polygon.flat())),
  );
  return polygonClipping.intersection(cells, nearbyLand);
}

function findRegionId(areaId: string): string | undefined {
  const unit = String(parseInt(areaId, 10));
  return Object.entries(LABELS_BY_REGION).find(
    ([, labels]) => labels.includes(areaId) || labels.includes(unit),
  )?.[0];
}

/** Each subunit is the land that is nearer to one of its places than to any other place. */
export function buildSampleAreasGeoJson(): string {
  const places = readSamplePlaces();
  const positions = places.map(getPosition);
  const cells = createVoronoiCells(positions);
  const land = [...readAlaskaPolygons(), ...positions.map(createDisc)];

  const features = [...new Set(places.map(({ area }) => area))].map((areaId) => {
    const names = places.filter(({ area }) => area === areaId).map(({ name }) => name);
    const nameList = new Intl.ListFormat('en-GB').format(names.slice(0, 4));
    const areaCells = cells.filter((_, index) => places[index]?.area === areaId);
    return {
      type: 'Feature',
      properties: {
        Region: findRegionId(areaId),
        SubLabel: areaId,
        Description: `The country around ${nameList}. This sample outline is not the legal boundary.`,
      },
      geometry: { type: 'MultiPolygon', coordinates: clipToLand(areaCells, land) },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}
