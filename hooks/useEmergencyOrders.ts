import type { EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';

import { usePackages } from './usePackages';

/** While `confirmedAt` is null the emergency orders are unknown, which is not the same as none. */
export function useEmergencyOrders(): {
  emergencyOrders: EmergencyOrder[];
  confirmedAt: string | null;
} {
  const emergencyOrders = usePackages((packages) => packages.emergencyOrders);
  const confirmedAt = usePackages(({ versions }) => versions?.serverTime ?? null);
  return { emergencyOrders, confirmedAt };
}
