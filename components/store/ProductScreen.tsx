import { listRequirements } from '@ptarmigan/domain/store/describeProduct';
import type { Product } from '@ptarmigan/domain/store/product';
import { formatTerm } from '@ptarmigan/domain/store/term';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactChip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { KIND_APPEARANCES, LOCKING_TAG_NOTE } from '@/components/wallet/kindAppearance';
import { useToday } from '@/hooks/useClock';
import { useEligibilityPreview } from '@/hooks/useEligibilityPreview';

import { CatalogueLoader } from './CatalogueLoader';
import { DetailsForm } from './DetailsForm';
import { Price } from './Price';
import { RefusalNotice } from './RefusalNotice';

function ProductSummary({ product }: { product: Product }): ReactNode {
  const facts = [formatTerm(product.term, useToday()), ...listRequirements(product)];
  const notes = [product.notes, product.kind === 'lockingTag' && LOCKING_TAG_NOTE].filter(Boolean);
  return (
    <Card edgeTone={KIND_APPEARANCES[product.kind].tone}>
      <Row gap="md">
        <Column fill>
          <Text variant="heading" role="heading">
            {product.name}
          </Text>
        </Column>
        <Price price={product.price} />
      </Row>
      <Row wrap gap="xs">
        {facts.map((fact) => (
          <FactChip key={fact} label={fact} />
        ))}
      </Row>
      {notes.length > 0 && <Text variant="detail">{notes.join(' ')}</Text>}
      {product.source !== null && (
        <Text variant="caption" color="faint">
          Fee: {product.source}
        </Text>
      )}
    </Card>
  );
}

function ProductDetails({ products }: { products: Product[] }): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const preview = useEligibilityPreview(products);
  const product = products.find(({ id }) => id === params.id);
  if (!product) {
    return (
      <EmptyState
        icon="cart-outline"
        tone="amber"
        title="This item is not on sale"
        message="It may have been withdrawn. The store lists what you can get today."
      >
        <Button label="Go to Store" onPress={() => router.dismissTo('/store')} />
      </EmptyState>
    );
  }

  const refusal = preview.predictRefusal(product);
  // A short term can still be bought for other dates.
  const isHeld = refusal?.credentialId !== undefined && product.term.type !== 'days';
  return (
    <>
      <ProductSummary product={product} />
      {isHeld ? (
        <RefusalNotice kind="info" refusal={refusal} />
      ) : (
        <DetailsForm key={product.id} product={product} preview={preview} />
      )}
    </>
  );
}

export function ProductScreen(): ReactNode {
  return (
    <StackScreen title="Eligibility and details">
      <CatalogueLoader renderProducts={(products) => <ProductDetails products={products} />} />
    </StackScreen>
  );
}
