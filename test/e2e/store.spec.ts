import type { Page } from '@playwright/test';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { addDays, formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { accounts, sessions } from '@ptarmigan/server/accounts/tables';
import { orders } from '@ptarmigan/server/orders/tables';

import { TEST_CARDS } from '@/dev/payments/fakeProcessor';
import { SEED_CHILD, SENIOR_CARD } from '@/dev/seed/seedAccounts';
import { readMailedCode } from '@/test/support/accountActions';
import { blockCredentialInserts, submitCard } from '@/test/support/orderActions';
import type { TestBackend } from '@/test/support/testBackend';

import { expectAccessible } from './support/accessibility';
import {
  coldStartOffline,
  getButton,
  getSeedAccount,
  getText,
  openTab,
  signIn,
  submitSignIn,
} from './support/appActions';
import { expect, test } from './support/fixtures';

const FISHING_LICENCE = 'Resident sport fishing licence';
const SHOW_FISHING_LICENCE = new RegExp(`^Show ${FISHING_LICENCE}, .*(Active|Expires)`);

async function openProduct(page: Page, name: string) {
  await getButton(page, 'Store').click();
  await getButton(page, new RegExp(`^${name},`)).click();
}

async function fillResidentDetails(page: Page, signature: string, years = '12') {
  await page.getByLabel('Years of residency').fill(years);
  await page.getByLabel('Signature').fill(signature);
}

async function addFishingLicenceToCart(page: Page) {
  await signIn(page, 'empty');
  await openProduct(page, FISHING_LICENCE);
  await fillResidentDetails(page, 'Dana Whitlock');
  await getButton(page, 'Add to cart').click();
  await expect(getButton(page, 'Continue to payment')).toBeVisible();
}

async function openPaymentPage(page: Page) {
  await getButton(page, 'Continue to payment').click();
  await expect(page.getByRole('heading', { name: 'Pay by card' })).toBeVisible();
}

async function payByCard(page: Page, cardNumber = TEST_CARDS.approved) {
  await openPaymentPage(page);
  await page.getByLabel('Card number').fill(cardNumber);
  await page.getByLabel('Expiry').fill('09/41');
  await page.getByLabel('Security code').fill('123');
  await page.getByLabel('Name on card').fill('Card Holder');
  await getButton(page, /^Pay \$/).click();
}

test('a paid resident fishing licence appears in the wallet', async ({ page, backend }) => {
  await addFishingLicenceToCart(page);

  await payByCard(page);

  await expect(getText(page, 'Order complete')).toBeVisible();
  await getButton(page, 'Go to Licences').click();
  await expect(getText(page, 'Valid today')).toBeVisible();
  await expect(getButton(page, SHOW_FISHING_LICENCE)).toBeVisible();
  expect(await backend.db.select().from(orders)).toMatchObject([
    { status: 'fulfilled', total: 2000 },
  ]);
});

test('a permanent licence needs no payment and keeps its issue date', async ({ page, backend }) => {
  await signIn(page, 'senior');
  await openProduct(page, 'Permanent senior licence');
  await fillResidentDetails(page, 'Walter Brandvold');
  await page.getByLabel('Permanent ID number').fill(SENIOR_CARD.id);

  await getButton(page, 'Get it free').click();

  await expect(getText(page, 'Order complete')).toBeVisible();
  await getButton(page, /^Show Permanent senior licence/).click();
  await expect(page).toHaveURL(/\/credential\//);
  await expect(getText(page, new RegExp(formatDate(SENIOR_CARD.issueDate))).first()).toBeVisible();
  expect(backend.processor.paymentsByOrderId.size).toBe(0);
});

test('a first-time visitor gets from no account to showing a 7-day licence', async ({
  page,
  backend,
}) => {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Email' }).fill('visitor@example.test');
  await getButton(page, 'Send code').click();
  await expect.poll(() => backend.inbox.messages).toHaveLength(1);
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(readMailedCode(backend, 'visitor@example.test')!);
  await page.getByLabel('Choose a password').fill('a long enough password');
  await getButton(page, 'Create account').click();
  await getButton(page, 'I have never held a licence').click();
  await page.getByLabel('Full name').fill('Ines Okafor');
  await page.getByLabel('Date of birth').fill('06/30/1990');
  await page.getByRole('radio', { name: 'Nonresident', exact: true }).click();
  await getButton(page, 'Review').click();
  await getButton(page, 'Start record').click();

  const startDate = addDays(getAlaskaDate(new Date()), 3);
  await openProduct(page, 'Nonresident 7-day sport fishing licence');
  await page.getByLabel('Start date').fill(startDate);
  await page.getByLabel('Signature').fill('Ines Okafor');
  await getButton(page, 'Add to cart').click();
  await payByCard(page);
  await getButton(page, /^Show Nonresident 7-day sport fishing licence/).click();

  await expect(page).toHaveURL(/\/credential\//);
  // The holder's name, and her signature.
  await expect(getText(page, 'Ines Okafor')).toHaveCount(2);
  await expect(getText(page, new RegExp(formatDate(addDays(startDate, 6)))).first()).toBeVisible();
});

test('a declined payment can be tried again', async ({ page }) => {
  await addFishingLicenceToCart(page);
  await payByCard(page, TEST_CARDS.declined);
  await expect(getText(page, 'Payment declined')).toBeVisible();

  await getButton(page, 'Try again').click();
  await payByCard(page);

  await expect(getButton(page, SHOW_FISHING_LICENCE)).toBeVisible();
});

test('a cancelled order can be put back in the cart', async ({ page }) => {
  await addFishingLicenceToCart(page);
  await openPaymentPage(page);
  await page.getByRole('link', { name: 'Back to the app' }).click();
  await getButton(page, 'Cancel order').click();
  await expect(getText(page, 'Order cancelled')).toBeVisible();

  await getButton(page, 'Try again').click();

  await expect(getButton(page, `Remove ${FISHING_LICENCE}`)).toBeVisible();
});

test('an open order resumes at launch, and polling finds its payment', async ({
  page,
  backend,
}) => {
  backend.processor.sendsNotices = false;
  await addFishingLicenceToCart(page);
  await openPaymentPage(page);
  await page.goto('/');
  await getButton(page, 'View order').click();
  await expect(getText(page, 'Waiting for payment')).toBeVisible();

  const [order] = await backend.db.select().from(orders);
  await submitCard(backend, order.id);

  await expect(getButton(page, SHOW_FISHING_LICENCE)).toBeVisible();
});

test('picking a licence again after paying and killing the app shows it', async ({
  page,
  backend,
}) => {
  // From November, the store offers next year's licence instead.
  backend.clock.setTime(`${new Date().getFullYear()}-07-12T20:00:00Z`);
  await page.clock.install({ time: backend.clock.getTime() });
  backend.processor.sendsNotices = false;
  await addFishingLicenceToCart(page);
  await openPaymentPage(page);
  const [order] = await backend.db.select().from(orders);
  await submitCard(backend, order.id);

  await page.goto('/');
  await expect(getButton(page, SHOW_FISHING_LICENCE)).toBeVisible();
  await openProduct(page, FISHING_LICENCE);

  await expect(getText(page, `“${FISHING_LICENCE}” is already in the wallet.`)).toBeVisible();
  await expect(getButton(page, SHOW_FISHING_LICENCE)).toBeVisible();
  expect(backend.processor.paymentsByOrderId.size).toBe(1);
});

test('a paid order that is not issued in 10 minutes reads as pending until it is', async ({
  page,
  backend,
}) => {
  await page.clock.install();
  const unblockInserts = await blockCredentialInserts(backend, 'RES-FISH');
  await addFishingLicenceToCart(page);
  await payByCard(page);
  await expect(getText(page, 'Payment received')).toBeVisible();

  backend.clock.advanceTime(10.5 * 60_000);
  await page.clock.fastForward('10:30');

  await expect(getText(page, 'Purchase received – licence pending')).toBeVisible();
  await unblockInserts();
  // A jump also times out the request that the previous one started, if it is still in flight.
  await expect(async () => {
    backend.clock.advanceTime(5 * 60_000);
    await page.clock.fastForward('05:00');
    await expect(getButton(page, SHOW_FISHING_LICENCE)).toBeVisible({ timeout: 5000 });
  }).toPass();
});

test('a payment whose licence has not been issued can be shown offline', async ({
  page,
  backend,
}) => {
  await blockCredentialInserts(backend, 'RES-FISH');
  await addFishingLicenceToCart(page);
  await payByCard(page);
  await expect(getText(page, 'Payment received')).toBeVisible();

  await coldStartOffline(page);
  await getButton(page, 'View order').click();

  await expect(page.getByRole('heading', { name: 'Payment received' })).toBeVisible();
  await expect(getText(page, FISHING_LICENCE)).toBeVisible();
  await expect(getText(page, 'Order number')).toBeVisible();
});

test('the order of a person who has left the account says so', async ({ page, backend }) => {
  await addFishingLicenceToCart(page);
  await openPaymentPage(page);
  const [order] = await backend.db.select().from(orders);
  await backend.runAdmin('unlink', getSeedAccount('empty').email);

  await page.goto(`/order/${order.id}`);

  await expect(getText(page, /^It is for a person who is no longer on your account/)).toBeVisible();
});

async function losePaidOrder(page: Page, backend: TestBackend) {
  await blockCredentialInserts(backend, 'RES-FISH');
  await addFishingLicenceToCart(page);
  await payByCard(page);
  await expect(getText(page, 'Payment received')).toBeVisible();
  await backend.db.delete(orders);
  await page.goto('/');
  await expect(getText(page, 'Paid, but missing at the agency')).toBeVisible();
}

test('signing out warns of a paid order that the server has lost', async ({ page, backend }) => {
  await losePaidOrder(page, backend);
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/Missing at the agency.*Order \w{8}-/s);
});

test('a lost order opens although the server has also lost its buyer’s record', async ({
  page,
  backend,
}) => {
  await losePaidOrder(page, backend);
  await backend.db.update(accounts).set({ customerId: null, linkedAt: null });
  await page.goto('/');
  await expect(page.getByLabel('Date of birth')).toBeVisible();

  await getButton(page, 'View order').click();

  await expect(getText(page, 'Order number')).toBeVisible();
});

test('a paid order that the server has lost is removed only after a confirmation', async ({
  page,
  backend,
}) => {
  await losePaidOrder(page, backend);
  await getButton(page, 'View order').click();

  await getButton(page, 'Remove this order').click();
  await expect(page.getByRole('dialog')).toContainText('This phone holds the only copy.');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(getText(page, 'No licences yet')).toBeVisible();
  await expect(getButton(page, 'View order')).toBeHidden();
});

test('a short stamp starts with the licence in the cart', async ({ page }) => {
  const startDate = addDays(getAlaskaDate(new Date()), 30);
  await signIn(page, 'nonresident');
  await openProduct(page, 'Nonresident 7-day sport fishing licence');
  await page.getByLabel('Start date').fill(startDate);
  await page.getByLabel('Signature').fill('Theo Castellano');
  await getButton(page, 'Add to cart').click();

  await getButton(page, 'Add a king salmon stamp').click();

  await expect(page.getByLabel('Start date')).toHaveValue(startDate);
  await expect(getButton(page, 'Choose a licence')).toHaveCount(0);
});

test('an expired session asks for a sign-in and keeps the cart', async ({ page, backend }) => {
  await addFishingLicenceToCart(page);
  await backend.db.delete(sessions);

  await getButton(page, 'Continue to payment').click();
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, getSeedAccount('empty'));

  await expect(getButton(page, `Remove ${FISHING_LICENCE}`)).toBeVisible();
  await openPaymentPage(page);
});

test('the server’s refusal appears beside the field that caused it', async ({ page }) => {
  await signIn(page, 'empty');
  await openProduct(page, FISHING_LICENCE);
  await fillResidentDetails(page, 'Dana Whitlock', '0');

  await getButton(page, 'Add to cart').click();

  await expect(getText(page, 'This needs at least 1 full year of living in Alaska.')).toBeVisible();
});

test('a ticket that needs a licence leads to the licences', async ({ page }) => {
  await signIn(page, 'empty');
  await getButton(page, 'Store').click();
  await page.getByRole('radio', { name: 'Harvest tickets' }).click();
  await getButton(page, /^Deer harvest ticket/).click();

  await getButton(page, 'Choose a licence').click();

  await expect(getButton(page, /^Resident hunting licence/)).toBeVisible();
});

test('a licence and several tickets are bought in one cart', async ({ page }) => {
  await signIn(page, 'empty');
  await openProduct(page, 'Resident hunting licence');
  await fillResidentDetails(page, 'Dana Whitlock');
  await getButton(page, 'Add to cart').click();
  await getButton(page, 'Add another item').click();
  await getButton(page, /^Deer harvest ticket/).click();
  await page.getByRole('radio', { name: '3' }).click();
  await getButton(page, 'Add to cart').click();

  await payByCard(page);

  await expect(getButton(page, /^Show Resident hunting licence/)).toBeVisible();
  await expect(getButton(page, /^Show Deer harvest ticket/)).toHaveCount(3);
});

test('a parent who taps again after a lost reply gets a child’s two tickets once', async ({
  page,
  backend,
}) => {
  await signIn(page, 'parent');
  await getButton(page, 'Store').click();
  await page.getByRole('radio', { name: SEED_CHILD.name }).click();
  await getButton(page, /^Deer harvest ticket/).click();
  await page.getByRole('radio', { name: '2' }).click();
  await page.getByLabel('Signature').fill('Jonah Kessler');
  backend.faults.setFault({ kind: 'droppedReply', pathPrefix: '/orders' });
  await getButton(page, 'Get it free').click();
  await expect(getText(page, /^No connection/)).toBeVisible();
  expect(await backend.db.$count(orders)).toBe(1);
  backend.faults.setFault({ kind: 'none' });

  await getButton(page, 'Get it free').click();

  await expect(getText(page, `For ${SEED_CHILD.name}`)).toBeVisible();
  await expect(getButton(page, /^Show Deer harvest ticket/)).toHaveCount(2);
  await page.goto('/purchases');
  await expect(getButton(page, /^Deer harvest ticket and 1 more, Order complete/)).toHaveCount(1);
});

test('every screen of a purchase is accessible', async ({ page }) => {
  await signIn(page, 'empty');
  await openProduct(page, FISHING_LICENCE);
  await fillResidentDetails(page, 'Dana Whitlock');
  await expectAccessible(page);

  await getButton(page, 'Add to cart').click();
  await getButton(page, 'Add another item').click();
  await expect(getText(page, 'In the cart')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Checkout').click();
  await expect(getText(page, 'Signed by')).toBeVisible();
  await expectAccessible(page);

  await openPaymentPage(page);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Back to the app' }).click();
  await expect(getText(page, 'Waiting for payment')).toBeVisible();
  await expectAccessible(page);
});
