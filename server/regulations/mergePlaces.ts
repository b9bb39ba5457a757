import { createPlanarRuler } from '@ptarmigan/domain/geo/planarRuler';
import { formatPlaceName, getKindRank, listNameWords } from '@ptarmigan/domain/search/placeNames';
import { appendToGroup } from '@ptarmigan/domain/search/wordIndex';

import type { RowContent } from './replaceRows';
import type { places } from './tables';

type PlaceContent = RowContent<typeof places>;

/** One row of a places file. */
export interface PlaceRecord {
  place: PlaceContent;
  filePath: string;
  /** 0 if the file gives none. */
  population: number;
}

interface MergedRecord extends PlaceRecord {
  /** The highest rank in ADMINISTRATIVE_NAMES that a duplicate had, or 0. */
  administrativeRank: number;
}

const FEATURE_KIND_RANK = 2;
// A town's point may be its post office in one file, and the centre of its limits in another.
const MAX_TOWN_OFFSET_METERS = 25_000;
const MAX_FEATURE_OFFSET_METERS = 1000;

/** The federal gazetteer lists a town again under these names, which show that it is a main one. */
const ADMINISTRATIVE_NAMES = [
  { pattern: /^(?:City|City and Borough|Municipality) of (.+)$/, rank: 2 },
  { pattern: /^(.+) (?:Census Designated Place|Alaska Native Village Statistical Area)$/, rank: 1 },
];

function isTown(place: PlaceContent): boolean {
  return getKindRank(place) < FEATURE_KIND_RANK;
}

/** Equal for "St. Mary's" and "Saint Marys". */
function createNameKey(name: string): string {
  return listNameWords(formatPlaceName(name.replace(' (historical)', ''))).join('');
}

function isWithinDistance(
  first: PlaceContent,
  { lat, lon }: PlaceContent,
  meters: number,
): boolean {
  return (
    createPlanarRuler(first).measureToBox({ west: lon, east: lon, south: lat, north: lat }) <=
    meters
  );
}

function compareProminence(left: MergedRecord, right: MergedRecord): number {
  return (
    getKindRank(left.place) - getKindRank(right.place) ||
    right.population - left.population ||
    right.administrativeRank - left.administrativeRank ||
    Math.sign(right.place.altNames.length) - Math.sign(left.place.altNames.length)
  );
}

/**
 * Lists each place once, with the other names of its duplicates. Communities come first, the most
 * prominent before the rest: packages keep this order, and carry no other measure of size.
 */
export function mergePlaces(records: PlaceRecord[]): PlaceContent[] {
  const mergedRecords: MergedRecord[] = [];
  const recordsByName = new Map<string, MergedRecord[]>();
  // A community goes first, so that it absorbs its other records.
  const sortedRecords = [...records].sort(
    (left, right) => getKindRank(left.place) - getKindRank(right.place),
  );

  for (const { place, filePath, population } of sortedRecords) {
    const form = ADMINISTRATIVE_NAMES.find(({ pattern }) => pattern.test(place.name));
    const name = form ? place.name.replace(form.pattern, '$1') : place.name;
    const original = recordsByName
      .get(createNameKey(name))
      ?.find((other) =>
        form || isTown(place)
          ? isTown(other.place) && isWithinDistance(other.place, place, MAX_TOWN_OFFSET_METERS)
          : other.filePath !== filePath &&
            other.place.kind === place.kind &&
            isWithinDistance(other.place, place, MAX_FEATURE_OFFSET_METERS),
      );

    if (original) {
      original.place.altNames = [...new Set([...original.place.altNames, ...place.altNames])];
      original.population = Math.max(original.population, population);
      original.administrativeRank = Math.max(original.administrativeRank, form?.rank ?? 0);
    } else {
      const record = { place: { ...place }, filePath, population, administrativeRank: 0 };
      mergedRecords.push(record);
      for (const knownName of [place.name, ...place.altNames]) {
        appendToGroup(recordsByName, createNameKey(knownName), record);
      }
    }
  }
  return mergedRecords.sort(compareProminence).map(({ place }) => place);
}
