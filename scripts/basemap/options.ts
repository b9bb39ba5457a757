import { mkdir, readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { MIN_ZOOM } from '@ptarmigan/domain/map/camera';
import { OperatorError } from '@ptarmigan/server/operatorError';

const DEFAULT_MAX_ZOOM = 10;
const MAX_ZOOM = 12;
const USAGE = `Usage: npm run basemap -- --out DIR [--data DIR] [--max-zoom ${MIN_ZOOM}..${MAX_ZOOM}] [--credit TEXT]...`;
const FLAGS = {
  out: { type: 'string' },
  data: { type: 'string' },
  'max-zoom': { type: 'string' },
  credit: { type: 'string', multiple: true },
} as const;

type FlagValues = ReturnType<typeof parseArgs<{ options: typeof FLAGS }>>['values'];

export interface BasemapOptions {
  outputDirectory: string;
  dataDirectory: string | undefined;
  maxZoom: number;
  /** The sources of the files in `dataDirectory`, as the map credits them. */
  credits: string[];
}

function parseFlags(commandLine: string[]): FlagValues {
  try {
    return parseArgs({ args: commandLine, options: FLAGS }).values;
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}

export function parseOptions(commandLine: string[]): BasemapOptions {
  const { out, data, 'max-zoom': maxZoomText, credit = [] } = parseFlags(commandLine);
  if (!out) throw new OperatorError(`Option --out is required.\n${USAGE}`);
  const maxZoom = Number(maxZoomText ?? DEFAULT_MAX_ZOOM);
  if (!Number.isInteger(maxZoom) || maxZoom < MIN_ZOOM || maxZoom > MAX_ZOOM) {
    throw new OperatorError(
      `Option --max-zoom must be an integer from ${MIN_ZOOM} to ${MAX_ZOOM}, not "${maxZoomText}".`,
    );
  }
  return { outputDirectory: out, dataDirectory: data, maxZoom, credits: credit };
}

/** Refuses a directory that has entries: they could be another tile set, which would be overwritten. */
export async function createOutputDirectory(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true }).catch((error: Error) => {
    throw new OperatorError(`Cannot create the --out directory: ${error.message}`);
  });
  if ((await readdir(outputDirectory)).length > 0) {
    throw new OperatorError(`The --out directory ${outputDirectory} is not empty.`);
  }
}
