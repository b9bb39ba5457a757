import {
  CREDENTIAL_STATUS_LABELS,
  getHeldStatus,
  isInForce,
  type HeldStatus,
} from '@ptarmigan/domain/credentials/status';
import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { navigateBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getCarryNote } from '@/components/wallet/kindAppearance';
import { colors, spacing, touchTargets, type ColorName, type TextVariant } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';

import { HolographicBand } from './HolographicBand';
import { useStatusLabel } from './useStatusLabel';

interface Appearance {
  icon: IconName;
  background: ColorName;
  foreground: 'lightText' | 'lightPage';
}

/** Where an officer needs other words than the holder's card has. */
const OFFICER_LABELS: Partial<Record<HeldStatus, string>> = {
  active: CREDENTIAL_STATUS_LABELS.active,
  notYetValid: CREDENTIAL_STATUS_LABELS.notYetValid,
};
// The longest labels that fit one line of a narrow phone.
const MAX_FIGURE_LENGTH = 8;
const MAX_TITLE_LENGTH = 16;

const APPEARANCES: Record<HeldStatus, Appearance> = {
  active: { icon: 'check-decagram', background: 'auroraBlue', foreground: 'lightText' },
  validated: { icon: 'check-all', background: 'auroraBlue', foreground: 'lightText' },
  usedAndValidated: { icon: 'check-all', background: 'auroraBlue', foreground: 'lightText' },
  notYetValid: {
    icon: 'calendar-clock-outline',
    background: 'lightAmber',
    foreground: 'lightText',
  },
  checkDate: { icon: 'alert-outline', background: 'lightAmber', foreground: 'lightText' },
  used: { icon: 'check-all', background: 'lightSupporting', foreground: 'lightPage' },
  closed: { icon: 'check-all', background: 'lightSupporting', foreground: 'lightPage' },
  expired: { icon: 'calendar-remove-outline', background: 'lightRed', foreground: 'lightPage' },
  revoked: { icon: 'cancel', background: 'lightRed', foreground: 'lightPage' },
};

function getLabelVariant({ length }: string): TextVariant {
  if (length <= MAX_FIGURE_LENGTH) return 'figure';
  return length <= MAX_TITLE_LENGTH ? 'title' : 'heading';
}

function listNotes(credential: HeldCredential, status: HeldStatus): string[] {
  const { validation } = credential;
  return [
    validation && !isInForce(status) && `Validated ${formatDate(validation.date)}`,
    validation && `Recorded ${formatAlaskaDateTime(new Date(validation.validatedAt))}`,
    isInForce(status) && getCarryNote(credential),
  ].filter((note) => typeof note === 'string');
}

export function StatusHeader({ credential }: { credential: HeldCredential }): ReactNode {
  const { top } = useSafeAreaInsets();
  const status = useClock((clock) => getHeldStatus(credential, clock));
  const cardLabel = useStatusLabel(credential);
  const { icon, background, foreground } = APPEARANCES[status];
  const label = OFFICER_LABELS[status] ?? cardLabel;
  const labelVariant = getLabelVariant(label);
  const notes = listNotes(credential, status);
  const isCentered = labelVariant === 'figure' && notes.length === 0;
  useErrorAnnouncement(status === 'revoked' ? `${credential.type} is revoked` : undefined);

  return (
    <View style={[styles.header, { paddingTop: top, backgroundColor: colors[background] }]}>
      <StatusBar style={foreground === 'lightText' ? 'dark' : 'light'} />
      {isInForce(status) && <HolographicBand />}
      <View style={[styles.status, isCentered && styles.centeredStatus]}>
        <Row style={styles.labelRow}>
          <Icon name={icon} size={28} color={foreground} />
          <Text
            role="heading"
            variant={labelVariant}
            // A line break would leave "valid" standing alone.
            numberOfLines={status === 'notYetValid' ? 1 : undefined}
            adjustsFontSizeToFit
            color={foreground}
            maxFontSizeMultiplier={1.3}
            style={[styles.label, labelVariant === 'figure' && styles.capitals]}
          >
            {label}
          </Text>
        </Row>
        {notes.map((note) => (
          <Text
            key={note}
            variant="detailStrong"
            color={foreground}
            centered
            maxFontSizeMultiplier={1.3}
          >
            {note}
          </Text>
        ))}
      </View>
      <IconButton
        icon="close"
        color={foreground}
        accessibilityLabel="Close"
        onPress={navigateBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  status: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  centeredStatus: { paddingLeft: touchTargets.regular },
  labelRow: { maxWidth: '100%' },
  label: { flexShrink: 1 },
  capitals: { textTransform: 'uppercase', letterSpacing: 1 },
});
