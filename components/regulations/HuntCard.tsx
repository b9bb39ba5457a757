import type { Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FactChip, StatusChip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useClock';

import {
  capitalizeText,
  getHuntStatusChip,
  HUNT_RESIDENCY_LABELS,
  listSeasonLines,
} from './huntText';
import { describeOrderEffect, ORDER_APPEARANCES } from './orderText';

export function HuntCard({ hunt: { entry, status, effects } }: { hunt: Hunt }): ReactNode {
  const now = useCurrentMinute();
  const chip = getHuntStatusChip(status);
  const seasonLines = listSeasonLines(entry);
  const residency = HUNT_RESIDENCY_LABELS[entry.residency];
  const spokenParts = [
    capitalizeText(entry.species),
    entry.huntCode,
    residency,
    chip.label,
    ...effects.map((effect) => describeOrderEffect(effect, now)),
    ...seasonLines,
    entry.bagLimit,
    entry.areaDescription,
    entry.permitKind,
  ];

  return (
    <Touchable
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/hunt/${entry.id}`)}
    >
      <Card edgeTone={chip.tone} style={styles.card}>
        <Row style={styles.heading}>
          <Column gap="xs" fill style={styles.season}>
            {seasonLines.map((line) => (
              <Text key={line} variant="rowTitle">
                {line}
              </Text>
            ))}
          </Column>
          <StatusChip {...chip} />
        </Row>
        {effects.map((effect) => (
          <Text
            key={effect.order.number}
            variant="detailStrong"
            color={effect.isCertain ? ORDER_APPEARANCES[effect.order.action].tone : 'amber'}
          >
            {describeOrderEffect(effect, now)}
          </Text>
        ))}
        {entry.bagLimit !== '' && <Text variant="detail">{entry.bagLimit}</Text>}
        {entry.areaDescription !== null && (
          <Text variant="detail" color="supporting">
            {entry.areaDescription}
          </Text>
        )}
        <Row gap="xs" wrap style={styles.facts}>
          <FactChip label={residency} />
          {entry.huntCode !== null && <FactChip label={entry.huntCode} />}
          {entry.permitKind !== null && <FactChip label={capitalizeText(entry.permitKind)} />}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, paddingLeft: spacing.lg },
  heading: { alignItems: 'flex-start' },
  season: { paddingTop: 2 },
  facts: { paddingTop: spacing.xs },
});
