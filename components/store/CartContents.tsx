import { RESIDENCY_LABELS } from '@ptarmigan/domain/accounts/user';
import type { Refusal } from '@ptarmigan/domain/store/order';
import { calculateTotal } from '@ptarmigan/domain/store/price';
import { suggestCheaperProduct } from '@ptarmigan/domain/store/suggestions';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Text } from '@/components/ui/Text';
import type { BuyerCart } from '@/hooks/useBuyerCart';
import { useDoubleTapTimer } from '@/hooks/useDoubleTapTimer';
import { useOrders } from '@/hooks/useOrders';
import { getErrorMessage } from '@/services/errorMessage';

import { OrderSummary } from './OrderSummary';
import { RefusalBanner } from './RefusalNotice';
import { StampLink } from './StampLink';
import { getStoreLink } from './storeLinks';

function CartNotices({ cart: { buyer, lines, items, context } }: { cart: BuyerCart }): ReactNode {
  // Several of one product share their notices.
  const noticesByText = new Map<string, { title: string; refusal: Refusal }>();
  for (const { item, changes, refusal } of lines) {
    const changeNotices = changes.map((message) => ({ code: 'changed', message }));
    for (const notice of refusal ? [refusal, ...changeNotices] : changeNotices) {
      noticesByText.set(item.name + notice.message, { title: item.name, refusal: notice });
    }
  }
  const advice = suggestCheaperProduct(items, context);
  return (
    <>
      {[...noticesByText].map(([text, notice]) => (
        <RefusalBanner key={text} kind="warning" customerId={buyer.customerId} {...notice} />
      ))}
      {advice && <RefusalBanner kind="info" customerId={buyer.customerId} refusal={advice} />}
    </>
  );
}

interface CartContentsProps {
  cart: BuyerCart;
  /** The cart is being ordered, so removing an item would not change the order. */
  isLocked: boolean;
}

export function CartContents({ cart, isLocked }: CartContentsProps): ReactNode {
  const { buyer, items, declaration, context } = cart;
  const removeFromCart = useOrders((state) => state.removeFromCart);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const doubleTapTimer = useDoubleTapTimer({ startsOnMount: false });

  function removeItem(itemIndex: number): void {
    // The next row moves under the finger, and would take the second half of a double tap.
    if (doubleTapTimer.isRunning) return;
    doubleTapTimer.startTimer();
    removeFromCart(buyer.customerId, itemIndex).then(
      () => setErrorMessage(null),
      (error: unknown) => setErrorMessage(getErrorMessage(error)),
    );
  }

  return (
    <>
      <Text variant="heading" role="heading">
        For {buyer.name}
      </Text>
      <ErrorBanner message={errorMessage} />
      <CartNotices cart={cart} />
      <OrderSummary
        items={items}
        issueDate={context.today}
        onRemoveItem={isLocked ? undefined : removeItem}
      />
      <StampLink licences={items} cart={cart} />
      <Button
        label="Add another item"
        icon="plus"
        variant="secondary"
        onPress={() => router.dismissTo(getStoreLink(buyer.customerId))}
      />
      {declaration && (
        <ListCard variant="soft">
          <DetailRow label="Signed by" value={declaration.signature} />
          <DetailRow label="Residency" value={RESIDENCY_LABELS[declaration.residency]} />
        </ListCard>
      )}
      {calculateTotal(items) > 0 && (
        <Text variant="detail" color="supporting">
          You pay by card in your browser, and then come back here.
        </Text>
      )}
    </>
  );
}
