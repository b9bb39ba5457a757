import type { EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';

import { usePackages } from './usePackages';

const NO_ORDERS: EmergencyOrder[] = [];

/** The cached orders. While `confirmedAt` is null they are unknown, which is not the same as none. */
export function useEmergencyOrders(): { orders: EmergencyOrder[]; confirmedAt: string | null } {
  const versions = usePackages((packages) => packages.versions);
  return {
    orders: versions?.emergencyOrders ?? NO_ORDERS,
    confirmedAt: versions?.serverTime ?? null,
  };
}
