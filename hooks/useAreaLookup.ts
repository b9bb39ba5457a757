import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { createAreaLookup, type AreaLookup } from '@/services/location/areaLookup';
import { selectContent } from '@/state/packages/content';

import { useApp } from './useApp';

/** Returns a function that resolves a fix to its area. Leaving the screen frees the boundaries. */
export function useAreaLookup(): AreaLookup['lookUpArea'] {
  const { packages } = useApp().stores;
  const { lookUpArea, releaseBoundaries } = useMemo(() => {
    const { loadStatewide, loadRules, readBoundaries } = packages.getState();
    return createAreaLookup({
      loadStatewide: async () => {
        const regions = (await loadStatewide())?.areas.filter(({ level }) => level === 'region');
        await Promise.all(regions?.map(({ packageId }) => loadRules(packageId)) ?? []);
        const { rules, outlines } = selectContent(packages.getState());
        return rules && outlines;
      },
      readBoundaries,
      getRegionSha256: (regionId) => packages.getState().installed[regionId]?.sha256,
    });
  }, [packages]);

  useFocusEffect(useCallback(() => releaseBoundaries, [releaseBoundaries]));
  return lookUpArea;
}
