import { useShallow } from 'zustand/react/shallow';

import { selectPackageSummary, type PackageSummary } from '@/state/packages/packageSummary';

import { usePackages } from './usePackages';

/** The component renders again at each step of the package's download. */
export function usePackageSummary(packageId: string): PackageSummary {
  return usePackages(useShallow((packages) => selectPackageSummary(packages, packageId)));
}
