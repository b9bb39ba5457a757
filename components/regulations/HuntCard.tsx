import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FactChip, StatusChip, type StatusChipProps } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, type Tone } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useClock';

import { describeEffect, EMERGENCY_ORDER_APPEARANCES } from './emergencyOrderText';
import {
  capitalizeText,
  describeHuntArea,
  getHuntStatusChip,
  HUNT_RESIDENCY_LABELS,
  listSeasonLines,
} from './huntText';
import { openHunt } from './regulationNavigation';

interface HuntCardProps {
  hunt: Hunt;
  /** The position that the hunt's status is for, which its page must also use. */
  fix?: LocationFix;
  /** Shown in place of today's status. */
  chips?: StatusChipProps[];
}

function listEffectLines(hunt: Hunt, now: Date): { text: string; tone: Tone }[] {
  // "Closure ends Jan 20" beside "No open season" would suggest that the hunt opens then.
  const shownEffects = hunt.effects.filter(
    ({ isCertain }) => hunt.entry.seasonKind !== 'closed' || !isCertain,
  );
  return shownEffects.map((effect) => ({
    text: describeEffect(effect, hunt, now),
    tone: effect.isCertain
      ? EMERGENCY_ORDER_APPEARANCES[effect.emergencyOrder.action].tone
      : 'amber',
  }));
}

export function HuntCard({
  hunt,
  fix,
  chips = [getHuntStatusChip(hunt.status)],
}: HuntCardProps): ReactNode {
  const { entry, bagLimit } = hunt;
  const effectLines = listEffectLines(hunt, useCurrentMinute());
  const area = describeHuntArea(entry);
  const seasonLines = listSeasonLines(entry);
  const residency = HUNT_RESIDENCY_LABELS[hunt.residency];
  const facts = [entry.huntCode, entry.permitKind].filter((fact) => fact !== null);
  const spokenParts = [
    capitalizeText(entry.species),
    entry.huntCode,
    residency,
    ...chips.map(({ label }) => label),
    area,
    ...effectLines.map(({ text }) => text),
    ...seasonLines,
    bagLimit,
    entry.permitKind,
  ];

  return (
    <Touchable
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => openHunt(entry.id, fix)}
    >
      <Card edgeTone={chips[0]?.tone} style={styles.card}>
        <Row gap="xs" wrap style={styles.heading}>
          <Text variant="rowTitle" style={styles.area}>
            {area}
          </Text>
          {chips.map((chip) => (
            <StatusChip key={chip.label} {...chip} />
          ))}
        </Row>
        <Text variant="detailStrong">{seasonLines.join('\n')}</Text>
        {effectLines.map(({ text, tone }) => (
          <Text key={text} variant="detailStrong" color={tone}>
            {text}
          </Text>
        ))}
        <Text variant="detail">
          <Text variant="detailStrong">{residency}</Text>
          {bagLimit !== '' && `: ${bagLimit}`}
        </Text>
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
  heading: { alignItems: 'flex-start' },
  // The basis makes the chip wrap below the area at large text sizes.
  area: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingTop: 2 },
  facts: { paddingTop: spacing.xs },
});
