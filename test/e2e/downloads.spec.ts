import type { Page } from '@playwright/test';

import { getTileAt, writeTileDirectory } from '@/test/support/regulationFixtures';

import { expectAccessible } from './support/accessibility';
import { doubleTap, coldStartOffline, getButton, getText, signIn } from './support/appActions';
import {
  checkEveryFile,
  deleteStoredDirectory,
  downloadRegion,
  expectAfterDownload,
  expectPackageStatus,
  getPackageCard,
  openDownloads,
  startStalledDownload,
} from './support/downloadActions';
import { expect, test } from './support/fixtures';

const REGION = 'Southeast';
const JUNEAU = { lat: 58.3, lon: -134.42 };
const CHICKEN = { lat: 64.07, lon: -141.94 };

function getProgressText(page: Page) {
  return getPackageCard(page, REGION).getByText(/[KM]B left$/);
}

async function downloadUnit(page: Page, leafId: string) {
  await page.goto(`/area/${leafId}`);
  await getButton(page, /^Download for offline, Unit .* · [\d.]+ [KM]B$/).click();
  await expectAfterDownload(
    getButton(page, `Downloaded, Unit ${leafId} works without a signal`),
  ).toBeVisible();
}

test('a new install lists what it lacks, and each region’s size, version and date', async ({
  page,
  backend,
}) => {
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/species' });

  await openDownloads(page);

  await expect(getText(page, 'Not ready for offline')).toBeVisible();
  await expect(getButton(page, 'Sign in: Licences')).toBeVisible();
  await expect(getText(page, 'No region or unit is downloaded')).toBeVisible();
  await expect(getButton(page, 'Get: Species guide')).toBeVisible();
  await expect(getText(page, 'The server is busy. Try again soon.')).toBeInViewport();
  await expect(getPackageCard(page, REGION)).toContainText(
    /\d [KM]B · Version 1 · \w{3} \d+, \d{4}/,
  );
  await expectAccessible(page);
});

test('a wallet and a region are "Ready for offline" after an offline cold start', async ({
  page,
}) => {
  await signIn(page, 'resident');
  await openDownloads(page);
  await downloadRegion(page, REGION);
  await expectAfterDownload(getText(page, 'Ready for offline')).toBeVisible();

  await coldStartOffline(page, '/downloads');
  await expect(getText(page, `Overview map, ${REGION}`)).toBeVisible();
  await expect(getText(page, 'Every saved file was checked')).toBeHidden();
  await checkEveryFile(page);

  await expect(getText(page, 'Every saved file was checked')).toBeVisible();
  await expect(getText(page, 'Ready for offline')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, `View on map: ${REGION}`).click();
  await expect(getText(page, `Map of ${REGION}`)).toBeVisible();
});

test('a download keeps its progress through a cold start, and ends on reconnect', async ({
  page,
}) => {
  await openDownloads(page);
  const releaseRequests = await startStalledDownload(page, REGION);
  const progressText = await getProgressText(page).innerText();

  await page.goto('about:blank');
  await releaseRequests();
  await coldStartOffline(page, '/downloads');
  await expectPackageStatus(page, REGION, 'Interrupted');
  await expect(getProgressText(page)).toHaveText(progressText);
  await page.context().setOffline(false);

  await expectPackageStatus(page, REGION, 'Downloaded');
});

test('a double tap on the lower edge of Download neither cancels nor pauses it', async ({
  page,
}) => {
  await page.clock.install();
  await openDownloads(page);
  const button = getButton(page, `Download ${REGION}`);
  await button.click({ trial: true });
  const { x, y, width, height } = (await button.boundingBox())!;

  const releaseRequests = await startStalledDownload(page, REGION, () =>
    doubleTap(page, x + width - 4, y + height - 2),
  );
  await releaseRequests();

  await expectPackageStatus(page, REGION, 'Downloaded');
});

test('a download can be paused, resumed and cancelled', async ({ page }) => {
  await openDownloads(page);
  await startStalledDownload(page, REGION);

  await getButton(page, `Pause ${REGION}`).click();
  await expectPackageStatus(page, REGION, 'Paused');
  await getButton(page, `Resume ${REGION}`).click();
  await expectPackageStatus(page, REGION, 'Downloading');
  await getButton(page, `Cancel ${REGION}`).click();

  await expectPackageStatus(page, REGION, 'Not downloaded');
});

test('a subunit is downloaded from its page, and stays deleted after asking first', async ({
  page,
}) => {
  await openDownloads(page);
  await downloadUnit(page, '20E');
  await getButton(page, /^Downloaded/).click();

  await getButton(page, 'Delete Unit 20E').click();
  await getButton(page, 'Cancel').click();
  await expectPackageStatus(page, 'Unit 20E', 'Downloaded');
  await getButton(page, 'Delete Unit 20E').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Download for offline/)).toBeVisible();
});

test('lost tiles stay reported after a restart, and a repair says why it waits', async ({
  page,
}) => {
  await openDownloads(page);
  await downloadRegion(page, REGION);
  await deleteStoredDirectory(page, 'packages/tiles/7');
  await checkEveryFile(page);
  await expect(getText(page, 'Part of it is damaged')).toBeVisible();

  await coldStartOffline(page, '/area/region-1');
  await expect(getButton(page, /^Repair download/)).toBeVisible();
  await page.goto('/downloads');
  await getButton(page, `Repair: ${REGION}`).click();
  await expect(getText(page, /^No connection\./).first()).toBeInViewport();
  await page.context().setOffline(false);

  await expectAfterDownload(getText(page, `Overview map, ${REGION}`)).toBeVisible();
});

test('the map names every download that has a newer map, and one tap updates them', async ({
  page,
  backend,
}) => {
  await openDownloads(page);
  await downloadUnit(page, '1C');
  await downloadUnit(page, '20E');
  const addresses = [JUNEAU, CHICKEN].map((coordinate) => getTileAt(coordinate, 7));
  await backend.runAdmin('publish', '--tiles', await writeTileDirectory(backend, { addresses }));

  await page.goto('/map');
  await expect(
    getText(page, /^There is a newer map of Unit 1C, Unit 20E \(\d+ KB\)\.$/),
  ).toBeVisible();
  await getButton(page, 'Update all').click();

  await expectAfterDownload(getText(page, 'May be outdated')).toBeHidden();
});
