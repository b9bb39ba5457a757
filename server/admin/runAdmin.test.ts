import { expect, onTestFinished } from 'vitest';

import { runAdminCommand } from '@/dev/adminCommand';
import { dropDatabase } from '@/dev/databases';
import { test } from '@/test/support/backendTest';
import { findFreePort } from '@/test/support/testBackend';
import { createTestDatabase } from '@/test/support/testDatabase';

import { auditLog } from './tables';

test.for([
  'migrate',
  'import',
  'publish',
  'revoke',
  'reinstate',
  'carriers',
  'link',
  'unlink',
  'keys rotate',
  'verify',
  'export harvests',
])('%s --help needs no settings', async (command) => {
  const { exitCode, stdout } = await runAdminCommand('', [...command.split(' '), '--help']);
  expect(exitCode).toBe(0);
  expect(stdout).toContain(`Usage: npm run admin -- ${command}`);
});

test('a missing setting is named', async () => {
  expect(await runAdminCommand('', ['migrate'])).toMatchObject({
    exitCode: 1,
    stderr: 'Setting DATABASE_URL is missing.\n',
  });
});

test('an unreachable database is explained in two lines', async () => {
  const { stderr } = await runAdminCommand(`postgres://127.0.0.1:${await findFreePort()}/none`, [
    'migrate',
  ]);
  expect(stderr).toMatch(/^Cannot connect to PostgreSQL.*\nStart PostgreSQL.*\n$/);
});

test('a command on an unmigrated database says to migrate', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const { stderr } = await runAdminCommand(databaseUrl, ['unlink', 'ada@example.test']);
  expect(stderr).toContain('npm run admin -- migrate');
});

test('each command leaves an audit row with its outcome', async ({ backend }) => {
  await backend.runAdmin('migrate');
  await backend.runAdmin('unlink', 'nobody@example.test');
  expect(await backend.db.select().from(auditLog).orderBy(auditLog.id)).toMatchObject([
    { commandLine: ['migrate'], succeeded: true },
    { commandLine: ['unlink', 'nobody@example.test'], succeeded: false },
  ]);
});

test('a failed query is reported without its parameters', async ({ backend }) => {
  await backend.db.execute('alter table customers add constraint blocked check (false)');

  const result = await backend.importText(
    'customers',
    'customer_number,name,dob,residency\n1,Ada Sorensen,1985-04-23,resident',
  );

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toMatch(/^A database query failed: .* check constraint "blocked"\.\n$/);
});
