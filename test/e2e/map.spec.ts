import { PLACE_ZOOM } from '@ptarmigan/domain/map/mapTarget';
import { STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';

import { FILL_COLORS, STROKES } from '@/components/map/mapStyles';
import {
  assertSuccess,
  CHICKEN,
  createSpecialAreaFeature,
  createSquareRing,
  fetchPackage,
  importSpecialAreas,
  publishFixture,
  TOK,
} from '@/test/support/regulationFixtures';

import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getHeading, getText, openTab } from './support/appActions';
import { downloadRegion, openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';
import { fillMooseForm, signInWithTicket } from './support/harvestActions';
import {
  countShapes,
  findSampleTile,
  getMap,
  getMapLabel,
  getPlacePath,
  measureTileCorrelation,
  setPosition,
  tapCoordinate,
  zoomOut,
} from './support/mapActions';

// In Region 3. Its many small lakes are in the region's own tile, but not in the overview.
const NORTH_SLOPE_TILE = findSampleTile({ lat: 69.9, lon: -149.8 });
const MIN_MATCHING_CORRELATION = 0.9;
const ALEUTIAN_ISLANDS = [
  { name: 'Attu, west of 180°', lat: 52.9, lon: 172.95 },
  { name: 'Adak, east of 180°', lat: 51.78, lon: -176.64 },
];

test.use({ deviceScaleFactor: 2 });

test('with location denied, a banner explains it and search works', async ({ page }) => {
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

test('a downloaded region’s regulations and tiles load offline', async ({ page, backend }) => {
  await openDownloads(page);
  await downloadRegion(page, 'Interior and Northeast');

  await coldStartOffline(page, '/regulations');
  await getButton(page, /^(Region 3, )?Interior/).click();
  await getButton(page, /^Unit 20\b/).click();
  await getButton(page, /^Unit 20E/).click();
  await expect(getButton(page, /RC867/).first()).toBeVisible();

  await coldStartOffline(page, getPlacePath(NORTH_SLOPE_TILE.center));
  await zoomOut(page, PLACE_ZOOM - NORTH_SLOPE_TILE.z);
  await expect
    .poll(() => measureTileCorrelation(page, backend, NORTH_SLOPE_TILE))
    .toBeGreaterThan(MIN_MATCHING_CORRELATION);
});

test('offline, a region that is not downloaded shows the enlarged overview and offers its download', async ({
  page,
  backend,
}) => {
  await openDownloads(page);

  await coldStartOffline(page, getPlacePath(NORTH_SLOPE_TILE.center));
  await zoomOut(page, PLACE_ZOOM - NORTH_SLOPE_TILE.z);

  const measureCorrelation = () => measureTileCorrelation(page, backend, NORTH_SLOPE_TILE);
  await expect.poll(measureCorrelation).toBeGreaterThan(0.2);
  expect(await measureCorrelation()).toBeLessThan(MIN_MATCHING_CORRELATION);
  await expect(getText(page, 'Unit 26B is not downloaded')).toBeVisible();
  await getButton(page, 'Download').click();
  await expect(getButton(page, /^Download for offline/)).toBeVisible();
});

for (const island of ALEUTIAN_ISLANDS) {
  test(`${island.name}, is drawn and a tap on it opens Unit 10`, async ({ page, backend }) => {
    const tile = findSampleTile(island);
    await page.goto(getPlacePath(tile.center));
    await zoomOut(page, PLACE_ZOOM - tile.z);
    await expect
      .poll(() => measureTileCorrelation(page, backend, tile))
      .toBeGreaterThan(MIN_MATCHING_CORRELATION);
    await expect(getMapLabel(page, '10')).toBeInViewport();

    await tapCoordinate(page, island, tile.center, tile.z);

    await expect(getHeading(page, 'Unit 10')).toBeVisible();
  });
}

test('a tap at sea opens no unit', async ({ page }) => {
  const gulfOfAlaska = { lat: 57, lon: -145 };
  await page.goto(getPlacePath(gulfOfAlaska));

  await tapCoordinate(page, { lat: 57, lon: -145.1 }, gulfOfAlaska);

  await expect(getText(page, /^No hunting unit there/)).toBeVisible();
});

test('a tap that is close to two units asks which', async ({ page, backend }) => {
  await publishFixture(backend);
  const northOfSharedCorner = { lat: 65.505, lon: -143 };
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

  await expect.poll(() => countShapes(page, `[fill="${FILL_COLORS.downloaded}"]`)).toBe(1);
});

test('a link to several subunits highlights them', async ({ page, backend }) => {
  await publishFixture(backend);

  await page.goto('/area-map/20E,14C?title=Moose');

  await expect(getHeading(page, 'Moose')).toBeVisible();
  await expect.poll(() => countShapes(page, `[fill="${FILL_COLORS.selected}"]`)).toBe(2);
});

test('walking from a unit boundary into a closed area, the map follows and says where one is', async ({
  page,
  backend,
}) => {
  await publishFixture(backend);
  const park = createSpecialAreaFeature(
    { name: 'Birch Park' },
    createSquareRing(-142.2, 63.9, 0.5),
  );
  await assertSuccess(importSpecialAreas(backend, [park]));
  await assertSuccess(backend.runAdmin('publish'));
  await setPosition(page, { lat: 64.5, lon: -142.99886 }, 5);
  await page.goto('/map');
  await expect(getText(page, /^In 20E · 60.yd from 20D · GPS.±5.yd$/)).toBeVisible();
  await expect(getText(page, /^64\.5000.*142\.9989/)).toBeVisible();
  await getButton(page, 'Show my position').click();
  await expect.poll(() => countShapes(page, `[stroke="${STROKES.boundary.color}"]`)).toBe(1);

  await setPosition(page, { ...CHICKEN, lat: 64.1 }, 5);

  await expect(getText(page, 'In Birch Park · Closed to hunting')).toBeVisible();
  await expect(getMapLabel(page, 'Chicken')).toBeInViewport();
  // A mouse click is lost if the label moves between its press and its release.
  await getMapLabel(page, 'Birch Park').tap();
  await expect(getButton(page, /RC867.*Closed here|Closed here.*RC867/).first()).toBeVisible();
});

test('the position line says so if the closed areas have not arrived', async ({
  page,
  backend,
}) => {
  const { specialAreas } = await fetchPackage(backend, STATEWIDE_PACKAGE_ID);
  await page.route(`**/packages/bundles/${specialAreas[0].sha256}`, (route) => route.abort());
  await setPosition(page, CHICKEN);

  await page.goto('/map');

  await expect(getText(page, 'Closed areas are not on this phone yet')).toBeVisible();
});

/** Drawn only when the view is as close as one subunit. */
const LABEL_IN_20E = 'Glacier Mountain Controlled Use Area';

test('a search for an area frames it again after the user has moved the map', async ({ page }) => {
  await page.goto('/map?area=20E');
  await expect(getMapLabel(page, LABEL_IN_20E)).toBeInViewport();
  await getButton(page, 'Zoom out').click();
  await getButton(page, 'Zoom out').click();
  await expect(getMapLabel(page, LABEL_IN_20E)).toBeHidden();

  await getButton(page, 'Search places, units, hunts').click();
  await page.getByRole('textbox').fill('20e');
  await getButton(page, /^Unit 20E/).click();

  await expect(getMapLabel(page, LABEL_IN_20E)).toBeInViewport();
});

test('Back from a subunit’s map returns to the subunit', async ({ page }) => {
  await page.goto('/area/20E');
  await getButton(page, 'Show Unit 20E on the map').click();
  await expect(getMapLabel(page, LABEL_IN_20E)).toBeInViewport();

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

test('"Show my position" zooms to the position, and follows it until the map is dragged', async ({
  page,
}) => {
  await setPosition(page, { ...TOK, lat: 63.3 });
  await page.goto('/map');
  await getButton(page, 'Show my position').click();
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport();
  await expect(getButton(page, 'Stop following my position')).toBeVisible();

  await getMap(page).dragTo(getMap(page), {
    sourcePosition: { x: 60, y: 100 },
    targetPosition: { x: 120, y: 160 },
  });

  await expect(getButton(page, 'Show my position')).toBeVisible();
});

test('"Show my position" in Seattle says that the map does not cover it', async ({ page }) => {
  await setPosition(page, { lat: 47.6, lon: -122.3 });
  await page.goto('/map');

  await getButton(page, 'Show my position').click();

  await expect(getText(page, 'You are outside the area that this map covers.')).toBeVisible();
});

test('in the harvest picker, "Show my position" also chooses the spot', async ({
  page,
  backend,
}) => {
  await signInWithTicket(page, backend);
  await fillMooseForm(page);
  await setPosition(page, CHICKEN);
  await getButton(page, 'Pick on map').click();
  await expect(getText(page, 'Tap the spot')).toBeVisible();

  await getButton(page, 'Show my position').click();

  await expect(getText(page, '64.0730° N, 141.9360° W')).toBeVisible();
  await expect(getButton(page, 'Use this location')).toBeEnabled();
});

test('on a small phone, the map is accessible and shows its notice and credits', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/map?area=20E');
  await expect(getMapLabel(page, '20E')).toBeInViewport();

  await expect(getText(page, 'Sample data, not the law')).toBeInViewport({ ratio: 1 });
  await expect(getText(page, /© OpenStreetMap contributors/)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await getButton(page, 'Map key').click();
  await expect(getText(page, 'Closed to hunting')).toBeVisible();
});
