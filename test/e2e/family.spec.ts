import type { Page } from '@playwright/test';
import { credentials } from '@ptarmigan/server/credentials/tables';
import { eq } from 'drizzle-orm';

import { readMailedCode } from '@/test/support/accountActions';
import {
  createAccount,
  createCarriedCustomer,
  createCredential,
  createCustomer,
} from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import {
  coldStartOffline,
  getButton,
  getSeedAccount,
  getText,
  openTab,
  signIn,
} from './support/appActions';
import { expect, test } from './support/fixtures';

async function openFamily(page: Page) {
  await openTab(page, 'More');
  await getButton(page, 'Family').click();
}

async function confirmRemoval(page: Page, name: string) {
  await getButton(page, `Remove ${name}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
}

test('an adult is added with their code, and is there offline', async ({ page, backend }) => {
  const adult = getSeedAccount('nonresident');
  await signIn(page, 'parent');
  await openFamily(page);
  await getButton(page, 'Add a person').click();
  await page.getByLabel('Date of birth').fill(adult.dob);
  await page.getByLabel('Licence or customer number').fill(adult.number);
  await getButton(page, 'Add person').click();
  await expect(getText(page, /We emailed a code to n•••@example.test/)).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(readMailedCode(backend, adult.email)!);
  await getButton(page, 'Add person').click();
  await expect(page).toHaveURL('/family');

  await coldStartOffline(page, '/family');
  await getButton(page, /^Theo Castellano/).click();
  await expect(getText(page, adult.number)).toBeVisible();
  await expect(getText(page, backend.dependencies.agencyContact)).toBeVisible();
});

test("a twin's new record is reviewed, corrected and dropped", async ({ page, backend }) => {
  await createCustomer(backend, { name: 'Tova Whitlock', dob: '2016-08-19' });
  await signIn(page, 'empty');
  await openFamily(page);
  await getButton(page, 'Add a person').click();
  await getButton(page, 'They have never held a licence').click();
  await page.getByLabel('Full name').fill('Sam Whitlock');
  await page.getByLabel('Date of birth').fill('8/19/2016');
  await page.getByRole('radio', { name: 'Resident', exact: true }).click();
  await getButton(page, 'Review').click();
  await expect(getText(page, 'Aug 19, 2016')).toBeVisible();
  await getButton(page, 'Start record').click();
  await expect(getText(page, 'Is this a second record?')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'A twin or someone else').click();

  await getButton(page, /^Sam Whitlock/).click();
  await getButton(page, 'Correct details').click();
  await page.getByLabel('Full name').fill('Samuel Whitlock');
  await getButton(page, 'Review').click();
  await getButton(page, 'Save details').click();
  await getButton(page, 'A twin or someone else').click();

  await confirmRemoval(page, 'Samuel Whitlock');
  await expect(page).toHaveURL('/family');
  await expect(getButton(page, /Whitlock/)).toHaveCount(1);
});

test('a holder sees who carries their record, and removes them', async ({ page }) => {
  await signIn(page, 'spouse');
  await openFamily(page);
  await expect(getText(page, getSeedAccount('parent').email)).toBeVisible();
  await confirmRemoval(page, 'Jonah Kessler');
  await expect(getText(page, /^Nobody\./)).toBeVisible();
});

test('removing a person warns of their licence that the server has lost', async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  const child = await createCarriedCustomer(backend, account.id);
  const { id, number } = await createCredential(backend, child);
  await signIn(page, account);
  await backend.db.delete(credentials).where(eq(credentials.id, id));
  await page.goto(`/person/${child.id}`);

  await getButton(page, `Remove ${child.name}`).click();

  await expect(page.getByRole('dialog')).toContainText(number);
});
