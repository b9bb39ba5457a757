import { CATALOGUE_PATH } from '@/dev/seed/seedCatalogue';

import { test as backendTest } from './backendTest';
import { createAccount } from './factories';

/** Adds `buyer`, an adult resident with no credentials, and imports the shipped catalogue. */
export const test = backendTest.extend<{ buyer: Awaited<ReturnType<typeof createAccount>> }>({
  buyer: [
    async ({ backend }, use) => {
      backend.clock.setTime('2027-07-10T20:00:00Z');
      await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);
      await use(await createAccount(backend));
    },
    { auto: true },
  ],
});
