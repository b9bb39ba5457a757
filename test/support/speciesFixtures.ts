import type { Guide } from '@ptarmigan/domain/species/guide';
import sharp from 'sharp';

import type { TestBackend } from './testBackend';

const BURBOT = {
  id: 'burbot',
  commonName: 'Burbot',
  scientificName: 'Lota lota',
  description: 'A freshwater cod.',
  idMarks: ['One barbel'],
  images: [{ file: 'fish.png' }],
};

export function createPicture({ width = 20 } = {}) {
  return sharp({ create: { width, height: 10, channels: 3, background: 'olive' } });
}

/** Imports one item for each of `overrides`, with `imageFiles` and `fish.png` beside the JSON. */
export async function importSpecies(
  backend: TestBackend,
  overrides: object[] = [{}],
  imageFiles: Record<string, Buffer> = {},
) {
  const files = { 'fish.png': await createPicture().png().toBuffer(), ...imageFiles };
  for (const [name, content] of Object.entries(files))
    await backend.writeTemporaryFile(name, content);
  const items = overrides.map((override) => ({ ...BURBOT, ...override }));
  return backend.importText('species', JSON.stringify(items));
}

export async function fetchGuide(backend: TestBackend) {
  return (await backend.sendRequest('GET', '/species')).json<Guide>();
}
