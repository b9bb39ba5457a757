import { eq } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount, createCredential, createCustomer } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import type { CredentialDetails } from '../credentials/issuing';
import { credentials, withdrawnSerials, type CredentialRow } from '../credentials/tables';
import { CACHE_LIFETIME_MS, MIN_CACHED_SERIAL_COUNT } from './revocationsFile';

async function createSerial(
  backend: TestBackend,
  status: CredentialRow['status'],
  details: Partial<CredentialDetails> = {},
) {
  const { id, serial } = await createCredential(backend, await createCustomer(backend), details);
  await backend.db.update(credentials).set({ status }).where(eq(credentials.id, id));
  return serial;
}

async function createWithdrawnSerial(
  backend: TestBackend,
  details: Partial<CredentialDetails> = {},
) {
  const account = await createAccount(backend);
  const { serial } = await createCredential(backend, account.customer, details);
  await backend.runAdmin('unlink', account.email);
  return serial;
}

async function createLongList({ db }: TestBackend) {
  const rows = Array.from({ length: MIN_CACHED_SERIAL_COUNT }, (_, index) => ({
    serial: String(index),
  }));
  await db.insert(withdrawnSerials).values(rows);
}

async function fetchRevocations(backend: TestBackend) {
  return (await backend.sendRequest('GET', '/revocations')).json();
}

describe('GET /revocations', () => {
  const DATES = { validFrom: '2027-01-01', validTo: '2027-07-16' };

  test('lists revoked, used and withdrawn serials, and nothing personal', async ({ backend }) => {
    await createSerial(backend, 'active');
    const expectedLists = {
      revoked: [await createSerial(backend, 'revoked')],
      used: [await createSerial(backend, 'used')],
      withdrawn: [await createWithdrawnSerial(backend)],
    };

    expect(await fetchRevocations(backend)).toEqual({
      issuer: 'Sample Wildlife Agency',
      serverTime: expect.any(String),
      ...expectedLists,
    });
  });

  test('lists a serial until its last day ends in Alaska', async ({ backend }) => {
    const serial = await createSerial(backend, 'revoked', DATES);

    backend.clock.setTime('2027-07-16T23:30:00-08:00');

    expect((await fetchRevocations(backend)).revoked).toEqual([serial]);
  });

  test('omits the serials of expired codes', async ({ backend }) => {
    await createSerial(backend, 'revoked', DATES);
    await createWithdrawnSerial(backend, DATES);

    backend.clock.setTime('2027-07-17T00:00:00-08:00');

    expect(await fetchRevocations(backend)).toMatchObject({ revoked: [], withdrawn: [] });
  });

  test('lists a revoked permanent credential', async ({ backend }) => {
    const serial = await createSerial(backend, 'revoked', { validTo: null });

    expect((await fetchRevocations(backend)).revoked).toEqual([serial]);
  });

  test('a short list shows a revocation at once', async ({ backend }) => {
    await fetchRevocations(backend);
    const serial = await createSerial(backend, 'revoked');

    expect((await fetchRevocations(backend)).revoked).toEqual([serial]);
  });

  test('a long list is served from the cache', async ({ backend }) => {
    await createLongList(backend);
    vi.spyOn(backend.clock, 'getTime').mockReturnValue(new Date());
    const firstList = await fetchRevocations(backend);
    await createSerial(backend, 'revoked');

    expect(await fetchRevocations(backend)).toEqual(firstList);
  });

  test('a long list shows a revocation once the cache expires', async ({ backend }) => {
    await createLongList(backend);
    await fetchRevocations(backend);
    const serial = await createSerial(backend, 'revoked');

    backend.clock.advanceTime(CACHE_LIFETIME_MS);

    expect((await fetchRevocations(backend)).revoked).toEqual([serial]);
  });
});

describe('GET /verify', () => {
  test('allows no inline script, other origin or HTTPS upgrade', async ({ backend }) => {
    const { headers } = await backend.sendRequest('GET', '/verify');

    const policy = headers['content-security-policy'];
    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/'unsafe-|https?:|\*|upgrade-insecure-requests/);
  });

  test.for(['/verify/main.js', '/verify/reader.wasm'])(
    'compresses %s',
    async (url, { backend }) => {
      const { headers } = await backend.apiServer.inject({
        url,
        headers: { 'accept-encoding': 'gzip' },
      });

      expect(headers['content-encoding']).toBe('gzip');
    },
  );
});
