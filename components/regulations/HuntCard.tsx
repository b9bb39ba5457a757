import type { Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FactChip, StatusChip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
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
  // "Closure ends Jan 20" beside "No open season" would suggest that the hunt opens then.
  const shownEffects = effects.filter(
    ({ order }) => entry.seasonKind !== 'closed' || order.action === 'opening',
  );
  const facts = [entry.huntCode, entry.permitKind].filter((fact) => fact !== null);
  const spokenParts = [
    capitalizeText(entry.species),
    entry.huntCode,
    residency,
    chip.label,
    ...shownEffects.map((effect) => describeOrderEffect(effect, now)),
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
        <Row gap="xs" wrap style={styles.heading}>
          <Text variant="detailStrong">{residency}</Text>
          <StatusChip {...chip} />
        </Row>
        <Text variant="rowTitle">{seasonLines.join('\n')}</Text>
        {shownEffects.map((effect) => (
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
        {facts.length > 0 && (
          <Row gap="xs" wrap style={styles.facts}>
            {facts.map((fact) => (
              <FactChip key={fact} label={capitalizeText(fact)} />
            ))}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, paddingLeft: spacing.lg },
  heading: { justifyContent: 'space-between' },
  facts: { paddingTop: spacing.xs },
});
