import { mkdir, readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { MIN_ZOOM } from '@ptarmigan/domain/map/camera';
import { OperatorError } from '@ptarmigan/server/operatorError';

// The source data is too coarse for higher zooms.
const MAX_ZOOM = 9;
const USAGE = `Usage: npm run basemap -- --out DIR [--max-zoom ${MIN_ZOOM}..${MAX_ZOOM}]`;

function parseFlags(commandLine: string[]): { out?: string; 'max-zoom'?: string } {
  try {
    const options = { out: { type: 'string' }, 'max-zoom': { type: 'string' } } as const;
    return parseArgs({ args: commandLine, options }).values;
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}

export function parseOptions(commandLine: string[]): { outputDirectory: string; maxZoom: number } {
  const { out: outputDirectory, 'max-zoom': maxZoomText } = parseFlags(commandLine);
  if (!outputDirectory) throw new OperatorError(`Option --out is required.\n${USAGE}`);
  const maxZoom = Number(maxZoomText ?? MAX_ZOOM);
  if (!Number.isInteger(maxZoom) || maxZoom < MIN_ZOOM || maxZoom > MAX_ZOOM) {
    throw new OperatorError(
      `Option --max-zoom must be an integer from ${MIN_ZOOM} to ${MAX_ZOOM}, not "${maxZoomText}".`,
    );
  }
  return { outputDirectory, maxZoom };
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
