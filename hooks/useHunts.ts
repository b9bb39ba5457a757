import type { Residency } from '@ptarmigan/domain/accounts/user';
import { getUnexpiredEmergencyOrders } from '@ptarmigan/domain/regulations/emergencyOrders';
import { evaluateHunts, type Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import type { EmergencyOrder, RegEntry } from '@ptarmigan/domain/regulations/regulation';
import { useMemo } from 'react';

import { useCurrentMinute } from './useClock';
import { useEmergencyOrders } from './useEmergencyOrders';
import { useSpecialAreaMatches } from './useRoutePosition';

/** The emergency orders in force or still to come, as of this minute. */
export function useUnexpiredEmergencyOrders(): EmergencyOrder[] {
  return getUnexpiredEmergencyOrders(useEmergencyOrders().emergencyOrders, useCurrentMinute());
}

/**
 * The status of each of `areaEntries`, all the entries of one leaf area, as of this minute, for a
 * hunter of `residency`, and at the screen's position if it has one.
 */
export function useHunts(areaEntries: RegEntry[], residency: Residency | null): Hunt[] {
  const { emergencyOrders } = useEmergencyOrders();
  const specialAreaMatches = useSpecialAreaMatches();
  const now = useCurrentMinute();
  return useMemo(
    () => evaluateHunts(areaEntries, emergencyOrders, now, { residency, specialAreaMatches }),
    [areaEntries, emergencyOrders, now, residency, specialAreaMatches],
  );
}
