import { credentials } from '@ptarmigan/server/credentials/tables';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';

import { createCredential, createCustomer } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import {
  expectVerdict,
  installFakeCamera,
  openVerifyPage,
  pasteCode,
  pickPhoto,
  renderQrCode,
} from './support/verifyActions';

async function issueLicence(backend: TestBackend, name = 'Paul Iñuŋŋuaq') {
  return createCredential(backend, await createCustomer(backend, { name, dob: '1975-01-01' }));
}

test("a pasted code shows Valid with the holder's details", async ({ page, backend }) => {
  const { signedPayload, number, type } = await issueLicence(backend);
  await openVerifyPage(page, backend);
  await expectAccessible(page);

  await pasteCode(page, `  ${signedPayload}\n`);

  await expectVerdict(page, 'Valid');
  for (const text of ['Paul Iñuŋŋuaq', 'Jan 1, 1975', number, type, 'Sample Wildlife Agency']) {
    await expect(page.getByText(text).first()).toBeInViewport();
  }
  await expectAccessible(page);
});

test("an altered code shows Not genuine and no holder's details", async ({ page, backend }) => {
  const { signedPayload } = await issueLicence(backend);
  await openVerifyPage(page, backend);
  await pasteCode(page, signedPayload);
  await expectVerdict(page, 'Valid');

  await pasteCode(page, signedPayload.slice(0, -12) + '0'.repeat(12));

  await expectVerdict(page, 'Not genuine');
  await expect(page.getByRole('region', { name: 'Result' })).not.toContainText('Iñuŋŋuaq');
  await expectAccessible(page);
});

test('a licence revoked while the page is open shows Revoked', async ({ page, backend }) => {
  const { signedPayload, number } = await issueLicence(backend);
  await openVerifyPage(page, backend);

  await backend.runAdmin('revoke', number, '--reason', 'Court order');
  await pasteCode(page, signedPayload);

  await expectVerdict(page, 'Revoked');
});

test('markup in a name is shown as text', async ({ page, backend }) => {
  const name = '<img src=x> <b>Ada</b>';
  const { signedPayload } = await issueLicence(backend, name);
  await openVerifyPage(page, backend);

  await pasteCode(page, signedPayload);

  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
});

test('a large, tilted photo of a code with a 120-letter name is read', async ({
  page,
  backend,
}) => {
  const { signedPayload } = await issueLicence(backend, 'Iñuŋŋuaq'.repeat(15));
  const photo = sharp(await renderQrCode(signedPayload))
    .resize(3000)
    .rotate(12)
    .blur(3)
    .jpeg();
  await openVerifyPage(page, backend);

  await pickPhoto(page, await photo.toBuffer());

  await expectVerdict(page, 'Valid');
});

test('a photo with no code replaces the last verdict with advice', async ({ page, backend }) => {
  const photo = sharp({ create: { width: 300, height: 300, channels: 3, background: 'gray' } });
  await openVerifyPage(page, backend);
  await pasteCode(page, (await issueLicence(backend)).signedPayload);
  await expectVerdict(page, 'Valid');

  await pickPhoto(page, await photo.png().toBuffer());

  await expect(page.getByText('No code was found in that photo.')).toBeInViewport();
  await expect(page.getByRole('region', { name: 'Result' })).toBeHidden();
});

test('Cancel turns the camera off', async ({ page, backend }) => {
  await openVerifyPage(page, backend);
  const stream = await installFakeCamera(page, null);
  await getButton(page, 'Scan with camera').click();
  await expectAccessible(page);

  await getButton(page, 'Cancel').click();

  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test('a blocked camera points to the photo button', async ({ page, backend }) => {
  await openVerifyPage(page, backend);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });

  await getButton(page, 'Scan with camera').click();

  await expect(page.getByRole('alert')).toHaveText(/The camera is blocked.*pick a photo/);
});

test('a check requests only the public keys and the list’s changes', async ({
  page,
  context,
  backend,
}) => {
  const { signedPayload } = await issueLicence(backend);
  await openVerifyPage(page, backend);
  const requests = new Set<string>();
  context.on('request', (request) => requests.add(`${request.method()} ${request.url()}`));

  await pasteCode(page, signedPayload);

  await expectVerdict(page, 'Valid');
  expect([...requests].sort()).toEqual([
    `GET ${backend.apiUrl}/.well-known/jwks.json`,
    expect.stringMatching(/^GET .*\/revocations\/changes\?since=[\w-]{36}$/),
  ]);
});

test('after one visit, camera, photo and paste work offline', async ({ page, backend }) => {
  const validLicence = await issueLicence(backend);
  const revokedLicence = await issueLicence(backend);
  await backend.runAdmin('revoke', revokedLicence.number, '--reason', 'Court order');
  await openVerifyPage(page, backend);

  // Offline emulation might not cover the service worker's own requests, so the server fails too.
  backend.faults.setFault({ kind: 'serverError' });
  await coldStartOffline(page, page.url());

  await installFakeCamera(page, validLicence.signedPayload);
  await getButton(page, 'Scan with camera').click();
  await expectVerdict(page, 'Valid');
  await pickPhoto(page, await renderQrCode(revokedLicence.signedPayload));
  await expectVerdict(page, 'Revoked');
  await pasteCode(page, validLicence.signedPayload);
  await expectVerdict(page, 'Valid');
});

test('offline, the page shows the age of its revocation list', async ({ page, backend }) => {
  const { signedPayload } = await issueLicence(backend);
  backend.clock.advanceTime(-9.5 * 86_400_000);
  await openVerifyPage(page, backend);

  await coldStartOffline(page, page.url());
  await pasteCode(page, signedPayload);

  await expect(page.getByText('Revocation list updated 9 days ago')).toBeInViewport();
  await expect(page.getByText('The list is from 9 days ago.')).toBeInViewport();
  await expectAccessible(page);
});

test('an unknown key is Cannot check until the connection returns', async ({
  page,
  context,
  backend,
}) => {
  await openVerifyPage(page, backend);
  await coldStartOffline(page, page.url());
  await backend.runAdmin('keys', 'rotate');

  await pasteCode(page, (await issueLicence(backend)).signedPayload);
  await expectVerdict(page, 'Cannot check');

  await context.setOffline(false);
  await expectVerdict(page, 'Valid');
});

test('on a slow link, the verdict is provisional until the server answers', async ({
  page,
  backend,
}) => {
  const { signedPayload, number } = await issueLicence(backend);
  await openVerifyPage(page, backend);
  await backend.runAdmin('revoke', number, '--reason', 'Court order');
  backend.faults.setFault({ kind: 'delay', delayMs: 600_000 });

  await pasteCode(page, signedPayload);

  await expect(page.getByRole('alert')).toHaveText(/Valid so far.*This result may change/s);
  backend.faults.releaseReplies();
  await expectVerdict(page, 'Revoked');
});

test('a stop lists each document once, by holder, until it is ended', async ({ page, backend }) => {
  const licence = await issueLicence(backend);
  const child = await createCustomer(backend, { name: 'Kai Sorensen' });
  const ticket = await createCredential(backend, child, { kind: 'harvestTicket', type: 'Ticket' });
  const validations = [{ id: 'first', date: '2026-09-10', validatedAt: '2026-09-10T17:30:00Z' }];
  await backend.db.update(credentials).set({ validations }).where(eq(credentials.id, ticket.id));
  const stop = page.getByRole('region', { name: 'This stop' });
  await openVerifyPage(page, backend);

  for (const credential of [ticket, licence, ticket]) {
    await pasteCode(page, credential.signedPayload);
    await expectVerdict(page, credential === ticket ? 'Validated' : 'Valid');
  }
  await pasteCode(page, licence.number);

  await expectVerdict(page, 'Not a code');
  await expect(stop.getByRole('heading', { level: 3 })).toHaveText([/^Paul/, /^Kai/]);
  await expect(stop.getByRole('listitem')).toHaveText([
    /licence.*Valid$/,
    /Validated Sep 10, 2026.*Validated$/,
  ]);
  await getButton(page, 'End stop').click();
  await expect(page.locator('main')).not.toContainText('Kai Sorensen');
});

test('the list that the first release stored is used offline', async ({ page, backend }) => {
  const { signedPayload, number } = await issueLicence(backend);
  await openVerifyPage(page, backend);
  await backend.runAdmin('revoke', number, '--reason', 'Court order');
  await page.evaluate(async () => {
    const keySet = await (await fetch('/.well-known/jwks.json')).json();
    const revocations = await (await fetch('/revocations')).json();
    const cache = await caches.open('verify-data');
    await cache.put('/verify/data-v1', Response.json({ keySet, revocations }));
  });

  await coldStartOffline(page, page.url());
  await pasteCode(page, signedPayload);

  await expectVerdict(page, 'Revoked');
});

test('a Wi-Fi sign-in page replaces neither page, keys nor list', async ({ page, backend }) => {
  const { signedPayload, number } = await issueLicence(backend);
  await backend.runAdmin('revoke', number, '--reason', 'Court order');
  await openVerifyPage(page, backend);

  backend.faults.setFault({ kind: 'htmlPage' });
  await page.reload();
  await expect(page.getByText('No connection.')).toBeVisible();
  await coldStartOffline(page, page.url());
  await pasteCode(page, signedPayload);

  await expectVerdict(page, 'Revoked');
});

test('a Wi-Fi sign-in page is not stored in place of the decoder', async ({ page, backend }) => {
  const { signedPayload } = await issueLicence(backend);
  backend.faults.setFault({ kind: 'htmlPage', pathPrefix: '/verify/reader.wasm' });
  const decoderResponse = new Promise((resolve) => {
    backend.apiServer.server.prependListener('request', (request, response) => {
      if (request.url === '/verify/reader.wasm') response.on('close', resolve);
    });
  });
  await page.goto(`${backend.apiUrl}/verify`);
  await decoderResponse;

  backend.faults.setFault({ kind: 'none' });
  await expect(async () => {
    await getButton(page, 'Update').click();
    expect(await page.getByText('Ready to work offline.').isVisible()).toBe(true);
  }).toPass();
  await coldStartOffline(page, page.url());
  await pickPhoto(page, await renderQrCode(signedPayload));

  await expectVerdict(page, 'Valid');
});
