import type { Device } from '../device';

// UNIMPLEMENTED
export function getPhoneMapView(): Device['MapView'] {
  return null;
}
