import { router } from 'expo-router';

export function openArea(areaId: string): void {
  router.navigate(`/area/${areaId}`);
}

export function openAreaOnMap(areaId: string): void {
  // Native maps are large, so this one replaces any earlier one in the history.
  router.push(`/area-map/${areaId}`, { dangerouslySingular: (routeName) => routeName });
}

export function openMethodsAndMeans(regionId: string): void {
  router.navigate(`/reference/methodsMeans?region=${regionId}`);
}
