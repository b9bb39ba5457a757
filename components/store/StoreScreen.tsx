import { formatPrice, calculateTotal } from '@ptarmigan/domain/store/price';
import type { Product } from '@ptarmigan/domain/store/product';
import { groupProducts, type StoreGroup } from '@ptarmigan/domain/store/storeGroups';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { SignInBanner } from '@/components/account/SignInBanner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { FilterChip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useEligibilityPreview } from '@/hooks/useEligibilityPreview';
import { useOrders } from '@/hooks/useOrders';

import { CatalogueLoader } from './CatalogueLoader';
import { OpenOrderBanner } from './OpenOrderBanner';
import { ProductRow } from './ProductRow';

const ALL_GROUPS = 'All';

function ProductGroup({ title, matchingEntries, otherEntries }: StoreGroup): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = isExpanded ? [...matchingEntries, ...otherEntries] : matchingEntries;
  const toggleLabel = isExpanded ? 'Show fewer' : `${otherEntries.length} more for other buyers`;

  return (
    <>
      <SectionLabel title={title} />
      {entries.length > 0 && (
        <ListCard>
          {entries.map((entry) => (
            <ProductRow key={entry.product.id} {...entry} />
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

function Catalogue({ products }: { products: Product[] }): ReactNode {
  const params = useLocalSearchParams<{ group?: string }>();
  const groups = groupProducts(products, useEligibilityPreview(products).predictRefusal);
  const selectedTitle = groups.find(({ title }) => title === params.group)?.title ?? ALL_GROUPS;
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
      <Row wrap role="radiogroup" aria-label="Product group">
        {[ALL_GROUPS, ...groups.map(({ title }) => title)].map((title) => (
          <FilterChip
            key={title}
            role="radio"
            label={title}
            selected={title === selectedTitle}
            onPress={() => router.setParams({ group: title })}
          />
        ))}
      </Row>
      {groups
        .filter(({ title }) => selectedTitle === ALL_GROUPS || selectedTitle === title)
        .map((group) => (
          <ProductGroup key={group.title} {...group} />
        ))}
    </>
  );
}

export function StoreScreen(): ReactNode {
  const cartItems = useOrders((state) => state.cartItems);
  const cartSummary = cartItems.length > 0 && (
    <Row>
      <Column gap="xs" fill>
        <Text variant="caption" color="supporting">
          {formatCount(cartItems.length, 'item')} in your cart
        </Text>
        <Text variant="heading">{formatPrice(calculateTotal(cartItems))}</Text>
      </Column>
      <Button
        label="Checkout"
        icon="cart-outline"
        onPress={() => router.navigate('/store/checkout')}
      />
    </Row>
  );

  return (
    <StackScreen title="Store" footer={cartSummary}>
      <SignInBanner message="You need to be signed in to buy. Your cart is kept." />
      <OpenOrderBanner />
      <CatalogueLoader renderProducts={(products) => <Catalogue products={products} />} />
    </StackScreen>
  );
}
