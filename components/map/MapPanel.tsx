import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, getTint, radii } from '@/constants/theme';

/** An opaque surface that floats above the map. */
export function MapPanel({ style, ...props }: ViewProps): ReactNode {
  return <View collapsable={false} style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: getTint('supporting', 'border'),
    backgroundColor: colors.panel,
  },
});
