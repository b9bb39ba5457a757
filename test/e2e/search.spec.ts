import type { Page } from '@playwright/test';

import {
  createSpecialAreaFeature,
  createSquareRing,
  importSpecialAreas,
} from '@/test/support/regulationFixtures';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText } from './support/appActions';
import { downloadRegion, openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';

function getSearchField(page: Page) {
  return page.getByRole('textbox', { name: /^Search places/ });
}

async function openSearchOfflineWithRegion3(page: Page) {
  await openDownloads(page);
  await downloadRegion(page, 'Interior and Northeast');
  await coldStartOffline(page, '/regulations');
  await getButton(page, /^Search places/).click();
}

test('offline, "utqiagvik" and "barrow" both find Utqiaġvik', async ({ page }) => {
  await openSearchOfflineWithRegion3(page);
  await getSearchField(page).pressSequentially('utqiagvik');
  await expect(getButton(page, 'Utqiaġvik, Community · Unit 26A')).toBeVisible();
  await getSearchField(page).fill('barrow');
  await expect(getButton(page, 'Utqiaġvik (Barrow), Community · Unit 26A')).toBeVisible();
  await expectAccessible(page);
});

test('offline, a place opens the regulations of its subunit', async ({ page }) => {
  await openSearchOfflineWithRegion3(page);
  await getSearchField(page).fill('chicken');
  await getButton(page, 'Chicken, Community · Unit 20E').click();
  await expect(page.getByRole('heading', { name: 'Unit 20E' })).toBeVisible();
  await expect(getText(page, 'Caribou').first()).toBeVisible();
});

test('offline, a hunt code opens the hunt', async ({ page }) => {
  await openSearchOfflineWithRegion3(page);
  await getSearchField(page).fill('rc 867');
  await getButton(page, /^RC867 · Caribou, Unit 20E · Residents/)
    .first()
    .click();
  await expect(getText(page, /^Oct 27, \d{4} – Mar 31, \d{4}$/)).toBeVisible();
});

test('online, a lake in a region that was never opened is found', async ({ page }) => {
  await page.goto('/search');
  await getSearchField(page).fill('swan lake');
  await expect(getButton(page, /^Swan Lake, Lake · Unit /)).toHaveCount(3);
});

test('going back from a unit returns to the results', async ({ page }) => {
  await page.goto('/search');
  await getSearchField(page).fill('GMU 13A');
  await getButton(page, 'Unit 13A, Central and Southwest').click();
  await expect(page.getByRole('heading', { name: 'Unit 13A' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Unit 13A, Central and Southwest')).toBeVisible();
});

test('a place in no subunit offers the nearest units', async ({ page, backend }) => {
  await backend.importText(
    'places',
    'name,kind,lat,lon\nOffshore Reef,bar,71.5,-156.8',
    '--confirm',
  );
  await backend.runAdmin('publish');
  await page.goto('/search');
  await getSearchField(page).fill('offshore');
  await getButton(page, 'Offshore Reef, Bar · Outside the units').click();
  await getButton(page, /^Unit 26A, Within \d+.mi$/).click();
  await expect(page.getByRole('heading', { name: 'Unit 26A' })).toBeVisible();
});

test('a misspelt place inside a park opens its subunit with no hunt reading Open', async ({
  page,
  backend,
}) => {
  await importSpecialAreas(backend, [createSpecialAreaFeature({}, createSquareRing(-142.5, 63.8))]);
  await backend.runAdmin('publish');
  await page.goto('/search');
  await getSearchField(page).fill('Chiken, AK');
  await getButton(page, 'Chicken, Community · Unit 20E').click();
  await expect(getText(page, 'Closed here').first()).toBeVisible();
  await expect(getText(page, 'Open')).toHaveCount(0);
});
