import { formatHarvestDate, formatHarvestTitle } from '@ptarmigan/domain/harvests/formatHarvest';
import type { Harvest } from '@ptarmigan/domain/harvests/harvest';
import { HARVEST_TYPE_DEFINITIONS } from '@ptarmigan/domain/harvests/harvestTypes';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { usePeople } from '@/hooks/usePeople';
import { useWallet } from '@/hooks/useWallet';

import { describeRejection, getStateChip, TYPE_ICONS } from './harvestAppearance';
import { openHarvest } from './harvestNavigation';

// Memoized because the list stays mounted beneath a form that saves on every keystroke.
export const HarvestCard = memo(function HarvestCard({ harvest }: { harvest: Harvest }): ReactNode {
  const { id, type, areaId, serverId, customerId, credentialId, outcome } = harvest;
  const people = usePeople();
  const credentialType = useWallet(
    ({ credentials }) => credentials.find((item) => item.id === credentialId)?.type,
  );
  const chip = getStateChip(harvest);
  const error = describeRejection(harvest);
  const title = formatHarvestTitle(harvest);
  const details = [
    people.length > 1 && people.find((person) => person.customerId === customerId)?.name,
    formatHarvestDate(harvest),
    outcome === 'harvested' ? HARVEST_TYPE_DEFINITIONS[type].label : credentialType,
    harvest.water,
    areaId !== null && `Unit ${areaId}`,
  ].filter(Boolean);

  return (
    <Touchable
      accessibilityLabel={[title, ...details, chip.label, error].filter(Boolean).join(', ')}
      onPress={() => openHarvest(id)}
    >
      <Card flush edgeTone={chip.tone} style={styles.card}>
        <Row gap="md" fill style={styles.summary}>
          <IconTile icon={TYPE_ICONS[type]} />
          <Column gap="xs" fill>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="supporting" numberOfLines={2}>
              {details.join(' · ')}
            </Text>
            <Row wrap>
              <StatusChip {...chip} />
              {serverId !== null && (
                <Text variant="caption" color="supporting">
                  {serverId}
                </Text>
              )}
            </Row>
            {error !== null && (
              <Text variant="caption" color="red">
                {error}
              </Text>
            )}
          </Column>
        </Row>
        <Icon name="chevron-right" color="faint" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  summary: { alignItems: 'flex-start' },
});
