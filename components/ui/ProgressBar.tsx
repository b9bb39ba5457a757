import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone } from '@/constants/theme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** A whole number from 0 to 100. */
  percent: number;
  tone?: Tone;
}

export function ProgressBar({
  accessibilityLabel,
  percent,
  tone = 'teal',
}: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.capsule,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.capsule },
});
