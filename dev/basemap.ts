import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

import { MIN_ZOOM, PAN_LIMITS } from '@ptarmigan/domain/map/camera';
import { MAIN_TOWNS } from '@ptarmigan/domain/map/mainTowns';
import { OVERVIEW_MAX_ZOOM } from '@ptarmigan/domain/map/tileGrid';

import { renderBasemap } from '../scripts/basemap/renderBasemap';
import { PROJECT_DIRECTORY } from './expoCli';
import { buildSampleRivers } from './sampleMap/sampleRivers';
import { buildSampleRoads } from './sampleMap/sampleRoads';
import { SAMPLE_PLACES_PATH } from './seed/regulations/sampleAreas';

const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/basemap');
const SOURCE_DIRECTORIES = ['scripts/basemap', 'dev/sampleMap'];
const SOURCE_FILE_NAME = /(?<!\.test)\.ts$/;
// The sample has no detail that a higher zoom would show.
const SAMPLE_OPTIONS = { maxZoom: 8, credits: ['Sample map, roads approximate', 'Natural Earth'] };
const PROGRESS_INTERVAL_METATILES = 40;

async function hashRenderer(): Promise<string> {
  const settings = [SAMPLE_OPTIONS, MIN_ZOOM, OVERVIEW_MAX_ZOOM, PAN_LIMITS, MAIN_TOWNS];
  const hash = createHash('sha256').update(JSON.stringify(settings));
  hash.update(await readFile(SAMPLE_PLACES_PATH));
  for (const directory of SOURCE_DIRECTORIES.map((name) => path.join(PROJECT_DIRECTORY, name))) {
    const fileNames = await readdir(directory, { recursive: true });
    for (const fileName of fileNames.filter((name) => SOURCE_FILE_NAME.test(name)).sort()) {
      hash.update(await readFile(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

/** Writes the sample's roads, rivers and places as the files that `--data` takes. */
export async function writeSampleLayers(directory: string): Promise<void> {
  const layers = { roads: buildSampleRoads(), rivers: buildSampleRivers() };
  for (const [name, features] of Object.entries(layers)) {
    const content = JSON.stringify({ type: 'FeatureCollection', features });
    await writeFile(path.join(directory, `${name}.geojson`), content);
  }
  await copyFile(SAMPLE_PLACES_PATH, path.join(directory, 'places.csv'));
}

/** Resolves to the directory of the sample base map, which is rendered if it is not cached. */
export async function ensureBasemap(printLine: (line: string) => void): Promise<string> {
  const tileDirectory = path.join(CACHE_DIRECTORY, await hashRenderer());
  if (existsSync(tileDirectory)) return tileDirectory;

  printLine('Rendering the base map. Later runs reuse it.');
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(`${tileDirectory}.partial-`);
  const outputDirectory = path.join(temporaryDirectory, 'tiles');
  let metatileCount = 0;
  try {
    await writeSampleLayers(temporaryDirectory);
    await renderBasemap({
      ...SAMPLE_OPTIONS,
      dataDirectory: temporaryDirectory,
      outputDirectory,
      printLine,
      reportProgress: (message) => {
        metatileCount += 1;
        if (metatileCount % PROGRESS_INTERVAL_METATILES === 0) printLine(message);
      },
    });
    await rename(outputDirectory, tileDirectory).catch((error: unknown) => {
      // Another process may have finished the same render first.
      if (!existsSync(tileDirectory)) throw error;
    });
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
  return tileDirectory;
}
