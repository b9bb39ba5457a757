import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';
import { formatCoordinate } from '@ptarmigan/domain/geo/formatCoordinate';
import { findRegion, getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import type { Place, RegArea, RegEntry } from '@ptarmigan/domain/regulations/regulation';
import { formatPlaceKind, formatPlaceName, getPlaceKey } from '@ptarmigan/domain/search/placeNames';
import type { SearchResult } from '@ptarmigan/domain/search/search';
import type { PlaceMatch } from '@ptarmigan/domain/search/searchPlaces';

import {
  capitalizeText,
  formatRegulatoryYear,
  HUNT_RESIDENCY_LABELS,
} from '@/components/regulations/huntText';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

interface ResultRow {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

interface RowContext {
  areas: RegArea[];
  today: CalendarDate;
  results: SearchResult[];
}

const PLACE_ICONS = new Map<string, IconName>([
  ['community', 'home-group'],
  ['ppl', 'home-group'],
  ['stream', 'waves'],
  ['lake', 'waves'],
  ['bay', 'waves'],
  ['summit', 'image-filter-hdr'],
  ['range', 'image-filter-hdr'],
  ['ridge', 'image-filter-hdr'],
]);

function joinDetails(details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

function describeUnit(area: RegArea, { areas }: RowContext): ResultRow {
  const subunitIds = getChildAreas(areas, area.id).map(({ id }) => id);
  return {
    title: area.name,
    detail: joinDetails([subunitIds.join(', '), findRegion(areas, area.packageId)?.name]),
    icon: 'map-outline',
    tone: 'teal',
  };
}

/** Whether another result has the same code, subunit and residency as `entry`. */
function isHuntAmbiguous(entry: RegEntry, results: SearchResult[]): boolean {
  return results.some((result) => {
    if (result.type !== 'hunt' || result.entry === entry) return false;
    const { huntCode, areaId, residency } = result.entry;
    return huntCode === entry.huntCode && areaId === entry.areaId && residency === entry.residency;
  });
}

function describeHunt(entry: RegEntry, { today, results }: RowContext): ResultRow {
  const year = getRegulatoryYear(entry.effectiveFrom);
  return {
    title: `${entry.huntCode} · ${capitalizeText(entry.species)}`,
    detail: joinDetails([
      `Unit ${entry.areaId}`,
      HUNT_RESIDENCY_LABELS[entry.residency],
      year !== getRegulatoryYear(today) && formatRegulatoryYear(year),
      isHuntAmbiguous(entry, results) && (entry.areaDescription ?? entry.seasonText),
    ]),
    icon: 'target',
    tone: 'amber',
  };
}

/** Whether another result has the same name, kind and subunit as `place`. */
function isPlaceAmbiguous(place: Place, results: SearchResult[]): boolean {
  return results.some((result) => {
    if (result.type !== 'place' || result.place === place) return false;
    const { name, kind, areaId } = result.place;
    return name === place.name && kind === place.kind && areaId === place.areaId;
  });
}

function describePlace({ place, altName }: PlaceMatch, { results }: RowContext): ResultRow {
  const name = formatPlaceName(place.name);
  return {
    title: altName === null ? name : `${name} (${formatPlaceName(altName)})`,
    detail: joinDetails([
      formatPlaceKind(place.kind),
      place.areaId === null ? 'Outside the units' : `Unit ${place.areaId}`,
      isPlaceAmbiguous(place, results) && formatCoordinate(place, 2),
    ]),
    icon: PLACE_ICONS.get(place.kind) ?? 'map-marker-outline',
    tone: 'blue',
  };
}

export function describeResult(result: SearchResult, context: RowContext): ResultRow {
  switch (result.type) {
    case 'unit':
      return describeUnit(result.area, context);
    case 'hunt':
      return describeHunt(result.entry, context);
    case 'place':
      return describePlace(result, context);
  }
}

export function getResultKey(result: SearchResult): string {
  switch (result.type) {
    case 'unit':
      return result.area.id;
    case 'hunt':
      return result.entry.id;
    case 'place':
      return getPlaceKey(result.place);
  }
}
