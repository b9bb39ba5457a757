import { openSync } from 'fontkit';
import { expect, test } from 'vitest';

import appConfig from '@/app.config';
import { fontFamilies } from '@/constants/theme';

const FAMILIES = Object.values(fontFamilies);

test('phone builds embed every font of the theme', () => {
  const fonts = expect.arrayContaining(FAMILIES.map((family) => `./assets/fonts/${family}.ttf`));
  expect(appConfig.plugins).toContainEqual(['expo-font', { fonts }]);
});

test.each(FAMILIES)('the font file %s has that PostScript name, which iOS uses', (family) => {
  expect(openSync(`assets/fonts/${family}.ttf`).postscriptName).toBe(family);
});
