import { doesOrderNameArea } from '@ptarmigan/domain/regulations/emergencyOrders';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useUnexpiredOrders } from '@/hooks/useHunts';
import type { useRegionRules } from '@/hooks/useRegionRules';

import { EmergencyOrderCard } from './EmergencyOrderCard';
import { RegulationNotices } from './RegulationNotices';

interface RulesUnavailableProps {
  area: RegArea;
  result: Exclude<ReturnType<typeof useRegionRules>, { status: 'ready' }>;
}

/** Screen content while the rules of `area` load, or after they have failed to. */
export function RulesUnavailable({ area, result }: RulesUnavailableProps): ReactNode {
  const orders = useUnexpiredOrders().filter((order) => doesOrderNameArea(order, area.id));
  if (result.status === 'loading') return <LoadingState message="Loading the rules" />;

  const isOffline = result.reason === 'offline';
  return (
    <>
      <RegulationNotices packageId={area.packageId} />
      {orders.map((order) => (
        <EmergencyOrderCard key={order.number} order={order} />
      ))}
      <EmptyState
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone="amber"
        title={isOffline ? 'Not downloaded' : 'The rules could not be loaded'}
        message={
          isOffline
            ? `The rules for ${area.name} are not on this phone, so it cannot say what is open. Connect to get them.`
            : result.message
        }
      >
        <Button label="Try again" onPress={result.retry} />
        <Button
          label="Offline downloads"
          variant="secondary"
          onPress={() => router.navigate('/downloads')}
        />
      </EmptyState>
    </>
  );
}
