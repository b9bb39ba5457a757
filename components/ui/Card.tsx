import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing, type Tone } from '@/constants/theme';

interface CardProps extends ViewProps {
  /** "panel" is for tab screens and lists, "soft" for forms, menus and reading. */
  variant?: 'panel' | 'soft';
  /** The colour of a stripe along the left edge. */
  edgeTone?: Tone;
  /** Removes the padding, for content that reaches the card's edges. */
  flush?: boolean;
}

export function Card({
  variant = 'panel',
  edgeTone,
  flush = false,
  style,
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <View style={[styles.card, styles[variant], !flush && styles.padded, style]} {...props}>
      {children}
      {edgeTone && <View style={[styles.edge, { backgroundColor: colors[edgeTone] }]} />}
    </View>
  );
}

/** A card of rows with a hairline between each pair. */
export function ListCard({ children, ...props }: Omit<CardProps, 'flush'>): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card flush {...props}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.panel, borderWidth: 1, overflow: 'hidden' },
  panel: { borderRadius: radii.panel, borderColor: colors.hairline },
  soft: { borderRadius: radii.menu, borderColor: colors.softHairline },
  padded: { padding: spacing.lg, gap: spacing.md },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.softHairline },
});
