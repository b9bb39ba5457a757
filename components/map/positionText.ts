import type { AreaSummary, UncertainResolution } from '@ptarmigan/domain/geo/areaResolution';
import { formatRange } from '@ptarmigan/domain/geo/formatDistance';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { NearbyPlace } from '@ptarmigan/domain/map/labelledPlaces';
import type { NearbySpecialArea, PositionStatus } from '@ptarmigan/domain/map/positionStatus';
import { formatPlaceName } from '@ptarmigan/domain/search/placeNames';

import { describeSpecialAreaEffect } from '@/components/regulations/specialAreaText';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const MAX_LISTED_CANDIDATE_COUNT = 3;

/** A bare number could be read as a distance. */
function formatAreaId({ id }: AreaSummary): string {
  return /^\d+$/.test(id) ? `Unit\u00a0${id}` : id;
}

function describeUncertainty({ reason, candidates }: UncertainResolution): string[] {
  const ids = candidates.map(({ area }) => formatAreaId(area));
  const listedIds = ids.length > MAX_LISTED_CANDIDATE_COUNT ? [ids[0], 'a unit nearby'] : ids;
  const choices = listedIds.join(' or ');
  if (reason === 'lowAccuracy') return [`Probably in ${choices}`, 'GPS is too weak to be sure'];

  return [
    ids.length > 1 ? `In ${choices}` : `At the edge of ${choices}`,
    candidates.every(({ isFromOutline }) => isFromOutline)
      ? 'the exact line is not on this phone'
      : 'too close to tell which side',
  ];
}

function describeArea({ resolution, neighbour }: PositionStatus): string[] {
  if (resolution.status === 'unavailable') return ['Cannot tell which unit'];
  if (resolution.status === 'outside') return ['Not in a hunting unit'];
  if (resolution.status === 'uncertain') return describeUncertainty(resolution);
  if (!neighbour) return [`In ${formatAreaId(resolution.area)}`];
  const range = `${neighbour.isFromOutline ? 'about ' : ''}${formatRange(neighbour.distanceMeters)}`;
  return [`In ${formatAreaId(resolution.area)}`, `${range} from ${formatAreaId(neighbour.area)}`];
}

/** Example: `In 20B · 60 yd from 20F · GPS ±5 yd`. */
export function describePosition(status: PositionStatus, { accuracyMeters }: LocationFix): string {
  return [...describeArea(status), `GPS\u00a0±${formatRange(accuracyMeters)}`].join(' · ');
}

/** Example: `430 yd from Denali National Park · Closed to hunting`. */
export function describeNearbySpecialArea({
  specialArea,
  relation,
  distanceMeters,
}: NearbySpecialArea): string {
  const subject = `${specialArea.name} · ${describeSpecialAreaEffect(specialArea)}`;
  if (relation === 'near') return `${formatRange(distanceMeters)} from ${subject}`;
  return relation === 'inside' ? `In ${subject}` : `May be in ${subject}`;
}

/** Example: `1.2 mi NE of Tangle Lakes`. */
export function describeNearestPlace({
  place,
  distanceMeters,
  bearingDegrees,
}: NearbyPlace): string {
  const direction = COMPASS_POINTS.at(Math.round((bearingDegrees * COMPASS_POINTS.length) / 360));
  return `${formatRange(distanceMeters)} ${direction} of ${formatPlaceName(place.name)}`;
}
