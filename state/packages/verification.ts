import type { InstalledPackage } from '@ptarmigan/domain/downloads/installedPackage';

import { findDamage } from '@/services/packages/findDamage';
import type { Services } from '@/services/services';

import { replaceEntry, type PackagesData, type PackagesDataStore } from './packagesData';

export function findUnverifiedPackage(data: PackagesData): InstalledPackage | undefined {
  return Object.values(data.installed).find(({ id }) => !(id in data.verifications));
}

async function verifyPackage(
  services: Services,
  { getState, setState }: PackagesDataStore,
  pointer: InstalledPackage,
): Promise<void> {
  const { id } = pointer;
  const [result] = await Promise.allSettled([findDamage(services, pointer)]);
  const { installed, damage, verifications } = getState();
  // An update or a deletion during the check removes the old files, which is not damage.
  if (installed[id] !== pointer) return;

  if (result.status === 'rejected') {
    setState({ verifications: replaceEntry(verifications, id, 'unreadable') });
  } else {
    setState({
      verifications: replaceEntry(verifications, id, 'completed'),
      damage: replaceEntry(damage, id, result.value ?? undefined),
    });
  }
}

export async function verifyInstalledPackages(
  services: Services,
  store: PackagesDataStore,
): Promise<void> {
  let pointer = findUnverifiedPackage(store.getState());
  while (pointer) {
    await verifyPackage(services, store, pointer);
    pointer = findUnverifiedPackage(store.getState());
  }
}
