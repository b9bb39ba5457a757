import { findBoundary } from '@ptarmigan/domain/downloads/publication';
import type { MultiPolygon } from '@ptarmigan/domain/geo/geometry';
import { findArea } from '@ptarmigan/domain/regulations/areaTree';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';

import { coalesceCalls } from '@/services/concurrency';
import { transferEach } from '@/services/packages/transfers';

import type { PackagesContext } from './packagesData';

/** After this, Near me and a tap ask the user instead of waiting for the server. */
const FETCH_TIMEOUT_MS = 3000;

interface BoundaryRequest {
  leafIds: string[];
  canFetch: boolean;
}

/** Keeps `boundaries` to the leaves in use. One that cannot be read or fetched is left out. */
export interface BoundaryLoader {
  /** Loads the boundaries, and keeps them in memory until the returned function is called. */
  retainBoundaries: (leafIds: string[]) => () => void;
  loadBoundaries: (leafIds: string[], options: { canFetch: boolean }) => Promise<LeafArea[]>;
}

export function createBoundaryLoader(context: PackagesContext): BoundaryLoader {
  const { parts, getState, setState } = context;
  const requests = new Set<BoundaryRequest>();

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
    const leafIds = [...requests].flatMap((request) => request.leafIds);
    const keptEntries = Object.entries(getState().boundaries).filter(([id]) =>
      leafIds.includes(id),
    );
    setState({ boundaries: Object.fromEntries(keptEntries) });
    for (const leafId of leafIds) await readBoundary(leafId).catch(() => {});
  });

  const fetchBoundaries = coalesceCalls(async () => {
    for (const request of requests) {
      for (const leafId of request.canFetch ? request.leafIds : []) {
        const { publication, failures } = getState();
        if (!publication || failures.rules || !requests.has(request)) break;
        await transferEach(findBoundary(publication, leafId), parts.downloadPart);
        await readBoundaries();
      }
    }
  });

  return {
    retainBoundaries: (leafIds) => {
      const request = { leafIds, canFetch: true };
      requests.add(request);
      void readBoundaries();
      fetchBoundaries().catch(() => {});
      return () => requests.delete(request);
    },
    loadBoundaries: async (leafIds, { canFetch }) => {
      const request = { leafIds, canFetch };
      requests.add(request);
      await readBoundaries();
      if (canFetch && !leafIds.every((id) => id in getState().boundaries)) {
        const timeout = new Promise((resolve) => setTimeout(resolve, FETCH_TIMEOUT_MS));
        await Promise.race([fetchBoundaries().catch(() => {}), timeout]);
      }
      requests.delete(request);
      return leafIds.flatMap((id) => getState().boundaries[id] ?? []);
    },
  };
}
