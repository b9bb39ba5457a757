import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { usePackages } from './usePackages';

/** The exact boundaries of those of `leafIds` that have loaded. Use the outlines for the others. */
export function useExactBoundaries(leafIds: string[]): LeafArea[] {
  const retainBoundaries = usePackages((packages) => packages.retainBoundaries);
  const publication = usePackages((packages) => packages.publication);
  // The revision rises when a download ends or the signal returns.
  const tileRevision = usePackages((packages) => packages.tileRevision);
  const joinedIds = leafIds.join();
  useEffect(
    () => retainBoundaries(joinedIds.split(',').filter(Boolean)),
    [retainBoundaries, joinedIds, publication, tileRevision],
  );
  return usePackages(useShallow(({ boundaries }) => leafIds.flatMap((id) => boundaries[id] ?? [])));
}
