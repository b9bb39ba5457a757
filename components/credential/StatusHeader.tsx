import {
  CHECK_DATE_LABEL,
  CREDENTIAL_STATUS_LABELS,
  getDisplayedStatus,
  type DisplayedStatus,
} from '@ptarmigan/domain/credentials/status';
import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { formatMonthDay } from '@ptarmigan/domain/dates/calendarDate';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { navigateBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, spacing, touchTargets, type ColorName } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';

import { HolographicBand } from './HolographicBand';

interface Appearance {
  icon: IconName;
  background: ColorName;
  foreground: 'lightText' | 'lightPage';
}

const LABELS = {
  ...CREDENTIAL_STATUS_LABELS,
  checkDate: CHECK_DATE_LABEL,
};
const MAX_LARGE_LABEL_LENGTH = 8;

const APPEARANCES: Record<DisplayedStatus, Appearance> = {
  active: { icon: 'check-decagram', background: 'auroraBlue', foreground: 'lightText' },
  notYetValid: {
    icon: 'calendar-clock-outline',
    background: 'lightAmber',
    foreground: 'lightText',
  },
  checkDate: { icon: 'alert-outline', background: 'lightAmber', foreground: 'lightText' },
  used: { icon: 'check-all', background: 'lightSupporting', foreground: 'lightPage' },
  expired: { icon: 'calendar-remove-outline', background: 'lightRed', foreground: 'lightPage' },
  revoked: { icon: 'cancel', background: 'lightRed', foreground: 'lightPage' },
};

function getLabel(status: DisplayedStatus, { validation }: HeldCredential): string {
  if (validation && status === 'active') return `Validated ${formatMonthDay(validation.date)}`;
  if (validation && status === 'used') return `Used · validated ${formatMonthDay(validation.date)}`;
  return LABELS[status];
}

export function StatusHeader({ credential }: { credential: HeldCredential }): ReactNode {
  const { top } = useSafeAreaInsets();
  const status = useClock((clock) => getDisplayedStatus(credential, clock));
  const { validation } = credential;
  const { icon, background, foreground } = APPEARANCES[status];
  const label = getLabel(status, credential);
  const isLongLabel = label.length > MAX_LARGE_LABEL_LENGTH;

  return (
    <View style={[styles.header, { paddingTop: top, backgroundColor: colors[background] }]}>
      <StatusBar style={foreground === 'lightText' ? 'dark' : 'light'} />
      {status === 'active' && <HolographicBand />}
      <View style={[styles.status, !isLongLabel && styles.centeredStatus]}>
        <Row style={styles.labelRow}>
          <Icon name={icon} size={28} color={foreground} />
          <Text
            role="heading"
            variant={isLongLabel ? 'title' : 'figure'}
            // A line break would leave "valid" standing alone.
            numberOfLines={status === 'notYetValid' ? 1 : undefined}
            adjustsFontSizeToFit
            color={foreground}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {label}
          </Text>
        </Row>
        {validation && (
          <Text variant="detailStrong" color={foreground} centered maxFontSizeMultiplier={1.3}>
            Recorded {formatAlaskaDateTime(new Date(validation.validatedAt))}
          </Text>
        )}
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
  label: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 1 },
});
