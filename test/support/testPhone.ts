import { hash, randomUUID } from 'node:crypto';

import { createServices } from '@/services/services';
import { createAppStores } from '@/state/createAppStores';

import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryStorage } from './memoryStorage';

/** The app's real services and stores, without React, on storage that outlives each launch. */
export function createTestPhone(apiUrl: string) {
  const storage = createMemoryStorage();
  const files = createMemoryFileStore();
  const services = createServices({
    apiUrl,
    storage,
    files,
    generateUuid: randomUUID,
    computeSha256: async (bytes) => hash('sha256', bytes),
  });

  /** A cold start: builds new stores and loads them from storage. Makes no request. */
  async function launchApp() {
    const stores = createAppStores(services, () => {
      throw new Error('The location store needs native modules. Use a *.phone.test file.');
    });
    await stores.loadStartupState();
    const { clock, scheduler, session } = stores;
    const getAccount = () => session.getState().account!;
    return { stores, services, clock, scheduler, session, getAccount };
  }

  /** Launches, signs in, and waits for the first synchronization. */
  async function launchAndSignIn({ email, password }: { email: string; password: string }) {
    const app = await launchApp();
    await app.session.getState().signIn({ email, password });
    await app.getAccount().syncWithServer();
    return app;
  }

  return { storage, files, services, launchApp, launchAndSignIn };
}
