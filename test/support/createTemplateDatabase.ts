import { migrateDatabase } from '@ptarmigan/server/database/migrations';
import { runMain } from '@ptarmigan/server/operatorError';

import { dropDatabase, runWithDatabase } from '@/dev/databases';

import { createTestDatabase } from './testDatabase';

/** Migrates one database for every test to copy. Says plainly if PostgreSQL cannot be used. */
export default async function createTemplateDatabase() {
  await runMain(async () => {
    process.env.TEST_TEMPLATE_URL = await createTestDatabase();
    await runWithDatabase(process.env.TEST_TEMPLATE_URL, migrateDatabase);
  });
  return () => dropDatabase(process.env.TEST_TEMPLATE_URL!);
}
