import { readMailedCode } from '@/test/support/accountActions';
import { createAccount, createCredential } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import {
  getButton,
  getSeedAccount,
  getText,
  openTab,
  signIn,
  submitSignIn,
} from './support/appActions';
import { expect, test } from './support/fixtures';

test('acceptance check 1: signing in and linking shows the linked credentials', async ({
  page,
}) => {
  const account = getSeedAccount('unlinked');
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, account);
  await page.getByLabel('Date of birth').fill('1/1/1975');
  await page.getByLabel('Licence or customer number').fill(account.number);
  await getButton(page, 'Link record').click();

  await expect(getButton(page, /^Show /).first()).toBeVisible();
});

test('acceptance check 1: an account without credentials is offered the Store', async ({
  page,
}) => {
  await signIn(page, 'empty');
  await expect(getText(page, 'No licences yet')).toBeVisible();
  await getButton(page, 'Go to Store').click();
  await expect(page).toHaveURL('/store');
});

test('linking resumes after the app is closed there', async ({ page }) => {
  await page.goto('/sign-in');
  await submitSignIn(page, getSeedAccount('unlinked'));
  await expect(getText(page, 'Link your record')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Link your record')).toBeVisible();
  await expectAccessible(page);
});

test('a wrong password is explained and the form keeps its text', async ({ page }) => {
  const { email } = getSeedAccount('resident');
  await page.goto('/sign-in');
  await submitSignIn(page, { email, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText('That email and password do not match.');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('a forgotten password is reset with a mailed code', async ({ page, backend }) => {
  await page.goto('/sign-in');
  await getButton(page, 'Forgot password').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(getSeedAccount('empty').email);
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  await page
    .getByLabel('Code', { exact: true })
    .fill(readMailedCode(backend, getSeedAccount('empty').email)!);
  await page.getByLabel('New password').fill('a much better password');
  await getButton(page, 'Save password').click();

  await expect(getText(page, 'No licences yet')).toBeVisible();
});

test('signing out asks first, then leaves no credential on the phone', async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  await createCredential(backend, account.customer);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, account);
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('you will need a connection');
  expect(await readStorage()).toContain('PT1:');

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await readStorage()).not.toContain('PT1:');
});
