import { expect, type Page } from '@playwright/test';

import { SEED_ACCOUNTS, type SeedRole } from '@/dev/seed/seedAccounts';

export function getSeedAccount(role: SeedRole) {
  return SEED_ACCOUNTS.find((account) => account.role === role)!;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Screens beneath the current one stay in the document, so hidden matches are left out. */
export function getText(page: Page, text: string | RegExp) {
  const notHidden = page.locator(':not([aria-hidden=true] *)');
  return page.getByText(text, { exact: true }).and(notHidden).filter({ visible: true });
}

/** Sets the interval with the installed clock, so that a slow machine cannot lengthen it. */
export async function doubleTap(page: Page, x: number, y: number) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.click(x, y);
  await page.clock.runFor(200);
  await page.mouse.click(x, y);
  await page.clock.resume();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function fillSignIn(page: Page, account: { email: string; password: string }) {
  const emailField = page.getByRole('textbox', { name: 'Email' });
  if (await emailField.isEditable()) await emailField.fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
}

export async function submitSignIn(page: Page, account: { email: string; password: string }) {
  await fillSignIn(page, account);
  await getButton(page, 'Sign in').click();
}

/** Launches the app, signs in to a linked account, and waits for its wallet. */
export async function signIn(page: Page, account: SeedRole | { email: string; password: string }) {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, typeof account === 'string' ? getSeedAccount(account) : account);
  await expect(getText(page, /^Last checked/)).toBeVisible();
}

/** Kills the app, turns on airplane mode, and launches the app again. */
export async function coldStartOffline(page: Page, path = '/') {
  await page.goto('about:blank');
  await page.context().setOffline(true);
  await page.goto(path);
}
