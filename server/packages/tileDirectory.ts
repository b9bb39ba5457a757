import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { PAN_LIMITS } from '@ptarmigan/domain/map/camera';
import { textBoxSchema, type TextBox } from '@ptarmigan/domain/map/textBoxes';
import { formatTilePath, unprojectPoint, type TileAddress } from '@ptarmigan/domain/map/tileGrid';
import * as v from 'valibot';

import { assertReadableFile } from '../imports/inputFile';
import { parseJsonObject, readJsonFile } from '../imports/readJson';
import { OperatorError } from '../operatorError';
import { optionalTextSchema } from '../regulations/fieldSchemas';

export interface TileFile {
  address: TileAddress;
  filePath: string;
}

interface TileDirectory {
  /** With y counted from the north, whichever way the directory counts it. */
  tileFiles: [TileFile, ...TileFile[]];
  attribution: string;
  textBoxes: TextBox[] | null;
}

export const MAX_TILE_ZOOM = 22;

/** About 75,000 names. Every phone holds them all. */
const MAX_TEXT_BOX_MEGABYTES = 2;
const TILE_PATH = /^(\d+)\/(\d+)\/(\d+)\.(png|jpe?g)$/i;

const metadataSchema = v.object({
  attribution: optionalTextSchema,
  scheme: optionalTextSchema,
  /** `npm run basemap` sets this until it has written every tile. */
  incomplete: v.nullish(v.boolean()),
});

async function assertNotFile(directory: string): Promise<void> {
  const stats = await stat(directory).catch(() => null);
  if (!stats?.isFile()) return;
  throw new OperatorError(
    path.extname(directory).toLowerCase() === '.mbtiles'
      ? `${directory}: this is an MBTiles file, and --tiles takes a directory. Unpack it with "mb-util FILE.mbtiles tiles" (pip install mbutil), then use --tiles tiles.`
      : `${directory}: this is a file, and --tiles takes a directory of z/x/y tiles. Unpack it first.`,
  );
}

async function listTileFiles(directory: string): Promise<TileFile[]> {
  const relativePaths = await readdir(directory, { recursive: true }).catch((error: Error) => {
    throw new OperatorError(`${directory}: the tile directory cannot be read. ${error.message}`);
  });
  const filesByTilePath = new Map<string, TileFile>();
  for (const relativePath of relativePaths.sort()) {
    const match = TILE_PATH.exec(relativePath.replaceAll(path.sep, '/'));
    if (!match) continue;
    const filePath = path.join(directory, relativePath);
    const address = { z: Number(match[1]), x: Number(match[2]), y: Number(match[3]) };
    if (address.z > MAX_TILE_ZOOM || Math.max(address.x, address.y) >= 2 ** address.z) {
      throw new OperatorError(`${filePath}: the z/x/y grid has no tile at this address.`);
    }
    const duplicate = filesByTilePath.get(formatTilePath(address));
    if (duplicate) throw new OperatorError(`${filePath}: the tile repeats ${duplicate.filePath}.`);
    filesByTilePath.set(formatTilePath(address), { address, filePath });
  }
  return [...filesByTilePath.values()];
}

async function readMetadata(directory: string): Promise<v.InferOutput<typeof metadataSchema>> {
  const filePath = path.join(directory, 'metadata.json');
  const metadata = existsSync(filePath) ? await readJsonFile(filePath) : {};
  return parseJsonObject(metadata, metadataSchema, filePath);
}

async function readTextBoxes(directory: string): Promise<TextBox[] | null> {
  const filePath = path.join(directory, 'text-boxes.json');
  if (!existsSync(filePath)) return null;
  await assertReadableFile(filePath, MAX_TEXT_BOX_MEGABYTES);
  const content = await readJsonFile(filePath);
  const result = v.safeParse(v.array(textBoxSchema), content, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const location = issue.path ? `${filePath}, item ${Number(issue.path[0].key) + 1}` : filePath;
  throw new OperatorError(
    `${location}: expected a list of [zoom, x, y, width, height, degrees] in whole numbers. ${issue.message}.`,
  );
}

function flipRow({ address, filePath }: TileFile): TileFile {
  return { address: { ...address, y: 2 ** address.z - 1 - address.y }, filePath };
}

function overlapsAlaska({ z, x, y }: TileAddress): boolean {
  const { lat: north, lon: west } = unprojectPoint({ x, y }, z);
  const { lat: south, lon: east } = unprojectPoint({ x: x + 1, y: y + 1 }, z);
  const overlapsLongitudes = west < PAN_LIMITS.east || east > PAN_LIMITS.west + 360;
  return overlapsLongitudes && south < PAN_LIMITS.north && north > PAN_LIMITS.south;
}

/** Only the highest zoom counts, because the lowest ones overlap Alaska in a map of anywhere. */
function showsAlaska(tileFiles: TileFile[]): boolean {
  const maxZoom = tileFiles.reduce((zoom, { address }) => Math.max(zoom, address.z), 0);
  return tileFiles.some(({ address }) => address.z === maxZoom && overlapsAlaska(address));
}

/** Lists the tiles of an XYZ or TMS directory, and refuses a map that misses Alaska. */
export async function readTileDirectory(directory: string): Promise<TileDirectory> {
  await assertNotFile(directory);
  const xyzFiles = await listTileFiles(directory);
  if (xyzFiles.length === 0) {
    throw new OperatorError(`${directory}: there are no tiles named z/x/y.png or z/x/y.jpg.`);
  }
  const tmsFiles = xyzFiles.map(flipRow);
  const { attribution, scheme, incomplete } = await readMetadata(directory);
  if (incomplete) {
    throw new OperatorError(
      `${directory}: "npm run basemap" has not finished these tiles. If it has stopped, delete the directory and run it again.`,
    );
  }
  const declaresTms =
    scheme?.toLowerCase() === 'tms' || existsSync(path.join(directory, 'tilemapresource.xml'));
  // Converters copy a declaration unchanged, so it decides only if both readings show Alaska.
  const readings = declaresTms ? [tmsFiles, xyzFiles] : [xyzFiles, tmsFiles];
  const [firstFile, ...otherFiles] = readings.find(showsAlaska) ?? [];
  if (!firstFile) {
    throw new OperatorError(
      `${directory}: no tile of the highest zoom shows Alaska, with y counted from the north or from the south. Tiles must be Web Mercator, and named z/x/y rather than z/y/x.`,
    );
  }
  return {
    tileFiles: [firstFile, ...otherFiles],
    attribution: attribution ?? '',
    textBoxes: await readTextBoxes(directory),
  };
}
