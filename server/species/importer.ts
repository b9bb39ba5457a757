import path from 'node:path';

import {
  listDistinctImages,
  speciesIdSchema,
  type SpeciesImage,
} from '@ptarmigan/domain/species/guide';
import { isSpeciesCode } from '@ptarmigan/domain/species/speciesTable';
import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import { notInArray } from 'drizzle-orm';
import * as v from 'valibot';

import { upsertRows } from '../database/bulk';
import type { Transaction } from '../database/connection';
import type { Importer } from '../imports/importer';
import { parseJsonObject, readJsonItems, type JsonItem } from '../imports/readJson';
import { countChange, createSummary } from '../imports/summary';
import { OperatorError } from '../operatorError';
import { optionalTextSchema, textSchema } from '../regulations/fieldSchemas';
import { computeSha256 } from '../regulations/sha256';
import { readImage } from './readImage';
import { species, speciesImages, type SpeciesRow } from './tables';

/** Every phone downloads all of the images without being asked. */
const MAX_TOTAL_IMAGE_BYTES = 25e6;
const DEFAULT_GROUP = 'Other species';

const idSchema = v.pipe(textSchema, v.toLowerCase(), speciesIdSchema);

const tsnSchema = v.pipe(
  optionalTextSchema,
  v.check((text) => text === null || /^\d{1,9}$/.test(text), 'Use at most 9 digits, or null.'),
  v.transform((text) => (text === null ? null : Number(text))),
);

const marksSchema = v.pipe(
  v.unknown(),
  v.transform((marks) => (typeof marks === 'string' ? marks.trim().split(/\s*\n\s*/) : marks)),
  v.array(textSchema),
  v.minLength(1, 'List at least one mark.'),
);

// `parseJsonObject` parses the elements of `images` and `lookAlikes`, to ignore the case of names.
const itemSchema = v.object({
  id: idSchema,
  listed: v.nullish(v.boolean()),
  commonName: textSchema,
  otherNames: v.nullish(v.array(textSchema)),
  scientificName: textSchema,
  tsn: tsnSchema,
  group: optionalTextSchema,
  description: textSchema,
  idMarks: marksSchema,
  lookAlikes: v.nullish(v.array(v.unknown())),
  images: v.pipe(v.array(v.unknown()), v.minLength(1, 'List at least one image.')),
});
type SpeciesItem = JsonItem<v.InferOutput<typeof itemSchema>>;

const lookAlikeSchema = v.object({ id: idSchema, difference: textSchema });

const imageEntrySchema = v.object({
  file: textSchema,
  caption: optionalTextSchema,
  credit: optionalTextSchema,
});

async function saveImages(transaction: Transaction, item: SpeciesItem): Promise<SpeciesImage[]> {
  const images: SpeciesImage[] = [];
  for (const [index, entry] of item.value.images.entries()) {
    const location = `${item.location}, image ${index + 1}`;
    const { file, caption, credit } = parseJsonObject(entry, imageEntrySchema, location);
    const { content, ...image } = await readImage(path.dirname(item.filePath), file).catch(
      (error: Error) => {
        throw new OperatorError(`${location}: ${error.message}`);
      },
    );
    await transaction
      .insert(speciesImages)
      .values({ sha256: image.sha256, format: image.format, content })
      .onConflictDoNothing();
    images.push({ ...image, caption, credit });
  }
  return images;
}

function parseLookAlikes(item: SpeciesItem, knownIds: string[]): SpeciesRow['lookAlikes'] {
  return (item.value.lookAlikes ?? []).map((entry, index) => {
    const location = `${item.location}, look-alike ${index + 1}`;
    const lookAlike = parseJsonObject(entry, lookAlikeSchema, location);
    if (lookAlike.id === item.value.id || !knownIds.includes(lookAlike.id)) {
      throw new OperatorError(
        `${location}: "${lookAlike.id}" is not another species in the guide.`,
      );
    }
    return lookAlike;
  });
}

function createRow(item: SpeciesItem, images: SpeciesImage[], sortedIds: string[]): SpeciesRow {
  const { listed, ...fields } = item.value;
  const content = {
    ...fields,
    isListed: listed ?? true,
    otherNames: fields.otherNames ?? [],
    group: fields.group ?? DEFAULT_GROUP,
    idMarks: fields.idMarks.join('\n'),
    lookAlikes: parseLookAlikes(item, sortedIds),
    images,
  };
  const contentSha256 = computeSha256(JSON.stringify(content));
  return { ...content, contentSha256, sortIndex: sortedIds.indexOf(fields.id) };
}

function assertUniqueIds(items: SpeciesItem[]): void {
  const locationsById = new Map<string, string>();
  for (const { value, location } of items) {
    const firstLocation = locationsById.get(value.id);
    if (firstLocation) {
      throw new OperatorError(`${location}, property id: "${value.id}" repeats ${firstLocation}.`);
    }
    locationsById.set(value.id, location);
  }
}

function assertTotalSize(rows: SpeciesRow[]): void {
  const images = listDistinctImages(rows.filter(({ isListed }) => isListed));
  const totalBytes = images.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  if (totalBytes > MAX_TOTAL_IMAGE_BYTES) {
    throw new OperatorError(
      `The guide's images would total ${formatBytes(totalBytes)}; the limit is ${formatBytes(MAX_TOTAL_IMAGE_BYTES)}.`,
    );
  }
}

async function deleteUnusedImages(transaction: Transaction, rows: SpeciesRow[]): Promise<void> {
  const usedHashes = listDistinctImages(rows).map(({ sha256 }) => sha256);
  await transaction.delete(speciesImages).where(notInArray(speciesImages.sha256, usedHashes));
}

export const speciesImporter: Importer = {
  kind: 'species',
  description: 'the species guide (JSON, with its images beside it); adds or updates',
  importFiles: async ({ transaction, filePaths }) => {
    const items = await readJsonItems(filePaths, itemSchema);
    if (items.length === 0) throw new OperatorError(`${filePaths.join(', ')}: the array is empty.`);
    assertUniqueIds(items);

    const storedRows = await transaction.select().from(species).orderBy(species.sortIndex);
    const storedById = new Map(storedRows.map((stored) => [stored.id, stored]));
    const sortedIds = [...new Set([...storedById.keys(), ...items.map(({ value }) => value.id)])];

    const summary = createSummary();
    const changedRows: SpeciesRow[] = [];
    for (const item of items) {
      const row = createRow(item, await saveImages(transaction, item), sortedIds);
      if (countChange(summary, storedById.get(row.id), row)) changedRows.push(row);
      if (!storedById.has(row.id) && !isSpeciesCode(row.id)) {
        summary.notes.push(`"${row.id}" is not a species code, so only the guide lists it.`);
      }
    }
    await upsertRows(transaction, species, species.id, changedRows);

    const rows = await transaction.select().from(species);
    assertTotalSize(rows);
    await deleteUnusedImages(transaction, rows);
    return summary;
  },
};
