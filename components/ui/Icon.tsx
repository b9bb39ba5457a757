import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import codePoints from '@/assets/fonts/MaterialDesignIcons.json';
import { colors, fontFamilies, type ColorName } from '@/constants/theme';

/** To add an icon, list it in scripts/assets/iconNames.ts. */
export type IconName = keyof typeof codePoints;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The text or control beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(codePoints[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fontFamilies.icons, userSelect: 'none' },
});
