import type { EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';

import { usePackages } from './usePackages';

/** The cached orders. While `confirmedAt` is null they are unknown, which is not the same as none. */
export function useEmergencyOrders(): { orders: EmergencyOrder[]; confirmedAt: string | null } {
  const orders = usePackages((packages) => packages.emergencyOrders);
  const confirmedAt = usePackages(({ versions }) => versions?.serverTime ?? null);
  return { orders, confirmedAt };
}
