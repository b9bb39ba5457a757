import path from 'node:path';

import { findChromium } from '@/dev/chromium';
import { dropDatabase } from '@/dev/databases';
import { BROWSER_DIRECTORY, exportProject } from '@/dev/expoCli';
import { API_ORIGIN } from '@/dev/origins';
import { seedDatabase } from '@/dev/seed/seedDatabase';
import { createTestDatabase } from '@/test/support/testDatabase';

export const WEB_BUILD_DIRECTORY = path.join(BROWSER_DIRECTORY, 'dist');

/** Builds the app once, and seeds the database that each test gets a copy of. */
export default async function prepareTestRun() {
  findChromium();
  const templateUrl = await createTestDatabase();
  process.env.E2E_TEMPLATE_URL = templateUrl;
  await Promise.all([
    seedDatabase(templateUrl, () => {}),
    process.env.E2E_REUSE_BUILD
      ? null
      : exportProject(BROWSER_DIRECTORY, WEB_BUILD_DIRECTORY, API_ORIGIN),
  ]);
  return () => dropDatabase(templateUrl);
}
