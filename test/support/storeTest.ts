import { CATALOGUE_PATH } from '@/dev/seed/seedCatalogue';

import { test as backendTest } from './backendTest';
import { createAccount } from './factories';
import { test as sharedBackendTest } from './sharedBackendTest';
import type { TestBackend } from './testBackend';

type Buyer = Awaited<ReturnType<typeof createAccount>>;

async function provideBuyer(
  { backend }: { backend: TestBackend },
  provideFixture: (buyer: Buyer) => Promise<void>,
) {
  backend.clock.setTime('2027-07-10T20:00:00Z');
  await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);
  await provideFixture(await createAccount(backend));
}

/** Adds `buyer`, an adult resident with no credentials, and imports the shipped catalogue. */
export const test = backendTest.extend<{ buyer: Buyer }>({ buyer: [provideBuyer, { auto: true }] });

/** Like `test`, on one backend for the whole file. Each test gets a new `buyer`. */
export const sharedTest = sharedBackendTest.extend<{ buyer: Buyer }>({
  buyer: [provideBuyer, { auto: true }],
});
