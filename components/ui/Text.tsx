import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, textVariants, type ColorName, type TextVariant } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      style={[textVariants[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
