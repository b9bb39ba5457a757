import { createRequire } from 'node:module';

import { expect, test, vi } from 'vitest';

const requireModule = createRequire(import.meta.url);

function readCacheVersion(configPath: string, apiUrl: string) {
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  delete requireModule.cache[requireModule.resolve(configPath)];
  return requireModule(configPath).cacheVersion;
}

test.each(['../metro.config.cjs', '../dev/browser/metro.config.cjs'])(
  '%s gives each API address its own cache',
  (configPath) => {
    expect(readCacheVersion(configPath, 'https://first.example.test')).not.toBe(
      readCacheVersion(configPath, 'https://second.example.test'),
    );
  },
);
