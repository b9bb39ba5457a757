import { router } from 'expo-router';

/** The id in the route of the form for a new harvest. */
export const NEW_HARVEST_ID = 'new';

export function openHarvest(id: string): void {
  router.navigate({ pathname: '/harvests/[id]', params: { id } });
}

/** Opens the draft of a ticket, tag or hunt permit if it has one, or else a new form. */
export function openCredentialReport(credentialId: string): void {
  router.navigate({ pathname: '/harvests/[id]', params: { id: NEW_HARVEST_ID, credentialId } });
}

export function returnToHarvestList(): void {
  router.dismissTo('/harvest');
}
