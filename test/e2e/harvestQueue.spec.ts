import { formatDate, formatMonthDay } from '@ptarmigan/domain/dates/calendarDate';
import { harvests } from '@ptarmigan/server/harvests/tables';

import { createAccount, createCredential } from '@/test/support/factories';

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
  TICKET_TYPE,
} from './support/harvestActions';

test('an offline harvest is Pending, then Submitted with its ticket used', async ({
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
  await expect(getButton(page, /^Show Moose harvest ticket.*Used · validated/)).toBeVisible();
});

test('the wallet and the display tell of a pending harvest', async ({ page, backend }) => {
  const label = `Validated ${formatMonthDay(HARVEST_DATE)}`;
  await signInWithTicket(page, backend);
  await queueMooseOffline(page);

  await coldStartOffline(page);

  await getButton(page, new RegExp(`^Show ${TICKET_TYPE}.*${label}, Report not sent yet$`)).click();
  await expect(page.getByRole('heading', { name: label })).toBeVisible();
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

test('three taps on Submit during a delay give one record and one number', async ({
  page,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);
  backend.faults.setFault({ kind: 'delay', pathPrefix: '/harvests', delayMs: 10_000 });

  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Submit report')).toBeEnabled();
  await getButton(page, 'Submit report').evaluate((button: HTMLElement) => {
    for (let tapCount = 0; tapCount < 3; tapCount += 1) button.click();
  });
  await expect.poll(() => backend.db.$count(harvests)).toBeGreaterThan(0);
  backend.faults.setFault({ kind: 'none' });

  await getButton(page, /^Moose.*Submitted$/).click({ timeout: 60_000 });
  const rows = await backend.db.select().from(harvests);
  expect(rows).toHaveLength(1);
  await expect(getText(page, rows[0].confirmationNumber)).toBeVisible();
});

test('a badge shows until a launch with a signal sends the harvest', async ({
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

  await expect(getText(page, /^Used · validated/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Harvest', exact: true })).toBeVisible();
});

test('a busy server leaves the harvest Pending, and Send now sends it', async ({
  page,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);
  backend.faults.setFault({ kind: 'serverError' });
  await submitForm(page);
  await expect(getText(page, /^The server is busy/)).toBeVisible();
  backend.faults.setFault({ kind: 'none' });

  await getButton(page, 'Send now').click();

  await expect(getText(page, 'Submitted')).toBeVisible();
});

test('the offline sign-out prompt names the unsent harvest, and Cancel keeps it', async ({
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

  test('a fish from a licence’s last evening is accepted three days later', async ({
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
    await submitForm(page);
    await expect(getText(page, 'Pending')).toBeVisible();

    await setTime('2026-07-19T12:00:00-04:00');
    await context.setOffline(false);

    await expect(getText(page, 'Submitted')).toBeVisible();
    const rows = await backend.db.select().from(harvests);
    expect(rows).toMatchObject([{ date: '2026-07-16', credentialId: licence.id }]);
  });
});
