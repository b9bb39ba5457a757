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

import { STATE_CHIPS, TYPE_ICONS } from './harvestAppearance';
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
    { label: 'Date', value: formatHarvestDate(harvest) },
    { label: 'Licence, ticket or permit', value: useCredentialName(harvest.credentialId) },
    { label: 'Locking tag', value: useCredentialName(harvest.lockingTagId) },
    { label: 'Location', value: formatHarvestLocation(harvest) },
    { label: 'Count', value: harvest.count?.toString() },
    { label: 'Sex', value: harvest.sex && SEX_LABELS[harvest.sex] },
    { label: 'Method', value: harvest.method },
    { label: 'Notes', value: harvest.notes },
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
        This report can no longer be edited. To correct it, contact the agency with its confirmation
        number.
      </Text>
    </StackScreen>
  );
}
