import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from 'vitest';

import type { PackagesPhone } from '@/test/support/packagesPhone';
import { publishRegion, test } from '@/test/support/packagesTest';
import { assertSuccess, writeTileDirectory } from '@/test/support/regulationFixtures';
import type { TestBackend } from '@/test/support/testBackend';

const TEXT_BOXES = [[10, 24_600, 71_450, 72, 9, -6]];

async function publishTextBoxes(backend: TestBackend) {
  await publishRegion(backend);
  const directory = await writeTileDirectory(backend);
  await writeFile(path.join(directory, 'text-boxes.json'), JSON.stringify(TEXT_BOXES));
  await assertSuccess(backend.runAdmin('publish', '--tiles', directory));
}

/** Syncs, and then reads the document from disk in a new launch. */
async function readStoredTextBoxes(phone: PackagesPhone) {
  await phone.launchAndSync();
  const app = await phone.launchApp();
  await app.getState().loadDocument('textBoxes');
  return app.getState().documents.textBoxes;
}

test('a phone without a download holds the text boxes', async ({ backend, phone }) => {
  await publishTextBoxes(backend);
  expect(await readStoredTextBoxes(phone)).toEqual({ status: 'current', value: TEXT_BOXES });
});

test('a publish without --tiles keeps the text boxes', async ({ backend, phone }) => {
  await publishTextBoxes(backend);
  await assertSuccess(backend.runAdmin('publish'));
  expect(await readStoredTextBoxes(phone)).toEqual({ status: 'current', value: TEXT_BOXES });
});

test('tiles that come without text boxes remove the earlier ones', async ({ backend, phone }) => {
  await publishTextBoxes(backend);
  await phone.launchAndSync();
  await assertSuccess(backend.runAdmin('publish', '--tiles', await writeTileDirectory(backend)));
  expect(await readStoredTextBoxes(phone)).toEqual({ status: 'current', value: [] });
});

test('a lookup does not wait for the text boxes', async ({ backend, phone, proxy }) => {
  await publishTextBoxes(backend);
  proxy.interceptFiles('document', ({ body, response }) => {
    if (!body.includes(JSON.stringify(TEXT_BOXES))) response.end(body);
  });
  const app = await phone.launchApp();

  const result = await app.getState().lookUpArea({ lat: 64.5, lon: -143.3, accuracyMeters: 10 });

  expect(result).toMatchObject({ area: { id: '20D' } });
  expect(app.getState().failures.documents).toBeUndefined();
});
