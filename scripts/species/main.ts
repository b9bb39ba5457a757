import { writeFile } from 'node:fs/promises';

import { formatBytes } from '@ptarmigan/domain/text/formatBytes';

import { renderFish } from './drawing/renderFish';
import { CHAR } from './fish/char';
import { FRESHWATER_FISH } from './fish/freshwater';
import { GROUNDFISH } from './fish/groundfish';
import { ROCKFISH } from './fish/rockfish';
import { SEA_SALMON } from './fish/seaSalmon';
import { SPAWNING_SALMON } from './fish/spawningSalmon';
import { TROUT } from './fish/trout';

const OUTPUT_DIRECTORY = new URL('../../data/species/', import.meta.url);
const FISH_BY_NAME = {
  ...SEA_SALMON,
  ...SPAWNING_SALMON,
  ...TROUT,
  ...CHAR,
  ...FRESHWATER_FISH,
  ...GROUNDFISH,
  ...ROCKFISH,
};

const nameFilters = process.argv.slice(2);
const selectedFish = Object.entries(FISH_BY_NAME).filter(
  ([name]) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
);
if (selectedFish.length === 0) {
  console.error(`No picture matches. The names are: ${Object.keys(FISH_BY_NAME).join(', ')}.`);
  process.exitCode = 1;
}
for (const [name, fish] of selectedFish) {
  const image = await renderFish(fish);
  await writeFile(new URL(`${name}.png`, OUTPUT_DIRECTORY), image);
  console.log(`${name}.png: ${formatBytes(image.length)}`);
}
