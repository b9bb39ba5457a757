import { CREDENTIAL_KINDS } from '@ptarmigan/domain/credentials/credential';

import { createAccount, createCredential } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText, signIn, submitSignIn } from './support/appActions';
import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;
const JULY_LICENCE = { type: 'July licence', validFrom: '2027-07-10', validTo: '2027-07-16' };

test('the wallet lists all nine kinds with their notes', async ({ page, backend }) => {
  const account = await createAccount(backend);
  for (const kind of CREDENTIAL_KINDS)
    await createCredential(backend, account.customer, { kind, type: kind });
  await signIn(page, account);

  await expect(getButton(page, /^Show .*Active/)).toHaveCount(9);
  await expect(getButton(page, /^Show lockingTag/)).toContainText('Carry the metal tag too');
  await expect(getText(page, /^Drawing permits.*paper tags/)).toBeVisible();
  await expectAccessible(page);
});

test('each card has the status that its dates give', async ({ page, backend }) => {
  backend.clock.setTime('2027-07-12T20:00:00Z');
  await page.clock.install({ time: backend.clock.getTime() });
  const account = await createAccount(backend);
  await createCredential(backend, account.customer, JULY_LICENCE);
  await createCredential(backend, account.customer, { type: 'Later', validFrom: '2027-08-01' });
  await createCredential(backend, account.customer, {
    type: 'Senior',
    validFrom: '2014-03-06',
    validTo: null,
  });
  await signIn(page, account);

  await expect(getButton(page, /^Show July licence, 2027, .*Expires Jul 16$/)).toBeVisible();
  await expect(getButton(page, /^Show Later/)).toContainText('Starts Aug 1');
  await expect(
    getButton(page, /^Show Senior, No expiry, .*Active, Issued Mar 6, 2014$/),
  ).toBeVisible();
});

test('on reconnect, the wallet refreshes and announces a revocation', async ({
  page,
  context,
  backend,
}) => {
  const account = await createAccount(backend);
  const { number } = await createCredential(backend, account.customer);
  await signIn(page, account);
  await coldStartOffline(page);
  await expect(getText(page, 'May be outdated')).toBeVisible();
  await backend.runAdmin('revoke', number, '--reason', 'Court order');

  await context.setOffline(false);
  await expect(getButton(page, /^Show /)).toContainText('Revoked');
  await expect(page.getByRole('alert')).toContainText(`${number} is no longer valid`);
  await expect(getText(page, 'May be outdated')).toBeHidden();
});

test('the wallet refreshes on foreground', async ({ page, backend }) => {
  const account = await createAccount(backend);
  await signIn(page, account);
  await createCredential(backend, account.customer);

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(page, /^Show /)).toBeVisible();
});

test('the wallet shows while the token is expired and every request hangs', async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  await createCredential(backend, account.customer);
  await signIn(page, account);
  backend.clock.advanceTime(39 * DAY_MS);
  await page.clock.install({ time: backend.clock.getTime() });
  backend.faults.setFault({ kind: 'delay', delayMs: 600_000 });

  await page.reload();
  await expect(getButton(page, /^Show .*Active/)).toBeVisible();
  await expect(getText(page, /May be outdated|Sign in again/)).toHaveCount(0);
});

test('"No licences yet" never shows while signing in again over a slow link', async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  await createCredential(backend, account.customer);
  await signIn(page, account);
  backend.faults.setFault({ kind: 'unauthorized' });
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes('No licences yet'))
        sessionStorage.setItem('sawEmpty', 'true');
    }).observe(document, { subtree: true, childList: true });
  });
  await page.reload();
  await getButton(page, 'Sign in').click();

  await createCredential(backend, account.customer);
  backend.faults.setFault({ kind: 'delay', pathPrefix: '/credentials', delayMs: 600_000 });
  await submitSignIn(page, account);
  await expect(getButton(page, /^Show /)).toHaveCount(1);
  backend.faults.releaseReplies();
  await expect(getButton(page, /^Show /)).toHaveCount(2);
  expect(await page.evaluate(() => sessionStorage.getItem('sawEmpty'))).toBeNull();
});

test('statuses change at Alaska midnight on New Year, offline', async ({ page, backend }) => {
  backend.clock.setTime('2028-01-01T08:50:00Z');
  await page.clock.install({ time: backend.clock.getTime() });
  const account = await createAccount(backend);
  for (const [type, validFrom, validTo] of [
    ['Old', '2027-01-01', '2027-12-31'],
    ['New', '2028-01-01', '2028-12-31'],
    ['Ticket', '2027-07-01', '2028-06-30'],
    ['Senior', '2014-03-06', null],
  ] as const) {
    await createCredential(backend, account.customer, { type, validFrom, validTo });
  }
  await signIn(page, account);
  await coldStartOffline(page);
  await expect(getButton(page, /^Show Old/)).toContainText('Expires today');
  await expect(getButton(page, /^Show New/)).toContainText('Starts Jan 1');

  await page.clock.fastForward('10:00');
  await getButton(page, 'Expired (1)').click();
  await expect(getButton(page, /^Show Old/)).toContainText('Expired');
  await expect(getButton(page, /^Show (New|Ticket|Senior).*Active/)).toHaveCount(3);
});

for (const timezoneId of ['America/New_York', 'America/Anchorage', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('dates and validity do not depend on the phone’s time zone', async ({ page, backend }) => {
      backend.clock.setTime('2027-07-16T23:30:00-08:00');
      await page.clock.install({ time: backend.clock.getTime() });
      const account = await createAccount(backend, { dob: '1975-01-01' });
      await createCredential(backend, account.customer, JULY_LICENCE);
      await signIn(page, account);
      await getButton(page, /^Show /).click();

      await expect(page.getByRole('heading')).toHaveText('Valid');
      await expect(getText(page, 'Jan 1, 1975')).toBeVisible();
      await expect(page.getByTestId('live-clock')).toHaveText(
        /^Jul 16, 2027 · 11:3\d:\d\d PM AKDT$/,
      );
    });
  });
}

test('setting the clock back does not revive a licence', async ({ page, backend }) => {
  backend.clock.setTime('2027-07-18T20:00:00Z');
  await page.clock.install({ time: backend.clock.getTime() });
  const account = await createAccount(backend);
  await createCredential(backend, account.customer, JULY_LICENCE);
  await signIn(page, account);

  await page.clock.setSystemTime('2027-07-12T20:00:00Z');
  await coldStartOffline(page);
  await getButton(page, 'Expired (1)').click();
  await getButton(page, /^Show /).click();
  await expect(page.getByRole('heading')).toHaveText('Expired');
  await expect(page.getByRole('alert')).toContainText('This phone’s clock may be wrong');
});

test('a clock that is ahead of the server gets a warning, and expires nothing', async ({
  page,
}) => {
  await page.clock.install({ time: Date.now() + 365 * DAY_MS });
  await signIn(page, 'resident');
  await expect(getText(page, 'This phone’s clock may be wrong')).toBeVisible();
  await expect(getButton(page, /^Show .*, \d{4}, .*(Active|Expires)/).first()).toBeVisible();
});

test('unreadable storage at launch is reported, and Try again opens the wallet', async ({
  page,
}) => {
  await signIn(page, 'resident');
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = () => {
      throw new Error('Database is locked');
    };
    addEventListener('pointerdown', () => Object.assign(Storage.prototype, { getItem }));
  });
  await page.reload();
  await expect(getText(page, /storage could not be read/)).toBeVisible();

  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Valid today')).toBeVisible();
});

test('losing the signal while the app is open shows "May be outdated"', async ({
  page,
  context,
}) => {
  await signIn(page, 'resident');
  await context.setOffline(true);
  await expect(getText(page, 'May be outdated')).toBeVisible();
});
