import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { MIN_ZOOM } from '@ptarmigan/domain/map/camera';
import { getLabelledPlaces } from '@ptarmigan/domain/map/labelledPlaces';
import type { TextBox } from '@ptarmigan/domain/map/textBoxes';
import { OperatorError } from '@ptarmigan/server/operatorError';
import { Piscina } from 'piscina';

import { groupIntoMetatiles, type Metatile } from './metatiles';
import type { BasemapOptions } from './options';
import { listPlaceBoxes } from './placeBoxes';
import type { MetatileTask } from './renderMetatile';
import { indexFeatures } from './sources/layers';
import { readDataDirectory } from './sources/readDataDirectory';
import { readWater } from './sources/readWater';
import { trimRiverLines } from './sources/trimRiverLines';
import { writeTextBoxFile } from './textBoxFile';
import { listTiles } from './tileCoverage';

const WATER_CREDIT = '© OpenStreetMap contributors';
// These two limits keep the whole process under 2 GB on any machine.
const MAX_THREAD_COUNT = 4;
const THREAD_HEAP_LIMITS = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 24 };

interface RenderOptions extends BasemapOptions {
  printLine: (line: string) => void;
  reportProgress: (message: string) => void;
}

/** Reads every source, and returns a function that builds the task for a metatile. */
async function loadSources(options: RenderOptions): Promise<(metatile: Metatile) => MetatileTask> {
  const { outputDirectory, dataDirectory, maxZoom, printLine } = options;
  const { elevationFiles, features, places } =
    dataDirectory === undefined
      ? { elevationFiles: [], features: [], places: [] }
      : await readDataDirectory(dataDirectory, maxZoom, printLine);
  const water = await readWater(maxZoom);
  const getFeatures = indexFeatures(trimRiverLines([...water, ...features]), maxZoom);
  return (metatile) => ({
    metatile,
    features: getFeatures(metatile),
    placeBoxes: listPlaceBoxes(getLabelledPlaces(places), metatile),
    elevationFiles,
    outputDirectory,
  });
}

/** Writes z/x/y tiles, text-boxes.json and metadata.json, and resolves to the number of tiles. */
export async function renderBasemap(options: RenderOptions): Promise<number> {
  const { outputDirectory, maxZoom, credits, reportProgress } = options;
  const createTask = await loadSources(options);
  const metadataPath = path.join(outputDirectory, 'metadata.json');
  await mkdir(outputDirectory, { recursive: true });
  // If the process is interrupted, this makes `publish --tiles` refuse the directory.
  await writeFile(metadataPath, JSON.stringify({ incomplete: true }));

  const zooms = Array.from({ length: maxZoom - MIN_ZOOM + 1 }, (_, index) => MIN_ZOOM + index);
  const tiles = zooms.flatMap(listTiles);
  const metatileQueue = groupIntoMetatiles(tiles).values();
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT);
  const pool = new Piscina<MetatileTask, TextBox[]>({
    filename: new URL('worker.js', import.meta.url).href,
    execArgv: [],
    // geotiff imports web-worker, which throws in a thread that has no workerData.
    workerData: {},
    minThreads: threadCount,
    maxThreads: threadCount,
    resourceLimits: THREAD_HEAP_LIMITS,
  });
  const textBoxes: TextBox[] = [];
  let renderedCount = 0;

  async function renderQueuedMetatiles(): Promise<void> {
    for (const metatile of metatileQueue) {
      const metatileBoxes = await pool.run(createTask(metatile)).catch((error: Error) => {
        // An error loses its class when it leaves a thread.
        throw new OperatorError(`Rendering stopped at zoom ${metatile.zoom}. ${error.message}`);
      });
      textBoxes.push(...metatileBoxes);
      renderedCount += metatile.tiles.length;
      reportProgress(`Rendered ${renderedCount} of ${tiles.length} tiles (zoom ${metatile.zoom}).`);
    }
  }

  try {
    await Promise.all(Array.from({ length: threadCount }, renderQueuedMetatiles));
  } finally {
    await pool.destroy();
  }
  await writeTextBoxFile(outputDirectory, textBoxes);
  const metadata = JSON.stringify({ attribution: [...credits, WATER_CREDIT].join(' · ') });
  await writeFile(metadataPath, metadata);
  return tiles.length;
}
