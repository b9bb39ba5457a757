import { isOrderAbandoned, isOrderOpen } from '@ptarmigan/domain/store/orderStatus';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { SignInBanner } from '@/components/account/SignInBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOrders } from '@/hooks/useOrders';
import { usePolledOrder } from '@/hooks/usePolledOrder';
import { hasErrorCode, isUnauthorized } from '@/services/api/errors';
import { getErrorMessage } from '@/services/errorMessage';
import type { KnownOrder } from '@/services/storage/ordersStorage';
import { isOrderUnavailable } from '@/state/ordersStore';

import { CartBanners } from './CartBanners';
import { OrderActions } from './OrderActions';
import { OrderConfirmation, OrderReceipt } from './OrderConfirmation';
import { OrderHeading } from './OrderHeading';
import { describeOrderStatus } from './orderStatusText';

function OrderDetails({ order, isOverdue }: { order: KnownOrder; isOverdue: boolean }): ReactNode {
  const acknowledgeOrder = useOrders((state) => state.acknowledgeOrder);
  // If this is not saved, the order's banner only stays.
  useFocusEffect(
    useCallback(() => void acknowledgeOrder(order).catch(() => {}), [acknowledgeOrder, order]),
  );

  if (order.status === 'fulfilled' && !order.isLost) return <OrderConfirmation order={order} />;
  return (
    <>
      <OrderHeading {...describeOrderStatus(order, isOverdue)} customerName={order.customerName} />
      <OrderReceipt order={order} />
      {(isOverdue || order.refundStatus !== null || order.isLost) && <AgencyContact />}
    </>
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
  if (isOrderUnavailable(error)) {
    return (
      <EmptyState
        icon="cart-outline"
        tone="amber"
        title="Order not found"
        message={
          hasErrorCode(error, 'not_carried')
            ? 'It is for a person who is no longer on your account. If you have paid, do not pay again.'
            : 'If you ordered with another account, sign in to that one.'
        }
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
  const isOutdated =
    order && isOrderOpen(order) && !order.isLost && error !== null && !isUnauthorized(error);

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
      {order && !isOrderAbandoned(order) && <CartBanners />}
      {order ? (
        <OrderDetails order={order} isOverdue={isOverdue} />
      ) : (
        <MissingOrder error={error} retryButton={retryButton} />
      )}
    </StackScreen>
  );
}
