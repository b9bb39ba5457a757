import type { Page } from '@playwright/test';
import { MILLISECONDS_PER_DAY } from '@ptarmigan/domain/dates/calendarDate';
import { packages } from '@ptarmigan/server/packages/tables';

import { FIXTURE_HUNTS, importHunts, publishFixture } from '@/test/support/regulationFixtures';
import type { TestBackend } from '@/test/support/testBackend';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText, openTab } from './support/appActions';
import { expect, test } from './support/fixtures';

// A regulatory year later than any in the seed, so that only this file's hunts are in it.
const YEAR = new Date().getFullYear() + 3;
const RESIDENT_SEASON = `Oct 27, ${YEAR} – Mar 31, ${YEAR + 1}`;

const HUNTS = [
  ...FIXTURE_HUNTS,
  {
    species: 'moose',
    residency: 'both',
    hunt_code: 'RM865',
    bag_limit: 'One bull',
    season_text: 'Feb. 1-15',
    notes: 'Report within **5 days**.',
  },
];

function getHunt(page: Page, labelStart: string) {
  return getButton(page, new RegExp(`^${labelStart}`));
}

function getHunts(page: Page) {
  return getButton(page, /^(Caribou|Moose), /);
}

async function downloadFromRegionPage(page: Page) {
  await page.goto('/area/region-3');
  await getButton(page, /^Download for offline/).click();
  await expect(getButton(page, /^Downloaded/)).toBeVisible();
}

function importClosure(backend: TestBackend, startsAt: string) {
  const closure = {
    number: '03-07',
    action: 'closure',
    huntCodes: ['RC867'],
    startsAt,
    text: 'The quota has been met.',
  };
  return backend.importText('emergency-orders', JSON.stringify([closure]));
}

/** Closes the app first, or it would synchronize as soon as its clock jumps. */
async function advanceDays(page: Page, backend: TestBackend, dayCount: number) {
  await page.goto('about:blank');
  backend.clock.advanceTime(dayCount * MILLISECONDS_PER_DAY);
  await page.clock.setSystemTime(backend.clock.getTime());
}

test.beforeEach(async ({ page, backend }) => {
  backend.clock.setTime(`${YEAR}-12-10T12:00-09:00`);
  await publishFixture(backend, { hunts: HUNTS });
  await page.clock.install({ time: backend.clock.getTime() });
});

test('Fishing shows "Coming later", even offline on a new install', async ({ page }) => {
  await coldStartOffline(page);
  await openTab(page, 'Regulations');
  await getButton(page, 'Fishing').click();

  await expect(getText(page, 'Coming later')).toBeVisible();
});

test('RC867 in 20E is read offline after a cold start', async ({ page }) => {
  await downloadFromRegionPage(page);
  await coldStartOffline(page);

  await openTab(page, 'Regulations');
  await getButton(page, /^Interior and Northeast, Region 3 · Downloaded/).click();
  await getButton(page, /^Unit 20,/).click();
  await getButton(page, /^Unit 20E/).click();

  await expect(getHunt(page, 'Caribou, RC867, Residents, Open,')).toContainText(RESIDENT_SEASON);
  await expect(getHunt(page, 'Caribou, RC867, Nonresidents, Closed')).toContainText(
    'No open season',
  );
  await expectAccessible(page);
});

test('a link to a hunt opens its details offline', async ({ page }) => {
  await page.goto('/area/20E');
  await getHunt(page, 'Moose').click();
  await page.waitForURL('/hunt/*');
  await coldStartOffline(page, page.url());

  await expect(getText(page, 'Opens Feb 1')).toBeVisible();
  await expect(getText(page, 'Feb. 1-15')).toBeVisible();
  await expect(getText(page, `Jul 1, ${YEAR} – Jun 30, ${YEAR + 1}`)).toBeVisible();
  await expect(getText(page, 'Report within 5 days.')).toBeVisible();
  await expect(getText(page, /^Last updated Dec 10, \d+, 12:\d\d PM AKST$/)).toBeVisible();
  await expectAccessible(page);
});

test('the rules of a region that was never downloaded open offline', async ({ page }) => {
  await downloadFromRegionPage(page);

  await coldStartOffline(page, '/area/14C');

  await expect(getHunt(page, 'Moose')).toBeVisible();
});

test('missing data is never shown as a hunt', async ({ page }) => {
  const titlesByPath = {
    '/area/20D': 'No hunts published',
    '/area/99Z': 'Area not found',
    '/hunt/20E-unknown': 'Hunt not found',
    '/reference/personalUse': 'No text published',
  };
  for (const [path, title] of Object.entries(titlesByPath)) {
    await page.goto(path);
    await expect(getText(page, title)).toBeVisible();
  }
});

test('with nothing published, every regulation screen says so', async ({ page, backend }) => {
  await backend.db.delete(packages);
  const paths = [
    '/regulations',
    '/area/20E',
    '/map',
    '/search',
    '/reference/definitions',
    '/downloads',
  ];
  for (const path of paths) {
    await page.goto(path);
    await expect(getText(page, 'Nothing published yet')).toBeVisible();
  }
});

test('filters narrow the hunts by residency, species and status', async ({ page }) => {
  const getFilter = (name: string) => page.getByRole('checkbox', { name, exact: true });
  await page.goto('/area/20E');

  await getFilter('Nonresident').click();
  await expect(getHunts(page)).toHaveText([/No open season/, /RM865/]);
  await getFilter('Moose').click();
  await expect(getHunts(page)).toHaveText([/RM865/]);
  await getFilter('Open now').click();
  await expect(getText(page, 'No hunts match')).toBeVisible();
  await getButton(page, 'Clear filters').click();
  await expect(getHunts(page)).toHaveCount(3);
});

test('a new closure appears above its hunt without a package download', async ({
  page,
  backend,
}) => {
  await downloadFromRegionPage(page);
  await advanceDays(page, backend, 1);
  await importClosure(backend, `${YEAR}-12-11`);
  const packagePaths = new Set<string>();
  page.on('request', (request) => {
    if (request.url().includes('/package')) packagePaths.add(new URL(request.url()).pathname);
  });

  await page.goto('/area/20E');

  await expect(getHunt(page, 'Caribou, RC867, Residents, Closed')).toBeVisible();
  const orderAboveHunt = ':text("The quota has been met."):above([aria-label*="RC867, Residents"])';
  await expect(page.locator(orderAboveHunt)).toBeVisible();
  expect([...packagePaths]).toEqual(['/packages/versions']);
  await expectAccessible(page);
});

test('a cached closure takes effect at its minute while offline', async ({ page, backend }) => {
  await importClosure(backend, `${YEAR}-12-12 11:59 PM`);
  await downloadFromRegionPage(page);
  await page.clock.setFixedTime(`${YEAR}-12-12T23:58:59-09:00`);
  await coldStartOffline(page, '/area/20E');
  await expect(getHunt(page, 'Caribou, RC867, Residents, Open,')).toContainText(
    `Closure 03-07 starts Dec 12, ${YEAR}, 11:59 PM AKST`,
  );

  await page.clock.setFixedTime(`${YEAR}-12-12T23:59:00-09:00`);

  await expect(getHunt(page, 'Caribou, RC867, Residents, Closed')).toBeVisible();
});

test('an order that names only a hunt code leads to that hunt', async ({ page, backend }) => {
  await importClosure(backend, `${YEAR}-12-09`);
  await page.goto('/emergency-orders');

  await getButton(page, 'Hunt RC867').click();
  await getButton(page, 'RC867 · Caribou, Unit 20E · Residents').click();

  await expect(getText(page, /^An emergency order closes this hunt/)).toBeVisible();
});

test('a hunt’s status says how old the emergency orders behind it are', async ({
  page,
  backend,
}) => {
  await downloadFromRegionPage(page);
  await advanceDays(page, backend, 3.5);
  await coldStartOffline(page, '/area/20E');

  await getHunt(page, 'Caribou, RC867, Residents, Open').click();

  await expect(getText(page, /Emergency orders last checked 3 days ago\.$/)).toBeVisible();
});

test('next year’s rules are offered without hiding this year’s', async ({ page, backend }) => {
  await importHunts(backend, [{ season_text: 'Nov. 1-30' }], YEAR + 1);
  await backend.runAdmin('publish');
  await page.goto('/area/20E');
  await expect(getText(page, RESIDENT_SEASON)).toBeVisible();

  await page.getByRole('radio', { name: `${YEAR + 1}–` }).click();

  await expect(getText(page, `These rules start on Jul 1, ${YEAR + 1}`)).toBeVisible();
  await expect(getHunts(page)).toHaveText([/Opens Nov 1/]);
});

test('rules whose year has ended say so', async ({ page, backend }) => {
  await advanceDays(page, backend, 365);
  await page.goto('/area/20E');

  await expect(getText(page, `These rules ended on Jun 30, ${YEAR + 1}`)).toBeVisible();
  await expect(getHunt(page, 'Caribou, RC867, Residents, Rules ended')).toBeVisible();
});

test('an official publication names its source instead of the sample warning', async ({
  page,
  backend,
}) => {
  await page.goto('/area/20E');
  await expect(getText(page, 'Sample data, not the law')).toBeVisible();

  await backend.runAdmin('publish', '--official', '--source', 'Hunting handbook');
  await page.goto('/area/14C');

  await expect(getText(page, 'Source: Hunting handbook')).toBeVisible();
  await expect(getText(page, 'Sample data, not the law')).toBeHidden();
});
