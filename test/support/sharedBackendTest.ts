import { test as baseTest } from 'vitest';

import { startTestBackend, type TestBackend } from './testBackend';

/** Like `backendTest`, but a file's tests share one `backend`, so each must make its own data. */
export const test = baseTest.extend<{ backend: TestBackend }>({
  backend: [
    async ({}, use) => {
      const backend = await startTestBackend();
      await use(backend);
      await backend.closeBackend();
    },
    { scope: 'file' },
  ],
});
