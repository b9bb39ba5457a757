import type { CartItem } from '@ptarmigan/domain/store/order';
import { calculateTotal, formatPrice } from '@ptarmigan/domain/store/price';
import { formatTerm } from '@ptarmigan/domain/store/term';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing, touchTargets } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';

import { Price } from './Price';

interface OrderSummaryProps {
  items: CartItem[];
  onRemoveItem?: (itemIndex: number) => void;
}

export function OrderSummary({ items, onRemoveItem }: OrderSummaryProps): ReactNode {
  const today = useToday();
  return (
    <ListCard variant="soft">
      {items.map((item, itemIndex) => (
        <Row key={itemIndex} style={[styles.row, onRemoveItem && styles.removableRow]}>
          <Column gap="xs" fill>
            <Text variant="rowTitle">{item.name}</Text>
            <Text variant="caption" color="supporting">
              {formatTerm(item.term, today, item.startDate)}
            </Text>
          </Column>
          <Text variant="rowTitle">{formatPrice(item.price)}</Text>
          {onRemoveItem && (
            <IconButton
              icon="close"
              color="supporting"
              accessibilityLabel={`Remove ${item.name}`}
              onPress={() => onRemoveItem(itemIndex)}
            />
          )}
        </Row>
      ))}
      <Row accessible style={[styles.row, onRemoveItem && styles.alignedTotal]}>
        <Column fill>
          <Text variant="rowTitle">Total</Text>
        </Column>
        <Price price={calculateTotal(items)} />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  removableRow: { paddingRight: spacing.xs },
  alignedTotal: { paddingRight: spacing.sm + touchTargets.regular + spacing.xs },
});
