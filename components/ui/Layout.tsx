import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Column({ gap = 'md', fill = false, style, ...props }: ColumnProps): ReactNode {
  // Android flattens a view that only lays out its children, and its live region with it.
  const isCollapsable = props['aria-live'] === undefined;
  return (
    <View
      collapsable={isCollapsable}
      style={[{ gap: spacing[gap] }, fill && styles.fill, style]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', wrap = false, style, ...props }: RowProps): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
