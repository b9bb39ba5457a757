import { formatAge } from '@ptarmigan/domain/dates/formatAge';
import { hasEmergencyOrderStarted } from '@ptarmigan/domain/regulations/emergencyOrders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCurrentMinute } from '@/hooks/useClock';
import { useEmergencyOrders } from '@/hooks/useEmergencyOrders';
import { useUnexpiredEmergencyOrders } from '@/hooks/useHunts';

import { describeEmergencyOrderScope, EMERGENCY_ORDER_APPEARANCES } from './emergencyOrderText';

const MAX_LISTED_COUNT = 3;

function openEmergencyOrders(): void {
  router.navigate('/emergency-orders');
}

/** The newest orders in force, and a link to all of them. */
export function EmergencyOrderSummary(): ReactNode {
  const now = useCurrentMinute();
  const { confirmedAt } = useEmergencyOrders();
  const emergencyOrders = useUnexpiredEmergencyOrders();
  const emergencyOrdersInForce = emergencyOrders.filter((emergencyOrder) =>
    hasEmergencyOrderStarted(emergencyOrder, now),
  );
  const counts = `${emergencyOrdersInForce.length} in force, ${emergencyOrders.length - emergencyOrdersInForce.length} upcoming`;

  return (
    <>
      <SectionLabel title="Emergency orders" />
      <ListCard>
        {emergencyOrdersInForce.slice(-MAX_LISTED_COUNT).map((emergencyOrder) => (
          <ListRow
            key={emergencyOrder.number}
            {...EMERGENCY_ORDER_APPEARANCES[emergencyOrder.action]}
            detail={describeEmergencyOrderScope(emergencyOrder)}
            onPress={openEmergencyOrders}
          />
        ))}
        <ListRow
          icon="format-list-bulleted"
          tone="supporting"
          title="All emergency orders"
          detail={
            confirmedAt === null
              ? 'Not checked yet'
              : `${counts} · Checked ${formatAge(confirmedAt, now)}`
          }
          onPress={openEmergencyOrders}
        />
      </ListCard>
    </>
  );
}
