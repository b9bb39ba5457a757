import { formatPrice, calculateTotal } from '@ptarmigan/domain/store/price';
import { groupProducts, type StoreGroup } from '@ptarmigan/domain/store/storeGroups';
import { checkNewItem, createListedItem } from '@ptarmigan/domain/store/suggestions';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { SignInBanner } from '@/components/account/SignInBanner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useBuyerCart, type BuyerCart } from '@/hooks/useBuyerCart';

import { BuyerField } from './BuyerField';
import { CartBanners } from './CartBanners';
import { CatalogueLoader } from './CatalogueLoader';
import { OpenOrderBanner } from './OpenOrderBanner';
import { ProductRow } from './ProductRow';
import { getCheckoutLink } from './storeLinks';

const ALL_GROUPS = 'All';

function ProductGroup({ group, cart }: { group: StoreGroup; cart: BuyerCart }): ReactNode {
  const { title, matchingEntries, otherEntries } = group;
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = isExpanded ? [...matchingEntries, ...otherEntries] : matchingEntries;
  const toggleLabel = isExpanded ? 'Show fewer' : `${otherEntries.length} more for other buyers`;

  return (
    <>
      <SectionLabel title={title} />
      {entries.length > 0 && (
        <ListCard>
          {entries.map((entry) => (
            <ProductRow key={entry.product.id} {...entry} cart={cart} />
          ))}
        </ListCard>
      )}
      {otherEntries.length > 0 && (
        <Button
          label={toggleLabel}
          accessibilityLabel={`${title}: ${toggleLabel}`}
          variant="link"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

function Catalogue({ cart }: { cart: BuyerCart }): ReactNode {
  const params = useLocalSearchParams<{ group?: string }>();
  const { buyer, items, context } = cart;
  const groups = groupProducts(context.productsOnSale, (product) =>
    checkNewItem(createListedItem(product, items, context), items, context),
  );
  const titles = [ALL_GROUPS, ...groups.map(({ title }) => title)];
  const selectedTitle = titles.find((title) => title === params.group) ?? ALL_GROUPS;
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="cart-outline"
        title="Nothing is on sale yet"
        message="Licences will appear here when the agency opens its store. Check back later."
      />
    );
  }

  return (
    <>
      <BuyerField customerId={buyer.customerId} />
      <CartBanners excludedCustomerId={buyer.customerId} />
      <ChoiceField
        label="Product group"
        options={titles.map((title) => ({ value: title, label: title }))}
        value={selectedTitle}
        onChange={(group) => router.setParams({ group })}
      />
      {groups
        .filter(({ title }) => selectedTitle === ALL_GROUPS || selectedTitle === title)
        .map((group) => (
          <ProductGroup key={group.title} group={group} cart={cart} />
        ))}
    </>
  );
}

export function StoreScreen(): ReactNode {
  const cart = useBuyerCart();
  const cartSummary = cart !== null && cart.items.length > 0 && (
    <Row>
      <Column gap="xs" fill>
        <Text variant="caption" color="supporting">
          {formatCount(cart.items.length, 'item')} for {cart.buyer.name}
        </Text>
        <Text variant="heading">{formatPrice(calculateTotal(cart.items))}</Text>
      </Column>
      <Button
        label="Checkout"
        icon="cart-outline"
        onPress={() => router.navigate(getCheckoutLink(cart.buyer.customerId))}
      />
    </Row>
  );

  return (
    <StackScreen title="Store" footer={cartSummary}>
      <SignInBanner message="You need to be signed in to buy. Your cart is kept." />
      <OpenOrderBanner />
      <CatalogueLoader>{cart && <Catalogue cart={cart} />}</CatalogueLoader>
    </StackScreen>
  );
}
