import type { Page } from '@playwright/test';
import { species } from '@ptarmigan/server/species/tables';

import { createPicture, fetchGuide, importSpecies } from '@/test/support/speciesFixtures';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText, openTab } from './support/appActions';
import { expectAfterDownload, openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';

/** Launches the app and waits, without opening the guide, until it is on the phone. */
async function cacheGuide(page: Page) {
  await openDownloads(page);
  await expectAfterDownload(getText(page, 'Saved on this phone')).toBeVisible();
}

function decodePicture(page: Page, label: string) {
  return page.getByAltText(label, { exact: true }).evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  });
}

test('a species shows its images and description after an offline cold start', async ({
  page,
  backend,
}) => {
  const sockeye = (await fetchGuide(backend)).species.find(({ id }) => id === 'sockeye-salmon')!;
  await cacheGuide(page);

  await coldStartOffline(page);
  await openTab(page, 'More');
  await getButton(page, 'Species guide').click();
  await getButton(page, /^Sockeye salmon/).click();

  await expect(getText(page, sockeye.description)).toBeVisible();
  expect(sockeye.images).toMatchObject([
    await decodePicture(page, 'Sockeye salmon: At sea'),
    await decodePicture(page, 'Sockeye salmon: Spawning male'),
  ]);
  await expectAccessible(page);
});

test('a search finds a species by another name', async ({ page }) => {
  await page.goto('/species');
  await page.getByRole('textbox', { name: 'Search by name' }).pressSequentially('humpy');

  await expect(getButton(page, /salmon/)).toHaveText([/^Pink salmon/]);
  await expectAccessible(page);
});

test('look-alikes link to each other', async ({ page }) => {
  await page.goto('/species/chinook-salmon');
  await getButton(page, /^Coho salmon/).click();
  await expect(getText(page, 'Oncorhynchus kisutch')).toBeVisible();

  await getButton(page, /^Chinook salmon/).click();
  await expect(getText(page, 'Oncorhynchus tshawytscha')).toBeVisible();
});

test('Back from a look-alike returns to the first species', async ({ page }) => {
  await page.goto('/species/burbot');
  await getButton(page, /^Lingcod/).click();
  await expect(getText(page, 'Ophiodon elongatus')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getText(page, 'Lota lota')).toBeVisible();
});

test('an operator’s photograph shows offline with its credit', async ({ page, backend }) => {
  await importSpecies(backend, [{ images: [{ file: 'burbot.jpg', credit: 'Photo: A. Angler' }] }], {
    'burbot.jpg': await createPicture({ width: 30 }).jpeg().toBuffer(),
  });
  await cacheGuide(page);
  await coldStartOffline(page, '/species/burbot');

  expect(await decodePicture(page, 'Burbot')).toMatchObject({ width: 30 });
  await expect(getText(page, 'Photo: A. Angler')).toBeVisible();
});

test('a first launch offline loads the guide when the signal returns', async ({ page }) => {
  await coldStartOffline(page, '/species');
  await expect(getText(page, 'Connect once to get the guide')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getButton(page, /^Chinook salmon/)).toBeVisible();
});

test('a first launch behind a Wi-Fi sign-in page can be retried', async ({ page, backend }) => {
  backend.faults.setFault({ kind: 'htmlPage' });
  // The launch's own synchronization must have failed too, or it could fetch the guide first.
  const launchResponse = page.waitForResponse('**/packages/versions');
  await page.goto('/species', { waitUntil: 'networkidle' });
  await launchResponse;
  await expect(getText(page, /^This Wi-Fi needs a sign-in/)).toBeVisible();

  backend.faults.setFault({ kind: 'none' });
  await getButton(page, 'Try again').click();
  await expect(getButton(page, /^Chinook salmon/)).toBeVisible();
});

test('a server without species shows an empty guide', async ({ page, backend }) => {
  await backend.db.delete(species);
  await page.goto('/species');
  await expect(getText(page, 'No species yet')).toBeVisible();
});

test('a link to an unknown species leads to the list', async ({ page }) => {
  await page.goto('/species/coelacanth');
  await getButton(page, 'See all species').click();
  await expect(getButton(page, /^Chinook salmon/)).toBeVisible();
});
