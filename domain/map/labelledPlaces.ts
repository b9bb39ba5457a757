import CheapRuler from 'cheap-ruler';

import type { BoundingBox } from '../geo/boundingBox';
import { METERS_PER_MILE } from '../geo/formatDistance';
import type { Coordinate, Position } from '../geo/geometry';
import type { Place } from '../regulations/regulation';
import { formatPlaceName } from '../search/placeNames';
import { unwrapLongitude } from './camera';
import { MAIN_PEAK_NAMES } from './mainPeaks';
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
const PLACE_PRECEDENCE: PlaceLabelKind[][] = [['community'], ['peak', 'water'], ['landform']];
/** On a phone, a cell is about 55 by 40 points: less than a name and its margin. */
const THINNING_COLUMN_COUNT = 7;
const THINNING_ROW_COUNT = 16;
const COMMUNITY_ZOOM = 6;
/** From this zoom, every place may be named. */
const FEATURE_ZOOM = 9;
/** A position is described from places within this distance. */
export const PLACE_RANGE_METERS = 15 * METERS_PER_MILE;

export type NamedPlace = Pick<Place, 'name' | 'kind' | 'lat' | 'lon'>;

export interface LabelledPlace extends Coordinate {
  name: string;
  kind: PlaceLabelKind;
}

export interface LabelledPlaces {
  /** Both are sorted with the most important first. */
  mainTowns: LabelledPlace[];
  mainPeaks: LabelledPlace[];
  /** The communities, and the other features too if they are few. */
  overviewPlaces: LabelledPlace[];
  /** Every labelled place, in bands of latitude, so that a view reads only a few of them. */
  placesByBand: Map<number, LabelledPlace[]>;
}

function getBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

function indexPlaces(places: NamedPlace[]): LabelledPlaces {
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
  const peaksByName = new Map(
    features
      .filter(({ kind }) => kind === 'peak')
      .map((peak) => [formatPlaceName(peak.name), peak]),
  );
  return {
    mainTowns: MAIN_TOWNS.flatMap((town) => communities.filter(({ name }) => name === town.name)),
    mainPeaks: MAIN_PEAK_NAMES.flatMap((name) => peaksByName.get(name) ?? []),
    overviewPlaces:
      features.length > MAX_LANDMARK_COUNT ? communities : communities.concat(features),
    placesByBand,
  };
}

const indexCache = new WeakMap<NamedPlace[], LabelledPlaces>();

/** Those of `places` that the map can name, indexed on first use. */
export function getLabelledPlaces(places: NamedPlace[]): LabelledPlaces {
  const index = indexCache.get(places) ?? indexPlaces(places);
  indexCache.set(places, index);
  return index;
}

/** `box` is in unwrapped longitudes. */
export function filterPlacesInBox(places: LabelledPlace[], box: BoundingBox): LabelledPlace[] {
  const { west, south, east, north } = box;
  const placesInBox: LabelledPlace[] = [];
  const placeCount = places.length;
  // Reads thousands of places per view, on an interpreter, so it avoids iterators and calls.
  for (let index = 0; index < placeCount; index++) {
    const place = places[index];
    if (!place) break;
    const lon = place.lon > 0 ? place.lon - 360 : place.lon;
    if (lon >= west && lon <= east && place.lat >= south && place.lat <= north) {
      placesInBox.push(place);
    }
  }
  return placesInBox;
}

function listPlacesInBox({ placesByBand }: LabelledPlaces, box: BoundingBox): LabelledPlace[] {
  const firstBand = getBand(box.south);
  return Array.from({ length: getBand(box.north) - firstBand + 1 }, (_, index) =>
    filterPlacesInBox(placesByBand.get(firstBand + index) ?? [], box),
  ).flat();
}

/** Keeps the first place in each cell of a grid over `viewBox`, since their names would collide. */
function thinPlaces(places: LabelledPlace[], viewBox: BoundingBox): LabelledPlace[] {
  if (places.length <= (THINNING_COLUMN_COUNT * THINNING_ROW_COUNT) / 2) return places;
  const { west, south, east, north } = viewBox;
  const columnsPerDegree = THINNING_COLUMN_COUNT / (east - west);
  const rowsPerDegree = THINNING_ROW_COUNT / (north - south);
  const isCellTaken: boolean[] = [];
  return places.filter(({ lat, lon }) => {
    const column = ((unwrapLongitude(lon) - west) * columnsPerDegree) | 0;
    const cellIndex = column + THINNING_COLUMN_COUNT * (((lat - south) * rowsPerDegree) | 0);
    const isFirst = !isCellTaken[cellIndex];
    isCellTaken[cellIndex] = true;
    return isFirst;
  });
}

/** The places that `zoom` may name in `viewBox`, most important first. A main one can be listed twice. */
export function listCandidatePlaces(
  places: LabelledPlaces,
  zoom: number,
  viewBox: BoundingBox,
): LabelledPlace[] {
  const mainPlaces = filterPlacesInBox([...places.mainTowns, ...places.mainPeaks], viewBox);
  if (zoom < COMMUNITY_ZOOM) return mainPlaces;
  const visiblePlaces =
    zoom < FEATURE_ZOOM
      ? filterPlacesInBox(places.overviewPlaces, viewBox)
      : listPlacesInBox(places, viewBox);
  const rankedPlaces = PLACE_PRECEDENCE.flatMap((kinds) =>
    visiblePlaces.filter(({ kind }) => kinds.includes(kind)),
  );
  return mainPlaces.concat(thinPlaces(rankedPlaces, viewBox));
}

export interface NearbyPlace {
  place: LabelledPlace;
  distanceMeters: number;
  /** From the place to the coordinate, clockwise from true north. */
  bearingDegrees: number;
}

/** Nearest first. */
export function listNearbyPlaces(
  places: LabelledPlaces,
  { lat, lon }: Coordinate,
  maxMeters: number,
): NearbyPlace[] {
  const ruler = new CheapRuler(lat, 'meters');
  const position: Position = [unwrapLongitude(lon), lat];
  const [west, south, east, north] = ruler.bufferPoint(position, maxMeters);
  return listPlacesInBox(places, { west, south, east, north })
    .map((place) => ({
      place,
      distanceMeters: ruler.distance([place.lon, place.lat], position),
      bearingDegrees: ruler.bearing([place.lon, place.lat], position),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= maxMeters)
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
}
