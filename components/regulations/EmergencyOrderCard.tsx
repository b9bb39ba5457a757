import { hasOrderStarted } from '@ptarmigan/domain/regulations/emergencyOrders';
import type { EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getTint, radii, spacing } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useClock';

import { describeOrderScope, describeOrderTimes, ORDER_APPEARANCES } from './orderText';

interface EmergencyOrderCardProps {
  order: EmergencyOrder;
  /** Links shown below the order's text. */
  children?: ReactNode;
}

// An order can run to pages, which would push the hunts that it touches out of view.
const MAX_UNCOLLAPSED_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 4;

function CollapsibleText({ text }: { text: string }): ReactNode {
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_UNCOLLAPSED_LENGTH);
  return (
    <>
      <Text variant="detail" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button label="Read the whole order" variant="link" onPress={() => setIsCollapsed(false)} />
      )}
    </>
  );
}

export function EmergencyOrderCard({ order, children }: EmergencyOrderCardProps): ReactNode {
  const hasStarted = hasOrderStarted(order, useCurrentMinute());
  const { title, tone, icon } = ORDER_APPEARANCES[order.action];
  const tint = { backgroundColor: getTint(tone, 'notice'), borderColor: getTint(tone, 'border') };
  return (
    <Column gap="xs" style={[styles.card, tint]}>
      <Row>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="detailStrong" color={tone} role="heading" style={styles.title}>
          {title}
        </Text>
        <Text variant="chip" color={hasStarted ? tone : 'supporting'}>
          {hasStarted ? 'In force' : 'Upcoming'}
        </Text>
      </Row>
      <CollapsibleText key={order.number} text={order.text} />
      <Text variant="caption" color="supporting">
        Order {order.number} · {describeOrderScope(order)} · {describeOrderTimes(order)}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.panel, borderWidth: 1 },
  title: { flex: 1 },
});
