import { runMain } from '@ptarmigan/server/operatorError';

import { dropDatabase } from '@/dev/databases';

import { createTestDatabase } from './testDatabase';

/** Stops the run with one plain message if PostgreSQL cannot be used. */
export default function checkDatabase() {
  return runMain(async () => dropDatabase(await createTestDatabase()));
}
