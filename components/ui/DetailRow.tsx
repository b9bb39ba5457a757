import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A read-only label and value, as a row of a ListCard. */
export function DetailRow({ label, value }: DetailRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color="faint">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
