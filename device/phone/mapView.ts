import { Platform } from 'react-native';

import type { Device } from '../device';
import { PhoneMapView } from './PhoneMapView';

/** Null on Android without a Google Maps key, because the native view crashes without one. */
export function getPhoneMapView(): Device['MapView'] {
  if (Platform.OS === 'android' && !process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY) return null;
  return PhoneMapView;
}
