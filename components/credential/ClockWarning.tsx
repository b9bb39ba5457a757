import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useClock, useToday } from '@/hooks/useClock';

/** Stays under the band, where scrolling cannot hide it from an officer. */
export function ClockWarning(): ReactNode {
  const isPhoneClockWrong = useClock((clock) => clock.isPhoneClockWrong);
  const today = useToday();
  if (!isPhoneClockWrong) return null;
  return (
    <Text
      role="alert"
      variant="detailStrong"
      color="lightPage"
      centered
      maxFontSizeMultiplier={1.3}
      style={styles.warning}
    >
      This phone’s clock may be wrong.{'\n'}Status as of {formatDate(today)}.
    </Text>
  );
}

const styles = StyleSheet.create({
  warning: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.lightText,
  },
});
