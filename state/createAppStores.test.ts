import { expect, test, vi } from 'vitest';

import { createTestPhone } from '@/test/support/testPhone';
import walletRecordsV1 from '@/test/fixtures/wallet-records-v1.json';

import { createAppStores } from './createAppStores';

async function createSignedInStores() {
  const { storage, services } = createTestPhone('');
  await storage.multiSet(Object.entries(walletRecordsV1));
  return { storage, stores: createAppStores(services, vi.fn()) };
}

test('loading the startup state again keeps the active account', async () => {
  const { stores } = await createSignedInStores();
  await stores.loadStartupState();
  const { account } = stores.session.getState();

  await stores.loadStartupState();

  expect(stores.session.getState().account).toBe(account);
});

test('the startup state can be loaded after a failed attempt', async () => {
  const { storage, stores } = await createSignedInStores();
  vi.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
  await expect(stores.loadStartupState()).rejects.toThrow('could not be read');

  await stores.loadStartupState();

  expect(stores.session.getState().account).not.toBeNull();
});
