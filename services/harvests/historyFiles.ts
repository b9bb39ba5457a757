import { submittedHarvestSchema, type SubmittedHarvest } from '@ptarmigan/domain/harvests/harvest';
import { parseItems, type ParsedItems } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import type { FileStore } from '@/device/fileStore';

import { parseRecord, serializeRecord, StorageError } from '../storage/recordStore';
import type { RawHarvestPage } from './harvestApi';

/** A segment's file name holds these, so that checking for changes reads no file. */
interface SegmentName {
  /** The cursor of the segment before it, or 0. */
  after: number;
  cursor: number;
  /** Of the whole history up to `cursor`. */
  checksum: string;
}

/** Consecutive harvests of one customer, which are stored as one file. */
export interface Segment extends SegmentName, ParsedItems<SubmittedHarvest> {
  /** Whether the server had no later harvest. */
  isComplete: boolean;
}

const SEGMENT_FORMAT = {
  version: 1,
  schema: v.object({ harvests: v.array(v.unknown()), isComplete: v.boolean() }),
};
const SEGMENT_NAME_PATTERN = /^(\d+)-(\d+)-(\w+)\.json$/;
// Reports usually arrive one at a time, and a file for each would be slow to read.
const MAX_MERGED_HARVEST_COUNT = 50;

function formatFileName({ after, cursor, checksum }: SegmentName): string {
  return `${after}-${cursor}-${checksum}.json`;
}

/** Latest first. Two have the same `after` only if a write was interrupted. */
export async function listSegmentNames(
  files: FileStore,
  directory: string,
): Promise<SegmentName[]> {
  const fileNames = await files.listDirectory(directory).catch(() => []);
  return fileNames
    .flatMap((fileName) => {
      const [, after, cursor, checksum] = SEGMENT_NAME_PATTERN.exec(fileName) ?? [];
      return checksum ? { after: Number(after), cursor: Number(cursor), checksum } : [];
    })
    .sort((left, right) => right.cursor - left.cursor);
}

/** Null if the file is missing or corrupt. */
export async function readHistoryFile(
  files: FileStore,
  path: string,
): Promise<Omit<Segment, keyof SegmentName> | null> {
  const record = parseRecord(path, SEGMENT_FORMAT, await files.readText(path).catch(() => null));
  if (record.status !== 'found') return null;
  const { harvests, isComplete } = record.value;
  return { ...parseItems(submittedHarvestSchema, harvests), isComplete };
}

/** Reads the segments in order, as far as the first one that is missing or corrupt. */
export async function readSegments(files: FileStore, directory: string): Promise<Segment[]> {
  const names = await listSegmentNames(files, directory);
  const latestCursor = names[0]?.cursor;
  const segments: Segment[] = [];
  for (const name of names.sort(
    (left, right) => left.after - right.after || right.cursor - left.cursor,
  )) {
    if (name.after !== (segments.at(-1)?.cursor ?? 0)) continue;
    const content = await readHistoryFile(files, `${directory}/${formatFileName(name)}`);
    if (!content) continue;
    const isComplete = content.isComplete && name.cursor === latestCursor;
    segments.push({ ...name, ...content, isComplete });
  }
  return segments;
}

/** Writes those of `segments` that are not among `storedSegments`, then deletes every other file. */
export async function writeSegments(
  files: FileStore,
  directory: string,
  segments: Segment[],
  storedSegments: Segment[],
): Promise<void> {
  try {
    for (const segment of segments.filter((item) => !storedSegments.includes(item))) {
      const harvests = [...segment.items, ...segment.unknownItems];
      const text = serializeRecord(SEGMENT_FORMAT, { harvests, isComplete: segment.isComplete });
      await files.writeFile(`${directory}/${formatFileName(segment)}`, text);
    }
    const currentNames = segments.map(formatFileName);
    for (const fileName of await files.listDirectory(directory)) {
      if (!currentNames.includes(fileName)) await files.deletePath(`${directory}/${fileName}`);
    }
  } catch (cause) {
    throw new StorageError('write', cause);
  }
}

export function appendPage(segments: Segment[], page: RawHarvestPage): Segment[] {
  const { items, unknownItems } = parseItems(submittedHarvestSchema, page.harvests);
  const end = { cursor: page.cursor, checksum: page.checksum, isComplete: !page.hasMore };
  const last = segments.at(-1);
  if (!last || (page.harvests.length > 0 && last.items.length >= MAX_MERGED_HARVEST_COUNT)) {
    return [...segments, { after: last?.cursor ?? 0, items, unknownItems, ...end }];
  }
  const merged: Segment = {
    after: last.after,
    items: [...last.items, ...items],
    unknownItems: [...last.unknownItems, ...unknownItems],
    ...end,
  };
  return [...segments.slice(0, -1), merged];
}
