import { calculateTotal } from '@ptarmigan/domain/store/price';
import { openURL } from 'expo-linking';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBuyerCart, type BuyerCart } from '@/hooks/useBuyerCart';
import { useOrders } from '@/hooks/useOrders';

import { CartContents } from './CartContents';
import { CatalogueLoader } from './CatalogueLoader';
import { OpenOrderBanner } from './OpenOrderBanner';
import { ignoreUnauthorized, RequestErrorBanner } from './RequestErrorBanner';
import { getStoreLink } from './storeLinks';

function EmptyCart({ customerId }: { customerId: string }): ReactNode {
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
      <Button label="Go to Store" onPress={() => router.dismissTo(getStoreLink(customerId))} />
    </EmptyState>
  );
}

interface OrderButtonProps {
  cart: BuyerCart;
  /** Called with `cart` when ordering starts, and with null if it fails. */
  onOrderingChange: (cart: BuyerCart | null) => void;
}

function OrderButton({ cart, onOrderingChange }: OrderButtonProps): ReactNode {
  const { buyer, items, declaration } = cart;
  const placeOrder = useOrders((state) => state.placeOrder);
  const navigation = useNavigation();
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    if (!declaration) return;
    onOrderingChange(cart);
    try {
      const order = await placeOrder({ customerId: buyer.customerId, items, declaration });
      if (!navigation.isFocused()) return;
      router.replace(`/order/${order.id}`);
      if (order.paymentUrl !== null) await openURL(order.paymentUrl);
    } catch (error) {
      onOrderingChange(null);
      ignoreUnauthorized(error);
    }
  });

  return (
    <>
      <RequestErrorBanner message={errorMessage} />
      <Button
        label={calculateTotal(items) === 0 ? 'Confirm order' : 'Continue to payment'}
        variant="prominent"
        busy={isRunning}
        onPress={runAction}
      />
    </>
  );
}

export function CheckoutScreen(): ReactNode {
  const currentCart = useBuyerCart();
  // Placing an order empties the cart, but this screen shows its items until it has closed.
  const [orderedCart, setOrderedCart] = useState<BuyerCart | null>(null);
  const cart = orderedCart ?? currentCart;
  const hasItems = cart !== null && cart.items.length > 0;

  // The key discards the last attempt's error when an item is removed.
  const footer = hasItems && (
    <OrderButton key={cart.items.length} cart={cart} onOrderingChange={setOrderedCart} />
  );
  return (
    <StackScreen title="Checkout" footer={footer}>
      {!orderedCart && <OpenOrderBanner />}
      <CatalogueLoader>
        {hasItems && <CartContents cart={cart} isLocked={orderedCart !== null} />}
        {cart && !hasItems && <EmptyCart customerId={cart.buyer.customerId} />}
      </CatalogueLoader>
    </StackScreen>
  );
}
