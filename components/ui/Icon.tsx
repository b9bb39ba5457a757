import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import glyphMap from '@/assets/fonts/Icons.json';
import iconFont from '@/assets/fonts/Icons.ttf';
import { colors, fontFamilies, type ColorName } from '@/constants/theme';

/** To add an icon, list it in scripts/assets/iconNames.ts. */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const Glyph = createIconSet(glyphMap, fontFamilies.icons, iconFont);

/** A decorative glyph. The text or control beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Glyph name={name} size={size} color={colors[color]} aria-hidden />;
}
