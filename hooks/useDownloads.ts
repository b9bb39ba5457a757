import { useShallow } from 'zustand/react/shallow';

import { selectDownloadSummary, type DownloadSummary } from '@/state/packages/selectors';

import { usePackages } from './usePackages';

/** The leaf areas whose map works without a signal. */
export function useDownloadedLeafIds(): string[] {
  return usePackages(
    useShallow(({ downloads }) =>
      downloads.flatMap(({ isUsable, leafIds }) => (isUsable ? leafIds : [])),
    ),
  );
}

/** The component renders again at each step of the area's download. */
export function useDownloadSummary(areaId: string): DownloadSummary | null {
  return usePackages(useShallow((packages) => selectDownloadSummary(packages, areaId)));
}
