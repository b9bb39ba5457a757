import type { Place } from '@ptarmigan/domain/regulations/regulation';
import { formatPlaceName } from '@ptarmigan/domain/search/placeNames';
import { router } from 'expo-router';

/** Where a chosen place or unit opens. */
export type SearchTarget = 'regulations' | 'map';

export function openSearch(target: SearchTarget = 'regulations'): void {
  router.navigate(target === 'map' ? '/search?for=map' : '/search');
}

export function openSearchResults(query: string): void {
  router.navigate({ pathname: '/search', params: { query } });
}

export function returnToMapAtArea(areaId: string): void {
  router.dismissTo({ pathname: '/map', params: { area: areaId } });
}

export function returnToMapAtPlace({ lat, lon, name }: Place): void {
  router.dismissTo({ pathname: '/map', params: { lat, lon, name: formatPlaceName(name) } });
}
