import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import {
  createPackageFile,
  createPackageVersion,
  describeContents,
} from '@/test/support/packageFactories';
import { createTestPhone } from '@/test/support/testPhone';

import { downloadPackageFile } from './packageFiles';
import { downloadBundle } from './tileBundles';

const DOWNLOAD_OPTIONS = { signal: new AbortController().signal, onProgress: () => {} };
const TILE = new Uint8Array(100);

/** Every download yields `body`, without a request. */
function createPhoneReceiving(body: string | Uint8Array) {
  const phone = createTestPhone('');
  phone.files.downloadFile = (_url, path) => phone.files.writeFile(path, body);
  return phone;
}

test.for([
  {
    fault: 'a name that leaves the tile directory',
    name: '../../../../harvests/1.png',
    level: 0,
    tileCount: 2,
  },
  { fault: 'an absolute name', name: '/4/1/3.png', level: 0, tileCount: 2 },
  { fault: 'a file that is not a tile', name: '4/1/3.json', level: 0, tileCount: 2 },
  { fault: 'a compressed entry', name: '4/1/3.png', level: 6, tileCount: 2 },
  { fault: 'fewer tiles than were published', name: '4/1/3.png', level: 0, tileCount: 3 },
] as const)(
  'a bundle with $fault is refused before any tile is written',
  async ({ name, level, tileCount }) => {
    const zipBytes = zipSync({ '4/1/2.png': TILE, [name]: TILE }, { level });
    const { services, files } = createPhoneReceiving(zipBytes);
    const bundle = { ...describeContents(zipBytes), tileCount };

    const download = downloadBundle(services, createPackageVersion(), bundle, DOWNLOAD_OPTIONS);

    await expect(download).rejects.toMatchObject({ reason: 'unsupported' });
    expect([...files.contents.keys()]).toEqual([]);
  },
);

test.for([
  { fault: 'another version', fields: { version: 2 } },
  { fault: 'another region’s id', fields: { id: '2' } },
  { fault: 'a newer format', fields: { format: 2 } },
  { fault: 'an incomplete hunt', fields: { entries: [{ id: '1', areaId: '20E' }] } },
])('a package file with $fault is refused although its hash matches', async ({ fields }) => {
  const text = JSON.stringify({ ...createPackageFile(), ...fields });
  const { services, files } = createPhoneReceiving(text);
  const target = createPackageVersion(describeContents(text));

  const download = downloadPackageFile(services, target, DOWNLOAD_OPTIONS);

  await expect(download).rejects.toMatchObject({ reason: 'unsupported' });
  expect([...files.contents.keys()]).toEqual([]);
});
