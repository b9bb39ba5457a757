import { test as baseTest, expect } from '@playwright/test';

import { installWebBuild, launchChromium } from '@/dev/chromium';
import { API_ORIGIN, APP_ORIGIN } from '@/dev/origins';
import { findFreePort, startTestBackend, type TestBackend } from '@/test/support/testBackend';

import { WEB_BUILD_DIRECTORY } from './globalSetup';

/** Each test gets a newly installed app (`page`) and a server with the dev seed (`backend`). */
export const test = baseTest.extend<{ backend: TestBackend }, { apiPort: number }>({
  baseURL: APP_ORIGIN,
  apiPort: [async ({}, use) => use(await findFreePort()), { scope: 'worker' }],
  browser: [
    async ({ apiPort }, use) => {
      const browser = await launchChromium({ [API_ORIGIN]: apiPort });
      await use(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  backend: [
    async ({ apiPort }, use) => {
      const backend = await startTestBackend({
        apiPort,
        templateUrl: process.env.E2E_TEMPLATE_URL,
      });
      await use(backend);
      await backend.closeBackend();
    },
    { auto: true },
  ],
  context: async ({ context }, use) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error())));
    await installWebBuild(context, WEB_BUILD_DIRECTORY);
    await use(context);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
