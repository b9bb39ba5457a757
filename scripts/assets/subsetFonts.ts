import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { integerSchema } from '@ptarmigan/domain/schemas';
import subsetFont from 'subset-font';
import * as v from 'valibot';

import { fontFamilies } from '../../constants/theme';
import { ICON_NAMES } from './iconNames';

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

// Keeps kerning, the placement of accents and tabular figures, and drops the alternate glyphs.
const SUBSET_OPTIONS = {
  targetFormat: 'sfnt',
  noHinting: true,
  keepFeatures: ['kern', 'ccmp', 'mark', 'mkmk', 'tnum'],
} as const;

const { resolve: resolveModule } = createRequire(import.meta.url);

async function writeSubset(modulePath: string, family: string, characters: string): Promise<void> {
  const font = await readFile(resolveModule(modulePath));
  const subset = await subsetFont(font, characters, SUBSET_OPTIONS);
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

export async function subsetIconFont(): Promise<void> {
  const directory = '@expo/vector-icons/build/vendor/react-native-vector-icons';
  const glyphMapPath = resolveModule(`${directory}/glyphmaps/MaterialCommunityIcons.json`);
  // Parsing keeps the listed names, and fails on one that the font does not have.
  const glyphMap = v.parse(
    v.object(Object.fromEntries(ICON_NAMES.map((name) => [name, integerSchema]))),
    JSON.parse(await readFile(glyphMapPath, 'utf8')),
  );

  const characters = String.fromCodePoint(...Object.values(glyphMap));
  await writeSubset(
    `${directory}/Fonts/MaterialCommunityIcons.ttf`,
    fontFamilies.icons,
    characters,
  );
  await writeFile(
    `${FONT_DIRECTORY}/${fontFamilies.icons}.json`,
    `${JSON.stringify(glyphMap, null, 2)}\n`,
  );
}
