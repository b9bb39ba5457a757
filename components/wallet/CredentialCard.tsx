import { getHeldStatus, isInForce } from '@ptarmigan/domain/credentials/status';
import { formatValidYears } from '@ptarmigan/domain/credentials/walletGroups';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeReportStatus } from '@/components/harvest/reportStatusText';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, spacing } from '@/constants/theme';
import { useClock, useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';

import { CardActions } from './CardActions';
import { getCarryNote, KIND_APPEARANCES } from './kindAppearance';
import { getStatusChip } from './statusChip';

interface CredentialCardProps {
  credential: HeldCredential;
  showsHolder?: boolean;
}

/** The whole card opens the display, so a gloved thumb cannot miss Show. */
export function CredentialCard({
  credential,
  showsHolder = false,
}: CredentialCardProps): ReactNode {
  const today = useToday();
  const status = useClock((clock) => getHeldStatus(credential, clock));
  const isValid = isInForce(status);
  const { icon, tone: kindTone } = KIND_APPEARANCES[credential.kind];
  const tone = isValid ? kindTone : 'supporting';
  const showColor = isValid ? 'teal' : 'supporting';
  const chip = getStatusChip(credential, status, today);
  const years = formatValidYears(credential);

  const notes = [
    credential.validTo === null && `Issued ${formatDate(credential.issueDate)}`,
    describeReportStatus(credential, today),
    isValid && getCarryNote(credential),
  ].filter((note) => typeof note === 'string');
  const { type, name, number } = credential;
  const visibleTexts = [`Show ${type}`, showsHolder && name, years, number, chip.label, ...notes];

  return (
    <Card flush edgeTone={tone}>
      <Touchable
        accessibilityLabel={visibleTexts.filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/credential/${credential.id}`)}
        style={styles.card}
      >
        <View style={[styles.show, isValid && styles.validShow]}>
          <Icon name="qrcode" size={24} color={showColor} />
          <Text variant="label" color={showColor} maxFontSizeMultiplier={1.3}>
            Show
          </Text>
        </View>
        <View style={styles.summary}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <Text variant="rowTitle">{type}</Text>
            {showsHolder && <Text variant="detail">{name}</Text>}
            <Row gap="xs" wrap>
              <Text variant="caption" color="supporting">
                {years} ·
              </Text>
              <Text variant="caption" color="supporting">
                {number}
              </Text>
            </Row>
            <StatusChip {...chip} />
            {notes.map((note) => (
              <Text key={note} variant="caption" color="supporting">
                {note}
              </Text>
            ))}
          </View>
        </View>
      </Touchable>
      <CardActions credential={credential} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Show is read first, as in the accessible name, and drawn at the right.
  card: { flexDirection: 'row-reverse' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  show: {
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
  validShow: { backgroundColor: getTint('teal', 'notice') },
});
