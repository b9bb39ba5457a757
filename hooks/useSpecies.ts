import { useStore } from 'zustand';

import type { SpeciesState } from '@/state/speciesStore';

import { useApp } from './useApp';

export function useSpecies<Selection>(selector: (state: SpeciesState) => Selection): Selection {
  return useStore(useApp().stores.species, selector);
}
