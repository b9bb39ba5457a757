import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import appConfig from '@/app.config';
import { fontFamilies } from '@/constants/theme';

const FAMILIES = Object.values(fontFamilies);

test('phone builds embed every font of the theme', () => {
  const fonts = expect.arrayContaining(FAMILIES.map((family) => `./assets/fonts/${family}.ttf`));
  expect(appConfig.plugins).toContainEqual(['expo-font', { fonts }]);
});

test.each(FAMILIES)('the font file %s holds that name, which iOS looks it up by', (family) => {
  const utf16BigEndianName = Buffer.from(family, 'utf16le').swap16();
  expect(readFileSync(`assets/fonts/${family}.ttf`).includes(utf16BigEndianName)).toBe(true);
});
