import { test as baseTest } from 'vitest';

import { startTestBackend, type TestBackend } from './testBackend';

/** Vitest's `test`, with a `backend` fixture: a running server on its own empty database. */
export const test = baseTest.extend<{ backend: TestBackend }>({
  backend: async ({}, use) => {
    const backend = await startTestBackend();
    await use(backend);
    await backend.closeBackend();
  },
});
