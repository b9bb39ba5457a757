import type { User } from '@ptarmigan/domain/accounts/user';
import type { SubmittedHarvest } from '@ptarmigan/domain/harvests/harvest';

import type { FileStore } from '@/device/fileStore';

import type { ApiClient } from '../api/apiClient';
import { NetworkError } from '../api/errors';
import { fetchHarvestPage, fetchHistoryChecksums, type CustomerHistories } from './harvestApi';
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
  storedUser: User | null;
  onChange: (history: HarvestHistory) => void;
  /** Must store `harvests`, which the server no longer has, before they leave the history. */
  onHarvestsLost: (harvests: SubmittedHarvest[]) => Promise<void>;
}

interface HistoryCache {
  /** Reads the files the first time. An unreadable file gives an incomplete history. */
  loadHistory: () => Promise<void>;
  /** Fetches what has changed. Must not run twice at once. */
  updateHistory: () => Promise<CustomerHistories>;
  deleteHistory: () => Promise<void>;
}

function listHarvests(segments: Segment[]): SubmittedHarvest[] {
  return segments.flatMap(({ items }) => items);
}

function listLostHarvests(stored: SubmittedHarvest[], fetched: Segment[]): SubmittedHarvest[] {
  const fetchedIds = new Set(listHarvests(fetched).map(({ id }) => id));
  return stored.filter(({ id, disposition }) => disposition === 'accepted' && !fetchedIds.has(id));
}

/** Release 1 stored no customer, so only a harvest accepted since `linkedAt` has a known one. */
function listLinkedHarvests(harvests: SubmittedHarvest[], user: User | null): SubmittedHarvest[] {
  if (!user?.linkedAt) return [];
  const { customerId, linkedAt } = user;
  return harvests
    .filter(({ updatedAt }) => updatedAt >= linkedAt)
    .map((harvest) => ({ ...harvest, customerId }));
}

/** Keeps each customer's history in a directory, outside AsyncStorage's 6 MB limit on Android. */
export function createHistoryCache(options: HistoryCacheOptions): HistoryCache {
  const { files, api, accountId, storedUser, onChange, onHarvestsLost } = options;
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

  function getSegments(customerId: string): Segment[] {
    return segmentsByCustomerId.get(customerId) ?? [];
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
    await writeSegments(files, `${directory}/${customerId}`, segments, getSegments(customerId));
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
    const stored = getSegments(customerId);
    const last = stored.at(-1);
    if (last?.checksum === checksum && last.isComplete) return;
    const savePage = (segments: Segment[]): Promise<void> => saveSegments(customerId, segments);
    if (await fetchRemainingPages(customerId, stored, savePage)) return;

    // A report was voided, or the database restored. Only the whole history shows what it lacks.
    const fetched = await fetchRemainingPages(customerId, []);
    if (!fetched) throw new NetworkError('invalidResponse');
    await onHarvestsLost(listLostHarvests(listHarvests(getSegments(customerId)), fetched));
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

  /** Deletes release 1's file, and the history of each customer whom the account no longer carries. */
  async function deleteOtherEntries({ checksums, removedIds }: CustomerHistories): Promise<void> {
    const names = new Set([...(await listEntries()), ...segmentsByCustomerId.keys()]);
    const otherNames = [...names].filter((name) => !checksums.has(name));
    if (otherNames.length === 0) return;

    // A restore that lost the account's access to a customer also lost what it sent for them.
    const lostSegments = otherNames.filter((name) => !removedIds.has(name)).flatMap(getSegments);
    const sentHarvests = [
      ...listLinkedHarvests(accountFileHarvests, storedUser).filter(
        ({ customerId }) => !removedIds.has(customerId),
      ),
      ...listHarvests(lostSegments).filter(({ userId }) => userId === accountId),
    ];
    const fetchedSegments = [...checksums.keys()].flatMap(getSegments);
    await onHarvestsLost(listLostHarvests(sentHarvests, fetchedSegments));

    for (const name of otherNames) {
      await files.deletePath(`${directory}/${name}`);
      segmentsByCustomerId.delete(name);
    }
    accountFileHarvests = [];
    publishHistory();
  }

  async function updateHistory(): Promise<CustomerHistories> {
    const histories = await fetchHistoryChecksums(api, accountId, checksumsPath);
    const { checksums } = histories;
    if (!loading && (await areFilesCurrent(checksums))) return histories;

    await loadHistory();
    // An empty entry keeps the history incomplete until that customer's pages have arrived.
    for (const id of checksums.keys()) segmentsByCustomerId.set(id, getSegments(id));
    for (const [customerId, checksum] of checksums) await updateCustomer(customerId, checksum);
    await deleteOtherEntries(histories);
    return histories;
  }

  async function deleteHistory(): Promise<void> {
    await files.deletePath(checksumsPath);
    await files.deletePath(directory);
  }

  return { loadHistory, updateHistory, deleteHistory };
}
