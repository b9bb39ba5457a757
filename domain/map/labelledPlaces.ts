import CheapRuler from 'cheap-ruler';

import type { BoundingBox } from '../geo/boundingBox';
import type { Coordinate, Position } from '../geo/geometry';
import type { Place } from '../regulations/regulation';
import { unwrapLongitude } from './camera';
import { MAIN_TOWNS } from './mainTowns';

export type PlaceLabelKind = 'community' | 'peak' | 'water' | 'landform';

/** By the gazetteer's feature class. Ranges are named in the tiles, and districts not at all. */
const LABEL_KINDS = new Map<string, PlaceLabelKind>([
  ['community', 'community'],
  ['summit', 'peak'],
  ...['stream', 'lake', 'reservoir', 'glacier', 'bay', 'channel', 'gut', 'falls'].map(
    (kind) => [kind, 'water'] as const,
  ),
  ...['gap', 'ridge', 'valley', 'island', 'cape', 'flat'].map(
    (kind) => [kind, 'landform'] as const,
  ),
]);

/** A gazetteer ranks nothing. Only a list this short is taken for a choice of landmarks. */
const MAX_LANDMARK_COUNT = 500;
const BANDS_PER_DEGREE = 4;

export interface LabelledPlace extends Coordinate {
  name: string;
  kind: PlaceLabelKind;
}

export interface LabelledPlaces {
  /** Most important first. */
  mainTowns: LabelledPlace[];
  /** The communities, and the other features too if they are few. */
  overviewPlaces: LabelledPlace[];
  /** Every labelled place, in bands of latitude, so that a view reads only a few of them. */
  placesByBand: Map<number, LabelledPlace[]>;
}

function getBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

function indexPlaces(places: Place[]): LabelledPlaces {
  const communities: LabelledPlace[] = [];
  const features: LabelledPlace[] = [];
  const placesByBand = new Map<number, LabelledPlace[]>();
  for (const { name, kind: featureClass, lat, lon } of places) {
    const kind = LABEL_KINDS.get(featureClass);
    if (!kind) continue;
    const place = { name, kind, lat, lon };
    (kind === 'community' ? communities : features).push(place);
    const band = placesByBand.get(getBand(lat));
    if (band) band.push(place);
    else placesByBand.set(getBand(lat), [place]);
  }
  return {
    mainTowns: MAIN_TOWNS.flatMap((town) => communities.filter(({ name }) => name === town.name)),
    overviewPlaces:
      features.length > MAX_LANDMARK_COUNT ? communities : communities.concat(features),
    placesByBand,
  };
}

const indexCache = new WeakMap<Place[], LabelledPlaces>();

/** Those of `places` that the map can name, indexed on first use. */
export function getLabelledPlaces(places: Place[]): LabelledPlaces {
  const index = indexCache.get(places) ?? indexPlaces(places);
  indexCache.set(places, index);
  return index;
}

/** `box` is in unwrapped longitudes. */
export function filterPlacesInBox(places: LabelledPlace[], box: BoundingBox): LabelledPlace[] {
  const { west, south, east, north } = box;
  return places.filter(({ lat, lon }) => {
    const unwrappedLon = lon > 0 ? lon - 360 : lon;
    return unwrappedLon >= west && unwrappedLon <= east && lat >= south && lat <= north;
  });
}

export function listPlacesInBox(
  { placesByBand }: LabelledPlaces,
  box: BoundingBox,
): LabelledPlace[] {
  const firstBand = getBand(box.south);
  return Array.from({ length: getBand(box.north) - firstBand + 1 }, (_, index) =>
    filterPlacesInBox(placesByBand.get(firstBand + index) ?? [], box),
  ).flat();
}

export interface NearestPlace {
  place: LabelledPlace;
  distanceMeters: number;
  /** From the place to the coordinate, clockwise from true north. */
  bearingDegrees: number;
}

export function findNearestPlace(
  places: LabelledPlaces,
  { lat, lon }: Coordinate,
  maxMeters: number,
): NearestPlace | null {
  const ruler = new CheapRuler(lat, 'meters');
  const position: Position = [unwrapLongitude(lon), lat];
  const [west, south, east, north] = ruler.bufferPoint(position, maxMeters);
  const [nearest] = listPlacesInBox(places, { west, south, east, north })
    .map((place) => ({
      place,
      distanceMeters: ruler.distance([place.lon, place.lat], position),
      bearingDegrees: ruler.bearing([place.lon, place.lat], position),
    }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
  return nearest && nearest.distanceMeters <= maxMeters ? nearest : null;
}
