import { PassThrough } from 'node:stream';

import { decodeSignedCode } from '@ptarmigan/domain/credentials/signedCode';
import { describe, expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createCredential, createCustomer } from '@/test/support/factories';
import { getVerdictLabel, loadCredential } from '@/test/support/signedCodes';
import type { TestBackend } from '@/test/support/testBackend';

import { runAdmin } from '../admin/runAdmin';
import { auditLog } from '../admin/tables';
import { upsertRows } from '../database/bulk';
import { listPublicKeys } from './signingKeys';
import { credentials } from './tables';

const OTHER_SECRET = 'another-signing-secret-of-32-characters';

async function issueLicence(backend: TestBackend) {
  return createCredential(backend, await createCustomer(backend), { number: 'AK-0012' });
}

async function runWithSecret(
  backend: TestBackend,
  secret: string | undefined,
  commandLine: string[],
) {
  const output = new PassThrough();
  const exitCode = await runAdmin(commandLine, {
    environment: { DATABASE_URL: backend.databaseUrl, SIGNING_SECRET: secret },
    clock: backend.clock,
    stdout: output,
    stderr: output,
  });
  return { exitCode, output: String(output.read()) };
}

async function listKeyIds(backend: TestBackend) {
  return (await listPublicKeys(backend.db)).keys.map(({ kid }) => kid);
}

describe('verify', () => {
  test('prints the verdict and the holder without SIGNING_SECRET', async ({ backend }) => {
    const { signedPayload } = await issueLicence(backend);

    const result = await runWithSecret(backend, undefined, ['verify', ` ${signedPayload}\n`]);

    expect(result.exitCode).toBe(0);
    expect(result.output).toMatch(/^Valid\n.*Name: Ada Sorensen\n.*Date of birth: Apr 23, 1985/s);
  });

  test('exits with 1 for text that is not a code', async ({ backend }) => {
    expect(await backend.runAdmin('verify', 'PT1:HELLO')).toMatchObject({
      exitCode: 1,
      stdout: expect.stringMatching(/^Not a code\n/),
    });
  });
});

describe('revoke', () => {
  test('revokes a number typed without its case or punctuation', async ({ backend }) => {
    const { signedPayload } = await issueLicence(backend);

    const { stdout } = await backend.runAdmin('revoke', 'ak 0012', '--reason', 'Court order');

    expect(stdout).toBe(
      'Revoked AK-0012 (Resident sport fishing licence, Ada Sorensen).\n' +
        'The holder cannot order this product again for its term.\n',
    );
    expect(await getVerdictLabel(backend, signedPayload)).toBe('Revoked');
  });

  test('keeps the reason in the audit log', async ({ backend }) => {
    await issueLicence(backend);

    await backend.runAdmin('revoke', 'AK-0012', '--reason', 'Court order');

    const [auditRow] = await backend.db.select().from(auditLog);
    expect(auditRow.commandLine).toContain('Court order');
  });

  test('is safe to repeat', async ({ backend }) => {
    await issueLicence(backend);
    await backend.runAdmin('revoke', 'AK-0012', '--reason', 'Court order');

    expect(await backend.runAdmin('revoke', 'AK-0012', '--reason', 'Court order')).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('was already revoked'),
    });
  });

  test.for([{ flags: [] }, { flags: ['--reason', ' '] }])(
    'needs a reason: $flags',
    async ({ flags }, { backend }) => {
      const { signedPayload } = await issueLicence(backend);

      const { stderr } = await backend.runAdmin('revoke', 'AK-0012', ...flags);

      expect(stderr).toContain('--reason');
      expect(await getVerdictLabel(backend, signedPayload)).toBe('Valid');
    },
  );

  test('names an unknown number', async ({ backend }) => {
    expect(await backend.runAdmin('revoke', 'AK-404', '--reason', 'Court order')).toMatchObject({
      exitCode: 1,
      stderr: 'No credential has the number "AK-404".\n',
    });
  });
});

describe('keys rotate', () => {
  test('a code signed with an older key still verifies', async ({ backend }) => {
    const { signedPayload } = await issueLicence(backend);

    await backend.runAdmin('keys', 'rotate');

    expect(await listKeyIds(backend)).toHaveLength(2);
    expect(await getVerdictLabel(backend, signedPayload)).toBe('Valid');
  });

  test('new codes are signed with the new key', async ({ backend }) => {
    await issueLicence(backend);

    const { stdout } = await backend.runAdmin('keys', 'rotate');

    const { signedPayload } = await createCredential(backend, await createCustomer(backend));
    expect(stdout).toContain(`Key ${decodeSignedCode(signedPayload)!.keyId} now signs`);
  });

  test('refuses a SIGNING_SECRET that does not decrypt the current key', async ({ backend }) => {
    await issueLicence(backend);

    const { output } = await runWithSecret(backend, OTHER_SECRET, ['keys', 'rotate']);

    expect(output).toContain('SIGNING_SECRET does not decrypt');
    expect(await listKeyIds(backend)).toHaveLength(1);
  });

  test('--new-secret encrypts the new key under the new secret', async ({ backend }) => {
    await issueLicence(backend);

    await runWithSecret(backend, OTHER_SECRET, ['keys', 'rotate', '--new-secret']);

    expect((await runWithSecret(backend, OTHER_SECRET, ['keys', 'rotate'])).exitCode).toBe(0);
  });
});

describe('keys rotate --retire', () => {
  test('the old code stops verifying and its replacement verifies', async ({ backend }) => {
    const { signedPayload } = await issueLicence(backend);

    await backend.runAdmin('keys', 'rotate', '--retire');

    const replacement = await loadCredential(backend, 'AK-0012');
    expect(await getVerdictLabel(backend, signedPayload)).toBe('Not genuine');
    expect(await getVerdictLabel(backend, replacement.signedPayload)).toBe('Valid');
  });

  test('a revoked credential keeps its status and serial', async ({ backend }) => {
    const { serial } = await issueLicence(backend);
    await backend.runAdmin('revoke', 'AK-0012', '--reason', 'Court order');

    await backend.runAdmin('keys', 'rotate', '--retire');

    expect(await loadCredential(backend, 'AK-0012')).toMatchObject({ status: 'revoked', serial });
  });

  test('signs every credential when there is more than one batch', async ({ backend }) => {
    const licence = await issueLicence(backend);
    const copies = Array.from({ length: 2100 }, (_, index) => ({
      ...licence,
      id: crypto.randomUUID(),
      number: String(index),
      normalizedNumber: String(index),
    }));
    await upsertRows(backend.db, credentials, credentials.id, copies);

    await backend.runAdmin('keys', 'rotate', '--retire');

    const rows = await backend.db.select().from(credentials);
    const keyIds = new Set(rows.map((row) => decodeSignedCode(row.signedPayload)!.keyId));
    expect([...keyIds]).toEqual(await listKeyIds(backend));
  });
});
