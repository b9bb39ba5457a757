import type { Page } from '@playwright/test';
import { addDays } from '@ptarmigan/domain/dates/calendarDate';
import { harvests } from '@ptarmigan/server/harvests/tables';

import type { TestBackend } from '@/test/support/testBackend';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText, openTab, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';
import {
  fillMooseForm,
  getField,
  HARVEST_DATE,
  openNewForm,
  queueMooseOffline,
  signInWithTicket,
  submitForm,
} from './support/harvestActions';

const KODIAK_ISLAND = { latitude: 57.45, longitude: -153.45 };
const STORAGE_ERROR = 'Could not save on this phone. Free some space and try again.';

async function submitAndReadRows(page: Page, backend: TestBackend) {
  await submitForm(page);
  await expect(getText(page, 'Submitted')).toBeVisible();
  return backend.db.select().from(harvests);
}

async function refuseStorageWrites(page: Page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
}

test('an empty draft opens with its species flagged, and deletes', async ({ page, backend }) => {
  await signInWithTicket(page, backend);
  await openNewForm(page);
  await getButton(page, 'Save draft').click();

  await getButton(page, /^No species yet.*Draft$/).click();
  await expect(getText(page, 'Choose a species.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Delete record').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No harvests yet')).toBeVisible();
});

test('a future date shows an error and queues nothing', async ({ page, backend }) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);
  await getField(page, 'Date').fill(addDays(HARVEST_DATE, 5));

  await getButton(page, 'Submit').click();

  await expect(getText(page, 'The date cannot be in the future.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Draft')).toBeVisible();
  expect(await backend.db.$count(harvests)).toBe(0);
});

test('an untouched form leaves no draft', async ({ page, backend }) => {
  await signInWithTicket(page, backend);
  await openNewForm(page);

  await getButton(page, 'Back').click();

  await expect(getText(page, 'No harvests yet')).toBeVisible();
});

test('typed notes survive a kill of the app', async ({ page, backend }) => {
  await signInWithTicket(page, backend);
  await openNewForm(page);
  await getField(page, 'Notes').pressSequentially('By the river');

  await coldStartOffline(page, '/harvest');

  await getButton(page, /Draft$/).click();
  await expect(getField(page, 'Notes')).toHaveValue('By the river');
});

test('a ticket with a pending harvest cannot be chosen again', async ({ page, backend }) => {
  await signInWithTicket(page, backend);
  await queueMooseOffline(page);

  await openNewForm(page);

  const options = getField(page, 'Licence, ticket or permit').getByRole('option');
  await expect(options).toHaveText(['None available in your wallet']);
});

test('a nonresident’s moose tag can be used up on an elk', async ({ page }) => {
  await signIn(page, 'nonresident');
  await openNewForm(page);
  await getField(page, 'Species').selectOption('elk');
  await getField(page, 'Locking tag').selectOption('Nonresident moose locking tag');

  await submitForm(page);

  await openTab(page, 'Licences');
  await expect(
    getButton(page, /^Show Nonresident moose locking tag.*Used · validated/),
  ).toBeVisible();
});

test('an unreadable record is listed with Delete', async ({ page, backend }) => {
  const { account } = await signInWithTicket(page, backend);
  await page.evaluate((id) => localStorage.setItem(`account/${id}/harvest/1`, '{"v'), account.id);
  await coldStartOffline(page, '/harvest');

  await getButton(page, 'Delete unreadable record').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Record a harvest')).toBeVisible();
});

test('GPS gives a harvest its coordinate and unit', async ({ page, context, backend }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ ...KODIAK_ISLAND, accuracy: 10 });
  await signInWithTicket(page, backend);
  await fillMooseForm(page);

  await getButton(page, 'Use GPS').click();

  await expect(getText(page, /^Unit 8/)).toBeVisible();
  const rows = await submitAndReadRows(page, backend);
  expect(rows).toMatchObject([{ lat: 57.45, lon: -153.45, areaId: '8' }]);
});

test('a GPS fix worse than 500 m needs its unit confirmed, even in a reopened draft', async ({
  page,
  context,
  backend,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ ...KODIAK_ISLAND, accuracy: 900 });
  await signInWithTicket(page, backend);
  await fillMooseForm(page);

  await getButton(page, 'Use GPS').click();
  await expect(getButton(page, /^Unit 8/)).toBeVisible();
  await getButton(page, 'Save draft').click();
  await getButton(page, /^Moose.*Draft$/).click();
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Choose the unit, or remove the location.')).toBeVisible();
  await getButton(page, /^Unit 8/).click();

  expect(await submitAndReadRows(page, backend)).toMatchObject([{ areaId: '8' }]);
});

test('Submit waits for a GPS search, and its summary shows a missing location', async ({
  page,
  context,
  backend,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
    navigator.geolocation.watchPosition = () => 1;
  });
  await signInWithTicket(page, backend);
  await fillMooseForm(page);
  await getButton(page, 'Use GPS').click();

  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Wait for your position, or stop the GPS.')).toBeVisible();
  await getButton(page, 'Stop GPS').click();
  await getButton(page, 'Submit').click();

  await expect(page.getByRole('dialog')).toContainText(/Ada Sorensen.*LocationNot recorded/);
});

test('a drawing hunter is told where to report as soon as the species is chosen', async ({
  page,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await openNewForm(page);

  await getField(page, 'Species').selectOption('sheep');

  await expect(getText(page, 'On a drawing permit?')).toBeInViewport();
});

test('a map pick gives a harvest its coordinate', async ({ page, backend }) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);

  await getButton(page, 'Pick on map').click();
  await page.getByRole('application', { name: 'Map' }).click();
  await getButton(page, 'Use this location').click();
  await expect(page.getByText(/^Unit \d+[A-Z]?\b/)).toBeVisible();

  const rows = await submitAndReadRows(page, backend);
  expect(rows).toMatchObject([{ lat: expect.any(Number), lon: expect.any(Number) }]);
});

test('when storage refuses a write, the form stays open and says so', async ({ page, backend }) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);
  await refuseStorageWrites(page);

  await getButton(page, 'Save draft').click();

  await expect(getText(page, STORAGE_ERROR)).toBeInViewport();
  await expect(page.getByText('Draft saved')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Leave without saving?')).toBeVisible();
});
