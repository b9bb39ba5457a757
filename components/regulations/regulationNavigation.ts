import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import { router } from 'expo-router';

import { openAreasOnMap } from '@/components/map/mapNavigation';

/** The parameters that `useRouteFix` reads. Six decimals are a tenth of a meter. */
function createFixParams(fix: LocationFix | undefined): Record<string, string> {
  if (fix === undefined) return {};
  const { lat, lon, accuracyMeters } = fix;
  return { lat: lat.toFixed(6), lon: lon.toFixed(6), accuracy: String(Math.ceil(accuracyMeters)) };
}

/** With `fix`, the page gives each hunt's status at that position. */
export function openArea(areaId: string, fix?: LocationFix): void {
  router.navigate({ pathname: '/area/[id]', params: { id: areaId, ...createFixParams(fix) } });
}

export function openHunt(entryId: string, fix?: LocationFix): void {
  router.navigate({ pathname: '/hunt/[id]', params: { id: entryId, ...createFixParams(fix) } });
}

export function openSpecialArea(specialAreaId: string): void {
  router.navigate(`/special-area/${specialAreaId}`);
}

export function openAreaOnMap(areaId: string): void {
  openAreasOnMap([areaId]);
}

export function openMethodsAndMeans(regionId: string): void {
  router.navigate(`/reference/methodsMeans?region=${regionId}`);
}
