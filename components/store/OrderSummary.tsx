import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { describeItems } from '@ptarmigan/domain/store/describeOrder';
import type { CartItem } from '@ptarmigan/domain/store/order';
import { calculateTotal } from '@ptarmigan/domain/store/price';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing, touchTargets } from '@/constants/theme';

import { Price } from './Price';

interface OrderSummaryProps {
  items: CartItem[];
  issueDate: CalendarDate;
  onRemoveItem?: (itemIndex: number) => void;
}

export function OrderSummary({ items, issueDate, onRemoveItem }: OrderSummaryProps): ReactNode {
  return (
    <ListCard variant="soft">
      {describeItems(items, issueDate).map((item, itemIndex) => (
        <Row key={itemIndex} style={[styles.row, onRemoveItem && styles.removableRow]}>
          <Column gap="xs" fill>
            <Text variant="rowTitle">{item.name}</Text>
            <Text variant="caption" color="supporting">
              {item.term}
            </Text>
            {item.change !== null && (
              <Text variant="caption" color="amber">
                {item.change}
              </Text>
            )}
          </Column>
          <Text variant="rowTitle">{item.price}</Text>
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
