import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount } from '@/test/support/factories';
import { buildFields } from '@/test/support/harvestFixtures';
import { isListening, startServerProcess } from '@/test/support/serverProcess';
import type { TestBackend } from '@/test/support/testBackend';

const WAIT_OPTIONS = { timeout: 30_000 };

async function hasBlockedQuery({ db }: TestBackend) {
  const { rowCount } = await db.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount !== 0;
}

test('a missing setting stops the server with a message that names it', async ({ backend }) => {
  await expect(startServerProcess(backend, { MAIL_FROM: undefined })).rejects.toThrow(
    /code 1: Setting MAIL_FROM is missing\.\n$/,
  );
});

test('a SIGNING_SECRET that does not decrypt the key stops the server', async ({ backend }) => {
  await backend.runAdmin('keys', 'rotate');

  await expect(startServerProcess(backend, { SIGNING_SECRET: 'x'.repeat(32) })).rejects.toThrow(
    'code 1: Setting SIGNING_SECRET does not decrypt',
  );
});

test("AGENCY_CONTACT defaults to the mail's sender", async ({ backend, onTestFinished }) => {
  const server = await startServerProcess(backend, { MAIL_FROM: 'desk@example.test' });
  onTestFinished(async () => void (await server.stopProcess('SIGKILL')));

  const response = await fetch(`${server.url}/agency`);
  expect(await response.json()).toMatchObject({ contact: 'desk@example.test' });
});

test('SIGTERM finishes a request in flight and exits with code 0', async ({
  backend,
  onTestFinished,
}) => {
  const { token } = await createAccount(backend);
  const server = await startServerProcess(backend);
  onTestFinished(async () => void (await server.stopProcess('SIGKILL')));

  // The table lock keeps the request in flight until the server has stopped listening.
  const { response, exitStatus } = await backend.db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table harvests`);
    const response = fetch(`${server.url}/harvests`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ id: randomUUID(), ...buildFields() }),
    });
    await vi.waitUntil(() => hasBlockedQuery(backend), WAIT_OPTIONS);
    const exitStatus = server.stopProcess('SIGTERM');
    await vi.waitUntil(async () => !(await isListening(server.url)), WAIT_OPTIONS);
    return { response, exitStatus };
  });

  expect(await (await response).json()).toMatchObject({ state: 'submitted' });
  expect(await exitStatus).toEqual({ exitCode: 0, signal: null, stderr: '' });
});
