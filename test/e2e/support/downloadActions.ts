import { expect, type Page, type Route } from '@playwright/test';

import { getButton } from './appActions';

export function getPackageCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export async function expectPackageStatus(page: Page, name: string, status: string) {
  const chip = getPackageCard(page, name).getByText(status, { exact: true });
  await expect(chip).toBeVisible({ timeout: 90_000 });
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

/** Starts a download, and resolves to the unanswered request for its second tile bundle. */
export async function startStalledDownload(page: Page, name: string) {
  const routes: Route[] = [];
  await page.route('**/packages/bundles/*', async (route) => {
    routes.push(route);
    if (routes.length !== 2) await route.continue();
  });
  await getButton(page, `Download ${name}`).click();
  await expect.poll(() => routes.length).toBe(2);
  return routes[1];
}

/** Deletes one of a package's files, as a cleaner app or a disk fault would. */
export async function deletePackageFile(page: Page, packageId: string, extension: string) {
  const deletedName = await page.evaluate(
    async ({ packageId, extension }) => {
      const root = await navigator.storage.getDirectory();
      const packages = await root.getDirectoryHandle('packages');
      const directories = [await packages.getDirectoryHandle(packageId)];
      for (const directory of directories) {
        for await (const entry of directory.values()) {
          if (entry.kind === 'directory') directories.push(entry);
          if (!entry.name.endsWith(extension)) continue;
          await directory.removeEntry(entry.name);
          return entry.name;
        }
      }
    },
    { packageId, extension },
  );
  expect(deletedName).toBeDefined();
}
