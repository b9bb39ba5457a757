import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { summarizeItems } from '@ptarmigan/domain/store/describeOrder';
import type { Order } from '@ptarmigan/domain/store/order';
import { formatPrice } from '@ptarmigan/domain/store/price';
import { compareText } from '@ptarmigan/domain/text/compareText';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { SignInBanner } from '@/components/account/SignInBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/Screen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOrders } from '@/hooks/useOrders';
import { usePeople } from '@/hooks/usePeople';

import { describeOrderStatus } from './orderStatusText';

const PAGE_SIZE = 25;

function OrderRow({ order }: { order: Order }): ReactNode {
  const { icon, tone, title } = describeOrderStatus(order);
  const date = formatDate(getAlaskaDate(new Date(order.createdAt)));
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={summarizeItems(order.items)}
      detail={`${title} · ${formatPrice(order.total)}\n${order.customerName} · ${date}`}
      onPress={() => router.navigate(`/order/${order.id}`)}
    />
  );
}

export function PurchasesScreen(): ReactNode {
  const { ordersById, fetchOrders } = useOrders((state) => state);
  const people = usePeople();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const { runAction, isRunning, errorMessage } = useAsyncAction(fetchOrders);
  const startFetch = useEffectEvent(runAction);
  useEffect(() => startFetch(), []);
  const orders = [...ordersById.values()]
    .filter((order) => people.some(({ customerId }) => customerId === order.customerId))
    .sort((left, right) => compareText(right.createdAt, left.createdAt));

  return (
    <StackScreen title="Purchases">
      <SignInBanner message="Sign in to see all of your purchases." />
      {errorMessage !== null && (
        <Banner
          kind="warning"
          title="Some purchases may be missing"
          message={errorMessage}
          action={{ label: 'Retry', onPress: runAction }}
        />
      )}
      {orders.length > 0 && (
        <ListCard variant="soft">
          {orders.slice(0, rowCount).map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
        </ListCard>
      )}
      {orders.length > rowCount && (
        <Button
          label="Show older"
          variant="link"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {orders.length === 0 && isRunning && <LoadingState message="Loading your purchases" />}
      {orders.length === 0 && !isRunning && errorMessage === null && (
        <EmptyState
          icon="cart-outline"
          title="No purchases yet"
          message="Orders for you and your family appear here, with their receipts."
        >
          <Button label="Go to Store" onPress={() => router.navigate('/store')} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
