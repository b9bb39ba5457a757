import { router } from 'expo-router';

export function openReferenceSearch(query = ''): void {
  router.navigate({ pathname: '/reference', params: { query } });
}
