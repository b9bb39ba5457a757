import { formatAlaskaTime, getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';

const TICK_MS = 1000;

/** Holds its own state, so a tick renders nothing else. It is not a live region. */
export function LiveClock(): ReactNode {
  const getTime = useClock((clock) => clock.getTime);
  const [now, setNow] = useState(getTime);
  useEffect(() => {
    const timer = setTimeout(() => setNow(getTime()), TICK_MS - (getTime().getTime() % TICK_MS));
    return () => clearTimeout(timer);
  }, [now, getTime]);

  return (
    <Text
      testID="live-clock"
      variant="heading"
      color="lightText"
      centered
      maxFontSizeMultiplier={1.2}
      style={styles.clock}
    >
      {formatDate(getAlaskaDate(now))} · {formatAlaskaTime(now, { includeSeconds: true })}
    </Text>
  );
}

const styles = StyleSheet.create({
  clock: { fontVariant: ['tabular-nums'], paddingVertical: spacing.sm },
});
