import type { HeldDocument, Outlines } from '@ptarmigan/domain/downloads/rules';
import type { Place, RegSection } from '@ptarmigan/domain/regulations/regulation';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';

import { selectContent, type Documents } from '@/state/packages/content';

import { usePackages } from './usePackages';
import { useOptionalRules } from './useRules';

export function useDocument<Name extends keyof Documents>(
  name: Name,
): HeldDocument<Documents[Name]> {
  const status = useOptionalRules() ? 'current' : 'loading';
  return { status, value: usePackages((packages) => selectContent(packages)[name]) };
}

export function useOutlines(): HeldDocument<Outlines> {
  return useDocument('outlines');
}

export function useSections(): HeldDocument<RegSection[]> {
  return useDocument('sections');
}

/** Every place in the state, once each. */
export function usePlaces(): HeldDocument<Place[]> {
  return useDocument('places');
}

/** "current" with an empty value means that none is published. */
export function useSpecialAreas(): HeldDocument<SpecialArea[]> {
  return useDocument('specialAreas');
}
