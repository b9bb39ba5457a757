import type { Coordinate, LocationFix } from '@ptarmigan/domain/geo/geometry';
import { unwrapLongitude } from '@ptarmigan/domain/map/camera';
import {
  Circle,
  DivIcon,
  LatLng,
  Marker,
  Polygon,
  type Layer,
  type Map as LeafletMap,
  type PathOptions,
} from 'leaflet';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { ACCURACY_RING_STYLE, type MapSymbol } from '@/device/mapSymbols';
import type { MapPolygon, MapPolygonStyle, MapViewProps } from '@/device/mapView';

// Leaflet adds a marker's y in pixels to its z-index.
const Z_INDEX_STEP = 100_000;

/** Leaflet does not repeat overlays, so everything is drawn on one unbroken range of longitudes. */
export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return new LatLng(lat, unwrapLongitude(lon));
}

function convertStyle({ strokeColor, strokeWidth, fillColor }: MapPolygonStyle): PathOptions {
  return { color: strokeColor, weight: strokeWidth, fillColor, fillOpacity: 1, interactive: false };
}

function useLayer(map: LeafletMap, layer: Layer): void {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

export function PolygonOverlay({ map, polygon }: { map: LeafletMap; polygon: MapPolygon }): null {
  const { rings, style } = polygon;
  const layer = useMemo(() => {
    const latLngs = rings.map((ring) => ring.map(([lon, lat]) => convertToLatLng({ lat, lon })));
    return new Polygon(latLngs, { ...convertStyle(style), smoothFactor: 0.4 });
  }, [rings, style]);
  useLayer(map, layer);
  return null;
}

export function AccuracyRing({ map, position }: { map: LeafletMap; position: LocationFix }): null {
  const layer = useMemo(() => {
    const options = { ...convertStyle(ACCURACY_RING_STYLE), radius: position.accuracyMeters };
    return new Circle(convertToLatLng(position), options);
  }, [position]);
  useLayer(map, layer);
  return null;
}

interface SymbolOverlayProps extends Pick<MapViewProps, 'onPress'> {
  map: LeafletMap;
  symbol: MapSymbol;
}

export function SymbolOverlay({ map, symbol, onPress }: SymbolOverlayProps): ReactNode {
  const {
    coordinate: { lat, lon },
    zIndex,
    content,
  } = symbol;
  const [container] = useState(() => document.createElement('div'));
  const layer = useMemo(
    () =>
      new Marker(convertToLatLng({ lat, lon }), {
        icon: new DivIcon({ html: container, className: '', iconSize: [0, 0] }),
        zIndexOffset: zIndex * Z_INDEX_STEP,
        keyboard: false,
      }),
    [container, lat, lon, zIndex],
  );
  useLayer(map, layer);

  useEffect(() => {
    const handlers = { click: () => onPress({ lat, lon }) };
    layer.on(handlers);
    return () => void layer.off(handlers);
  }, [layer, lat, lon, onPress]);

  return createPortal(
    <div style={{ width: 'max-content', transform: 'translate(-50%, -50%)' }}>{content}</div>,
    container,
  );
}
