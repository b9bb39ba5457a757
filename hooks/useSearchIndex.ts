import type { Place } from '@ptarmigan/domain/regulations/regulation';
import type { PlaceIndex } from '@ptarmigan/domain/search/placeIndex';
import type { SearchIndex } from '@ptarmigan/domain/search/search';
import { buildHuntIndex } from '@ptarmigan/domain/search/searchHunts';
import { buildUnitIndex } from '@ptarmigan/domain/search/searchUnits';
import { useEffect, useMemo, useState } from 'react';

import { loadPlaceIndex } from '@/services/search/placeIndexCache';

import { usePlaces } from './useDocuments';
import { useRules } from './useRules';

/** An index over the whole state. Units and hunts are found at once, and places once `isComplete`. */
export function useSearchIndex(): { index: SearchIndex; isComplete: boolean } {
  const { areas, entries } = useRules();
  const { status, value: places } = usePlaces();
  const [built, setBuilt] = useState<{ places: Place[]; placeIndex: PlaceIndex } | null>(null);

  useEffect(() => {
    void loadPlaceIndex(places).then((placeIndex) => setBuilt({ places, placeIndex }));
  }, [places]);

  const units = useMemo(() => buildUnitIndex(areas), [areas]);
  const hunts = useMemo(() => [buildHuntIndex(entries)], [entries]);
  const index = useMemo(
    () => ({ units, hunts, places: built ? [built.placeIndex] : [] }),
    [units, hunts, built],
  );
  return { index, isComplete: status !== 'loading' && built?.places === places };
}
