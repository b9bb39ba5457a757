import { MILLISECONDS_PER_DAY } from '@ptarmigan/domain/dates/calendarDate';

import { importHunts, publishFixture } from '@/test/support/regulationFixtures';

import { coldStartOffline, getButton, getText } from './support/appActions';
import { openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, backend }) => {
  await publishFixture(backend);
  await openDownloads(page);
});

test('new rules arrive without a tap', async ({ page, backend }) => {
  await importHunts(backend, [{ bag_limit: 'Two caribou' }]);
  await backend.runAdmin('publish');

  await page.goto('/area/20E');

  await expect(getButton(page, /Two caribou/)).toBeVisible();
  await expect(getText(page, 'May be outdated')).toBeHidden();
});

test('rules that cannot be fetched are marked with the cause, until Update succeeds', async ({
  page,
  backend,
}) => {
  await importHunts(backend, [{ bag_limit: 'Two caribou' }]);
  await backend.runAdmin('publish');
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/regions/' });
  await page.goto('/area/20E');
  await expect(
    getText(page, /^A newer version has been published\. The server is busy/),
  ).toBeVisible();

  backend.faults.setFault({ kind: 'none' });
  await getButton(page, 'Update').click();

  await expect(getText(page, 'May be outdated')).toBeHidden();
});

test('offline, a subunit and the map say how old the last check is', async ({ page, backend }) => {
  await page.clock.setSystemTime(backend.clock.getTime().getTime() + 10.5 * MILLISECONDS_PER_DAY);

  for (const path of ['/area/20E', '/map']) {
    await coldStartOffline(page, path);
    await expect(getText(page, 'Cannot connect. Last checked 10 days ago.')).toBeVisible();
  }
});
