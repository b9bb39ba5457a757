import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';
import { formatCoordinate } from '@ptarmigan/domain/geo/formatCoordinate';
import {
  findRegion,
  getChildAreas,
  getOtherUnitParts,
  listRegionUnits,
} from '@ptarmigan/domain/regulations/areaTree';
import type { Place, RegArea, RegEntry } from '@ptarmigan/domain/regulations/regulation';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { formatPlaceKind, formatPlaceName, getPlaceKey } from '@ptarmigan/domain/search/placeNames';
import type { SearchResult } from '@ptarmigan/domain/search/search';
import type { PlaceMatch } from '@ptarmigan/domain/search/searchPlaces';

import { formatSpeciesName } from '@/components/finder/finderText';
import {
  capitalizeText,
  describeHuntArea,
  formatRegulatoryYear,
  HUNT_RESIDENCY_LABELS,
} from '@/components/regulations/huntText';
import { SPECIAL_AREA_APPEARANCES } from '@/components/regulations/specialAreaText';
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

type SpeciesResult = Extract<SearchResult, { type: 'species' }>;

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

function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

function formatUnitList(labels: string[]): string {
  return labels.length === 0 ? '' : `${labels.length > 1 ? 'Units' : 'Unit'} ${labels.join(', ')}`;
}

function listAreaDetails(area: RegArea, areas: RegArea[]): (string | undefined)[] {
  if (area.level === 'region') {
    return [`Region ${area.packageId}`, formatUnitList(listRegionUnits(areas, area))];
  }
  const parts = [area, ...getOtherUnitParts(areas, area)];
  const subunitIds = parts.flatMap((part) => getChildAreas(areas, part.id)).map(({ id }) => id);
  const regionNames = parts.map(({ packageId }) => findRegion(areas, packageId)?.name);
  return [subunitIds.sort().join(', '), ...regionNames];
}

function describeArea(area: RegArea, { areas }: RowContext): ResultRow {
  const detail = joinDetails(listAreaDetails(area, areas));
  return { title: area.name, detail, icon: 'map-outline', tone: 'teal' };
}

function describeSpecies({ speciesCode, area }: SpeciesResult): ResultRow {
  const speciesName = formatSpeciesName(speciesCode);
  return {
    title: area ? `${speciesName} in ${area.name}` : `${speciesName} hunts`,
    detail: area?.isLeaf ? 'Seasons and bag limits' : 'Find a hunt by date and permit',
    icon: 'target',
    tone: 'teal',
  };
}

function describeSpecialArea({ name, effect, areaIds }: SpecialArea): ResultRow {
  const { label, icon, tone } = SPECIAL_AREA_APPEARANCES[effect];
  return { title: name, detail: joinDetails([label, formatUnitList(areaIds)]), icon, tone };
}

function describeHunt(entry: RegEntry, { today }: RowContext): ResultRow {
  const year = getRegulatoryYear(entry.effectiveFrom);
  return {
    title: joinDetails([entry.huntCode, capitalizeText(entry.species)]),
    detail: joinDetails([
      `Unit ${entry.areaId}`,
      HUNT_RESIDENCY_LABELS[entry.residency],
      year !== getRegulatoryYear(today) && formatRegulatoryYear(year),
      (entry.areaDescription !== null || entry.zones.length > 0) && describeHuntArea(entry),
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
    case 'area':
      return describeArea(result.area, context);
    case 'species':
      return describeSpecies(result);
    case 'specialArea':
      return describeSpecialArea(result.specialArea);
    case 'hunt':
      return describeHunt(result.entry, context);
    case 'place':
      return describePlace(result, context);
  }
}

export function getResultKey(result: SearchResult): string {
  switch (result.type) {
    case 'area':
      return result.area.id;
    case 'species':
      return `${result.speciesCode}|${result.area?.id}`;
    case 'specialArea':
      return result.specialArea.id;
    case 'hunt':
      return result.entry.id;
    case 'place':
      return `${getPlaceKey(result.place)}|${result.place.areaId}`;
  }
}
