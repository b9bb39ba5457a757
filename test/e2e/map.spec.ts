import { AREA_STYLES } from '@/components/map/areaStyles';
import { publishFixture } from '@/test/support/regulationFixtures';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getHeading, getText, openTab } from './support/appActions';
import { downloadRegion, openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';
import {
  findPlaceTile,
  getMap,
  getMapLabel,
  getPlacePath,
  measureTileOverlap,
  setPosition,
  tapCoordinate,
} from './support/mapActions';

// In Region 3. Its many small lakes are in the region's own tile, but not in the overview.
const NORTH_SLOPE_TILE = findPlaceTile({ lat: 69.9, lon: -149.8 });
const MIN_MATCHING_OVERLAP = 0.9;
const ALEUTIAN_ISLANDS = [
  { name: 'Attu, west of 180°', lat: 52.9, lon: 172.95 },
  { name: 'Adak, east of 180°', lat: 51.78, lon: -176.64 },
];

test.use({ deviceScaleFactor: 2 });

test('acceptance check 6: with location denied, a banner explains it and search works', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Map');
  await expect(getText(page, 'Location permission denied')).toBeVisible();

  await getButton(page, 'Search places, units, hunts').click();
  await page.keyboard.type('chicken');
  await getButton(page, /^Chicken/)
    .first()
    .click();

  await expect(page.getByRole('img', { name: 'Marked spot' })).toBeInViewport();
  await expect(getMapLabel(page, 'Chicken')).toBeInViewport();
});

test('acceptance check 7: a downloaded region’s regulations and tiles load offline', async ({
  page,
  backend,
}) => {
  await openDownloads(page);
  await downloadRegion(page, 'Interior and Northeast');

  await coldStartOffline(page, '/regulations');
  await getButton(page, /^(Region 3, )?Interior/).click();
  await getButton(page, /^Unit 20\b/).click();
  await getButton(page, /^Unit 20E/).click();
  await expect(getButton(page, /RC867/).first()).toBeVisible();

  await coldStartOffline(page, getPlacePath(NORTH_SLOPE_TILE.center));
  await expect
    .poll(() => measureTileOverlap(page, backend, NORTH_SLOPE_TILE, 'water'))
    .toBeGreaterThan(MIN_MATCHING_OVERLAP);
});

test('offline, a region that is not downloaded shows only the enlarged overview', async ({
  page,
  backend,
}) => {
  await openDownloads(page);

  await coldStartOffline(page, getPlacePath(NORTH_SLOPE_TILE.center));

  await expect
    .poll(() => measureTileOverlap(page, backend, NORTH_SLOPE_TILE, 'land'))
    .toBeGreaterThan(0.8);
  expect(await measureTileOverlap(page, backend, NORTH_SLOPE_TILE, 'water')).toBeLessThan(0.7);
});

for (const island of ALEUTIAN_ISLANDS) {
  test(`${island.name}, is drawn and a tap on it opens Unit 10`, async ({ page, backend }) => {
    const tile = findPlaceTile(island);
    await page.goto(getPlacePath(tile.center));
    await expect
      .poll(() => measureTileOverlap(page, backend, tile, 'land'))
      .toBeGreaterThan(MIN_MATCHING_OVERLAP);
    await expect(getMapLabel(page, '10')).toBeInViewport();

    await tapCoordinate(page, island, tile.center);

    await expect(getHeading(page, 'Unit 10')).toBeVisible();
  });
}

test('a tap at sea opens no unit', async ({ page }) => {
  const gulfOfAlaska = { lat: 57, lon: -145 };
  await page.goto(getPlacePath(gulfOfAlaska));

  await tapCoordinate(page, { lat: 57, lon: -145.5 }, gulfOfAlaska);

  await expect(getText(page, /^No hunting unit there/)).toBeVisible();
});

test('a tap that is close to two units asks which', async ({ page, backend }) => {
  await publishFixture(backend);
  const northOfSharedCorner = { lat: 65.51, lon: -143 };
  await page.goto(getPlacePath(northOfSharedCorner));

  await getMap(page).tap();

  await expect(getButton(page, 'Unit 20E')).toBeVisible();
  await getButton(page, 'Unit 20D').click();
  await expect(getHeading(page, 'Unit 20D')).toBeVisible();
});

test('only the subunits of a downloaded region are tinted', async ({ page, backend }) => {
  // Southcentral has one of the fixture's five subunits.
  await publishFixture(backend);
  await openDownloads(page);
  await downloadRegion(page, 'Southcentral');

  await page.goto('/map');

  await expect(getMap(page).locator(`[fill="${AREA_STYLES.downloaded.fillColor}"]`)).toHaveCount(1);
  await expect(getMap(page).locator(`[fill="${AREA_STYLES.plain.fillColor}"]`)).toHaveCount(4);
});

test('a search for an area frames it again after the user has moved the map', async ({ page }) => {
  await page.goto('/map?area=20E');
  await expect(getMapLabel(page, 'Chicken')).toBeInViewport();
  await getButton(page, 'Zoom out').click();
  await getButton(page, 'Zoom out').click();
  await expect(getMapLabel(page, 'Chicken')).toBeHidden();

  await getButton(page, 'Search places, units, hunts').click();
  await page.getByRole('textbox').fill('20e');
  await getButton(page, /^Unit 20E/).click();

  await expect(getMapLabel(page, 'Chicken')).toBeInViewport();
});

test('Back from a subunit’s map returns to the subunit', async ({ page }) => {
  await page.goto('/area/20E');
  await getButton(page, 'Show Unit 20E on the map').click();
  await expect(getMapLabel(page, 'Chicken')).toBeInViewport();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /RC867/).first()).toBeVisible();
});

test('going from map to subunit to map keeps one map in the history', async ({ page }) => {
  await page.goto('/area/20E');
  await getButton(page, 'Show Unit 20E on the map').click();
  await getMapLabel(page, 'Tok').click();

  await getButton(page, 'Show Unit 12 on the map').click();

  await expect(getHeading(page, 'Map of Unit 12')).toBeVisible();
  await expect(getMapLabel(page, '12')).toBeInViewport();
  await expect(page.getByRole('application', { includeHidden: true })).toHaveCount(1);
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Unit 12')).toBeVisible();
});

test('"Show my position" zooms to the position', async ({ page }) => {
  await setPosition(page, { lat: 63.3, lon: -142.9 });
  await page.goto('/map');

  await getButton(page, 'Show my position').click();

  await expect(getMapLabel(page, 'Tok')).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport();
});

test('"Show my position" in Seattle says that the map does not cover it', async ({ page }) => {
  await setPosition(page, { lat: 47.6, lon: -122.3 });
  await page.goto('/map');

  await getButton(page, 'Show my position').click();

  await expect(getText(page, 'You are outside the area that this map covers.')).toBeVisible();
});

test('on a small phone, the map is accessible and shows its notice and credits', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/map?area=20E');
  await expect(getMapLabel(page, '20E')).toBeInViewport();

  await expect(getText(page, 'Sample data, not the law')).toBeInViewport({ ratio: 1 });
  await expect(getText(page, '© OpenStreetMap contributors')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});
