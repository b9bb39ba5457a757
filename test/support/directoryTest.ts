import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest } from 'vitest';

/** Gives each test an empty temporary directory. */
export const test = baseTest.extend<{ directory: string }>({
  directory: async ({}, use) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'ptarmigan-test-'));
    await use(directory);
    await rm(directory, { recursive: true });
  },
});
