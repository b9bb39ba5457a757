import type { HasParts } from '@ptarmigan/domain/downloads/publication';
import type { PackageDocument, Part } from '@ptarmigan/domain/packages/parts';
import { filterUncoveredBundles, type TileBundle } from '@ptarmigan/domain/packages/tileBundle';

import type { Services } from '../services';
import { yieldIfDue } from './timeSlicing';
import { fetchPart } from './transfers';

const PART_DIRECTORY = 'packages/parts';
/** Holds `z/x/y.png` for the overview and every download. */
export const TILE_DIRECTORY = 'packages/tiles';
const MARKER_DIRECTORY = `${TILE_DIRECTORY}/markers`;
/** Emptied at launch. */
export const TEMPORARY_DIRECTORY = 'packages/temporary';

/** A bundle is stored unpacked, so its file is an empty marker that is written after its tiles. */
export type HeldPart = Part | TileBundle;

/** The parts on the phone, indexed by the names of their files. */
export interface PartStore {
  /** Reads no file, and keeps the parts that are written while it runs. */
  refreshIndex: () => Promise<void>;
  listParts: () => HeldPart[];
  listBundles: () => TileBundle[];
  hasParts: HasParts;
  filterMissing: <Item extends Part>(parts: Item[]) => Item[];
  /** Those of `bundles` whose blocks hold no tiles of any version. */
  filterUncovered: (bundles: TileBundle[]) => TileBundle[];
  writePart: (part: HeldPart, contents: Uint8Array | string) => Promise<void>;
  /** Makes no request if the part is held. */
  downloadPart: (part: Part, options?: { path?: string; signal?: AbortSignal }) => Promise<void>;
  /** Deletes the part if it differs from its hash. Rejects if it cannot be read. */
  verifyPart: (part: Part) => Promise<boolean>;
  /** Verifies the parts and parses their text. Null if one is missing or damaged. */
  readDocument: <Value>(document: PackageDocument) => Promise<Value | null>;
  /** Deletes those of `parts` that are held and are not among `keptParts`. */
  deleteParts: (parts: HeldPart[], keptParts?: Part[]) => Promise<void>;
}

function getPath(part: HeldPart): string {
  const name = `${part.sha256}-${part.sizeBytes}`;
  if (!('block' in part)) return `${PART_DIRECTORY}/${name}`;
  const { z, x, y, width, height } = part.block;
  return `${MARKER_DIRECTORY}/${[name, part.tilesSha256, z, x, y, width, height].join('-')}`;
}

function parseName(name: string): HeldPart | null {
  const [sha256 = '', size, tilesSha256, ...blockFields] = name.split('-');
  const [z = 0, x = 0, y = 0, width = 0, height = 0] = blockFields.map(Number);
  const part = { sha256, sizeBytes: Number(size) };
  if (Number.isNaN(part.sizeBytes)) return null;
  return tilesSha256 ? { ...part, tilesSha256, block: { z, x, y, width, height } } : part;
}

export function createPartStore(services: Services, onDamageFound: () => void): PartStore {
  const { files, computeSha256, generateUuid } = services;
  const index = new Map<string, HeldPart>();

  const store: PartStore = {
    refreshIndex: async () => {
      const unlistedHashes = new Set(index.keys());
      for (const directory of [PART_DIRECTORY, MARKER_DIRECTORY]) {
        for (const part of (await files.listDirectory(directory)).map(parseName)) {
          if (part && !unlistedHashes.delete(part.sha256)) index.set(part.sha256, part);
        }
      }
      for (const sha256 of unlistedHashes) index.delete(sha256);
    },
    listParts: () => [...index.values()],
    listBundles: () => store.listParts().filter((part) => 'block' in part),
    hasParts: (parts) => parts.every(({ sha256 }) => index.has(sha256)),
    filterMissing: (parts) => parts.filter(({ sha256 }) => !index.has(sha256)),
    filterUncovered: (bundles) =>
      filterUncoveredBundles(store.filterMissing(bundles), store.listBundles()),
    writePart: async (part, contents) => {
      // A write is not atomic, and a file under a part's name counts as held.
      const temporaryPath = `${TEMPORARY_DIRECTORY}/${generateUuid()}`;
      await files.writeFile(temporaryPath, contents);
      await files.moveFile(temporaryPath, getPath(part));
      index.set(part.sha256, part);
    },
    downloadPart: async (part, options = {}) => {
      if (index.has(part.sha256)) return;
      await store.writePart(part, await fetchPart(services, part, options));
    },
    verifyPart: async (part) => {
      if (!index.has(part.sha256)) return false;
      const hasSize = (await files.getFileSize(getPath(part))) === part.sizeBytes;
      const sha256 = hasSize && (await computeSha256(await files.readBytes(getPath(part))));
      if (sha256 === part.sha256) return true;
      await store.deleteParts([part]);
      onDamageFound();
      return false;
    },
    readDocument: async <Value>(document: PackageDocument) => {
      const texts: string[] = [];
      for (const part of document) {
        if (!(await store.verifyPart(part))) return null;
        // A second, native read avoids decoding UTF-8 in JavaScript.
        texts.push(await files.readText(getPath(part)));
      }
      return JSON.parse(texts.join('')) as Value;
    },
    deleteParts: async (parts, keptParts = []) => {
      const keptHashes = new Set(keptParts.map(({ sha256 }) => sha256));
      for (const part of parts) {
        if (keptHashes.has(part.sha256) || !index.has(part.sha256)) continue;
        await files.deletePath(getPath(part));
        index.delete(part.sha256);
        await yieldIfDue();
      }
    },
  };
  return store;
}
