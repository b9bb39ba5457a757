import type { Page } from '@playwright/test';

import { importHunts } from '@/test/support/regulationFixtures';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText, openTab, signIn } from './support/appActions';
import {
  deletePackageFile,
  downloadRegion,
  expectPackageStatus,
  getPackageCard,
  openDownloads,
  startStalledDownload,
} from './support/downloadActions';
import { expect, test } from './support/fixtures';
import { getMapLabel } from './support/mapActions';

const REGION = 'Southeast';

function getProgressText(page: Page) {
  return getPackageCard(page, REGION).getByText(/^[1-9].* of .* [KM]B$/);
}

function recordBundleRequests(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/packages/bundles/')) urls.push(request.url());
  });
  return urls;
}

test('a region shows its size, version and date before it is downloaded', async ({ page }) => {
  await openDownloads(page);

  await expect(getPackageCard(page, REGION)).toContainText(
    /\d [KM]B · Version 1 · \w{3} \d+, \d{4}/,
  );
  await expectPackageStatus(page, REGION, 'Not downloaded');
  await expectAccessible(page);
});

test('the readiness panel names what a new install lacks', async ({ page }) => {
  await openDownloads(page);

  await expect(getText(page, 'Not ready for offline')).toBeVisible();
  await expect(getButton(page, 'Sign in: Licences')).toBeVisible();
  await expect(getText(page, /^No region is downloaded/)).toBeVisible();
});

test('a wallet and a region are "Ready for offline" after an offline cold start', async ({
  page,
}) => {
  await signIn(page, 'resident');
  await openDownloads(page);
  await downloadRegion(page, REGION);

  await coldStartOffline(page, '/downloads');

  await expect(getText(page, 'Ready for offline')).toBeVisible();
  await expect(getText(page, `State overview, ${REGION}`)).toBeVisible();
  await expectAccessible(page);
});

test('a download carries on while the user moves around the app', async ({ page }) => {
  await openDownloads(page);
  const stalledRequest = await startStalledDownload(page, REGION);
  await getButton(page, 'Back').click();
  await openTab(page, 'Regulations');
  await getButton(page, new RegExp(REGION)).click();
  await expect(page.getByRole('progressbar', { name: `${REGION} download` })).toBeVisible();

  await stalledRequest.continue();

  await expect(getButton(page, /^Downloaded/)).toBeVisible({ timeout: 90_000 });
});

test('D2: a download resumes after a cold start without fetching a bundle twice', async ({
  page,
}) => {
  await openDownloads(page);
  const bundleUrls = recordBundleRequests(page);
  await startStalledDownload(page, REGION);
  const progressText = await getProgressText(page).innerText();

  await coldStartOffline(page, '/downloads');
  await expect(getProgressText(page)).toHaveText(progressText);
  await page.context().setOffline(false);

  await expectPackageStatus(page, REGION, 'Downloaded');
  expect(bundleUrls.filter((url) => url === bundleUrls[0])).toHaveLength(1);
});

test('a paused download finishes after Resume', async ({ page }) => {
  await openDownloads(page);
  await startStalledDownload(page, REGION);
  await getButton(page, `Pause ${REGION}`).click();
  await expectPackageStatus(page, REGION, 'Paused');
  await expectAccessible(page);

  await getButton(page, `Resume ${REGION}`).click();

  await expectPackageStatus(page, REGION, 'Downloaded');
});

test('Cancel returns a region to "Not downloaded"', async ({ page }) => {
  await openDownloads(page);
  await startStalledDownload(page, REGION);

  await getButton(page, `Cancel ${REGION}`).click();

  await expectPackageStatus(page, REGION, 'Not downloaded');
});

test('Update all brings new seasons without fetching a tile', async ({ page, backend }) => {
  await openDownloads(page);
  await downloadRegion(page, REGION);
  await importHunts(backend, [{ unit: '4', subunit: '', species: 'deer' }]);
  await backend.runAdmin('publish');
  const bundleUrls = recordBundleRequests(page);
  await getButton(page, 'Check again').click();
  await expectPackageStatus(page, REGION, 'Update available');

  await getButton(page, 'Update all').click();

  await expect(getPackageCard(page, REGION)).toContainText('Version 2');
  expect(bundleUrls).toEqual([]);
});

test('Delete asks first', async ({ page }) => {
  await openDownloads(page);
  await downloadRegion(page, REGION);

  await getButton(page, `Delete ${REGION}`).click();
  await getButton(page, 'Cancel').click();
  await expectPackageStatus(page, REGION, 'Downloaded');

  await getButton(page, `Delete ${REGION}`).click();
  await getButton(page, 'Delete').click();
  await expectPackageStatus(page, REGION, 'Not downloaded');
});

test('a lost tile is reported and can be fetched again', async ({ page }) => {
  await openDownloads(page);
  await downloadRegion(page, REGION);
  await deletePackageFile(page, '1', '.png');

  await getButton(page, 'Check again').click();
  await expect(getText(page, 'Part of its map is damaged')).toBeVisible();
  await getButton(page, `Repair: ${REGION}`).click();

  await expect(getText(page, `State overview, ${REGION}`)).toBeVisible();
});

test('a damaged statewide package is reported offline and mended on reconnect', async ({
  page,
}) => {
  await openDownloads(page);
  await deletePackageFile(page, 'statewide', '.json');

  await coldStartOffline(page, '/regulations');
  await expect(getText(page, 'Regulations are damaged')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(page, new RegExp(REGION))).toBeVisible();
});

test('"View on map" opens the map at a downloaded region', async ({ page }) => {
  await openDownloads(page);
  await downloadRegion(page, REGION);

  await getButton(page, `View on map: ${REGION}`).click();

  await expect(getText(page, `Map of ${REGION}`)).toBeVisible();
  await expect(getMapLabel(page, '1C')).toBeInViewport();
});
