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
      // React Native converts `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      style={[
        textVariants[variant],
        { color: colors[color] },
        centered && styles.centered,
        props.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // iOS does not shrink a fixed line height with the font, so the text would fall to 4 points.
  fitted: { lineHeight: undefined },
});
