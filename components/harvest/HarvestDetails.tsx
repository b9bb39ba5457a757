import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import {
  formatHarvestDate,
  formatHarvestLocation,
  SEX_LABELS,
} from '@ptarmigan/domain/harvests/formatHarvest';
import type { Harvest } from '@ptarmigan/domain/harvests/harvest';
import { HARVEST_TYPE_DEFINITIONS } from '@ptarmigan/domain/harvests/harvestTypes';
import { getSpeciesName } from '@ptarmigan/domain/species/speciesTable';
import type { ReactNode } from 'react';

import { Card, ListCard } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWallet } from '@/hooks/useWallet';

import { FIELD_LABELS, STATE_CHIPS, TYPE_ICONS } from './harvestAppearance';
import { QueueBanner } from './QueueBanner';

function useCredentialName(credentialId: string | null): string | null {
  return useWallet(({ credentials }) => {
    if (credentialId === null) return null;
    const credential = credentials.find(({ id }) => id === credentialId);
    return credential ? `${credential.type}\n${credential.number}` : 'Not in your wallet';
  });
}

/** A pending or submitted harvest, which cannot be changed. */
export function HarvestDetails({ harvest }: { harvest: Harvest }): ReactNode {
  const chip = STATE_CHIPS[harvest.state];
  const rows = [
    { label: FIELD_LABELS.date, value: formatHarvestDate(harvest) },
    { label: FIELD_LABELS.credentialId, value: useCredentialName(harvest.credentialId) },
    { label: FIELD_LABELS.lockingTagId, value: useCredentialName(harvest.lockingTagId) },
    { label: FIELD_LABELS.lat, value: formatHarvestLocation(harvest) },
    { label: FIELD_LABELS.count, value: harvest.count?.toString() },
    { label: FIELD_LABELS.sex, value: harvest.sex && SEX_LABELS[harvest.sex] },
    { label: FIELD_LABELS.method, value: harvest.method },
    { label: FIELD_LABELS.notes, value: harvest.notes },
  ];

  return (
    <StackScreen title="Harvest report">
      <Card edgeTone={chip.tone}>
        <Row gap="md">
          <IconTile icon={TYPE_ICONS[harvest.type]} />
          <Column gap="xs" fill>
            <Text variant="heading">{getSpeciesName(harvest.species)}</Text>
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
      {harvest.state === 'pending' && <QueueBanner />}
      <ListCard>
        {rows.map(({ label, value }) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </ListCard>
      <Text variant="caption" color="faint" centered>
        {harvest.state === 'pending'
          ? 'A queued report cannot be edited. Its confirmation number appears here once it is sent.'
          : 'To correct this report, contact the agency with its confirmation number.'}
      </Text>
    </StackScreen>
  );
}
