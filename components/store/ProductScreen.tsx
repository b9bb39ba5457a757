import { listRequirements } from '@ptarmigan/domain/store/describeProduct';
import { createCartItem } from '@ptarmigan/domain/store/order';
import type { Product } from '@ptarmigan/domain/store/product';
import { checkNewItem } from '@ptarmigan/domain/store/suggestions';
import { formatOfferedTerms, getAdvanceStartDate } from '@ptarmigan/domain/store/term';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactChip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { KIND_APPEARANCES, LOCKING_TAG_NOTE } from '@/components/wallet/kindAppearance';
import { useBuyerCart, type BuyerCart } from '@/hooks/useBuyerCart';
import { useToday } from '@/hooks/useClock';

import { BuyerField } from './BuyerField';
import { CatalogueLoader } from './CatalogueLoader';
import { DetailsForm } from './DetailsForm';
import { Price } from './Price';
import { RefusalNotice } from './RefusalNotice';
import { StampLink } from './StampLink';
import { getStoreLink } from './storeLinks';

function ProductSummary({ product }: { product: Product }): ReactNode {
  const facts = [formatOfferedTerms(product.term, useToday()), ...listRequirements(product)];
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

/** The form, or the credential that makes it needless. */
function ProductOffer({ product, cart }: { product: Product; cart: BuyerCart }): ReactNode {
  const { buyer, items, context } = cart;
  // A short term has no dates until the form gives it some, so it never counts as held here.
  const refusal = checkNewItem(createCartItem(product, null), items, context);
  const isHeld = refusal?.credentialId !== undefined;
  const nextItem = createCartItem(product, getAdvanceStartDate(context.today));
  const isNextHeld = checkNewItem(nextItem, items, context)?.credentialId !== undefined;
  if (isHeld && isNextHeld) {
    return <RefusalNotice kind="info" refusal={refusal} customerId={buyer.customerId} />;
  }
  return (
    <>
      {isHeld && <Banner kind="info" title={`For ${product.year}`} message={refusal.message} />}
      <DetailsForm product={product} cart={cart} />
    </>
  );
}

function ProductDetails({ cart }: { cart: BuyerCart }): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const { customerId } = cart.buyer;
  const product = cart.context.productsOnSale.find(({ id }) => id === params.id);
  if (!product) {
    return (
      <EmptyState
        icon="cart-outline"
        tone="amber"
        title="This item is not on sale"
        message="It may have been withdrawn. The store lists what you can get today."
      >
        <Button label="Go to Store" onPress={() => router.dismissTo(getStoreLink(customerId))} />
      </EmptyState>
    );
  }

  return (
    <>
      <ProductSummary product={product} />
      <BuyerField customerId={customerId} />
      <ProductOffer key={product.id + customerId} product={product} cart={cart} />
      <StampLink licences={[product]} cart={cart} />
    </>
  );
}

export function ProductScreen(): ReactNode {
  const cart = useBuyerCart();
  return (
    <StackScreen title="Eligibility and details">
      <CatalogueLoader>{cart && <ProductDetails cart={cart} />}</CatalogueLoader>
    </StackScreen>
  );
}
