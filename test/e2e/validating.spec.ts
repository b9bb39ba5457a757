import { harvests, validations } from '@ptarmigan/server/harvests/tables';

import { createAccount, createCarriedCustomer, createCredential } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import {
  coldStartOffline,
  getButton,
  getHeading,
  getText,
  openTab,
  signIn,
} from './support/appActions';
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
  await coldStartOffline(page);
  await getButton(page, /^Show Resident hunting licence, Ada Sorensen/).click();
  await expect(getText(page, licence.number)).toBeVisible();
  await getButton(page, 'All 2 documents').click();
  await expectAccessible(page);
  await getButton(page, /^Moose harvest ticket.*Validated Sep 10, Kai Sorensen$/).click();
  await expect(getHeading(page, 'Validated Sep 10')).toBeVisible();
  await expect(getText(page, /^Recorded Sep 10, 2026, 9:3\d AM AKDT$/)).toBeVisible();
  await expect(getText(page, 'Kai Sorensen')).toBeVisible();
  await coldStartOffline(page);
  await getButton(page, /^Finish report/).click();
  await submitForm(page);
  await expect(getText(page, 'Report not sent yet')).toBeVisible();

  await context.setOffline(false);

  await openTab(page, 'Harvest');
  await expect(getButton(page, /^Moose, Kai Sorensen.*Submitted$/)).toBeVisible();
  const expected = [{ customerId: child.id, credentialId: ticket.id, date: '2026-09-10' }];
  // The report arrives first if the connection returns between the two requests.
  await expect.poll(() => backend.db.select().from(validations)).toMatchObject(expected);
  expect(await backend.db.select().from(harvests)).toMatchObject(expected);

  await openTab(page, 'Licences');
  await getButton(page, /^Show Resident hunting licence/).click();
  await getButton(page, `Switch to ${TICKET_TYPE}, Kai Sorensen`).click();
  await expect(getHeading(page, 'Used · validated Sep 10')).toBeVisible();
  await expect(page.getByTestId('holographic-band')).toBeVisible();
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

test('a fish recorded offline shows on its permit, and is reported with its water', async ({
  page,
  context,
  backend,
}) => {
  await signIn(page, 'resident');
  await coldStartOffline(page);
  await getButton(page, /^Show Upper Cook Inlet/).click();
  await expect(getText(page, 'Catch record')).toBeVisible();
  await getButton(page, /^Record fish, Upper Cook Inlet/).click();
  await getField(page, 'Species').selectOption('sockeye-salmon');
  await getField(page, 'Water').fill('Kenai River');

  await submitForm(page);

  await expect(getText(page, /· Kenai River · Not sent yet$/)).toBeVisible();
  await expect(getText(page, 'Sockeye (red) salmon, total')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => backend.db.select().from(harvests))
    .toMatchObject([{ type: 'pu_fish', water: 'Kenai River', method: '' }]);
});
