import { openSettings, sendIntent } from 'expo-linking';
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

/** "approximate" is a grant that limits every fix to an accuracy of a few kilometers. */
export type LocationAccess = 'undetermined' | 'denied' | 'servicesOff' | 'approximate' | 'precise';

export function isAccessGranted(access: LocationAccess): boolean {
  return access === 'approximate' || access === 'precise';
}

function convertPermission({ status, ios, android }: LocationPermissionResponse): LocationAccess {
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

/** Never prompts. */
export async function readLocationAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports every app as denied while the services are off.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  return convertPermission(await getForegroundPermissionsAsync());
}

/** Shows the system's permission prompt, unless the system refuses to show it again. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  return convertPermission(await requestForegroundPermissionsAsync());
}

/** Takes the user to where access can be restored: the permission prompt, or else the settings. */
export async function restoreLocationAccess(): Promise<LocationAccess> {
  if (!(await hasServicesEnabledAsync())) {
    await (process.env.EXPO_OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings());
    return 'servicesOff';
  }
  // Android may prompt although `canAskAgain` is false, after a one-time grant has expired.
  const { canAskAgain } = await getForegroundPermissionsAsync();
  const access = await requestLocationAccess();
  if (access === 'denied' && !canAskAgain) await openSettings();
  return access;
}
