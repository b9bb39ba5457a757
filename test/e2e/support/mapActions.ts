import { expect, type Page } from '@playwright/test';
import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { projectToViewport, TILE_POINTS } from '@ptarmigan/domain/map/camera';
import { PLACE_ZOOM } from '@ptarmigan/domain/map/mapTarget';
import {
  formatTilePath,
  projectCoordinate,
  unprojectPoint,
  type TileAddress,
} from '@ptarmigan/domain/map/tileGrid';
import sharp from 'sharp';

import type { TestBackend } from '@/test/support/testBackend';

import { getButton } from './appActions';

/** The highest zoom of the sample tiles. */
const SAMPLE_TILE_ZOOM = 8;
const HIDE_OVERLAYS_CSS = '.leaflet-overlay-pane, .leaflet-marker-pane { display: none }';

export function getMap(page: Page) {
  return page.getByRole('application', { name: 'Map' });
}

export function getMapLabel(page: Page, text: string) {
  return getMap(page).getByText(text, { exact: true });
}

/** The lines or rings in the SVG paths that match `selector`. Leaflet draws none as "M0 0". */
export async function countShapes(page: Page, selector: string) {
  const paths = await getMap(page)
    .locator(selector)
    .evaluateAll((elements) => elements.map((element) => element.getAttribute('d')));
  return paths.join('').match(/M[^ML]+L/g)?.length ?? 0;
}

export async function setPosition(page: Page, { lat, lon }: Coordinate, accuracy = 10) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
}

export function getPlacePath({ lat, lon }: Coordinate) {
  return `/map?lat=${lat}&lon=${lon}`;
}

async function getMapBox(page: Page) {
  await expect(getMap(page)).toBeVisible();
  return (await getMap(page).boundingBox())!;
}

/** `center` is the place that the map was opened at. */
export async function tapCoordinate(
  page: Page,
  coordinate: Coordinate,
  center: Coordinate,
  zoom = PLACE_ZOOM,
) {
  const position = projectToViewport(coordinate, { center, zoom }, await getMapBox(page));
  await getMap(page).tap({ position });
}

export async function zoomOut(page: Page, stepCount: number) {
  for (let step = 0; step < stepCount; step++) await getButton(page, 'Zoom out').click();
}

/** The sharpest sample tile at `coordinate`, and that tile's centre. */
export function findSampleTile(coordinate: Coordinate) {
  const point = projectCoordinate(coordinate, SAMPLE_TILE_ZOOM);
  const tile = { z: SAMPLE_TILE_ZOOM, x: Math.floor(point.x), y: Math.floor(point.y) };
  return { ...tile, center: unprojectPoint({ x: tile.x + 0.5, y: tile.y + 0.5 }, tile.z) };
}

/** The red value of each point of a square image that is `sizePoints` wide, in rows. */
async function readRedRows(image: Buffer, sizePoints: number) {
  const reds = await sharp(image).resize(sizePoints).extractChannel('red').raw().toBuffer();
  return Array.from({ length: sizePoints }, (_, y) => [
    ...reds.subarray(y * sizePoints, (y + 1) * sizePoints),
  ]);
}

function computeCorrelation(left: number[], right: number[]) {
  const computeMean = (values: number[]) =>
    values.reduce((sum, value) => sum + value) / values.length;
  const computeCovariance = (first: number[], second: number[]) =>
    computeMean(first.map((value, index) => value * second[index])) -
    computeMean(first) * computeMean(second);
  return (
    computeCovariance(left, right) /
    Math.sqrt(computeCovariance(left, left) * computeCovariance(right, right))
  );
}

/**
 * The correlation between the screen's pixels at the centre of the map and the server's copy of
 * `tile`. Needs a device scale factor of 2.
 */
export async function measureTileCorrelation(page: Page, backend: TestBackend, tile: TileAddress) {
  const box = await getMapBox(page);
  // Leaflet rounds a tile's position to whole points, so each offset of one point is tried.
  const offsets = [0, 1, 2];
  const clipSize = TILE_POINTS + 2;
  const clip = {
    x: Math.round(box.x + (box.width - clipSize) / 2),
    y: Math.round(box.y + (box.height - clipSize) / 2),
    width: clipSize,
    height: clipSize,
  };
  const screenshot = await page.screenshot({ clip, style: HIDE_OVERLAYS_CSS });
  const screenRows = await readRedRows(screenshot, clipSize);
  const response = await backend.apiServer.inject(`/tiles/${formatTilePath(tile)}`);
  const tileValues = (await readRedRows(response.rawPayload, TILE_POINTS)).flat();
  const cropScreen = (x: number, y: number) =>
    screenRows.slice(y, y + TILE_POINTS).flatMap((row) => row.slice(x, x + TILE_POINTS));
  return Math.max(
    ...offsets.flatMap((x) => offsets.map((y) => computeCorrelation(cropScreen(x, y), tileValues))),
  );
}
