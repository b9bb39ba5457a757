import type { UncertainResolution } from '@ptarmigan/domain/geo/areaResolution';
import type { Coordinate, LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { HarvestLocation } from '@ptarmigan/domain/harvests/harvest';
import { useEffect, useEffectEvent, useState } from 'react';

import type { FixResult } from '@/state/locationStore';

import { useAreaLookup } from './useAreaLookup';
import { useFixRequest } from './useLocation';

export interface HarvestLocationState {
  isLocating: boolean;
  fixResult: FixResult | null;
  /** The units between which the user has to choose. */
  uncertainArea: UncertainResolution | null;
  /** What must happen before the report can be submitted, or null. */
  unsettledMessage: string | null;
  locateWithGps: () => void;
  cancelFix: () => void;
  setCoordinate: (coordinate: Coordinate | null) => void;
  confirmArea: (area: { id: string }) => void;
}

function getFixWithoutArea({
  lat,
  lon,
  accuracyMeters,
  areaId,
}: HarvestLocation): LocationFix | null {
  if (lat === null || lon === null || areaId !== null) return null;
  return { lat, lon, accuracyMeters: accuracyMeters ?? 0 };
}

/** Finds a harvest's position and unit. A draft that was left without its unit is looked up again. */
export function useHarvestLocation(
  initialLocation: HarvestLocation,
  onChange: (change: Partial<HarvestLocation>) => void,
): HarvestLocationState {
  const { requestFix, cancelFix, isLocating } = useFixRequest();
  const lookUpArea = useAreaLookup();
  const [fixResult, setFixResult] = useState<FixResult | null>(null);
  const [unresolvedFix, setUnresolvedFix] = useState(() => getFixWithoutArea(initialLocation));
  const [uncertainArea, setUncertainArea] = useState<UncertainResolution | null>(null);

  function confirmArea({ id }: { id: string }): void {
    setUncertainArea(null);
    onChange({ areaId: id });
  }

  const onAreaFound = useEffectEvent(confirmArea);
  useEffect(() => {
    if (!unresolvedFix) return undefined;
    let isCurrent = true;
    void lookUpArea(unresolvedFix).then((resolution) => {
      if (!isCurrent) return;
      setUnresolvedFix(null);
      if (resolution.status === 'found') onAreaFound(resolution.area);
      if (resolution.status === 'uncertain') setUncertainArea(resolution);
    });
    return () => {
      isCurrent = false;
    };
  }, [unresolvedFix, lookUpArea]);

  // The coordinate is saved first, because the area lookup may wait for a download.
  function applyFix(fix: LocationFix | null): void {
    const { lat = null, lon = null, accuracyMeters = null } = fix ?? {};
    setUncertainArea(null);
    setUnresolvedFix(fix);
    onChange({ lat, lon, accuracyMeters, areaId: null });
  }

  async function locateWithGps(): Promise<void> {
    setFixResult(null);
    const result = await requestFix();
    if (result.status !== 'cancelled') setFixResult(result);
    if (result.status === 'found') applyFix(result.fix);
  }

  function getUnsettledMessage(): string | null {
    if (isLocating) return 'Wait for your position, or stop the GPS.';
    if (unresolvedFix) return 'Wait while your unit is looked up.';
    return uncertainArea ? 'Choose the unit, or remove the location.' : null;
  }

  return {
    isLocating,
    fixResult,
    uncertainArea,
    unsettledMessage: getUnsettledMessage(),
    locateWithGps: () => void locateWithGps(),
    cancelFix,
    setCoordinate: (coordinate) => {
      cancelFix();
      setFixResult(null);
      applyFix(coordinate && { ...coordinate, accuracyMeters: 0 });
    },
    confirmArea,
  };
}
