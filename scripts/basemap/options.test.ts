import { expect, test } from 'vitest';

import { createOutputDirectory, parseOptions } from './options';

test('the default highest zoom is 9', () => {
  expect(parseOptions(['--out', 'tiles'])).toEqual({ outputDirectory: 'tiles', maxZoom: 9 });
});

test.each([
  { commandLine: [], expected: '--out is required' },
  { commandLine: ['--output', 'tiles'], expected: 'Usage: npm run basemap' },
  { commandLine: ['--out', 'tiles', '--max-zoom', '12'], expected: 'from 3 to 9, not "12"' },
  { commandLine: ['--out', 'tiles', '--max-zoom', 'high'], expected: 'not "high"' },
])('the command line $commandLine is refused', ({ commandLine, expected }) => {
  expect(() => parseOptions(commandLine)).toThrow(expected);
});

test('an output directory that has files is refused', async () => {
  await expect(createOutputDirectory(import.meta.dirname)).rejects.toThrow('is not empty');
});

test('an output path that is a file is refused', async () => {
  await expect(createOutputDirectory(import.meta.filename)).rejects.toThrow('Cannot create');
});
