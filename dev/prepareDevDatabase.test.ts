import { expect, onTestFinished } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createTestDatabase } from '@/test/support/testDatabase';

import { runAdminCommand } from './adminCommand';
import { dropDatabase } from './databases';
import { claimDevDatabase, resetDevDatabase } from './prepareDevDatabase';

test('reseeding refuses to drop a database that development did not create', async ({
  backend,
}) => {
  await expect(resetDevDatabase(backend.databaseUrl)).rejects.toThrow('did not create');
  expect((await backend.sendRequest('GET', '/health')).statusCode).toBe(200);
});

test('a database that was claimed while empty is accepted once it has tables', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  await claimDevDatabase(databaseUrl);
  await runAdminCommand(databaseUrl, ['migrate']);
  await expect(claimDevDatabase(databaseUrl)).resolves.toBeUndefined();
});
