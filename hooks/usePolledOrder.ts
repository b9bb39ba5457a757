import { isFulfilmentOverdue, isOrderOpen } from '@ptarmigan/domain/store/orderStatus';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { coalesceCalls } from '@/services/concurrency';
import type { KnownOrder } from '@/services/storage/ordersStorage';
import { isOrderUnavailable } from '@/state/ordersStore';

import { useClock } from './useClock';
import { useOrders } from './useOrders';

interface PolledOrder {
  /** Undefined until the server has returned the order. */
  order: KnownOrder | undefined;
  isOverdue: boolean;
  /** Why the last request failed, or null. */
  error: unknown;
  /** Asks the server now. Never rejects. */
  pollOrder: () => Promise<void>;
}

const POLL_INTERVAL_MS = 3000;

/** Polls while the screen has focus, until the order is closed or its fulfilment is overdue. */
export function usePolledOrder(orderId: string): PolledOrder {
  const order = useOrders((state) => state.ordersById.get(orderId));
  const refreshOrder = useOrders((state) => state.refreshOrder);
  const isOverdue = useClock(
    ({ timeMs }) => order !== undefined && !order.isLost && isFulfilmentOverdue(order, timeMs),
  );
  const [error, setError] = useState<unknown>(null);
  // The scheduler also refreshes the order, and any newer copy ends the failure.
  const [previousOrder, setPreviousOrder] = useState(order);
  if (order !== previousOrder) {
    setPreviousOrder(order);
    if (order) setError(null);
  }
  const canChange = !order || (isOrderOpen(order) && !order.isLost);
  const isPolling = canChange && !isOverdue && !isOrderUnavailable(error);

  const pollOrder = useCallback(
    () => refreshOrder(orderId).then(() => setError(null), setError),
    [refreshOrder, orderId],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isPolling) return;
      const startPoll = coalesceCalls(pollOrder);
      void startPoll();
      const timer = setInterval(startPoll, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isPolling, pollOrder]),
  );

  return { order, isOverdue, error, pollOrder };
}
