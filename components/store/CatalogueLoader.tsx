import type { Product } from '@ptarmigan/domain/store/product';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOrders } from '@/hooks/useOrders';

interface CatalogueLoaderProps {
  renderProducts: (products: Product[]) => ReactNode;
}

/** Fetches the products on mount, and shows the loading and failure states in their place. */
export function CatalogueLoader({ renderProducts }: CatalogueLoaderProps): ReactNode {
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
        {renderProducts(products)}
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
