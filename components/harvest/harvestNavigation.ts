import { router } from 'expo-router';

/** The id in the route of the form for a new harvest. */
export const NEW_HARVEST_ID = 'new';

export function openHarvest(id: string): void {
  router.navigate({ pathname: '/harvests/[id]', params: { id } });
}

export function returnToHarvestList(): void {
  router.dismissTo('/harvest');
}
