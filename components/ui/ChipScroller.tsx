import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

import { useGutter } from './Screen';

/** One row of chips that scrolls sideways, from one edge of the screen to the other. */
export function ChipScroller(props: Omit<ViewProps, 'style'>): ReactNode {
  const gutter = useGutter();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm },
});
