import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { specialAreas } from '@ptarmigan/server/regulations/tables';

import { createAccount, createCredential } from '@/test/support/factories';
import { placeOrder } from '@/test/support/orderActions';
import type { TestBackend } from '@/test/support/testBackend';

import { expectAccessible } from './support/accessibility';
import { getText, signIn } from './support/appActions';
import { openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';

/** Examples: `/`, `/sign-in`, `/area/[id]`. */
const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => `/${filePath.replace(/\(\w+\)\//, '').replace(/(\/?index)?\.tsx$/, '')}`);

async function createRouteParameters(backend: TestBackend) {
  const account = await createAccount(backend);
  const credential = await createCredential(backend, account.customer);
  const order = await placeOrder(backend, account, 'RES-HUNT');
  const harvest = {
    id: randomUUID(),
    type: 'sport_fish',
    species: 'burbot',
    date: credential.validFrom,
    count: 1,
  };
  await backend.sendRequest('POST', '/harvests', { token: account.token, body: harvest });
  const { entries } = (await backend.sendRequest('GET', '/regions/3/package')).json();
  const [specialArea] = await backend.db.select().from(specialAreas);

  const parameters: Record<string, string> = {
    '/area/[id]': '20E',
    '/area-map/[id]': '20E',
    '/credential/[id]': credential.id,
    '/harvests/[id]': harvest.id,
    '/hunt/[id]': entries[0].id,
    '/order/[id]': order.id,
    '/person/[id]': account.customer.id,
    '/person/[id]/correct': account.customer.id,
    '/reference/[category]': 'methodsMeans',
    '/special-area/[id]': specialArea.id,
    '/species/[id]': 'sockeye-salmon',
    '/store/product/[id]': 'RES-TRAP',
  };
  return { account, parameters };
}

async function expectCleanScreen(page: Page, path: string) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(getText(page, 'Something went wrong')).toHaveCount(0);
  await expectAccessible(page);
  expect(await page.evaluate(() => document.body.scrollWidth)).toBe(page.viewportSize()!.width);
}

async function expectCleanRoutes(page: Page, parameters: Record<string, string>) {
  const consoleErrors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(`${page.url()}: ${message.text()}`);
  });
  await openDownloads(page);
  for (const route of ROUTES) {
    if (route.includes('[')) expect(parameters).toHaveProperty([route]);
    await test.step(route, () =>
      expectCleanScreen(page, route.replace(/\[\w+\]/, parameters[route])),
    );
  }
  expect(consoleErrors).toEqual([]);
}

test.slow();

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`every route opens cleanly at ${viewport.width} × ${viewport.height}`, async ({
    page,
    backend,
  }) => {
    const { account, parameters } = await createRouteParameters(backend);
    await page.setViewportSize(viewport);
    await signIn(page, account);
    await expectCleanRoutes(page, parameters);
  });
}

test('every route opens cleanly when signed out', async ({ page, backend }) => {
  await expectCleanRoutes(page, (await createRouteParameters(backend)).parameters);
});
