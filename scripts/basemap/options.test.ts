import { expect, test } from 'vitest';

import { createOutputDirectory, parseOptions } from './options';

test('the default highest zoom is 10', () => {
  expect(parseOptions(['--out', 'tiles']).maxZoom).toBe(10);
});

test('--credit can be repeated', () => {
  const { credits } = parseOptions(['--out', 'tiles', '--credit', 'USGS', '--credit', 'DOT&PF']);
  expect(credits).toEqual(['USGS', 'DOT&PF']);
});

test.each([
  { commandLine: [], expected: '--out is required' },
  { commandLine: ['--output', 'tiles'], expected: 'Usage: npm run basemap' },
  { commandLine: ['--out', 'tiles', '--max-zoom', '13'], expected: 'from 3 to 12, not "13"' },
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
