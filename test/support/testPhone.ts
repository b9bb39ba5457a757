import { hash, randomUUID } from 'node:crypto';

import { createApiClient } from '@/services/api/apiClient';
import type { Services } from '@/services/services';
import { createRecordStore } from '@/services/storage/recordStore';
import { createClockStore } from '@/state/clockStore';
import { createSessionStore } from '@/state/sessionStore';

import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryStorage } from './memoryStorage';

/** The app's real services and stores, without React, on storage that outlives each launch. */
export function createTestPhone(apiUrl: string) {
  const storage = createMemoryStorage();
  const files = createMemoryFileStore();
  const services: Services = {
    apiUrl,
    api: createApiClient(apiUrl),
    records: createRecordStore(storage),
    files,
    generateUuid: randomUUID,
    computeSha256: async (bytes) => hash('sha256', bytes),
  };

  /** A cold start: builds new stores and loads them from storage. Makes no request. */
  async function launchApp() {
    const clock = createClockStore(services.records);
    const session = createSessionStore({ services, clock });
    await clock.getState().loadFromStorage();
    await session.getState().loadFromStorage();
    await session.getState().account?.loadFromStorage();
    return { services, clock, session, getAccount: () => session.getState().account! };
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
