import { useShallow } from 'zustand/react/shallow';

import { usePackages } from './usePackages';

/** The leaf areas whose map and exact boundary work without a signal. */
export function useDownloadedLeafIds(): string[] {
  return usePackages(
    useShallow(({ statewide, installed }) =>
      (statewide?.areas ?? [])
        .filter(({ geometry, packageId }) => geometry && installed[packageId]?.isDownloaded)
        .map(({ id }) => id),
    ),
  );
}
