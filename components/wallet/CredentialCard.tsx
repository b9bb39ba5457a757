import {
  CHECK_DATE_LABEL,
  getDisplayedStatus,
  type DisplayedStatus,
} from '@ptarmigan/domain/credentials/status';
import { formatValidYears, isExpiringSoon } from '@ptarmigan/domain/credentials/walletGroups';
import {
  formatDate,
  formatMonthDay,
  type CalendarDate,
} from '@ptarmigan/domain/dates/calendarDate';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CredentialActions } from '@/components/harvest/CredentialActions';
import { describeReportStatus } from '@/components/harvest/reportStatusText';
import { Card } from '@/components/ui/Card';
import { StatusChip, type StatusChipProps } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, spacing } from '@/constants/theme';
import { useClock, useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';

import { KIND_APPEARANCES, LOCKING_TAG_NOTE } from './kindAppearance';

function getStatusChip(
  credential: HeldCredential,
  status: DisplayedStatus,
  today: CalendarDate,
): StatusChipProps {
  const { validFrom, validTo, validation, isSpent } = credential;
  switch (status) {
    case 'checkDate':
      return { label: CHECK_DATE_LABEL, tone: 'amber', icon: 'alert-outline' };
    case 'revoked':
      return { label: 'Revoked', tone: 'red', icon: 'cancel' };
    case 'used':
      return { label: 'Used', tone: 'supporting', icon: 'check-all' };
    case 'expired':
      return { label: 'Expired', tone: 'supporting', icon: 'calendar-remove-outline' };
    case 'notYetValid':
      return {
        label: `Starts ${formatMonthDay(validFrom)}`,
        tone: 'blue',
        icon: 'calendar-clock-outline',
      };
    case 'active':
      if (validation) {
        return {
          label: `Validated ${formatMonthDay(validation.date)}`,
          tone: 'green',
          icon: 'check-all',
        };
      }
      if (isSpent) return { label: 'Closed', tone: 'supporting', icon: 'check-all' };
      if (validTo !== null && isExpiringSoon(validTo, today)) {
        const label = `Expires ${validTo === today ? 'today' : formatMonthDay(validTo)}`;
        return { label, tone: 'amber', icon: 'clock-outline' };
      }
      return { label: 'Active', tone: 'green', icon: 'check-circle' };
  }
}

/** The whole card opens the display, so a gloved thumb cannot miss Show. */
export function CredentialCard({ credential }: { credential: HeldCredential }): ReactNode {
  const today = useToday();
  const status = useClock((clock) => getDisplayedStatus(credential, clock));
  const isValid = status === 'active';
  const { icon, tone: kindTone } = KIND_APPEARANCES[credential.kind];
  const tone = isValid ? kindTone : 'supporting';
  const showColor = isValid ? 'teal' : 'supporting';
  const chip = getStatusChip(credential, status, today);
  const years = formatValidYears(credential);

  const notes = [
    credential.validTo === null && `Issued ${formatDate(credential.issueDate)}`,
    describeReportStatus(credential, today),
    credential.kind === 'lockingTag' && isValid && LOCKING_TAG_NOTE,
  ].filter((note) => typeof note === 'string');

  return (
    <Card flush edgeTone={tone}>
      <Touchable
        accessibilityLabel={[`Show ${credential.type}`, years, chip.label, ...notes].join(', ')}
        onPress={() => router.navigate(`/credential/${credential.id}`)}
        style={styles.card}
      >
        <View style={styles.summary}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <Text variant="rowTitle">{credential.type}</Text>
            <Row gap="xs" wrap>
              <Text variant="caption" color="supporting">
                {years} ·
              </Text>
              <Text variant="caption" color="supporting">
                {credential.number}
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
        <View style={[styles.show, isValid && styles.validShow]}>
          <Icon name="qrcode" size={24} color={showColor} />
          <Text variant="label" color={showColor} maxFontSizeMultiplier={1.3}>
            Show
          </Text>
        </View>
      </Touchable>
      <CredentialActions credential={credential} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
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
