import type { Order } from '@ptarmigan/domain/store/order';
import { isOrderFinished } from '@ptarmigan/domain/store/orderStatus';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOrders } from '@/hooks/useOrders';
import { usePolledOrder } from '@/hooks/usePolledOrder';
import { useWallet } from '@/hooks/useWallet';

export const LICENCE_PENDING_TITLE = 'Purchase received – licence pending';

function summarizeItems({ items: [firstItem, ...otherItems] }: Order): string | undefined {
  return otherItems.length > 0
    ? `${firstItem?.name} and ${otherItems.length} more`
    : firstItem?.name;
}

function getTitle({ status }: Order, isOverdue: boolean): string {
  if (status === 'fulfilled') return 'Issued, but not on this phone yet';
  if (status === 'paid') return isOverdue ? LICENCE_PENDING_TITLE : 'Payment received';
  return 'Unfinished order';
}

function OrderBanner({ order }: { order: Order }): ReactNode {
  const { isOverdue } = usePolledOrder(order.id);
  return (
    <Banner
      kind="info"
      title={getTitle(order, isOverdue)}
      message={summarizeItems(order)}
      action={{ label: 'View order', onPress: () => router.navigate(`/order/${order.id}`) }}
    />
  );
}

/** Links to each order that is open or has not reached the wallet, and polls the open ones. */
export function OpenOrderBanner(): ReactNode {
  const orders = useOrders((state) => state.unfinishedOrders);
  const credentials = useWallet((wallet) => wallet.credentials);
  return orders
    .filter((order) => !isOrderFinished(order, credentials))
    .map((order) => <OrderBanner key={order.id} order={order} />);
}
