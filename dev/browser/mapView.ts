import { lazy } from 'react';

import type { Device } from '@/device/device';

export const browserMapView: Device['MapView'] = lazy(async () => ({
  default: (await import('./map/BrowserMapView')).BrowserMapView,
}));
