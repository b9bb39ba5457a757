import { submittedHarvestSchema } from '@ptarmigan/domain/harvests/harvest';
import { integerSchema } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import type { FileStore } from '@/device/fileStore';

import type { ApiClient } from '../api/apiClient';
import { parseRecord, serializeRecord, type RecordFormat } from '../storage/recordStore';
import { fetchHarvestPage } from './harvestApi';

const historySchema = v.object({
  /** In order of acceptance. */
  harvests: v.array(submittedHarvestSchema),
  cursor: integerSchema,
  /** False until the server's last page has been stored. */
  isComplete: v.boolean(),
});
export type HarvestHistory = v.InferOutput<typeof historySchema>;

const HISTORY_FORMAT: RecordFormat<HarvestHistory> = { version: 1, schema: historySchema };

interface HistoryCacheOptions {
  files: FileStore;
  api: ApiClient;
  accountId: string;
  onChange: (history: HarvestHistory) => void;
}

interface HistoryCache {
  /** Reads the file the first time. An unreadable file gives an incomplete history. */
  loadHistory: () => Promise<HarvestHistory>;
  /** Fetches and stores what the server has accepted since. Must not run twice at once. */
  updateHistory: () => Promise<void>;
  deleteHistory: () => Promise<void>;
}

/**
 * Keeps the submitted harvests in one file, outside AsyncStorage's 6 MB limit on Android. The file
 * is named by its cursor, so checking for new harvests does not have to read it.
 */
export function createHistoryCache(options: HistoryCacheOptions): HistoryCache {
  const { files, api, accountId, onChange } = options;
  const directory = `harvests/${accountId}/history`;
  const getPath = (cursor: number): string => `${directory}/${cursor}.json`;
  let loadedHistory: Promise<HarvestHistory> | undefined;

  /** Newest first. There are several only after an interrupted write. */
  async function listCursors(): Promise<number[]> {
    const fileNames = await files.listDirectory(directory).catch(() => []);
    return fileNames
      .map((name) => Number.parseInt(name, 10))
      .filter(Number.isInteger)
      .sort((left, right) => right - left);
  }

  async function readHistory(): Promise<HarvestHistory> {
    for (const [index, cursor] of (await listCursors()).entries()) {
      const text = await files.readText(getPath(cursor)).catch(() => null);
      const record = parseRecord(getPath(cursor), HISTORY_FORMAT, text);
      if (record.status === 'found') {
        return { ...record.value, isComplete: record.value.isComplete && index === 0 };
      }
    }
    return { harvests: [], cursor: 0, isComplete: false };
  }

  async function writeHistory(history: HarvestHistory): Promise<void> {
    await files.writeFile(getPath(history.cursor), serializeRecord(HISTORY_FORMAT, history));
    for (const cursor of await listCursors()) {
      if (cursor !== history.cursor) await files.deletePath(getPath(cursor));
    }
  }

  function loadHistory(): Promise<HarvestHistory> {
    loadedHistory ??= readHistory().then((history) => {
      onChange(history);
      return history;
    });
    return loadedHistory;
  }

  async function isFileCurrent(): Promise<boolean> {
    const [cursor] = await listCursors();
    if (cursor === undefined) return false;
    return (await fetchHarvestPage(api, accountId, cursor)).harvests.length === 0;
  }

  async function updateHistory(): Promise<void> {
    if (!loadedHistory && (await isFileCurrent())) return;
    let history = await loadHistory();
    do {
      const page = await fetchHarvestPage(api, accountId, history.cursor);
      if (page.harvests.length === 0 && history.isComplete) return;
      history = {
        harvests: [...history.harvests, ...page.harvests],
        cursor: page.cursor,
        isComplete: !page.hasMore,
      };
      await writeHistory(history);
      loadedHistory = Promise.resolve(history);
      onChange(history);
    } while (!history.isComplete);
  }

  return { loadHistory, updateHistory, deleteHistory: () => files.deletePath(directory) };
}
