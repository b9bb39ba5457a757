import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  cacheDir: '.cache/vitest',
  test: {
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', '.cache/**', '**/*.phone.test.ts'],
    globalSetup: ['test/support/createTemplateDatabase.ts'],
    setupFiles: ['test/support/configurePropertyTests.ts'],
    // Most tests wait for PostgreSQL, so the default leaves a core idle.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
