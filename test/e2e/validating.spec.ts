import { harvests, validations } from '@ptarmigan/server/harvests/tables';

import { createAccount, createCarriedCustomer, createCredential } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText, openTab, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';
import { getField, signInWithTicket, submitForm, TICKET_TYPE } from './support/harvestActions';

test('a parent validates a child’s ticket offline, reports it six days later, and each arrives once', async ({
  page,
  context,
  backend,
}) => {
  async function setTime(time: string) {
    backend.clock.setTime(time);
    await context.clock.setSystemTime(time);
  }
  await setTime('2026-09-10T09:30:00-08:00');
  const account = await createAccount(backend);
  const child = await createCarriedCustomer(backend, account.id, { name: 'Kai Sorensen' });
  const licence = await createCredential(backend, account.customer, {
    kind: 'hunting',
    type: 'Resident hunting licence',
  });
  const ticket = await createCredential(backend, child, {
    kind: 'harvestTicket',
    type: TICKET_TYPE,
    speciesCodes: ['moose'],
    reportDue: { type: 'daysAfterKill', dayCount: 15 },
  });
  await signIn(page, account);
  await coldStartOffline(page);

  await getButton(page, /^Validate Moose/).click();
  await expect(page.getByRole('dialog')).toContainText(/Kai Sorensen.*Moose.*Sep 10, 2026/);
  await expect(getButton(page, 'Validate for Sep 10')).toBeEnabled();
  await expectAccessible(page);
  await getButton(page, 'Validate for Sep 10').click();
  await expect(getText(page, 'This draft can wait · Report due Sep 25, 2026')).toBeVisible();

  await setTime('2026-09-16T15:00:00-08:00');
  await coldStartOffline(page, `/credential/${licence.id}`);
  await expect(getText(page, 'Ada Sorensen').first()).toBeVisible();
  await coldStartOffline(page, `/credential/${ticket.id}`);
  await expect(page.getByRole('heading', { name: 'Validated Sep 10' })).toBeVisible();
  await coldStartOffline(page);
  await getButton(page, /^Finish report/).click();
  await submitForm(page);
  await expect(getText(page, 'Report not sent yet')).toBeVisible();

  await context.setOffline(false);

  await openTab(page, 'Harvest');
  await expect(getButton(page, /^Moose, Kai Sorensen.*Submitted$/)).toBeVisible();
  const expected = [{ customerId: child.id, credentialId: ticket.id, date: '2026-09-10' }];
  expect(await backend.db.select().from(validations)).toMatchObject(expected);
  expect(await backend.db.select().from(harvests)).toMatchObject(expected);
});

test('"Took nothing" is queued offline and sent later', async ({ page, context, backend }) => {
  await signInWithTicket(page, backend);
  await coldStartOffline(page);

  await getButton(page, /^Took nothing/).click();
  await getButton(page, 'Submit report').click();
  await expect(getText(page, 'Took nothing · report not sent yet')).toBeVisible();
  await context.setOffline(false);

  await expect(getText(page, 'Took nothing · reported')).toBeVisible();
});

test('Record fish reports a catch on its permit, with the water’s name', async ({
  page,
  backend,
}) => {
  await signIn(page, 'resident');
  await getButton(page, /^Record fish, Upper Cook Inlet/).click();
  await getField(page, 'Species').selectOption('sockeye-salmon');
  await getField(page, 'Water').fill('Kenai River');

  await submitForm(page);

  await expect
    .poll(() => backend.db.select().from(harvests))
    .toMatchObject([{ type: 'pu_fish', water: 'Kenai River', method: '' }]);
});
