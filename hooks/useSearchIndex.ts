import type { Place } from '@ptarmigan/domain/regulations/regulation';
import type { PlaceIndex } from '@ptarmigan/domain/search/placeIndex';
import type { SearchIndex } from '@ptarmigan/domain/search/search';
import { buildHuntIndex } from '@ptarmigan/domain/search/searchHunts';
import { buildUnitIndex } from '@ptarmigan/domain/search/searchUnits';
import { useEffect, useMemo, useState } from 'react';

import { loadPlaceIndex } from '@/services/search/placeIndexCache';

import { useHeldRegionRules } from './useRegionRules';
import { useStatewidePackage } from './useStatewidePackage';

/** An index over the packages on the phone. It is usable at once, and grows until `isComplete`. */
export function useSearchIndex(): { index: SearchIndex; isComplete: boolean } {
  const statewide = useStatewidePackage();
  const { regions, isLoading } = useHeldRegionRules();
  const [placeIndexes, setPlaceIndexes] = useState(new Map<Place[], PlaceIndex>());

  useEffect(() => {
    for (const { places } of [statewide, ...regions]) {
      void loadPlaceIndex(places).then((placeIndex) =>
        setPlaceIndexes((previous) => new Map(previous).set(places, placeIndex)),
      );
    }
  }, [statewide, regions]);

  const units = useMemo(() => buildUnitIndex(statewide.areas), [statewide]);
  const hunts = useMemo(() => regions.map(({ entries }) => buildHuntIndex(entries)), [regions]);
  const index = useMemo(() => {
    const places = [statewide, ...regions].flatMap((held) => placeIndexes.get(held.places) ?? []);
    return { units, hunts, places };
  }, [units, hunts, statewide, regions, placeIndexes]);

  return { index, isComplete: !isLoading && index.places.length === regions.length + 1 };
}
