import { findBoundary } from '@ptarmigan/domain/downloads/publication';
import type { MultiPolygon } from '@ptarmigan/domain/geo/geometry';
import { findArea } from '@ptarmigan/domain/regulations/areaTree';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';

import { coalesceCalls, createTaskQueue } from '@/services/concurrency';
import { transferEach } from '@/services/packages/transfers';

import type { PackagesContext } from './packagesData';

/** After this, Near me and a tap ask the user instead of waiting for the server. */
const FETCH_TIMEOUT_MS = 3000;

/** Keeps `boundaries` to the leaves in use. One that cannot be read or fetched is left out. */
export interface BoundaryLoader {
  /** Loads the boundaries, and keeps them in memory until the returned function is called. */
  retainBoundaries: (leafIds: string[]) => () => void;
  loadBoundaries: (leafIds: string[], options: { canFetch: boolean }) => Promise<LeafArea[]>;
}

export function createBoundaryLoader(context: PackagesContext): BoundaryLoader {
  const { parts, getState, setState } = context;
  const requests = new Set<string[]>();
  const enqueueFetch = createTaskQueue();

  async function readBoundary(leafId: string): Promise<void> {
    const { publication, boundaries } = getState();
    const area = publication && findArea(publication.rules.areas, leafId);
    if (!area || leafId in boundaries) return;
    const geometry = await parts.readDocument<MultiPolygon>(findBoundary(publication, leafId));
    // An exact boundary is used only while the current package names it.
    if (!geometry || getState().publication !== publication) return;
    setState({ boundaries: { ...getState().boundaries, [leafId]: { ...area, geometry } } });
  }

  const readBoundaries = coalesceCalls(async () => {
    const leafIds = [...requests].flat();
    const entries = Object.entries(getState().boundaries).filter(([id]) => leafIds.includes(id));
    setState({ boundaries: Object.fromEntries(entries) });
    for (const leafId of leafIds) await readBoundary(leafId).catch(() => {});
  });

  async function fetchBoundaries(leafIds: string[]): Promise<void> {
    for (const leafId of leafIds) {
      const { publication, failures } = getState();
      if (!publication || failures.rules || !requests.has(leafIds)) return;
      await enqueueFetch(() => transferEach(findBoundary(publication, leafId), parts.downloadPart));
      await readBoundaries();
    }
  }

  return {
    retainBoundaries: (leafIds) => {
      requests.add(leafIds);
      void readBoundaries();
      fetchBoundaries(leafIds).catch(() => {});
      return () => requests.delete(leafIds);
    },
    loadBoundaries: async (leafIds, { canFetch }) => {
      requests.add(leafIds);
      await readBoundaries();
      if (canFetch && !leafIds.every((id) => id in getState().boundaries)) {
        const timeout = new Promise((resolve) => setTimeout(resolve, FETCH_TIMEOUT_MS));
        await Promise.race([fetchBoundaries(leafIds).catch(() => {}), timeout]);
      }
      requests.delete(leafIds);
      return leafIds.flatMap((id) => getState().boundaries[id] ?? []);
    },
  };
}
