import { createElement, useEffect, useState, type ComponentType } from 'react';

import type { Device } from '@/device/device';
import type { MapViewProps } from '@/device/mapView';

/** Loads Leaflet on first use. React.lazy would hold the map behind its fallback for 300 ms. */
export const browserMapView: Device['MapView'] = function LazyMapView(props: MapViewProps) {
  const [MapView, setMapView] = useState<ComponentType<MapViewProps> | null>(null);
  useEffect(() => {
    void import('./map/BrowserMapView').then(({ BrowserMapView }) =>
      setMapView(() => BrowserMapView),
    );
  }, []);
  return MapView && createElement(MapView, props);
};
