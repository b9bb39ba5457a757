import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { formatAge } from '@ptarmigan/domain/dates/formatAge';
import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';
import type { Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentMinute } from '@/hooks/useClock';
import { useEmergencyOrders } from '@/hooks/useEmergencyOrders';

import { EmergencyOrderCard } from './EmergencyOrderCard';
import { HuntStatusNotices } from './HuntStatusNotices';
import { explainHuntStatus, getHuntStatusChip, HUNT_RESIDENCY_LABELS } from './huntText';
import { PositionGate } from './PositionGate';
import { SpecialAreaNotices } from './SpecialAreaNotices';

function HuntStatusCard({ hunt: { status, residency } }: { hunt: Hunt }): ReactNode {
  const now = useCurrentMinute();
  const { confirmedAt } = useEmergencyOrders();
  const { label, tone, icon } = getHuntStatusChip(status);
  return (
    <Card edgeTone={tone}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xs" fill>
          <Text variant="title" color={tone}>
            {label}
          </Text>
          <Text variant="detailStrong">{HUNT_RESIDENCY_LABELS[residency]}</Text>
        </Column>
      </Row>
      <Text variant="detail">{explainHuntStatus(status)}</Text>
      <Text variant="caption" color="supporting">
        Status at {formatAlaskaDateTime(now)}.
        {confirmedAt !== null && ` Emergency orders last checked ${formatAge(confirmedAt, now)}.`}
      </Text>
    </Card>
  );
}

/** A hunt's status, below the special areas and emergency orders that bear on it. */
export function HuntStatusSection({ hunt }: { hunt: Hunt }): ReactNode {
  const { entry, effects } = hunt;
  return (
    <PositionGate>
      <SpecialAreaNotices areaId={entry.areaId} />
      <HuntStatusNotices regulatoryYear={getRegulatoryYear(entry.effectiveFrom)} />
      {effects.map(({ emergencyOrder }) => (
        <EmergencyOrderCard key={emergencyOrder.number} emergencyOrder={emergencyOrder} />
      ))}
      <HuntStatusCard hunt={hunt} />
    </PositionGate>
  );
}
