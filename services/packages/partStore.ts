import type { HasParts } from '@ptarmigan/domain/downloads/publication';
import type { PackageDocument, Part } from '@ptarmigan/domain/packages/parts';

import type { Services } from '../services';
import { refreshIndex } from './directoryIndex';
import { fetchPart } from './transfers';

const PART_DIRECTORY = 'packages/parts';
/** Emptied at launch. */
export const TEMPORARY_DIRECTORY = 'packages/temporary';

/** Package files and the parts of documents, each stored under its hash and size. */
export interface PartStore {
  refreshIndex: () => Promise<void>;
  listParts: () => Part[];
  hasParts: HasParts;
  filterMissing: (parts: Part[]) => Part[];
  writePart: (part: Part, bytes: Uint8Array) => Promise<void>;
  /** Makes no request if the part is held. */
  downloadPart: (part: Part, options?: { path?: string; signal?: AbortSignal }) => Promise<void>;
  /** Deletes the part if it differs from its hash. Rejects if it cannot be read. */
  verifyPart: (part: Part) => Promise<boolean>;
  /** Verifies the parts and parses their text. Null if one is missing or damaged. */
  readDocument: <Value>(document: PackageDocument) => Promise<Value | null>;
  /** Deletes those of `parts` that are held and are not among `keptParts`. */
  deleteParts: (parts: Part[], keptParts: Part[]) => Promise<void>;
}

function getPath({ sha256, sizeBytes }: Part): string {
  return `${PART_DIRECTORY}/${sha256}-${sizeBytes}`;
}

function parseName(name: string): Part | null {
  const [, sha256, sizeBytes] = /^([0-9a-f]{64})-(\d+)$/.exec(name) ?? [];
  return sha256 ? { sha256, sizeBytes: Number(sizeBytes) } : null;
}

export function createPartStore(services: Services, onDamageFound: () => void): PartStore {
  const { files, computeSha256, generateUuid } = services;
  const index = new Map<string, Part>();

  async function writePart({ sha256, sizeBytes }: Part, bytes: Uint8Array): Promise<void> {
    // A write is not atomic, and a file under a part's name counts as held.
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${generateUuid()}`;
    await files.writeFile(temporaryPath, bytes);
    await files.moveFile(temporaryPath, getPath({ sha256, sizeBytes }));
    index.set(sha256, { sha256, sizeBytes });
  }

  async function deletePart(part: Part): Promise<void> {
    if (index.delete(part.sha256)) await files.deletePath(getPath(part));
  }

  async function verifyPart(part: Part): Promise<boolean> {
    if (!index.has(part.sha256)) return false;
    const path = getPath(part);
    const hasSize = (await files.getFileSize(path)) === part.sizeBytes;
    if (hasSize && (await computeSha256(await files.readBytes(path))) === part.sha256) return true;
    await deletePart(part);
    onDamageFound();
    return false;
  }

  return {
    refreshIndex: () => refreshIndex(files, PART_DIRECTORY, index, parseName),
    listParts: () => [...index.values()],
    hasParts: (parts) => parts.every(({ sha256 }) => index.has(sha256)),
    filterMissing: (parts) => parts.filter(({ sha256 }) => !index.has(sha256)),
    writePart,
    downloadPart: async (part, options = {}) => {
      if (!index.has(part.sha256)) await writePart(part, await fetchPart(services, part, options));
    },
    verifyPart,
    readDocument: async <Value>(document: PackageDocument) => {
      const texts: string[] = [];
      for (const part of document) {
        if (!(await verifyPart(part))) return null;
        // A second, native read avoids decoding UTF-8 in JavaScript.
        texts.push(await files.readText(getPath(part)));
      }
      return JSON.parse(texts.join('')) as Value;
    },
    deleteParts: async (parts, keptParts) => {
      const keptHashes = new Set(keptParts.map(({ sha256 }) => sha256));
      for (const part of parts) if (!keptHashes.has(part.sha256)) await deletePart(part);
    },
  };
}
