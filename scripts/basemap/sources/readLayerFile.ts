import type { Position } from '@ptarmigan/domain/geo/geometry';
import { parseJsonObject, readJsonFile } from '@ptarmigan/server/imports/readJson';
import * as v from 'valibot';

import type { FeatureKind, SourceFeature } from './layers';
import { roundCorners } from './roundCorners';

const MIN_ZOOMS = {
  glacier: 3,
  majorRiver: 4,
  highway: 4,
  river: 6,
  majorRoad: 6,
  railway: 6,
  localRoad: 9,
  airstrip: 9,
  seaplaneBase: 9,
} satisfies Partial<Record<FeatureKind, number>>;
const ROAD_KINDS = new Map<string, 'highway' | 'majorRoad'>([
  ['highway', 'highway'],
  ['major', 'majorRoad'],
]);
/** Natural Earth's rank of the Colville, the Kobuk and every larger river. */
const MAX_MAJOR_RIVER_RANK = 8;
/** OurAirports' types at which no aeroplane lands. */
const OMITTED_AIRPORT_TYPES = ['closed', 'heliport', 'balloonport'];
const GENERIC_RIVER_TERM = /\b(river|creek|fork|slough|channel|pass|outlet|stream|brook|\w+\.)$/i;

const DEGREES_MESSAGE =
  'expected WGS84 longitude and latitude. Convert the file with ogr2ogr -t_srs EPSG:4326';

const positionSchema = v.pipe(
  v.tuple([v.number(), v.number()]),
  v.check(([lon, lat]) => Math.abs(lon) <= 360 && Math.abs(lat) <= 90, DEGREES_MESSAGE),
);
const lineSchema = v.array(positionSchema);

/** A feature whose geometry is of `type`, of its Multi type, or null. Yields a list of parts. */
function parseParts<Part>(
  feature: unknown,
  type: string,
  partSchema: v.GenericSchema<unknown, Part>,
  location: string,
): Part[] {
  const geometrySchema = v.variant('type', [
    v.object({
      type: v.literal(type),
      coordinates: v.pipe(
        partSchema,
        v.transform((part) => [part]),
      ),
    }),
    v.object({ type: v.literal(`Multi${type}`), coordinates: v.array(partSchema) }),
  ]);
  const featureSchema = v.object({ geometry: v.nullable(geometrySchema) });
  return parseJsonObject(feature, featureSchema, location).geometry?.coordinates ?? [];
}

const collectionSchema = v.object({
  features: v.array(v.looseObject({ properties: v.nullish(v.unknown(), {}) })),
});
const keywordSchema = v.nullish(v.pipe(v.unknown(), v.toString(), v.trim(), v.toLowerCase()), '');
const propertiesSchema = v.object({
  name: v.nullish(v.pipe(v.unknown(), v.toString(), v.trim()), ''),
  class: keywordSchema,
  type: keywordSchema,
  scalerank: v.nullish(v.pipe(v.unknown(), v.toNumber()), Infinity),
});

interface InputFeature {
  feature: unknown;
  properties: v.InferOutput<typeof propertiesSchema>;
  /** For error messages, for example `roads.geojson, feature 3`. */
  location: string;
  maxZoom: number;
}

type LayerFeature = Omit<SourceFeature, 'minZoom'> & { kind: keyof typeof MIN_ZOOMS };

function parseLines({ feature, location }: InputFeature): Position[][] {
  return parseParts(feature, 'LineString', lineSchema, location);
}

function convertRoad(input: InputFeature): LayerFeature {
  return {
    kind: ROAD_KINDS.get(input.properties.class) ?? 'localRoad',
    name: input.properties.name,
    geometry: { type: 'MultiLineString', coordinates: parseLines(input) },
  };
}

function convertRailway(input: InputFeature): LayerFeature {
  return { kind: 'railway', geometry: { type: 'MultiLineString', coordinates: parseLines(input) } };
}

function convertRiver(input: InputFeature): LayerFeature {
  const { name, scalerank } = input.properties;
  const coordinates = parseLines(input).map((line) => roundCorners(line, input.maxZoom));
  const isMajor = input.properties.class === 'major' || scalerank <= MAX_MAJOR_RIVER_RANK;
  return {
    kind: isMajor ? 'majorRiver' : 'river',
    // Natural Earth leaves "River" out of its names.
    name: name === '' || GENERIC_RIVER_TERM.test(name) ? name : `${name} River`,
    geometry: { type: 'MultiLineString', coordinates },
  };
}

function convertGlacier({ feature, location, maxZoom }: InputFeature): LayerFeature {
  const coordinates = parseParts(feature, 'Polygon', v.array(lineSchema), location).map((polygon) =>
    polygon.map((ring) => roundCorners(ring, maxZoom)),
  );
  return { kind: 'glacier', geometry: { type: 'MultiPolygon', coordinates } };
}

function convertAirstrip({ feature, properties, location }: InputFeature): LayerFeature | null {
  if (OMITTED_AIRPORT_TYPES.includes(properties.type)) return null;
  const coordinates = parseParts(feature, 'Point', positionSchema, location);
  return {
    kind: properties.type === 'seaplane_base' ? 'seaplaneBase' : 'airstrip',
    geometry: { type: 'MultiPoint', coordinates },
  };
}

const CONVERTERS = {
  roads: convertRoad,
  railways: convertRailway,
  rivers: convertRiver,
  glaciers: convertGlacier,
  airstrips: convertAirstrip,
};

type LayerName = keyof typeof CONVERTERS;

export const LAYER_NAMES = Object.keys(CONVERTERS) as LayerName[];

/** Reads a GeoJSON FeatureCollection, for tiles up to `maxZoom`. */
export async function readLayerFile(
  filePath: string,
  layerName: LayerName,
  maxZoom: number,
): Promise<SourceFeature[]> {
  const { features } = parseJsonObject(await readJsonFile(filePath), collectionSchema, filePath);
  return features.flatMap((feature, index) => {
    const location = `${filePath}, feature ${index + 1}`;
    const properties = parseJsonObject(feature.properties, propertiesSchema, location);
    const converted = CONVERTERS[layerName]({ feature, properties, location, maxZoom });
    return converted ? [{ ...converted, minZoom: MIN_ZOOMS[converted.kind] }] : [];
  });
}
