import { isOrderAbandoned } from '@ptarmigan/domain/store/orderStatus';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOrders } from '@/hooks/useOrders';
import type { KnownOrder } from '@/services/storage/ordersStorage';

import { ignoreUnauthorized } from './RequestErrorBanner';
import { getCheckoutLink } from './storeLinks';

function PaymentActions({
  orderId,
  paymentUrl,
}: {
  orderId: string;
  paymentUrl: string;
}): ReactNode {
  const cancelOrder = useOrders((state) => state.cancelOrder);
  const payment = useAsyncAction(() => openURL(paymentUrl));
  const cancellation = useAsyncAction(() => cancelOrder(orderId).catch(ignoreUnauthorized));
  return (
    <>
      <ErrorBanner message={cancellation.errorMessage ?? payment.errorMessage} />
      <Button label="Open payment page" variant="prominent" onPress={payment.runAction} />
      <Button
        label="Cancel order"
        variant="link"
        busy={cancellation.isRunning}
        onPress={cancellation.runAction}
      />
    </>
  );
}

function RetryActions({ order }: { order: KnownOrder }): ReactNode {
  const restoreCart = useOrders((state) => state.restoreCart);
  const { runAction, errorMessage } = useAsyncAction(async () => {
    await restoreCart(order);
    router.replace(getCheckoutLink(order.customerId));
  });
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label="Try again" variant="prominent" onPress={runAction} />
    </>
  );
}

function LostOrderActions({ orderId }: { orderId: string }): ReactNode {
  const dismissOrder = useOrders((state) => state.dismissOrder);
  async function handleRemove(): Promise<void> {
    await dismissOrder(orderId);
    router.dismissTo('/');
  }
  return (
    <RemoveButton
      name="this order"
      message="This phone holds the only copy. Keep it until the agency has issued your licence or refunded you."
      onRemove={handleRemove}
    />
  );
}

export function OrderActions({ order }: { order: KnownOrder }): ReactNode {
  if (order.isLost) return <LostOrderActions orderId={order.id} />;
  if (order.paymentUrl !== null) {
    return <PaymentActions orderId={order.id} paymentUrl={order.paymentUrl} />;
  }
  if (isOrderAbandoned(order)) return <RetryActions order={order} />;
  return (
    <Button label="Go to Licences" variant="secondary" onPress={() => router.dismissTo('/')} />
  );
}
