import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { formatHarvestTitle } from '@ptarmigan/domain/harvests/formatHarvest';
import { isInEffect, type Harvest } from '@ptarmigan/domain/harvests/harvest';
import { HARVEST_TYPE_DEFINITIONS } from '@ptarmigan/domain/harvests/harvestTypes';
import { isDeletable } from '@ptarmigan/domain/harvests/transitions';
import type { ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { Card, ListCard } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { DeleteRecordButton } from './DeleteRecordButton';
import { getStateChip, TYPE_ICONS } from './harvestAppearance';
import { returnToHarvestList } from './harvestNavigation';
import { HarvestNotices } from './HarvestNotices';
import { QueueBanner } from './QueueBanner';
import { useSummaryRows } from './useSummaryRows';

/** A report that cannot be changed: one that is pending or submitted, or one of no harvest. */
export function HarvestDetails({ harvest }: { harvest: Harvest }): ReactNode {
  const chip = getStateChip(harvest);
  const rows = useSummaryRows(harvest);

  return (
    <StackScreen title="Harvest report">
      <Card edgeTone={chip.tone}>
        <Row gap="md">
          <IconTile icon={TYPE_ICONS[harvest.type]} />
          <Column gap="xs" fill>
            <Text variant="heading">{formatHarvestTitle(harvest)}</Text>
            <Row wrap>
              <StatusChip {...chip} />
              <Text variant="caption" color="supporting">
                {HARVEST_TYPE_DEFINITIONS[harvest.type].label}
              </Text>
            </Row>
          </Column>
        </Row>
        {harvest.serverId !== null && (
          <Column gap="xs">
            <Text variant="label" color="faint">
              Confirmation number
            </Text>
            <Text variant="title" color="teal" selectable>
              {harvest.serverId}
            </Text>
            <Text variant="caption" color="supporting">
              Received {formatAlaskaDateTime(new Date(harvest.updatedAt))}
            </Text>
          </Column>
        )}
      </Card>
      <HarvestNotices harvest={harvest} />
      {harvest.state === 'pending' && <QueueBanner />}
      <ListCard>
        {rows.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </ListCard>
      {isInEffect(harvest) && (
        <Text variant="caption" color="faint" centered>
          {harvest.state === 'pending'
            ? 'A queued report cannot be edited. Its confirmation number appears here once it is sent.'
            : 'To correct this report, contact the agency with its confirmation number.'}
        </Text>
      )}
      {harvest.state === 'submitted' && <AgencyContact />}
      {isDeletable(harvest) && (
        <DeleteRecordButton
          id={harvest.id}
          accessibilityLabel="Delete record"
          onDeleted={returnToHarvestList}
        />
      )}
    </StackScreen>
  );
}
