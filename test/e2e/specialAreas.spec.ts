import {
  CHICKEN,
  createSquareRing,
  importSpecialAreas,
  publishFixture,
} from '@/test/support/regulationFixtures';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getHeading, getText } from './support/appActions';
import { openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';
import { setPosition } from './support/mapActions';

const DENALI = { lat: 63.55, lon: -150 };

test('offline in a national park, neither Near me nor a hunt’s page reads Open', async ({
  page,
}) => {
  await setPosition(page, DENALI);
  await openDownloads(page);
  await page.goto('/area/20C');
  await expect(getText(page, /^Hunting is closed or restricted in Denali/)).toBeVisible();
  await expect(getButton(page, /^Black bear, .*, Open,/)).toBeVisible();
  await coldStartOffline(page, '/regulations');

  await getButton(page, 'Near me').click();
  await expect(getHeading(page, 'In Denali National Park')).toBeVisible();
  await expect(getText(page, 'Open')).toHaveCount(0);
  await expectAccessible(page);

  await getButton(page, /^Black bear, .*, Closed here,/).click();
  await expect(getText(page, /^This spot is in Denali National Park/)).toBeVisible();

  await getButton(page, /^In Denali National Park/).click();
  await expect(getText(page, 'State hunting seasons do not apply in the park.')).toBeVisible();
});

test('until the published special areas arrive, no hunt at a position reads Open', async ({
  page,
}) => {
  await page.route('**/packages/bundles/*', (route) => route.abort());

  await page.goto(`/area/20C?lat=${DENALI.lat}&lon=${DENALI.lon}&accuracy=15`);

  await expect(getButton(page, /^Black bear, .*, May be closed here,/)).toBeVisible();
  await expect(getText(page, 'Open')).toHaveCount(0);
});

test('on the water beside a park, the nearest unit’s hunts do not read Open', async ({
  page,
  backend,
}) => {
  await publishFixture(backend, { hunts: [{ season_text: 'No closed season' }] });
  await importSpecialAreas(backend, [
    {
      type: 'Feature',
      properties: { name: 'Shore Park', effect: 'closed', text: 'No hunting.' },
      geometry: { type: 'Polygon', coordinates: [createSquareRing(-142.5, 64.5)] },
    },
  ]);
  await backend.runAdmin('publish');
  await setPosition(page, { lat: 65.53, lon: -142 });
  await page.goto('/regulations');

  await getButton(page, 'Near me').click();
  await getButton(page, /^Unit 20E, Within/).click();

  await expect(getHeading(page, 'Possibly in Shore Park')).toBeVisible();
  await expect(getButton(page, /^Caribou, .*, May be closed here,/)).toBeVisible();
});

test('with no special areas published, a position’s page says so', async ({ page, backend }) => {
  await publishFixture(backend);

  await page.goto(`/area/20E?lat=${CHICKEN.lat}&lon=${CHICKEN.lon}&accuracy=15`);

  await expect(getText(page, 'Closed areas are not shown')).toBeVisible();
});
