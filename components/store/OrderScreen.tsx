import type { Order } from '@ptarmigan/domain/store/order';
import { isOrderOpen } from '@ptarmigan/domain/store/orderStatus';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignInBanner } from '@/components/account/SignInBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOrders } from '@/hooks/useOrders';
import { usePolledOrder } from '@/hooks/usePolledOrder';
import { isUnauthorized } from '@/services/api/errors';
import { getErrorMessage } from '@/services/errorMessage';
import { isUnknownOrder } from '@/state/ordersStore';

import { LICENCE_PENDING_TITLE } from './OpenOrderBanner';
import { OrderActions } from './OrderActions';
import { OrderConfirmation, OrderReceipt } from './OrderConfirmation';
import { OrderHeading } from './OrderHeading';
import { OrderSummary } from './OrderSummary';

const WAITING_HEADING = {
  icon: 'clock-outline',
  tone: 'blue',
  title: 'Waiting for payment',
  message: 'Pay on the payment page. This screen updates by itself.',
} as const;

const HEADINGS = {
  created: WAITING_HEADING,
  awaiting_payment: WAITING_HEADING,
  paid: {
    icon: 'clock-outline',
    tone: 'teal',
    title: 'Payment received',
    message: 'Your order is being issued. This screen updates by itself.',
  },
  overdue: {
    icon: 'clock-outline',
    tone: 'amber',
    title: LICENCE_PENDING_TITLE,
    message:
      'Do not pay again. It will appear in your wallet once it is issued. ' +
      'If you need it now, give the agency your order number.',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'red',
    title: 'Payment declined',
    message: 'The payment did not go through. You can try again with another card.',
  },
  cancelled: {
    icon: 'cancel',
    tone: 'supporting',
    title: 'Order cancelled',
    message: 'It was not paid for. Try again to put its items back in your cart.',
  },
} as const;

function OrderDetails({ order, isOverdue }: { order: Order; isOverdue: boolean }): ReactNode {
  if (order.status === 'fulfilled') return <OrderConfirmation order={order} />;
  return (
    <>
      <OrderHeading {...HEADINGS[isOverdue ? 'overdue' : order.status]} />
      <OrderSummary items={order.items} />
      {order.status === 'paid' && <OrderReceipt order={order} />}
    </>
  );
}

// The server answers a repeat with the earlier order, which may lack some of the cart's items.
function RemainingCartBanner(): ReactNode {
  const itemCount = useOrders((state) => state.cartItems.length);
  if (itemCount === 0) return null;
  return (
    <Banner
      kind="warning"
      title={`${formatCount(itemCount, 'item')} still in your cart`}
      message="Not part of this order."
      action={{ label: 'Checkout', onPress: () => router.navigate('/store/checkout') }}
    />
  );
}

function MissingOrder({
  error,
  retryButton,
}: {
  error: unknown;
  retryButton: ReactNode;
}): ReactNode {
  if (error === null) return <LoadingState message="Checking your order" />;
  if (isUnknownOrder(error)) {
    return (
      <EmptyState
        icon="cart-outline"
        tone="amber"
        title="Order not found"
        message="If you ordered with another account, sign in to that one."
      >
        <Button label="Go to Licences" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="amber"
      title="Your order could not be checked"
      message={`${getErrorMessage(error)} If you have paid, do not pay again.`}
    >
      {retryButton}
    </EmptyState>
  );
}

export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { order, isOverdue, error, pollOrder } = usePolledOrder(id);
  const retry = useAsyncAction(pollOrder);
  const retryButton = (
    <Button label="Check again" busy={retry.isRunning} onPress={retry.runAction} />
  );
  const isOutdated = order && isOrderOpen(order) && error !== null && !isUnauthorized(error);

  const footer = order && (
    <>
      {isOverdue && retryButton}
      <OrderActions order={order} />
    </>
  );
  return (
    <StackScreen
      title={order?.status === 'fulfilled' ? 'Confirmation' : 'Your order'}
      footer={footer}
    >
      <SignInBanner message="Sign in to check this order." />
      {isOutdated && (
        <Banner
          kind="warning"
          title="May be outdated"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: retry.runAction }}
        />
      )}
      {order && order.status !== 'failed' && order.status !== 'cancelled' && (
        <RemainingCartBanner />
      )}
      {order ? (
        <OrderDetails order={order} isOverdue={isOverdue} />
      ) : (
        <MissingOrder error={error} retryButton={retryButton} />
      )}
    </StackScreen>
  );
}
