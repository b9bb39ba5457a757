import { createPublicKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { Headers, Sign1 } from '@auth0/cose';
import { decode as decodeBase45 } from '@digitalbazaar/base45';
import type { PublicKeySet } from '@ptarmigan/domain/credentials/verificationData';
import { parse as parseCsv } from 'csv-parse/sync';
import QRCode from 'qrcode';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount, createCredential, createCustomer } from '@/test/support/factories';
import { getVerdictLabel, loadCredential } from '@/test/support/signedCodes';
import type { TestBackend } from '@/test/support/testBackend';

/** Verifies as a third party would: with the published keys, and none of our COSE code. */
async function verifyIndependently(backend: TestBackend, envelope: Uint8Array) {
  const message = Sign1.decode(envelope);
  const keyId = Buffer.from(message.protectedHeaders.get(Headers.KeyID) as Uint8Array);
  const response = await backend.sendRequest('GET', '/.well-known/jwks.json');
  const key = response
    .json<PublicKeySet>()
    .keys.find(({ kid }) => kid === keyId.toString('base64url'));
  await message.verify(createPublicKey({ key: key!, format: 'jwk' }));
}

async function issueEnvelope(backend: TestBackend) {
  const { signedPayload } = await createCredential(backend, await createCustomer(backend));
  return Buffer.from(decodeBase45(signedPayload.slice('PT1:'.length)));
}

function findLongestProductName() {
  const csv = readFileSync(new URL('../../data/catalogue.csv', import.meta.url));
  const names = parseCsv<{ name: string }>(csv, { columns: true }).map(({ name }) => name);
  return names.sort((left, right) => Buffer.byteLength(right) - Buffer.byteLength(left))[0];
}

test('an independent COSE library verifies a code with the published keys', async ({ backend }) => {
  const envelope = await issueEnvelope(backend);
  await backend.runAdmin('keys', 'rotate');

  await expect(verifyIndependently(backend, envelope)).resolves.toBeUndefined();
});

test('an independent COSE library refuses a code with a changed name', async ({ backend }) => {
  const envelope = await issueEnvelope(backend);

  envelope.write('Ida', envelope.indexOf('Ada Sorensen'));

  await expect(verifyIndependently(backend, envelope)).rejects.toThrow(/signature/i);
});

test('a 36-letter name on the longest product fits QR version 11 at level M', async ({
  backend,
}) => {
  const holder = await createCustomer(backend, { name: 'Alexandria Wilhelmina Featherstonhaugh' });
  const type = findLongestProductName();

  const { signedPayload } = await createCredential(backend, holder, { type });

  const { version } = QRCode.create(signedPayload, { errorCorrectionLevel: 'M' });
  expect(version).toBeLessThanOrEqual(11);
});

test.for(['Iñuŋŋuaq', 'Ch’eelil Łḵ’ayáak’w', 'Ŋ'.repeat(120)])(
  'the name %s survives signing and verification',
  async (name, { backend }) => {
    const holder = await createCustomer(backend, { name });
    const type = findLongestProductName();
    const { signedPayload } = await createCredential(backend, holder, { type });

    expect(await backend.runAdmin('verify', signedPayload)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining(`Name: ${name}\n`),
    });
  },
);

test('unlink withdraws the old code and signs a valid one', async ({ backend }) => {
  const account = await createAccount(backend);
  const { number, signedPayload } = await createCredential(backend, account.customer);

  await backend.runAdmin('unlink', account.email);

  const replacement = await loadCredential(backend, number);
  expect(await getVerdictLabel(backend, signedPayload)).toBe('Replaced');
  expect(await getVerdictLabel(backend, replacement.signedPayload)).toBe('Valid');
});

test('a changed name withdraws the old code and signs the new name', async ({ backend }) => {
  const holder = await createCustomer(backend, { number: '001' });
  const { number, signedPayload } = await createCredential(backend, holder);

  await backend.importText(
    'customers',
    'customer_number,name,dob,residency\n001,Ada Lindqvist,1985-04-23,resident',
  );

  const replacement = await loadCredential(backend, number);
  const { stdout } = await backend.runAdmin('verify', replacement.signedPayload);
  expect(await getVerdictLabel(backend, signedPayload)).toBe('Replaced');
  expect(stdout).toMatch(/^Valid\n.*Name: Ada Lindqvist\n/s);
});
