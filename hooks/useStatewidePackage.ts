import type { PackageFile } from '@ptarmigan/domain/packages/packageFile';
import { useEffect } from 'react';

import { usePackages } from './usePackages';

/** Starts loading the statewide package, and is null until it is available. */
export function useOptionalStatewidePackage(): PackageFile | null {
  const loadStatewide = usePackages((packages) => packages.loadStatewide);
  useEffect(() => {
    void loadStatewide();
  }, [loadStatewide]);
  return usePackages((packages) => packages.statewide);
}

export function useStatewidePackage(): PackageFile {
  const statewide = usePackages((packages) => packages.statewide);
  if (!statewide) throw new Error('useStatewidePackage must be called below a StatewideGate.');
  return statewide;
}
