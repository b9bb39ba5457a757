import { createHash, randomUUID } from 'node:crypto';
import path from 'node:path';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';
import type { Coordinate, Ring } from '@ptarmigan/domain/geo/geometry';
import {
  formatTilePath,
  projectCoordinate,
  type TileAddress,
} from '@ptarmigan/domain/map/tileGrid';
import {
  packageFileSchema,
  packageVersionsResponseSchema,
} from '@ptarmigan/domain/packages/packageFile';
import type { PackageDocument } from '@ptarmigan/domain/packages/parts';
import type { TileBundle } from '@ptarmigan/domain/packages/tileBundle';
import {
  emergencyOrders,
  hunts as huntsTable,
  specialAreas,
} from '@ptarmigan/server/regulations/tables';
import { stringify } from 'csv-stringify/sync';
import { like } from 'drizzle-orm';
import sharp from 'sharp';
import * as v from 'valibot';

import type { CommandResult } from '@/dev/adminCommand';

import { createRectangleRing } from './mapFixtures';
import type { TestBackend } from './testBackend';

interface TileOptions {
  addresses?: TileAddress[];
  /** Pads each tile to this size, for tests of large downloads. */
  sizeBytes?: number;
  /** Another revision gives every tile other bytes. */
  revision?: number;
}

const DEFAULT_HUNT = {
  unit: '20',
  subunit: 'E',
  area_description: '',
  zone: '',
  species: 'caribou',
  residency: 'resident',
  hunt_code: 'RC867',
  permit_kind: 'registration',
  bag_limit: 'One caribou',
  season_text: 'Oct. 27 - Mar. 31',
  notes: '',
};
/** A row of a hunts file. What it leaves out is that of RC867 for residents in 20E. */
type FixtureHunt = Partial<typeof DEFAULT_HUNT>;

export function createSquareRing(west: number, south: number, sizeDegrees = 1): Ring {
  return createRectangleRing(west, south, west + sizeDegrees, south + sizeDegrees);
}

export function createAreaFeature(region: string | number, label: string, ...rings: number[][][]) {
  return {
    type: 'Feature',
    properties: { Region: region, SubLabel: label },
    geometry: { type: 'Polygon', coordinates: rings },
  };
}

/** Squares in regions 2, 3 and 4. Unit 14 spans two regions, and Unit 12 has no subunits. */
export const FIXTURE_AREAS = [
  createAreaFeature(2, '14C', createSquareRing(-150, 60.5)),
  createAreaFeature(3, '12', createSquareRing(-144, 61.5, 2)),
  createAreaFeature(3, '20D', createSquareRing(-145, 63.5, 2)),
  createAreaFeature(3, '20E', createSquareRing(-143, 63.5, 2)),
  createAreaFeature(4, '14A', createSquareRing(-150, 61.5)),
];

/** In 14C, 12 and 20E. */
export const ANCHORAGE = { name: 'Anchorage', lat: 61.218, lon: -149.9 };
export const TOK = { name: 'Tok', lat: 63.337, lon: -142.986 };
export const CHICKEN = { name: 'Chicken', lat: 64.073, lon: -141.936 };

export const FIXTURE_HUNTS: FixtureHunt[] = [
  DEFAULT_HUNT,
  { residency: 'nonresident', bag_limit: '', season_text: 'No open season' },
  {
    unit: '14',
    subunit: '',
    species: 'moose',
    residency: 'both',
    hunt_code: '',
    permit_kind: 'harvest ticket',
    bag_limit: 'One bull',
    season_text: 'Sept. 1-25',
  },
];

const FIXTURE_SECTIONS = [
  { category: 'definitions', title: 'Bull', bodyMd: 'A male moose or caribou.' },
  { category: 'prohibited', title: 'Waste', bodyMd: 'Salvage all edible meat.' },
];

export function getTileAt(coordinate: Coordinate, z: number): TileAddress {
  const { x, y } = projectCoordinate(coordinate, z);
  return { z, x: Math.floor(x), y: Math.floor(y) };
}

/** Up to 1,000 tiles of zoom 16 within a few kilometers of `coordinate`. */
export function listTilesNear(coordinate: Coordinate, tileCount: number): TileAddress[] {
  const { z, x, y } = getTileAt(coordinate, 16);
  return Array.from({ length: tileCount }, (_, index) => ({
    z,
    x: x + (index % 32),
    y: y + Math.floor(index / 32),
  }));
}

/** One overview tile, and one tile each for regions 2 and 3. */
const FIXTURE_TILES = [getTileAt(TOK, 4), getTileAt(ANCHORAGE, 10), getTileAt(CHICKEN, 10)];

/** Writes a directory of valid 256-pixel PNG tiles, no two of which have the same bytes. */
export async function writeTileDirectory(backend: TestBackend, options: TileOptions = {}) {
  const { addresses = FIXTURE_TILES, sizeBytes = 2000, revision = 1 } = options;
  const image = await sharp({
    create: { width: 256, height: 256, channels: 3, background: 'teal' },
  })
    .png({ palette: true })
    .toBuffer();
  const directoryName = `tiles-${randomUUID()}`;
  for (const tilePath of addresses.map(formatTilePath)) {
    // Decoders ignore bytes after the end of the image.
    const padding = createHash('shake128', { outputLength: sizeBytes - image.length })
      .update(`${revision}/${tilePath}`)
      .digest();
    await backend.writeTemporaryFile(
      `${directoryName}/${tilePath}`,
      Buffer.concat([image, padding]),
    );
  }
  const metadata = JSON.stringify({ attribution: 'Test tiles' });
  return path.dirname(await backend.writeTemporaryFile(`${directoryName}/metadata.json`, metadata));
}

export function importAreas(backend: TestBackend, features: object[] = FIXTURE_AREAS) {
  return backend.importText(
    'areas',
    JSON.stringify({ type: 'FeatureCollection', features }),
    '--confirm',
  );
}

/** By default, a park in 20E around 64.5° N, 142.5° W, closed to all hunting. */
export function createSpecialAreaFeature(
  properties: object = {},
  ring = createSquareRing(-142.9, 64, 0.9),
) {
  return {
    type: 'Feature',
    properties: { name: 'Eagle Park', effect: 'closed', text: 'No hunting.', ...properties },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

export function importSpecialAreas(backend: TestBackend, features: object[]) {
  const collection = JSON.stringify({ type: 'FeatureCollection', features });
  return backend.importText('special-areas', collection, '--confirm');
}

/** `year` is by default the regulatory year on the backend's clock. */
export function importHunts(backend: TestBackend, hunts: FixtureHunt[], year?: number) {
  const regulatoryYear = year ?? getRegulatoryYear(getAlaskaDate(backend.clock.getTime()));
  const rows = hunts.map((hunt) => ({ ...DEFAULT_HUNT, ...hunt }));
  const csv = stringify(rows, { header: true });
  return backend.importText('hunts', csv, '--year', String(regulatoryYear), '--confirm');
}

/** A Chromium test starts from the development sample, whose rules need areas that the fixture lacks. */
async function removeSampleRules({ db }: TestBackend) {
  if ((await db.$count(emergencyOrders, like(emergencyOrders.number, 'SAMPLE-%'))) === 0) return;
  for (const table of [emergencyOrders, huntsTable, specialAreas]) await db.delete(table);
}

export async function assertSuccess(command: Promise<CommandResult>) {
  const { exitCode, stderr } = await command;
  if (exitCode !== 0) throw new Error(stderr);
}

/**
 * Imports and publishes a small state. Call it again with other options to publish an update.
 * With `tiles: null`, it publishes without `--tiles`.
 */
export async function publishFixture(
  backend: TestBackend,
  options: { areas?: object[]; hunts?: FixtureHunt[]; tiles?: TileOptions | null } = {},
) {
  const { areas, hunts = FIXTURE_HUNTS, tiles } = options;
  const placesCsv = stringify([ANCHORAGE, TOK, CHICKEN], { header: true });
  await removeSampleRules(backend);
  await assertSuccess(importAreas(backend, areas));
  await assertSuccess(backend.importText('places', placesCsv, '--confirm'));
  await assertSuccess(importHunts(backend, hunts));
  await assertSuccess(
    backend.importText('sections', JSON.stringify(FIXTURE_SECTIONS), '--confirm'),
  );
  const flags = tiles === null ? [] : ['--tiles', await writeTileDirectory(backend, tiles)];
  await assertSuccess(backend.runAdmin('publish', ...flags));
}

export async function fetchPackage(backend: TestBackend, packageId: string) {
  const response = await backend.sendRequest('GET', `/regions/${packageId}/package`);
  return v.parse(packageFileSchema, response.json());
}

export function fetchPart(backend: TestBackend, sha256: string) {
  return backend.sendRequest('GET', `/packages/bundles/${sha256}`);
}

export async function fetchDocument(backend: TestBackend, document: PackageDocument) {
  const responses = await Promise.all(document.map(({ sha256 }) => fetchPart(backend, sha256)));
  return JSON.parse(responses.map(({ body }) => body).join(''));
}

/** The document that `field` of a package names, such as its "places". */
export async function fetchPackageDocument(backend: TestBackend, packageId: string, field: string) {
  const response = await backend.sendRequest('GET', `/regions/${packageId}/package`);
  return fetchDocument(backend, response.json()[field]);
}

/** The tile bundles of the overview, of a region, or of the area `areaId` in that region. */
export async function fetchTileList(
  backend: TestBackend,
  packageId: string,
  areaId = `region-${packageId}`,
): Promise<TileBundle[]> {
  const file = await fetchPackage(backend, packageId);
  return fetchDocument(
    backend,
    ('areas' in file ? file.overviewTiles : file.tileLists[areaId])!.bundles,
  );
}

export async function fetchVersions(backend: TestBackend) {
  const response = await backend.sendRequest('GET', '/packages/versions');
  return v.parse(packageVersionsResponseSchema, response.json());
}
