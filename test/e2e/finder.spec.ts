import type { Page } from '@playwright/test';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';

import { createAccount, createCarriedCustomer, createCredential } from '@/test/support/factories';
import { FIXTURE_HUNTS, importHunts, publishFixture } from '@/test/support/regulationFixtures';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getHeading, getText, signIn } from './support/appActions';
import { openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';

const NEXT_YEAR = getRegulatoryYear(getAlaskaDate(new Date())) + 1;

function getFilter(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

test('offline, the finder lists September moose hunts, and its filter follows into a subunit', async ({
  page,
  backend,
}) => {
  await publishFixture(backend);
  await importHunts(backend, FIXTURE_HUNTS, NEXT_YEAR);
  await backend.runAdmin('publish');
  await openDownloads(page);
  await coldStartOffline(page, '/regulations');

  await getButton(page, /^Find a hunt/).click();
  await getFilter(page, 'Moose').click();
  await getFilter(page, 'Harvest ticket').click();
  await page.getByLabel('From', { exact: true }).fill(`${NEXT_YEAR}-09-05`);
  await page.getByLabel('To', { exact: true }).fill(`${NEXT_YEAR}-09-15`);
  await expect(getButton(page, /^Moose, .*Open Sep 5 – Sep 15/)).toHaveCount(2);
  await expectAccessible(page);

  await getButton(page, 'Show on map').click();
  await expect(getHeading(page, `Moose, Sep 5 – Sep 15, ${NEXT_YEAR}`)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Unit 14A, 1 hunt/).click();
  await expect(getFilter(page, 'Moose')).toBeChecked();
  await expect(getButton(page, new RegExp(`^Moose, .*Sep 25, ${NEXT_YEAR}`))).toBeVisible();
});

test('a hunt’s page defines its terms, and says which documents are held', async ({
  page,
  backend,
}) => {
  const hunt = { ...FIXTURE_HUNTS[2], season_text: 'No closed season' };
  await publishFixture(backend, { hunts: [hunt] });
  const account = await createAccount(backend);
  await createCredential(backend, account.customer, {
    kind: 'hunting',
    type: 'Resident hunting licence',
    speciesCodes: ['moose'],
  });
  await signIn(page, account);
  await page.goto('/area/14A');
  await expect(getFilter(page, 'Resident')).toBeChecked();
  await getButton(page, /^Moose, /).click();

  await getButton(page, 'Definition of Bull').click();
  await expect(getText(page, 'A male moose or caribou.')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(getButton(page, /^Resident hunting licence, Held/)).toBeVisible();
  await getButton(page, /^Moose harvest ticket, Needed/).click();
  await expect(page.getByRole('radio', { name: 'Harvest tickets' })).toBeChecked();
});

test('a document that a carried person needs opens the store for that person', async ({
  page,
  backend,
}) => {
  const hunt = { ...FIXTURE_HUNTS[2], season_text: 'No closed season' };
  await publishFixture(backend, { hunts: [hunt] });
  const account = await createAccount(backend);
  const { name } = await createCarriedCustomer(backend, account.id);
  await signIn(page, account);
  await page.goto('/area/14A');
  await getButton(page, /^Moose, /).click();
  await page.getByRole('radio', { name }).click();

  await getButton(page, /^Moose harvest ticket, Needed/).click();

  await expect(
    page.getByRole('radiogroup', { name: 'Buying for' }).getByRole('radio', { name }),
  ).toBeChecked();
});
