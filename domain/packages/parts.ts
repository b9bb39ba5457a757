import * as v from 'valibot';

import { integerSchema } from '../schemas';

/** Small enough to arrive between two cuts of a slow connection. */
export const MAX_PART_BYTES = 256_000;

export const sha256Schema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));

/** Immutable bytes, served at `GET /packages/bundles/:sha256`. Both fields are before gzip. */
export const partSchema = v.object({ sha256: sha256Schema, sizeBytes: integerSchema });
export type Part = v.InferOutput<typeof partSchema>;

/** JSON text, cut into parts. Each part is valid UTF-8, so a phone can decode it natively. */
export const documentSchema = v.array(partSchema);
export type PackageDocument = Part[];

export type SavePart = (content: Uint8Array<ArrayBuffer>) => Promise<Part>;

function isUtf8ContinuationByte(byte = 0): boolean {
  return byte >> 6 === 0b10;
}

/** Equal values give equal parts, on the server and on a phone. */
export async function saveDocument(value: unknown, savePart: SavePart): Promise<PackageDocument> {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  const parts: Part[] = [];
  let start = 0;
  while (start < bytes.length) {
    let end = start + MAX_PART_BYTES;
    while (isUtf8ContinuationByte(bytes[end])) end -= 1;
    parts.push(await savePart(bytes.slice(start, end)));
    start = end;
  }
  return parts;
}

export function sumPartBytes(parts: readonly Part[]): number {
  return parts.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}
