import { router } from 'expo-router';

export function openArea(areaId: string): void {
  router.navigate(`/area/${areaId}`);
}

export function openAreaOnMap(areaId: string): void {
  // `navigate` would push a second tab navigator, with a second map, above this screen.
  router.dismissTo(`/map?area=${areaId}`);
}

export function openMethodsAndMeans(regionId: string): void {
  router.navigate(`/reference/methodsMeans?region=${regionId}`);
}
