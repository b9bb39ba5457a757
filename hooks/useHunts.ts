import { getUnexpiredOrders } from '@ptarmigan/domain/regulations/emergencyOrders';
import { evaluateHunts, type Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import type { EmergencyOrder, RegEntry } from '@ptarmigan/domain/regulations/regulation';
import { useMemo } from 'react';

import { useCurrentMinute } from './useClock';
import { useEmergencyOrders } from './useEmergencyOrders';

/** The emergency orders in force or still to come, as of this minute. */
export function useUnexpiredOrders(): EmergencyOrder[] {
  return getUnexpiredOrders(useEmergencyOrders().orders, useCurrentMinute());
}

/** The status of each of `areaEntries`, all the entries of one leaf area, as of this minute. */
export function useHunts(areaEntries: RegEntry[]): Hunt[] {
  const { orders } = useEmergencyOrders();
  const now = useCurrentMinute();
  return useMemo(() => evaluateHunts(areaEntries, orders, now), [areaEntries, orders, now]);
}
