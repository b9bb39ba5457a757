import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';
import { useEffect, useState } from 'react';

import { usePackages } from './usePackages';
import { useRules } from './useRules';

/** The exact boundaries of those of `leafIds` that have loaded. Use the outlines for the others. */
export function useExactBoundaries(leafIds: string[]): LeafArea[] {
  const { areas } = useRules();
  const readBoundaries = usePackages((packages) => packages.readBoundaries);
  const [boundaries, setBoundaries] = useState<LeafArea[]>([]);
  const joinedIds = leafIds.join();

  useEffect(() => {
    let isCurrent = true;
    const isRequested = ({ id }: { id: string }): boolean => joinedIds.split(',').includes(id);
    const regionIds = new Set(areas.filter(isRequested).map(({ packageId }) => packageId));
    void Promise.all([...regionIds].map(readBoundaries)).then((regions) => {
      if (isCurrent) setBoundaries(regions.flatMap((leaves) => leaves ?? []).filter(isRequested));
    });
    return () => {
      isCurrent = false;
    };
  }, [areas, joinedIds, readBoundaries]);

  return boundaries;
}
