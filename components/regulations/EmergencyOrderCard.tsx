import { hasEmergencyOrderStarted } from '@ptarmigan/domain/regulations/emergencyOrders';
import type { EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCurrentMinute } from '@/hooks/useClock';

import { describeEmergencyOrderTerms, EMERGENCY_ORDER_APPEARANCES } from './emergencyOrderText';
import { NoticeCard } from './NoticeCard';

interface EmergencyOrderCardProps {
  emergencyOrder: EmergencyOrder;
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

export function EmergencyOrderCard({
  emergencyOrder,
  children,
}: EmergencyOrderCardProps): ReactNode {
  const { number, action, text, bagLimit } = emergencyOrder;
  const hasStarted = hasEmergencyOrderStarted(emergencyOrder, useCurrentMinute());
  const appearance = EMERGENCY_ORDER_APPEARANCES[action];
  const state = (
    <Text variant="chip" color={hasStarted ? appearance.tone : 'supporting'}>
      {hasStarted ? 'In force' : 'Upcoming'}
    </Text>
  );
  return (
    <NoticeCard {...appearance} trailing={state}>
      <CollapsibleText key={number} text={text} />
      {bagLimit !== null && <Text variant="detailStrong">Bag limit: {bagLimit}</Text>}
      <Text variant="caption" color="supporting">
        {describeEmergencyOrderTerms(emergencyOrder)}
      </Text>
      {children}
    </NoticeCard>
  );
}
