import type { Page } from '@playwright/test';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { addDays, formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { harvests } from '@ptarmigan/server/harvests/tables';

import { createAccount, createCredential } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText, openTab, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

const TICKET_TYPE = 'Moose harvest ticket';
const HARVEST_DATE = addDays(getAlaskaDate(new Date()), -1);
const KODIAK_ISLAND = { latitude: 57.45, longitude: -153.45 };
const STORAGE_ERROR = 'Could not save on this phone. Free some space and try again.';

async function signInWithTicket(page: Page, backend: TestBackend) {
  const account = await createAccount(backend);
  const ticket = await createCredential(backend, account.customer, {
    kind: 'harvestTicket',
    type: TICKET_TYPE,
    speciesCodes: ['moose'],
  });
  await signIn(page, account);
  return { account, ticket };
}

function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true });
}

async function openNewForm(page: Page) {
  await openTab(page, 'Harvest');
  await getButton(page, 'New harvest').click();
}

async function fillMooseForm(page: Page) {
  await openNewForm(page);
  await getField(page, 'Licence, ticket or permit').selectOption(TICKET_TYPE);
  await getField(page, 'Date').fill(HARVEST_DATE);
}

async function queueMooseOffline(page: Page) {
  await coldStartOffline(page);
  await fillMooseForm(page);
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Pending')).toBeVisible();
}

async function submitAndReadRows(page: Page, backend: TestBackend) {
  await getButton(page, 'Submit').click();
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

test('acceptance check 8: an offline harvest is Pending, then Submitted with its ticket used', async ({
  page,
  context,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await queueMooseOffline(page);
  await expectAccessible(page);

  await context.setOffline(false);

  await expect(getText(page, 'Submitted')).toBeVisible();
  await openTab(page, 'Licences');
  await expect(getButton(page, /^Show Moose harvest ticket.*Used$/)).toBeVisible();
});

test('acceptance check 8: the wallet and the display tell of a pending harvest', async ({
  page,
  backend,
}) => {
  const note = `${formatDate(HARVEST_DATE)}, report not sent yet`;
  await signInWithTicket(page, backend);
  await queueMooseOffline(page);

  await coldStartOffline(page);

  await getButton(page, new RegExp(`^Show ${TICKET_TYPE}.*Harvest recorded, ${note}$`)).click();
  await expect(page.getByRole('heading', { name: 'Harvest recorded' })).toBeVisible();
  await expect(getText(page, note)).toBeVisible();
});

test('acceptance check 9: an empty draft opens with its species flagged, and deletes', async ({
  page,
  backend,
}) => {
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

test('acceptance check 10: a future date shows an error and queues nothing', async ({
  page,
  backend,
}) => {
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

test('a rejected harvest opens for editing with the server’s reason', async ({
  page,
  context,
  backend,
}) => {
  const { ticket } = await signInWithTicket(page, backend);
  await queueMooseOffline(page);
  await backend.runAdmin('revoke', ticket.number, '--reason', 'Issued in error');

  await context.setOffline(false);

  await getButton(page, /^Moose.*Rejected/).click();
  const banner = page.getByRole('alert').filter({ hasText: 'This report was rejected' });
  await expect(banner).toContainText(`${ticket.number} has been revoked`);
  await expect(getField(page, 'Notes')).toBeEditable();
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

test('a GPS fix worse than 500 m asks for the unit', async ({ page, context, backend }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ ...KODIAK_ISLAND, accuracy: 900 });
  await signInWithTicket(page, backend);
  await fillMooseForm(page);

  await getButton(page, 'Use GPS').click();
  await getButton(page, /^Unit 8/).click();

  expect(await submitAndReadRows(page, backend)).toMatchObject([{ areaId: '8' }]);
});

test('a map pick gives a harvest its coordinate', async ({ page, backend }) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);

  await getButton(page, 'Pick on map').click();
  await page.getByRole('application', { name: 'Map' }).click();
  await getButton(page, 'Use this location').click();

  const rows = await submitAndReadRows(page, backend);
  expect(rows).toMatchObject([{ lat: expect.any(Number), lon: expect.any(Number) }]);
});

test('H1: three taps on Submit during a delay give one record and one number', async ({
  page,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);
  backend.faults.setFault({ kind: 'delay', pathPrefix: '/harvests', delayMs: 10_000 });

  await getButton(page, 'Submit').evaluate((button: HTMLElement) => {
    for (let tapCount = 0; tapCount < 3; tapCount += 1) button.click();
  });
  await expect.poll(() => backend.db.$count(harvests)).toBeGreaterThan(0);
  backend.faults.setFault({ kind: 'none' });

  await getButton(page, /^Moose.*Submitted$/).click({ timeout: 60_000 });
  const rows = await backend.db.select().from(harvests);
  expect(rows).toHaveLength(1);
  await expect(getText(page, rows[0].confirmationNumber)).toBeVisible();
});

test('H4: a badge shows until a launch with a signal sends the harvest', async ({
  page,
  context,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await queueMooseOffline(page);
  await coldStartOffline(page);
  await expect(page.getByRole('tab', { name: 'Harvest, 1 unsent' })).toBeVisible();

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');

  await expect(getText(page, 'Used')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Harvest', exact: true })).toBeVisible();
});

test('H5: a busy server leaves the harvest Pending, and Send now sends it', async ({
  page,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);
  backend.faults.setFault({ kind: 'serverError' });
  await getButton(page, 'Submit').click();
  await expect(getText(page, /^The server cannot take reports/)).toBeVisible();
  backend.faults.setFault({ kind: 'none' });

  await getButton(page, 'Send now').click();

  await expect(getText(page, 'Submitted')).toBeVisible();
});

test('H8: when storage refuses a write, the form stays open and says so', async ({
  page,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);
  await refuseStorageWrites(page);

  await getButton(page, 'Save draft').click();

  await expect(getText(page, STORAGE_ERROR)).toBeInViewport();
  await expect(page.getByText('Draft saved')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Leave without saving?')).toBeVisible();
});

test('W3: the offline sign-out prompt names the unsent harvest, and Cancel keeps it', async ({
  page,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await queueMooseOffline(page);
  await openTab(page, 'More');

  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText(`Moose, ${formatDate(HARVEST_DATE)}`);
  await expect(page.getByRole('dialog')).toContainText('need a connection');
  await getButton(page, 'Cancel').click();
  await openTab(page, 'Harvest');
  await expect(getText(page, 'Pending')).toBeVisible();
});

test.describe('on New York time', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('H3: a fish from a licence’s last evening is accepted three days later', async ({
    page,
    context,
    backend,
  }) => {
    async function setTime(time: string) {
      backend.clock.setTime(time);
      await context.clock.setSystemTime(time);
    }
    await setTime('2026-07-16T21:30:00-08:00');
    const account = await createAccount(backend);
    const licence = await createCredential(backend, account.customer, {
      speciesCodes: ['coho-salmon'],
      validTo: '2026-07-16',
    });
    await signIn(page, account);
    await coldStartOffline(page);
    await openNewForm(page);
    await getField(page, 'Species').selectOption('coho-salmon');
    await getButton(page, 'Submit').click();
    await expect(getText(page, 'Pending')).toBeVisible();

    await setTime('2026-07-19T12:00:00-04:00');
    await context.setOffline(false);

    await expect(getText(page, 'Submitted')).toBeVisible();
    const rows = await backend.db.select().from(harvests);
    expect(rows).toMatchObject([{ date: '2026-07-16', credentialId: licence.id }]);
  });
});
