import type { Order } from '@ptarmigan/domain/store/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOrders } from '@/hooks/useOrders';
import { usePolledOrder } from '@/hooks/usePolledOrder';

export const LICENCE_PENDING_TITLE = 'Purchase received – licence pending';

function summarizeItems({ items: [firstItem, ...otherItems] }: Order): string | undefined {
  return otherItems.length > 0
    ? `${firstItem?.name} and ${otherItems.length} more`
    : firstItem?.name;
}

function OrderBanner({ orderId }: { orderId: string }): ReactNode {
  const { order, isOverdue } = usePolledOrder(orderId);
  const paidTitle = isOverdue ? LICENCE_PENDING_TITLE : 'Payment received';
  return (
    <Banner
      kind="info"
      title={order?.paidAt ? paidTitle : 'Unfinished order'}
      message={order && summarizeItems(order)}
      action={{ label: 'View order', onPress: () => router.navigate(`/order/${orderId}`) }}
    />
  );
}

/** Links to each open order, and keeps polling it. */
export function OpenOrderBanner(): ReactNode {
  const openOrderIds = useOrders((state) => state.openOrderIds);
  return openOrderIds.map((orderId) => <OrderBanner key={orderId} orderId={orderId} />);
}
