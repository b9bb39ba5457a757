import type { TileAddress } from '@ptarmigan/domain/map/tileGrid';
import { unzipSync } from 'fflate';
import { test as baseTest, expect } from 'vitest';

import { TILE_DIRECTORY } from '@/services/packages/partStore';

import { startDownloadProxy, type DownloadProxy } from './downloadProxy';
import {
  createPackagesPhone,
  REGION_ID,
  type PackagesApp,
  type PackagesPhone,
} from './packagesPhone';
import {
  CHICKEN,
  fetchPart,
  fetchTileList,
  FIXTURE_AREAS,
  getTileAt,
  publishFixture,
} from './regulationFixtures';
import { startTestBackend, type TestBackend } from './testBackend';

export const ORIGINAL_SEASON = 'Oct. 27 - Mar. 31';
export const UPDATED_SEASON = 'Oct. 27 - Feb. 15';

/** A `phone` whose requests reach `backend` through `proxy`. A file's tests share the backend. */
export const test = baseTest.extend<{
  backend: TestBackend;
  proxy: DownloadProxy;
  phone: PackagesPhone;
}>({
  backend: [
    async ({}, use) => {
      const backend = await startTestBackend();
      await use(backend);
      await backend.closeBackend();
    },
    { scope: 'file' },
  ],
  proxy: async ({ backend }, use) => {
    backend.faults.setFault({ kind: 'none' });
    const proxy = await startDownloadProxy(backend);
    await use(proxy);
    proxy.closeProxy();
  },
  phone: async ({ proxy }, use) => {
    const phone = createPackagesPhone(proxy.url);
    await use(phone);
    phone.killApp();
  },
});

const DEFAULT_OPTIONS = {
  areas: FIXTURE_AREAS as object[],
  /** Of the hunts in 20E and 14C, which are in two regions. */
  seasonText: ORIGINAL_SEASON,
  /** Each is one tile near Chicken. */
  bundleCount: 3,
  extraTiles: [] as TileAddress[],
  tileBytes: 2000,
  tileRevision: 1,
};

interface PublishedRegion {
  seasonText: string;
  tiles: Record<string, Uint8Array>;
}

let lastPublication: { key: string; region: PublishedRegion } | undefined;

/** Publishes the fixture, unless it is published already. Resolves to what the region holds. */
export async function publishRegion(
  backend: TestBackend,
  overrides: Partial<typeof DEFAULT_OPTIONS> = {},
) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const key = JSON.stringify([backend.databaseUrl, options]);
  if (lastPublication?.key === key) return lastPublication.region;

  const { areas, seasonText, bundleCount, extraTiles, tileBytes, tileRevision } = options;
  const { z, x, y } = getTileAt(CHICKEN, 18);
  const detailTiles = Array.from({ length: bundleCount }, (_, index) => ({
    z,
    x: x + 8 * (index % 16),
    y: y + 8 * Math.floor(index / 16),
  }));
  const addresses = [getTileAt(CHICKEN, 4), ...detailTiles, ...extraTiles];
  await publishFixture(backend, {
    areas,
    hunts: [{ season_text: seasonText }, { unit: '14', subunit: 'C', season_text: seasonText }],
    tiles: { addresses, sizeBytes: tileBytes, revision: tileRevision },
  });

  const tiles: PublishedRegion['tiles'] = {};
  for (const { sha256 } of await fetchTileList(backend, '3')) {
    Object.assign(tiles, unzipSync((await fetchPart(backend, sha256)).rawPayload));
  }
  lastPublication = { key, region: { seasonText, tiles } };
  return lastPublication.region;
}

/** Publishes the region and downloads it. */
export async function installRegion(
  backend: TestBackend,
  phone: PackagesPhone,
  overrides?: Partial<typeof DEFAULT_OPTIONS>,
) {
  const published = await publishRegion(backend, overrides);
  const app = await phone.launchAndSync();
  await app.getState().startDownload(REGION_ID);
  return { app, published };
}

export function listSeasons(app: PackagesApp) {
  return app.getState().publication?.rules.entries.map(({ seasonText }) => seasonText);
}

/** Fails unless the region works offline, with the rules and every tile of `expected`. */
export function expectDownloaded(
  phone: PackagesPhone,
  app: PackagesApp,
  expected: PublishedRegion,
) {
  expect(app.getState().downloads).toContainEqual(
    expect.objectContaining({ areaId: REGION_ID, isUsable: true }),
  );
  expect(listSeasons(app)).toEqual([expected.seasonText, expected.seasonText]);
  const differingTiles = Object.keys(expected.tiles).filter(
    (name) => !phone.files.contents.get(`${TILE_DIRECTORY}/${name}`)?.equals(expected.tiles[name]),
  );
  expect(differingTiles).toEqual([]);
}
