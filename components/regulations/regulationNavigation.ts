import { router } from 'expo-router';

export function openArea(areaId: string): void {
  router.navigate(`/area/${areaId}`);
}

export function openAreaOnMap(areaId: string): void {
  router.navigate(`/map?area=${areaId}`);
}

export function openMethodsAndMeans(regionId: string): void {
  router.navigate(`/reference/methodsMeans?region=${regionId}`);
}
