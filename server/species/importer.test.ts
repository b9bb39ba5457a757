import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { SPECIES_GROUPS } from '@ptarmigan/domain/species/speciesTable';
import { expect } from 'vitest';

import { GUIDE_PATH } from '@/dev/seed/seedSpecies';
import { test } from '@/test/support/backendTest';
import { createPicture, fetchGuide, importSpecies } from '@/test/support/speciesFixtures';

import { species, speciesImages } from './tables';

const PIKE = { id: 'northern-pike', commonName: 'Northern pike' };
const PNG = await createPicture().png().toBuffer();
const JPEG = await createPicture().jpeg().toBuffer();

test('the shipped guide lists at least 16 sport fish by their species codes', async ({
  backend,
}) => {
  await backend.runAdmin('import', 'species', GUIDE_PATH);
  const ids = (await fetchGuide(backend)).species.map(({ id }) => id);
  expect(ids.length).toBeGreaterThanOrEqual(16);
  expect(SPECIES_GROUPS['sport-fish']).toEqual(expect.arrayContaining(ids));
});

test('the shipped guide shows every picture in its directory', async ({ backend }) => {
  await backend.runAdmin('import', 'species', GUIDE_PATH);
  const fileNames = await readdir(path.dirname(GUIDE_PATH));
  const pictureCount = fileNames.filter((name) => name.endsWith('.png')).length;
  expect(await backend.db.$count(speciesImages)).toBe(pictureCount);
});

test('a repeated import changes nothing', async ({ backend }) => {
  await importSpecies(backend);
  const { stdout } = await importSpecies(backend);
  expect(stdout).toContain('0 added, 0 changed, 0 removed, 1 unchanged');
});

test('a second file adds its species after the existing ones', async ({ backend }) => {
  await importSpecies(backend, [PIKE]);
  await importSpecies(backend);
  expect((await fetchGuide(backend)).species).toMatchObject([PIKE, { id: 'burbot' }]);
});

test('"listed": false takes a species out of the guide', async ({ backend }) => {
  await importSpecies(backend, [{}, PIKE]);
  await importSpecies(backend, [{ listed: false }]);
  expect((await fetchGuide(backend)).species).toMatchObject([PIKE]);
});

test('an id that is not a species code is imported with a note', async ({ backend }) => {
  const { stdout } = await importSpecies(backend, [{ id: 'sablefish' }]);
  expect(stdout).toMatch(/1 added.*"sablefish" is not a species code/s);
});

test('marks may be one text with a mark on each line', async ({ backend }) => {
  await importSpecies(backend, [{ idMarks: 'One barbel\r\n\r\nRounded tail\n' }]);
  expect((await fetchGuide(backend)).species[0].idMarks).toBe('One barbel\nRounded tail');
});

test('a photograph is served unchanged at its image URL', async ({ backend }) => {
  await importSpecies(backend, [{ images: [{ file: 'photos\\1.JPG' }] }], { 'photos/1.JPG': JPEG });
  const [imageUrl] = (await fetchGuide(backend)).species[0].imageUrls;
  const response = await backend.sendRequest('GET', imageUrl);
  expect(response.headers['content-type']).toBe('image/jpeg');
  expect(response.rawPayload).toEqual(JPEG);
});

test('a photograph with an EXIF rotation has its displayed dimensions', async ({ backend }) => {
  const photograph = await createPicture({ width: 40 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await importSpecies(backend, [{ images: [{ file: '1.jpg' }] }], { '1.jpg': photograph });
  expect((await fetchGuide(backend)).species[0].images).toMatchObject([{ height: 40 }]);
});

test('a replaced image is no longer served', async ({ backend }) => {
  await importSpecies(backend);
  const [imageUrl] = (await fetchGuide(backend)).species[0].imageUrls;
  await importSpecies(backend, [{ images: [{ file: '1.jpg' }] }], { '1.jpg': JPEG });
  expect((await backend.sendRequest('GET', imageUrl)).statusCode).toBe(404);
});

test('a bad item leaves no species or image from its file', async ({ backend }) => {
  await importSpecies(backend, [{}, { ...PIKE, images: [{ file: 'missing.png' }] }]);
  expect(await backend.db.$count(species)).toBe(0);
  expect(await backend.db.$count(speciesImages)).toBe(0);
});

test('images over the total limit are refused', async ({ backend }) => {
  const names = Array.from({ length: 26 }, (_, index) => `${index}.png`);
  const files = names.map((name, index) => [name, Buffer.concat([PNG], 1e6 - index)]);
  const images = names.map((file) => ({ file }));
  const { stderr } = await importSpecies(backend, [{ images }], Object.fromEntries(files));
  expect(stderr).toMatch(/would total 26.*the limit is 25/);
});

test.for([
  ['property id: "burbot" repeats', { id: 'Burbot' }],
  ['property id: Use at most 60 letters', { id: 'northern/pike' }],
  ['property description: The text is empty', { description: ' ' }],
  ['property tsn: Use at most 9 digits', { tsn: 1.5 }],
  ['property images: List at least one image', { images: [] }],
  [
    'look-alike 1: "muskie" is not another species',
    { lookAlikes: [{ id: 'muskie', difference: 'Bars.' }] },
  ],
  ['image 1: "../fish.png" is not a relative path', { images: [{ file: '../fish.png' }] }],
] as const)('an item is refused with %s', async ([expectedMessage, item], { backend }) => {
  const { stderr } = await importSpecies(backend, [{}, { ...PIKE, ...item }]);
  expect(stderr).toContain(`item 2, ${expectedMessage}`);
});

test.for([
  ['an empty file', Buffer.alloc(0), 'not a PNG or a JPEG'],
  ['a WebP image', await createPicture().webp().toBuffer(), 'not a PNG or a JPEG'],
  ['a truncated PNG', PNG.subarray(0, -20), 'truncated'],
  ['a truncated JPEG', JPEG.subarray(0, -4), 'truncated'],
  ['a wide image', await createPicture({ width: 2049 }).png().toBuffer(), 'at most 2048'],
  ['a large file', Buffer.concat([PNG], 1e6 + 1), 'larger than 1 MB'],
] as const)('%s is refused', async ([, content, expectedMessage], { backend }) => {
  const { stderr } = await importSpecies(backend, [{}], { 'fish.png': content });
  expect(stderr).toMatch(new RegExp(`item 1, image 1: .*fish.png: .*${expectedMessage}`));
});
