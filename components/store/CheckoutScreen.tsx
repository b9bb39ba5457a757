import { RESIDENCY_LABELS } from '@ptarmigan/domain/accounts/user';
import type { CartItem, Declaration } from '@ptarmigan/domain/store/order';
import { calculateTotal } from '@ptarmigan/domain/store/price';
import { openURL } from 'expo-linking';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOrders } from '@/hooks/useOrders';
import { getErrorMessage } from '@/services/errorMessage';

import { OpenOrderBanner } from './OpenOrderBanner';
import { OrderSummary } from './OrderSummary';
import { ignoreUnauthorized, RequestErrorBanner } from './RequestErrorBanner';

function openStore(): void {
  router.dismissTo('/store');
}

function EmptyCart(): ReactNode {
  const { loadStatus, loadFromStorage } = useOrders((state) => state);
  if (loadStatus === 'loading') return <LoadingState message="Opening your cart" />;
  if (loadStatus === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="amber"
        title="Your cart could not be read"
        message="This phone’s storage did not answer. Nothing has been deleted."
      >
        <Button label="Try again" onPress={loadFromStorage} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cart-outline"
      title="Your cart is empty"
      message="Choose a licence, tag or permit in the store."
    >
      <Button label="Go to Store" onPress={openStore} />
    </EmptyState>
  );
}

function CartContents({
  items,
  declaration,
}: {
  items: CartItem[];
  declaration: Declaration;
}): ReactNode {
  const setCartItems = useOrders((state) => state.setCartItems);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function removeItem(itemIndex: number): void {
    setCartItems(items.filter((_item, index) => index !== itemIndex)).then(
      () => setErrorMessage(null),
      (error: unknown) => setErrorMessage(getErrorMessage(error)),
    );
  }

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <OrderSummary items={items} onRemoveItem={removeItem} />
      <Button label="Add another item" icon="plus" variant="secondary" onPress={openStore} />
      <ListCard variant="soft">
        <DetailRow label="Signed by" value={declaration.signature} />
        <DetailRow label="Residency" value={RESIDENCY_LABELS[declaration.residency]} />
      </ListCard>
      {calculateTotal(items) > 0 && (
        <Text variant="detail" color="supporting">
          You pay by card in your browser, and then come back here.
        </Text>
      )}
    </>
  );
}

export function CheckoutScreen(): ReactNode {
  const { cartItems, declaration, placeOrder } = useOrders((state) => state);
  const navigation = useNavigation();
  // Placing an order empties the cart, but this screen shows its items until it has closed.
  const [orderedItems, setOrderedItems] = useState<CartItem[] | null>(null);
  const items = orderedItems ?? cartItems;

  const checkout = useAsyncAction(async () => {
    if (declaration === null) return;
    setOrderedItems(cartItems);
    try {
      const order = await placeOrder(cartItems, declaration);
      if (!navigation.isFocused()) return;
      router.replace(`/order/${order.id}`);
      if (order.paymentUrl !== null) await openURL(order.paymentUrl);
    } catch (error) {
      setOrderedItems(null);
      ignoreUnauthorized(error);
    }
  });

  if (items.length === 0 || declaration === null) {
    return (
      <StackScreen title="Checkout">
        <OpenOrderBanner />
        <EmptyCart />
      </StackScreen>
    );
  }
  const footer = (
    <>
      <RequestErrorBanner message={checkout.errorMessage} />
      <Button
        label={calculateTotal(items) === 0 ? 'Confirm order' : 'Continue to payment'}
        variant="prominent"
        busy={checkout.isRunning}
        onPress={checkout.runAction}
      />
    </>
  );
  return (
    <StackScreen title="Checkout" footer={footer}>
      <CartContents items={items} declaration={declaration} />
    </StackScreen>
  );
}
