import { expect, type Page, type Route } from '@playwright/test';

import { getButton } from './appActions';

/** For a state that follows the download or check of many files. */
export const expectAfterDownload = expect.configure({ timeout: 90_000 });

export function getPackageCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export async function expectPackageStatus(page: Page, name: string, status: string) {
  const chip = getPackageCard(page, name).getByText(status, { exact: true });
  await expectAfterDownload(chip).toBeVisible();
}

/** Opens the Offline downloads screen, and waits for what every phone holds. */
export async function openDownloads(page: Page) {
  await page.goto('/downloads');
  await expectPackageStatus(page, 'Overview map', 'Downloaded');
}

export async function downloadRegion(page: Page, name: string) {
  await getButton(page, `Download ${name}`).click();
  await expectPackageStatus(page, name, 'Downloaded');
}

export async function checkEveryFile(page: Page) {
  await getButton(page, 'Check every file').click();
  const progressBar = page.getByRole('progressbar', { name: 'Checking every file' });
  await expectAfterDownload(progressBar).toBeHidden();
}

/** Starts a download and stalls its requests after the fourth. Resolves to a function that ends that. */
export async function startStalledDownload(
  page: Page,
  name: string,
  pressDownload = () => getButton(page, `Download ${name}`).click(),
) {
  const stalledRoutes: Route[] = [];
  let remainingCount = 4;
  await page.route('**/packages/bundles/*', async (route) => {
    if (remainingCount-- > 0) await route.continue();
    else stalledRoutes.push(route);
  });
  await pressDownload();
  await expect.poll(() => stalledRoutes.length).toBe(3);
  return async () => {
    remainingCount = Infinity;
    await Promise.allSettled(stalledRoutes.map((route) => route.continue()));
  };
}

/** Deletes a directory of the app's, as a cleaner app or a disk fault would. */
export function deleteStoredDirectory(page: Page, path: string) {
  return page.evaluate(async (prefix) => {
    const request = indexedDB.open('documents');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    transaction.objectStore('files').delete(IDBKeyRange.bound(prefix, `${prefix}\uffff`));
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  }, `${path}/`);
}
