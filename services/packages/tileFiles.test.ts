import { hash } from 'node:crypto';

import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createTestPhone } from '@/test/support/testPhone';

import { createPartStore } from './partStore';
import { downloadBundle } from './tileFiles';

const BLOCK = { z: 7, x: 8, y: 16, width: 2, height: 1 };
const TILE = new Uint8Array(100);

/** A store whose `receiveBundle` downloads a zip of `entries`, without a request. */
function createStore() {
  const { services, files } = createTestPhone('');
  const parts = createPartStore(services, () => {});

  function receiveBundle(entries: Record<string, Uint8Array>, { level = 0, block = BLOCK } = {}) {
    const zip = zipSync(entries, { level });
    services.api.fetchBytes = async () => zip;
    const tilesSha256 = hash('sha256', Buffer.concat(Object.values(entries)));
    const bundle = { sha256: hash('sha256', zip), sizeBytes: zip.length, block, tilesSha256 };
    return downloadBundle({ ...services, parts }, bundle, new AbortController().signal);
  }

  const listTiles = () => [...files.contents.keys()].filter((path) => !path.includes('markers'));
  return { ...parts, receiveBundle, listTiles };
}

test.for(['../../harvests/1.png', '/7/9/16.png', '7/9/16.json', '7/10/16.png'])(
  'an entry named %s, which is not a tile of the block, is not written',
  async (name) => {
    const store = createStore();

    await store.receiveBundle({ '7/8/16.png': TILE, [name]: TILE });

    expect(store.listTiles()).toEqual(['packages/tiles/7/8/16.png']);
  },
);

test('a bundle with a compressed entry is refused before any tile is written', async () => {
  const store = createStore();

  await expect(store.receiveBundle({ '7/8/16.png': TILE }, { level: 6 })).rejects.toMatchObject({
    reason: 'unsupported',
  });
  expect(store.listTiles()).toEqual([]);
});

test('a newer bundle deletes the tile that it no longer has', async () => {
  const store = createStore();
  await store.receiveBundle({ '7/8/16.png': TILE, '7/9/16.png': TILE });

  await store.receiveBundle({ '7/9/16.png': TILE });

  expect(store.listTiles()).toEqual(['packages/tiles/7/9/16.png']);
  expect(store.listBundles()).toHaveLength(1);
});

test('a bundle for half of a block leaves the tiles of the other half', async () => {
  const store = createStore();
  await store.receiveBundle({ '7/8/16.png': TILE, '7/9/16.png': TILE });

  await store.receiveBundle({ '7/8/16.png': TILE }, { block: { ...BLOCK, width: 1 } });

  expect(store.listTiles()).toContain('packages/tiles/7/9/16.png');
});

test('a block is covered by any held bundle that overlaps it, and by no neighbour', async () => {
  const store = createStore();
  await store.receiveBundle({ '7/8/16.png': TILE, '7/9/16.png': TILE });
  const [half, neighbour] = [9, 10].map((x) => ({
    ...store.listBundles()[0],
    sha256: String(x),
    block: { ...BLOCK, x, width: 1 },
  }));

  expect(store.filterUncovered([half, neighbour])).toEqual([neighbour]);
});
