import type { SubmittedHarvest } from '@ptarmigan/domain/harvests/harvest';

import type { FileStore } from '@/device/fileStore';

import type { ApiClient } from '../api/apiClient';
import { NetworkError } from '../api/errors';
import { fetchHarvestPage, fetchHistoryChecksums } from './harvestApi';
import {
  appendPage,
  listSegmentNames,
  readHistoryFile,
  readSegments,
  writeSegments,
  type Segment,
} from './historyFiles';

/** The accepted and voided harvests of everyone whom the account carries. */
export interface HarvestHistory {
  /** Each customer's are in order of acceptance. */
  harvests: SubmittedHarvest[];
  /** How many more there are that only a newer app can read. */
  unknownCount: number;
  /** False until the server's last page has been stored. */
  isComplete: boolean;
}

interface HistoryCacheOptions {
  files: FileStore;
  api: ApiClient;
  accountId: string;
  onChange: (history: HarvestHistory) => void;
  /** Must store `harvests`, which the server no longer has, before they leave the history. */
  onHarvestsLost: (harvests: SubmittedHarvest[]) => Promise<void>;
}

interface HistoryCache {
  /** Reads the files the first time. An unreadable file gives an incomplete history. */
  loadHistory: () => Promise<void>;
  /** Fetches what has changed, and returns the carried customers' ids. Must not run twice at once. */
  updateHistory: () => Promise<string[]>;
  deleteHistory: () => Promise<void>;
}

function listHarvests(segments: Segment[]): SubmittedHarvest[] {
  return segments.flatMap(({ items }) => items);
}

function listLostHarvests(stored: Segment[], fetched: Segment[]): SubmittedHarvest[] {
  const fetchedIds = new Set(listHarvests(fetched).map(({ id }) => id));
  return listHarvests(stored).filter(
    ({ id, disposition }) => disposition === 'accepted' && !fetchedIds.has(id),
  );
}

/** Keeps each customer's history in a directory, outside AsyncStorage's 6 MB limit on Android. */
export function createHistoryCache(options: HistoryCacheOptions): HistoryCache {
  const { files, api, accountId, onChange, onHarvestsLost } = options;
  const directory = `harvests/${accountId}/history`;
  const checksumsPath = `harvests/${accountId}/checksums.json`;
  const segmentsByCustomerId = new Map<string, Segment[]>();
  // Release 1 kept one file for the account. It is shown until the first update replaces it.
  let accountFileHarvests: SubmittedHarvest[] = [];
  let loading: Promise<void> | undefined;

  function publishHistory(): void {
    const histories = [...segmentsByCustomerId.values()];
    const harvests = [...accountFileHarvests, ...listHarvests(histories.flat())];
    onChange({
      harvests: [...new Map(harvests.map((harvest) => [harvest.serverId, harvest])).values()],
      unknownCount: histories.flat().flatMap(({ unknownItems }) => unknownItems).length,
      isComplete:
        histories.length > 0 && histories.every((segments) => segments.at(-1)?.isComplete),
    });
  }

  function listEntries(): Promise<string[]> {
    return files.listDirectory(directory).catch(() => []);
  }

  async function readHistory(): Promise<void> {
    for (const name of await listEntries()) {
      const path = `${directory}/${name}`;
      if (name.endsWith('.json')) {
        const file = await readHistoryFile(files, path);
        accountFileHarvests = accountFileHarvests.concat(file?.items ?? []);
      } else {
        segmentsByCustomerId.set(name, await readSegments(files, path));
      }
    }
    publishHistory();
  }

  function loadHistory(): Promise<void> {
    loading ??= readHistory();
    return loading;
  }

  async function saveSegments(customerId: string, segments: Segment[]): Promise<void> {
    const storedSegments = segmentsByCustomerId.get(customerId) ?? [];
    await writeSegments(files, `${directory}/${customerId}`, segments, storedSegments);
    segmentsByCustomerId.set(customerId, segments);
    publishHistory();
  }

  /** Returns null if `start` is not how the server's history begins. */
  async function fetchRemainingPages(
    customerId: string,
    start: Segment[],
    onPage?: (segments: Segment[]) => Promise<void>,
  ): Promise<Segment[] | null> {
    let segments = start;
    do {
      const last = segments.at(-1);
      const page = await fetchHarvestPage(api, customerId, last?.cursor ?? 0);
      if (last && page.previousChecksum !== last.checksum) return null;
      segments = appendPage(segments, page);
      await onPage?.(segments);
    } while (!segments.at(-1)?.isComplete);
    return segments;
  }

  async function updateCustomer(customerId: string, checksum: string): Promise<void> {
    const stored = segmentsByCustomerId.get(customerId) ?? [];
    const last = stored.at(-1);
    if (last?.checksum === checksum && last.isComplete) return;
    const savePage = (segments: Segment[]): Promise<void> => saveSegments(customerId, segments);
    if (await fetchRemainingPages(customerId, stored, savePage)) return;

    // A report was voided, or the database restored. Only the whole history shows what it lacks.
    const fetched = await fetchRemainingPages(customerId, []);
    if (!fetched) throw new NetworkError('invalidResponse');
    await onHarvestsLost(listLostHarvests(segmentsByCustomerId.get(customerId) ?? [], fetched));
    await saveSegments(customerId, fetched);
  }

  async function areFilesCurrent(checksums: Map<string, string>): Promise<boolean> {
    if ((await listEntries()).length !== checksums.size) return false;
    for (const [customerId, checksum] of checksums) {
      const [latest] = await listSegmentNames(files, `${directory}/${customerId}`);
      if (latest?.checksum !== checksum) return false;
    }
    return true;
  }

  async function deleteOtherEntries(customerIds: string[]): Promise<void> {
    const names = new Set([...(await listEntries()), ...segmentsByCustomerId.keys()]);
    const otherNames = [...names].filter((name) => !customerIds.includes(name));
    if (otherNames.length === 0) return;
    for (const name of otherNames) {
      await files.deletePath(`${directory}/${name}`);
      segmentsByCustomerId.delete(name);
    }
    accountFileHarvests = [];
    publishHistory();
  }

  async function updateHistory(): Promise<string[]> {
    const checksums = await fetchHistoryChecksums(api, accountId, checksumsPath);
    const customerIds = [...checksums.keys()];
    if (!loading && (await areFilesCurrent(checksums))) return customerIds;

    await loadHistory();
    // An empty entry keeps the history incomplete until that customer's pages have arrived.
    for (const id of customerIds) segmentsByCustomerId.set(id, segmentsByCustomerId.get(id) ?? []);
    for (const [customerId, checksum] of checksums) await updateCustomer(customerId, checksum);
    await deleteOtherEntries(customerIds);
    return customerIds;
  }

  async function deleteHistory(): Promise<void> {
    await files.deletePath(checksumsPath);
    await files.deletePath(directory);
  }

  return { loadHistory, updateHistory, deleteHistory };
}
