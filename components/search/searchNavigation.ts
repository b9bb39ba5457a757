import type { Place } from '@ptarmigan/domain/regulations/regulation';
import { formatPlaceName } from '@ptarmigan/domain/search/placeNames';
import { router } from 'expo-router';

import { openArea } from '@/components/regulations/regulationNavigation';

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

/** The position lets the page name the special areas that the place is in. */
export function openAreaAtPlace(areaId: string, { lat, lon }: Place): void {
  openArea(areaId, { lat, lon, accuracyMeters: 0 });
}
