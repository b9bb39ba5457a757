import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBuyer } from '@/hooks/useBuyerCart';
import { useOrders } from '@/hooks/useOrders';
import { useWallet } from '@/hooks/useWallet';

function MissingBuyer(): ReactNode {
  const { isSyncing, syncFailure, syncWithServer } = useWallet((wallet) => wallet);
  if (isSyncing) return <LoadingState message="Opening the store" />;
  return (
    <EmptyState
      icon="account-outline"
      tone="amber"
      title="This record is not on your phone"
      message={syncFailure?.message ?? 'To buy for someone, add them under More, then Family.'}
    >
      <Button label="Try again" onPress={syncWithServer} />
    </EmptyState>
  );
}

/** Fetches the products on mount. Renders `children` once they and the buyer are known. */
export function CatalogueLoader({ children }: { children: ReactNode }): ReactNode {
  const buyer = useBuyer();
  const products = useOrders((state) => state.products);
  const unknownProductCount = useOrders((state) => state.unknownProductCount);
  const { runAction, errorMessage } = useAsyncAction(useOrders((state) => state.fetchProducts));
  const fetchProducts = useEffectEvent(runAction);
  useEffect(() => fetchProducts(), []);

  if (products !== null) {
    return (
      <>
        {errorMessage !== null && (
          <Banner
            kind="warning"
            title="May be outdated"
            message={errorMessage}
            action={{ label: 'Retry', onPress: runAction }}
          />
        )}
        {unknownProductCount > 0 && (
          <Banner
            kind="info"
            message={`Update the app to see ${formatCount(unknownProductCount, 'more product')}.`}
          />
        )}
        {buyer ? children : <MissingBuyer />}
      </>
    );
  }
  if (errorMessage === null) return <LoadingState message="Opening the store" />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="amber"
      title="The store could not load"
      message={errorMessage}
    >
      <Button label="Try again" onPress={runAction} />
    </EmptyState>
  );
}
