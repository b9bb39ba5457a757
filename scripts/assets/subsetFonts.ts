import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

import { fontFamilies } from '../../constants/theme';

const FONT_DIRECTORY = 'assets/fonts';

const INTER_WEIGHTS = {
  [fontFamilies.regular]: '400Regular',
  [fontFamilies.semibold]: '600SemiBold',
  [fontFamilies.bold]: '700Bold',
};

// Latin with its extensions and combining marks, which Alaska Native names need. The system font
// draws any other character.
const CODE_POINT_RANGES: [first: number, last: number][] = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x300, 0x30c],
  [0x323, 0x332],
];
const EXTRA_CHARACTERS = 'ǪǫǤǥʼḴḵḶḷṈṉ–—‘’“”•…−≤≥';

const { resolve: resolveModule } = createRequire(import.meta.url);

async function writeSubset(modulePath: string, family: string, characters: string): Promise<void> {
  const font = await readFile(resolveModule(modulePath));
  const subset = await subsetFont(font, characters, { targetFormat: 'sfnt' });
  await writeFile(`${FONT_DIRECTORY}/${family}.ttf`, subset);
}

export async function subsetTextFonts(): Promise<void> {
  const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  const characters = String.fromCodePoint(...codePoints) + EXTRA_CHARACTERS;
  for (const [family, weight] of Object.entries(INTER_WEIGHTS)) {
    await writeSubset(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, family, characters);
  }
}
