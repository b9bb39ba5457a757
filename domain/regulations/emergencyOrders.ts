import { millisecondsInMinute } from 'date-fns/constants';

import { getAlaskaDayStart } from '../dates/alaskaDayStart';
import { getAlaskaDate } from '../dates/alaskaTime';
import { addDays } from '../dates/calendarDate';
import { getUnitNumber } from './areaTree';
import { STATEWIDE_AREA, type EmergencyOrder } from './regulation';

/** In an order, 12:01 AM means the start of a day, and 11:59 PM its last millisecond. */
export function snapToDayBoundary(instant: Date): Date {
  const date = getAlaskaDate(instant);
  const dayStart = getAlaskaDayStart(date).getTime();
  const nextDayStart = getAlaskaDayStart(addDays(date, 1)).getTime();
  if (instant.getTime() === dayStart + millisecondsInMinute) return new Date(dayStart);
  if (instant.getTime() === nextDayStart - millisecondsInMinute) return new Date(nextDayStart - 1);
  return instant;
}

/** Like `snapToDayBoundary`, but a closure keeps every minute that its wording gives it. */
export function snapEmergencyOrderTime(
  instant: Date,
  boundary: 'start' | 'end',
  action: EmergencyOrder['action'],
): Date {
  const snapped = snapToDayBoundary(instant);
  const isShortened = boundary === 'start' ? snapped > instant : snapped < instant;
  return action === 'closure' && isShortened ? instant : snapped;
}

/** An order's day ends at 23:59:59.999, which is the next day to the minute. */
export function roundUpToMinute(timestamp: string): Date {
  return new Date(Math.ceil(Date.parse(timestamp) / millisecondsInMinute) * millisecondsInMinute);
}

export function hasEmergencyOrderStarted({ startsAt }: EmergencyOrder, instant: Date): boolean {
  return Date.parse(startsAt) <= instant.getTime();
}

export function hasEmergencyOrderEnded({ endsAt }: EmergencyOrder, instant: Date): boolean {
  return endsAt !== null && Date.parse(endsAt) <= instant.getTime();
}

/** An order is in force from `startsAt`, inclusive, to `endsAt`, exclusive. */
export function isEmergencyOrderInForce(emergencyOrder: EmergencyOrder, instant: Date): boolean {
  return (
    hasEmergencyOrderStarted(emergencyOrder, instant) &&
    !hasEmergencyOrderEnded(emergencyOrder, instant)
  );
}

export function compareEmergencyOrderStarts(left: EmergencyOrder, right: EmergencyOrder): number {
  return Date.parse(left.startsAt) - Date.parse(right.startsAt);
}

/** The orders that are in force or still to come, by start time. */
export function getUnexpiredEmergencyOrders(
  emergencyOrders: EmergencyOrder[],
  now: Date,
): EmergencyOrder[] {
  return emergencyOrders
    .filter((emergencyOrder) => !hasEmergencyOrderEnded(emergencyOrder, now))
    .sort(compareEmergencyOrderStarts);
}

/** Whether the order names the leaf area `areaId`, its unit, the whole state, or no area at all. */
export function doesEmergencyOrderReachArea({ areas }: EmergencyOrder, areaId: string): boolean {
  for (const area of areas) {
    if (area === areaId || area === STATEWIDE_AREA || area === getUnitNumber(areaId)) return true;
  }
  return areas.length === 0;
}

/** Examples: `Zone 1`, `Zones 1, 4`. */
export function formatZones(zones: string[]): string {
  return `${zones.length === 1 ? 'Zone' : 'Zones'} ${zones.join(', ')}`;
}
