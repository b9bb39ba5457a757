import { randomBytes } from 'node:crypto';

import { createDatabaseIfMissing, getSiblingDatabaseUrl } from '@/dev/databases';

/** Creates an empty database, or a copy of `templateUrl`, and returns its URL. */
export async function createTestDatabase(templateUrl?: string) {
  const databaseUrl = getSiblingDatabaseUrl(`ptarmigan_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}
