import type { Device } from '@/device/device';

// UNIMPLEMENTED
export const browserMapView: Device['MapView'] = null;
