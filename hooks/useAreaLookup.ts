import type { PackagesState } from '@/state/packagesStore';

import { usePackages } from './usePackages';

/** Returns a function that resolves a fix to its area. */
export function useAreaLookup(): PackagesState['lookUpArea'] {
  return usePackages((packages) => packages.lookUpArea);
}
