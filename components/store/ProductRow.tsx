import { listRequirements } from '@ptarmigan/domain/store/describeProduct';
import type { Refusal } from '@ptarmigan/domain/store/order';
import { formatPrice } from '@ptarmigan/domain/store/price';
import type { StoreEntry } from '@ptarmigan/domain/store/storeGroups';
import { formatOfferedTerms } from '@ptarmigan/domain/store/term';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StatusChip, type StatusChipProps } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { KIND_APPEARANCES } from '@/components/wallet/kindAppearance';
import { spacing } from '@/constants/theme';
import type { BuyerCart } from '@/hooks/useBuyerCart';
import { useToday } from '@/hooks/useClock';

import { Price } from './Price';
import { getProductLink } from './storeLinks';

const IN_CART_CHIP: StatusChipProps = { label: 'In the cart', tone: 'teal', icon: 'cart-outline' };

function getRefusalChip(refusal: Refusal | null): StatusChipProps | null {
  // Something in the cart must never read as if it were held.
  const source = refusal?.credentialId === undefined ? 'order' : 'wallet';
  switch (refusal?.code) {
    case 'already_held':
      return { label: 'In the wallet', tone: 'green', icon: 'check-circle' };
    case 'in_open_order':
      return { label: 'In an open order', tone: 'blue', icon: 'clock-outline' };
    case 'already_covered':
      return { label: `Covered by the ${source}`, tone: 'supporting' };
    case 'partly_covered':
      return { label: `Overlaps the ${source}`, tone: 'supporting' };
    case 'limit_reached':
      return { label: 'Limit reached', tone: 'supporting' };
    case 'not_needed':
      return { label: 'Not needed at this age', tone: 'supporting' };
    default:
      return null;
  }
}

export function ProductRow({
  product,
  refusal,
  cart,
}: StoreEntry & { cart: BuyerCart }): ReactNode {
  const term = formatOfferedTerms(product.term, useToday());
  const requirements = listRequirements(product);
  const isInCart = cart.items.some(({ id }) => id === product.id);
  const chip = isInCart ? IN_CART_CHIP : getRefusalChip(refusal);
  const labelParts = [product.name, formatPrice(product.price), term, ...requirements, chip?.label];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(getProductLink(cart.buyer.customerId, product.id))}
      style={styles.row}
    >
      <IconTile {...KIND_APPEARANCES[product.kind]} />
      <Column gap="xs" fill style={styles.text}>
        <Text variant="rowTitle">{product.name}</Text>
        <Text variant="caption" color="supporting">
          {`${term}\n${requirements.join(' · ')}`}
        </Text>
        {chip && <StatusChip {...chip} />}
      </Column>
      <Price price={product.price} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  text: { alignItems: 'flex-start' },
});
