import { createPublicKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { Sign1 } from '@auth0/cose';
import { decode as decodeBase45 } from '@digitalbazaar/base45';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { credentials } from '@ptarmigan/server/credentials/tables';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { createAccount, createCarriedCustomer, createCredential } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import { expectAccessible } from './support/accessibility';
import { doubleTap, coldStartOffline, getButton, getText, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Wilhelmina Montgomery-Vandersteenhoven';
const LONG_TYPE = 'Resident hunting, trapping and sport fishing licence';

const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

test.use({ deviceScaleFactor: 2 });

async function openDisplay(page: Page, backend: TestBackend, name = 'Ada Sorensen') {
  const account = await createAccount(backend, { name });
  const credential = await createCredential(backend, account.customer, { type: LONG_TYPE });
  await createCredential(backend, account.customer, {
    kind: 'harvestTicket',
    type: 'Moose ticket',
  });
  await signIn(page, account);
  await getButton(page, /^Show Resident/).click();
  await expect(getCode(page)).toBeVisible();
  // The details render after the first frame.
  await expect(getText(page, /^Issued by/)).toBeVisible();
  return credential;
}

function getCode(page: Page) {
  return page.getByRole('img', { name: 'Code for an officer to scan' }).locator('svg');
}

async function decodeQrCode(image: Buffer) {
  const [result] = await readBarcodes(image, { formats: ['QRCode'] });
  return result?.text;
}

async function expectEssentialsInView(page: Page) {
  for (const locator of [page.getByRole('heading'), getText(page, LONG_NAME), getCode(page)]) {
    await expect(locator).toBeInViewport({ ratio: 0.99 });
  }
}

async function expectBandToMove(page: Page) {
  const band = page.getByTestId('holographic-band');
  const firstFrame = await band.screenshot();
  await expect.poll(async () => firstFrame.equals(await band.screenshot())).toBe(false);
}

test('offline, the display has its fields, code, band and clock', async ({ page, backend }) => {
  const account = await createAccount(backend);
  const credential = await createCredential(backend, account.customer, {
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    issueDate: '2019-12-20',
  });
  await signIn(page, account);
  await coldStartOffline(page);
  await getButton(page, /^Show /).click();

  for (const text of [
    'Valid',
    'Ada Sorensen',
    'Apr 23, 1985',
    credential.number,
    credential.type,
    'Jan 1, 2020',
    'Dec 31, 2099',
    'Resident',
    'Issued by Sample Wildlife Agency',
    /^Last checked/,
  ]) {
    await expect(getText(page, text)).toBeInViewport();
  }
  await expect(getCode(page)).toBeVisible();
  await expectBandToMove(page);
  const clock = page.getByTestId('live-clock');
  await expect(clock).not.toHaveText(await clock.innerText());
});

test('the details render although the band and clock leave no idle time', async ({
  page,
  backend,
}) => {
  await openDisplay(page, backend);
  // React schedules each slice of a render with a message, so an update now precedes every slice.
  await page.evaluate(() => {
    const { postMessage } = MessagePort.prototype;
    MessagePort.prototype.postMessage = function (message) {
      setTimeout(() => postMessage.call(this, message), 200);
    };
  });

  await getButton(page, /^Switch to Moose ticket/).click();

  await expect(getButton(page, /^Switch to Resident/)).toBeVisible();
  await expect(getText(page, /^Issued by/)).toBeVisible();
});

test('independent libraries read and verify a screenshot of the code', async ({
  page,
  backend,
}) => {
  await openDisplay(page, backend, 'Paul Iñuŋŋuaq');
  const code = await decodeQrCode(await page.screenshot());
  const { keys } = (await backend.sendRequest('GET', '/.well-known/jwks.json')).json();

  const message = Sign1.decode(decodeBase45(code.slice('PT1:'.length)));
  await message.verify(createPublicKey({ key: keys[0], format: 'jwk' }));
  expect(Buffer.from(message.payload).toString()).toContain('Paul Iñuŋŋuaq');
});

test('a long name leaves the status, name and code in view at 320 × 568', async ({
  page,
  backend,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openDisplay(page, backend, LONG_NAME);
  await expectEssentialsInView(page);
});

for (const viewport of [
  { width: 375, height: 667 },
  { width: 360, height: 740 },
]) {
  test(`number, dates and residency fit at ${viewport.width} × ${viewport.height}`, async ({
    page,
    backend,
  }) => {
    await page.setViewportSize(viewport);
    const { number, signedPayload } = await openDisplay(page, backend, LONG_NAME);

    for (const text of [number, 'Valid to', 'Resident']) {
      await expect(getText(page, text)).toBeInViewport({ ratio: 0.99 });
    }
    expect(await decodeQrCode(await page.screenshot())).toBe(signedPayload);
  });
}

test('200% text leaves the status, name and code in view', async ({ page, backend }) => {
  await openDisplay(page, backend, LONG_NAME);
  // The browser has no system text size, so this doubles each text as a phone would.
  await page.locator('[dir=auto]:not([aria-hidden])').evaluateAll((elements) => {
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
      element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
    }
  });
  await expectEssentialsInView(page);
});

test('a half-size, blurred, washed-out screenshot still decodes', async ({ page, backend }) => {
  const { signedPayload } = await openDisplay(page, backend, LONG_NAME);
  const degradedImage = await sharp(await page.screenshot())
    .resize(390)
    .blur(1)
    .linear(0.35, 150)
    .png()
    .toBuffer();
  expect(await decodeQrCode(degradedImage)).toBe(signedPayload);
});

test('the band answers a touch', async ({ page, backend }) => {
  await page.clock.install();
  await openDisplay(page, backend);
  await page.clock.pauseAt(Date.now() + 60_000);
  await expect(page.getByTestId('touch-ripple')).toHaveCSS('opacity', '0');

  await page.getByTestId('holographic-band').tap();
  await expect(page.getByTestId('touch-ripple')).toHaveCSS('opacity', '1');
});

test('the band keeps moving under Reduce Motion', async ({ page, backend }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openDisplay(page, backend);
  await expectBandToMove(page);
});

for (const [expectedWord, status, dates] of [
  ['Not yet valid', 'active', { validFrom: '2098-01-01', validTo: '2098-12-31' }],
  ['Expired', 'active', { validFrom: '2020-01-01', validTo: '2020-12-31' }],
  ['Used', 'used', {}],
  ['Revoked', 'revoked', {}],
] as const) {
  test(`a credential that is "${expectedWord}" gets no band`, async ({ page, backend }) => {
    const account = await createAccount(backend);
    const { id } = await createCredential(backend, account.customer, dates);
    await backend.db.update(credentials).set({ status });
    await signIn(page, account);
    await page.goto(`/credential/${id}`);

    await expect(page.getByRole('heading')).toHaveText(expectedWord);
    await expect(page.getByTestId('holographic-band')).toHaveCount(0);
  });
}

test('another credential is one tap away, and a double tap on Close stops at the wallet', async ({
  page,
  backend,
}) => {
  await page.clock.install();
  await openDisplay(page, backend);
  await getButton(page, /^Switch to Moose ticket/).click();
  await expect(getButton(page, /^Switch to Resident hunting/)).toBeVisible();

  const { x, y } = (await getButton(page, 'Close').boundingBox())!;
  await doubleTap(page, x + 10, y + 22);

  await getButton(page, 'Store').click({ trial: true });
  await expect(page).toHaveURL('/');
});

test('a hunting licence shows its signature, its surcharge and its holder’s tickets', async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  const child = await createCarriedCustomer(backend, account.id);
  await createCredential(backend, account.customer, {
    kind: 'hunting',
    type: 'Hunting licence',
    surcharge: 1000,
    signature: { name: 'Ada M. Sorensen', signedAt: '2026-03-02T18:05:00.000Z' },
  });
  for (const [holder, number] of [
    [account.customer, 'OWN-1'],
    [account.customer, 'OWN-2'],
    [child, 'CHILD-1'],
  ] as const) {
    await createCredential(backend, holder, {
      kind: 'harvestTicket',
      speciesCodes: ['moose'],
      number,
    });
  }
  await signIn(page, account);

  await getButton(page, /^Show Hunting licence/).click();

  for (const text of ['Ada M. Sorensen', 'Mar 2, 2026 9:05 AM AKST', '$10', 'OWN-2']) {
    await expect(getText(page, text)).toBeVisible();
  }
  await expect(getText(page, 'CHILD-1')).toBeHidden();
});

test('the display is accessible, with a text contrast of 7:1', async ({ page, backend }) => {
  await openDisplay(page, backend);
  await expectAccessible(page);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules('color-contrast-enhanced')
    .analyze();
  expect(violations).toEqual([]);
});

test('the name of each button contains its visible text', async ({ page, backend }) => {
  const normalizeText = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '');
  await openDisplay(page, backend);
  await getButton(page, 'All 2 documents').click();
  await expect(getButton(page, /^Moose ticket/)).toBeVisible();

  // This includes the wallet's buttons, which stay in the document beneath the display.
  const buttons = await page
    .locator('button')
    .evaluateAll((elements) =>
      elements.map((element) => [element.ariaLabel!, element.textContent]),
    );

  for (const [name, text] of buttons) expect(normalizeText(name)).toContain(normalizeText(text));
});
