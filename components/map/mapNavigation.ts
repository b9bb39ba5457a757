import { router } from 'expo-router';

function pushMap(params: { id: string } & Record<string, string>): void {
  // Native maps are large, so this one replaces any earlier one in the history.
  router.push(
    { pathname: '/area-map/[id]', params },
    { dangerouslySingular: (routeName) => routeName },
  );
}

/** Frames and highlights `areaIds`, which may be any nodes of the tree. */
export function openAreasOnMap(areaIds: string[], title?: string): void {
  pushMap({ id: areaIds.join(), ...(title !== undefined && { title }) });
}

export function openSpecialAreaOnMap(specialAreaId: string): void {
  pushMap({ id: specialAreaId, kind: 'specialArea' });
}
