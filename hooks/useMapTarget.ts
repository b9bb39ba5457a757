import { parseMapTarget, type MapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { useOutlines } from './useDocuments';
import { useRules } from './useRules';

const EMPTY_PARAMS = { area: undefined, lat: undefined, lon: undefined, name: undefined };
const EMPTY_PARAMS_KEY = JSON.stringify(EMPTY_PARAMS);

interface LinkedTarget {
  target: MapTarget | null;
  /** Whether the last link named something that the map does not have. */
  isNotFound: boolean;
}

const NO_TARGET: LinkedTarget = { target: null, isNotFound: false };

/** The area or place of the last link to the map. It stays until `clearTarget` or another link. */
export function useMapTarget(): LinkedTarget & { clearTarget: () => void } {
  const { areas } = useRules();
  const outlines = useOutlines().value;
  const { area, lat, lon, name } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams: (params: typeof EMPTY_PARAMS) => void }>();
  const [linkedTarget, setLinkedTarget] = useState(NO_TARGET);
  const [parsedParamsKey, setParsedParamsKey] = useState(EMPTY_PARAMS_KEY);

  const paramsKey = JSON.stringify({ area, lat, lon, name });
  if (paramsKey !== parsedParamsKey) {
    setParsedParamsKey(paramsKey);
    if (paramsKey !== EMPTY_PARAMS_KEY) {
      const target = parseMapTarget({ area, lat, lon, name }, areas, outlines.areas);
      setLinkedTarget({ target, isNotFound: target === null });
    }
  }

  // Without this, following the same link again would not change the parameters or move the map.
  useFocusEffect(useCallback(() => () => navigation.setParams(EMPTY_PARAMS), [navigation]));

  return { ...linkedTarget, clearTarget: () => setLinkedTarget(NO_TARGET) };
}
