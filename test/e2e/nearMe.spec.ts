import { METERS_PER_DEGREE_LATITUDE } from '@ptarmigan/domain/geo/planarRuler';

import { CHICKEN, publishFixture, TOK } from '@/test/support/regulationFixtures';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getHeading, getText, openTab } from './support/appActions';
import { downloadRegion, openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';
import { setPosition } from './support/mapActions';

const ATTU = { lat: 52.88, lon: 173 };
const OFF_UTQIAGVIK = { lat: 71.5, lon: -156.8 };
const SEATTLE = { lat: 47.6, lon: -122.3 };

test('Near me opens the regulations of the subunit', async ({ page }) => {
  await setPosition(page, CHICKEN);
  await page.goto('/');
  await openTab(page, 'Regulations');
  await getButton(page, 'Near me').click();
  await expect(getHeading(page, 'Unit 20E')).toBeVisible();
  await expect(getText(page, 'Caribou').first()).toBeVisible();
});

test('Near me uses the new position after the user has moved', async ({ page }) => {
  await setPosition(page, CHICKEN);
  await page.goto('/regulations');
  await getButton(page, 'Near me').click();
  await getButton(page, 'Back').click();
  await setPosition(page, TOK);
  await getButton(page, 'Near me').click();
  await expect(getHeading(page, 'Unit 12')).toBeVisible();
});

test('Near me works while the Map is already watching the position', async ({ page }) => {
  await setPosition(page, CHICKEN);
  await page.goto('/map');
  await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();
  await getButton(page, 'Near me').click();
  await expect(getHeading(page, 'Unit 20E')).toBeVisible();
});

test('an accuracy worse than 500 m asks the user to confirm the area', async ({ page }) => {
  await setPosition(page, CHICKEN, 800);
  await page.goto('/regulations');
  await getButton(page, 'Near me').click();
  await expect(getText(page, /^Your position could be off by 0.5.mi/)).toBeVisible();
  await getButton(page, 'Unit 20E, Most likely').click();
  await expect(getHeading(page, 'Unit 20E')).toBeVisible();
});

test('offline, a fix 80 m from a boundary and accurate to 150 m offers both subunits', async ({
  page,
  backend,
}) => {
  // In the fixture, Unit 12 meets 20E at 63.5° N.
  await publishFixture(backend);
  await setPosition(page, { lat: 63.5 + 80 / METERS_PER_DEGREE_LATITUDE, lon: -142.5 }, 150);
  await openDownloads(page);
  await downloadRegion(page, 'Interior and Northeast');
  await coldStartOffline(page, '/regulations');
  await getButton(page, 'Near me').click();

  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(getButton(page, 'Unit 20E, Most likely')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Unit 12, About 260.ft away$/).click();
  await expect(getHeading(page, 'Unit 12')).toBeVisible();
});

test('a fix on Attu opens Unit 10', async ({ page }) => {
  await setPosition(page, ATTU);
  await page.goto('/regulations');
  await getButton(page, 'Near me').click();
  await expect(getHeading(page, 'Unit 10')).toBeVisible();
});

test('a fix on the water offers the nearest units, and carries the position', async ({ page }) => {
  await setPosition(page, OFF_UTQIAGVIK);
  await page.goto('/regulations');
  await getButton(page, 'Near me').click();
  await getButton(page, /^Unit 26A, Within \d+.mi$/).click();
  await expect(page).toHaveURL(/\/area\/26A\?lat=71\.50+&lon=-156\.80+/);
});

test('a fix in Seattle gives a plain message and search', async ({ page }) => {
  await setPosition(page, SEATTLE);
  await page.goto('/regulations');
  await getButton(page, 'Near me').click();
  await expect(getHeading(page, 'No unit here')).toBeVisible();
  await getButton(page, 'Search instead').click();
  await expect(page.getByRole('textbox', { name: /^Search places/ })).toBeVisible();
});

test('without a fix, Near me explains the wait and then offers search', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(null);
  await page.clock.install();
  await page.goto('/regulations');
  await getButton(page, 'Near me').click();
  await expect(getHeading(page, 'Finding your position')).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect(getHeading(page, 'No position found')).toBeVisible();
  await expect(getButton(page, 'Search')).toBeVisible();
});

test('a denied permission disables Near me and points to search', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/regulations');
  await expect(
    getText(page, 'Near me needs it. Search for a place or unit instead.'),
  ).toBeVisible();
  await expect(getButton(page, 'Near me')).toBeDisabled();
});
