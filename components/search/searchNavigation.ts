import { router } from 'expo-router';

/** Where a chosen place or unit opens. */
export type SearchTarget = 'regulations' | 'map';

export function openSearch(target: SearchTarget = 'regulations'): void {
  router.navigate(target === 'map' ? '/search?for=map' : '/search');
}
