import type { Rules } from '@ptarmigan/domain/downloads/rules';
import { useEffect } from 'react';

import { usePackages } from './usePackages';

/** Starts reading the rules, and is null until they are available. */
export function useOptionalRules(): Rules | null {
  const loadFromStorage = usePackages((packages) => packages.loadFromStorage);
  useEffect(() => void loadFromStorage(), [loadFromStorage]);
  return usePackages(({ publication }) => publication?.rules ?? null);
}

export function useRules(): Rules {
  const rules = usePackages(({ publication }) => publication?.rules);
  if (!rules) throw new Error('useRules must be called below a RulesGate.');
  return rules;
}
