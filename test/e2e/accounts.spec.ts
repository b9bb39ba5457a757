import { accounts, sessions } from '@ptarmigan/server/accounts/tables';
import { eq } from 'drizzle-orm';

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

test('signing in and linking shows the linked credentials', async ({ page }) => {
  const account = getSeedAccount('unlinked');
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, account);
  await page.getByLabel('Date of birth').fill('1/1/1975');
  await page.getByLabel('Licence or customer number').fill(account.number);
  await getButton(page, 'Link record').click();

  await expect(getButton(page, /^Show /).first()).toBeVisible();
});

test('an account without credentials is offered the Store', async ({ page }) => {
  await signIn(page, 'empty');
  await expect(getText(page, 'No licences yet')).toBeVisible();
  await getButton(page, 'Go to Store').click();
  await expect(page).toHaveURL('/store');
});

test('linking resumes after a restart, and a wallet that then fails gets one message', async ({
  page,
  backend,
}) => {
  const account = getSeedAccount('unlinked');
  await page.goto('/sign-in');
  await submitSignIn(page, account);
  await expect(getText(page, 'Link your record')).toBeVisible();

  await page.reload({ waitUntil: 'networkidle' });
  await expect(getText(page, 'Link your record')).toBeVisible();
  await expectAccessible(page);

  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/credentials' });
  await page.getByLabel('Date of birth').fill(account.dob);
  await page.getByLabel('Licence or customer number').fill(account.number);
  await getButton(page, 'Link record').click();
  await expect(getText(page, 'Your licences are not on this phone yet')).toBeVisible();
  await expect(getText(page, /^Last checked|still show|No licences yet/)).toHaveCount(0);
});

test('a wrong password is explained and the form keeps its text', async ({ page }) => {
  const { email } = getSeedAccount('resident');
  await page.goto('/sign-in');
  await submitSignIn(page, { email, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText('That email and password do not match.');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('a forgotten password is reset with a mailed code, although a reply is lost', async ({
  page,
  backend,
}) => {
  const { email } = getSeedAccount('empty');
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Forgot password').click();
  await getButton(page, 'I already have a code').click();
  await expect(getText(page, `Enter the code that you received at ${email}.`)).toBeVisible();

  await getButton(page, 'Send a new code').click();
  await expect(getText(page, 'Email sent')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(readMailedCode(backend, email)!);
  await page.getByLabel('New password').fill('a much better password');
  backend.faults.setFault({ kind: 'droppedReply', pathPrefix: '/auth/reset/confirm' });
  await getButton(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText('No connection');

  backend.faults.setFault({ kind: 'none' });
  await getButton(page, 'Save password').click();
  await expect(getText(page, 'No licences yet')).toBeVisible();
});

test('an unlinked account changes its password, and is told so', async ({ page, backend }) => {
  const account = getSeedAccount('unlinked');
  await page.goto('/sign-in?next=/profile');
  await submitSignIn(page, account);
  await getButton(page, 'Change password').click();
  await getButton(page, 'Send code').click();
  await page.getByLabel('New password').fill('a much better password');
  await page.getByLabel('Code', { exact: true }).fill(readMailedCode(backend, account.email)!);
  await getButton(page, 'Save password').click();

  await expect(getText(page, 'Password saved')).toBeVisible();
  await expect(page).toHaveURL('/profile');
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

test('signing out of an ended session advises signing in first', async ({ page, backend }) => {
  await signIn(page, await createAccount(backend));
  await backend.db.delete(sessions);
  await page.goto('/');
  await expect(getText(page, 'Sign in again')).toBeVisible();

  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText('Sign in again first');
});

test('signing out of an account that the server has replaced warns of the only copy', async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  await signIn(page, account);
  await backend.db.delete(sessions);
  await backend.db
    .update(accounts)
    .set({ id: crypto.randomUUID() })
    .where(eq(accounts.id, account.id));
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toContainText('The agency has lost your old account');
  await getButton(page, 'Back').click();

  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText('Write them all down first.');
});
