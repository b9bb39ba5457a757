import { summarizeItems } from '@ptarmigan/domain/store/describeOrder';
import { isOrderAbandoned, isOrderFinished } from '@ptarmigan/domain/store/orderStatus';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOrders } from '@/hooks/useOrders';
import { usePerson } from '@/hooks/usePeople';
import { usePolledOrder } from '@/hooks/usePolledOrder';
import { useWallet } from '@/hooks/useWallet';
import type { KnownOrder } from '@/services/storage/ordersStorage';
import { needsAttention } from '@/state/orderChanges';

import { describeOrderStatus } from './orderStatusText';

function OrderBanner({ order }: { order: KnownOrder }): ReactNode {
  const { isOverdue } = usePolledOrder(order.id);
  const isUndelivered = useWallet(
    ({ credentials }) => order.status === 'fulfilled' && !isOrderFinished(order, credentials),
  );
  const person = usePerson(order.customerId);
  if (!person && !order.isLost) return null;
  const { title } = describeOrderStatus(order, isOverdue);
  return (
    <Banner
      kind={order.isLost || isOrderAbandoned(order) ? 'warning' : 'info'}
      title={isUndelivered && !order.isLost ? 'Issued, but not on this phone yet' : title}
      message={`${summarizeItems(order.items)}, for ${person?.name ?? order.customerName}`}
      action={{ label: 'View order', onPress: () => router.navigate(`/order/${order.id}`) }}
    />
  );
}

/** Links to each order that is open or whose outcome the buyer has not seen, and polls open ones. */
export function OpenOrderBanner(): ReactNode {
  const orders = useOrders((state) => state);
  const credentials = useWallet((wallet) => wallet.credentials);
  return orders.unfinishedOrders
    .filter((order) => needsAttention(orders, order, credentials))
    .map((order) => <OrderBanner key={order.id} order={order} />);
}
