import type { Place } from '@ptarmigan/domain/regulations/regulation';
import { buildPlaceIndex, type PlaceIndex } from '@ptarmigan/domain/search/placeIndex';
import { buildRulesIndex, type SearchIndex } from '@ptarmigan/domain/search/searchIndex';
import { useEffect, useMemo, useState } from 'react';

import { loadPlaceIndex } from '@/services/search/placeIndexCache';

import { useOutlines, usePlaces, useSpecialAreas } from './useDocuments';
import { useRules } from './useRules';

/** An index over the whole state. Units and hunts are found at once, and places once `isComplete`. */
export function useSearchIndex(): { index: SearchIndex; isComplete: boolean } {
  const { areas, entries } = useRules();
  const specialAreas = useSpecialAreas().value;
  const outlines = useOutlines().value;
  const { status, value: places } = usePlaces();
  const [built, setBuilt] = useState<{ places: Place[]; placeIndex: PlaceIndex } | null>(null);

  useEffect(() => {
    void loadPlaceIndex(places).then((placeIndex) => setBuilt({ places, placeIndex }));
  }, [places]);

  const rulesIndex = useMemo(
    () => buildRulesIndex(areas, entries, specialAreas),
    [areas, entries, specialAreas],
  );
  const index = useMemo(
    () => ({ ...rulesIndex, outlines, places: built?.placeIndex ?? buildPlaceIndex([]) }),
    [rulesIndex, outlines, built],
  );
  return { index, isComplete: status !== 'loading' && built?.places === places };
}
