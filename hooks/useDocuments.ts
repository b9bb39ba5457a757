import type { DocumentName } from '@ptarmigan/domain/downloads/publication';
import type { DocumentValues, HeldDocument, Outlines } from '@ptarmigan/domain/downloads/rules';
import type { Place, RegSection } from '@ptarmigan/domain/regulations/regulation';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { usePackages } from './usePackages';

export function useDocument<Name extends DocumentName>(
  name: Name,
): HeldDocument<DocumentValues[Name]> {
  const loadDocument = usePackages((packages) => packages.loadDocument);
  useEffect(() => void loadDocument(name), [loadDocument, name]);
  return usePackages(({ documents }) => documents[name]);
}

export function useOutlines(): HeldDocument<Outlines> {
  return useDocument('outlines');
}

/** The leaves that `useOutlines` draws in the wrong place. */
export function useMovedLeafIds(): string[] {
  return usePackages(
    useShallow(({ publication, documents }) =>
      publication && documents.outlines.status === 'outdated' ? publication.movedLeafIds : [],
    ),
  );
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
