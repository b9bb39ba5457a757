import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { MIN_ZOOM, PAN_LIMITS } from '@ptarmigan/domain/map/camera';

import { renderBasemap } from '../scripts/basemap/renderBasemap';
import { PROJECT_DIRECTORY } from './expoCli';

const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/basemap');
const RENDERER_DIRECTORY = 'scripts/basemap';
const OTHER_RENDERER_INPUTS = ['domain/map/mainTowns.ts', 'domain/map/tileGrid.ts'];
// One below the renderer's default, which has over three times the tiles.
const DEV_MAX_ZOOM = 8;
const PROGRESS_INTERVAL_TILES = 500;

async function hashRenderer(): Promise<string> {
  const fileNames = await readdir(path.join(PROJECT_DIRECTORY, RENDERER_DIRECTORY));
  const sourcePaths = fileNames
    .filter((fileName) => !fileName.endsWith('.test.ts'))
    .map((fileName) => path.join(RENDERER_DIRECTORY, fileName));
  const hash = createHash('sha256').update(JSON.stringify([DEV_MAX_ZOOM, MIN_ZOOM, PAN_LIMITS]));
  for (const inputPath of [...sourcePaths.sort(), ...OTHER_RENDERER_INPUTS]) {
    hash.update(await readFile(path.join(PROJECT_DIRECTORY, inputPath)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Resolves to the directory of the default base map, which is rendered if it is not cached. */
export async function ensureBasemap(printLine: (line: string) => void): Promise<string> {
  const tileDirectory = path.join(CACHE_DIRECTORY, await hashRenderer());
  if (existsSync(tileDirectory)) return tileDirectory;

  printLine('Rendering the base map. Later runs reuse it.');
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(`${tileDirectory}.partial-`);
  try {
    await renderBasemap({
      outputDirectory: temporaryDirectory,
      maxZoom: DEV_MAX_ZOOM,
      onProgress: (renderedCount, tileCount) => {
        if (renderedCount % PROGRESS_INTERVAL_TILES !== 0) return;
        printLine(`Rendered ${renderedCount} of ${tileCount} tiles.`);
      },
    });
    await rename(temporaryDirectory, tileDirectory).catch((error: unknown) => {
      // Another process may have finished the same render first.
      if (!existsSync(tileDirectory)) throw error;
    });
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
  return tileDirectory;
}
