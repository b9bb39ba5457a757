import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { createAreaLookup, type AreaLookup } from '@/services/location/areaLookup';

import { useApp } from './useApp';

/** Returns a function that resolves a fix to its area. Leaving the screen frees the boundaries. */
export function useAreaLookup(): AreaLookup['lookUpArea'] {
  const { packages } = useApp().stores;
  const { lookUpArea, releaseBoundaries } = useMemo(() => {
    const { loadStatewide, readBoundaries } = packages.getState();
    return createAreaLookup({
      loadStatewide,
      readBoundaries,
      getRegionSha256: (regionId) => packages.getState().installed[regionId]?.sha256,
    });
  }, [packages]);

  useFocusEffect(useCallback(() => releaseBoundaries, [releaseBoundaries]));
  return lookUpArea;
}
