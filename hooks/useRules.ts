import type { Rules } from '@ptarmigan/domain/downloads/rules';
import { useEffect } from 'react';

import { selectContent } from '@/state/packages/content';

import { usePackages } from './usePackages';

/** Starts loading the rules, and is null until they are available. */
export function useOptionalRules(): Rules | null {
  const loadStatewide = usePackages((packages) => packages.loadStatewide);
  const loadRules = usePackages((packages) => packages.loadRules);
  const statewide = usePackages((packages) => packages.statewide);
  useEffect(() => {
    void loadStatewide();
    for (const { level, packageId } of statewide?.areas ?? []) {
      if (level === 'region') void loadRules(packageId);
    }
  }, [loadStatewide, loadRules, statewide]);
  return usePackages((packages) => selectContent(packages).rules);
}

export function useRules(): Rules {
  const rules = usePackages((packages) => selectContent(packages).rules);
  if (!rules) throw new Error('useRules must be called below a RulesGate.');
  return rules;
}
