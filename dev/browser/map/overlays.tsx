import type { Coordinate, Position } from '@ptarmigan/domain/geo/geometry';
import { unwrapLongitude } from '@ptarmigan/domain/map/camera';
import {
  DivIcon,
  LatLng,
  Marker,
  Polygon,
  Polyline,
  type Layer,
  type Map as LeafletMap,
} from 'leaflet';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { MapFillLayer, MapLineLayer, MapSymbol, MapViewProps } from '@/device/mapView';

// Leaflet adds a marker's y in pixels to its z-index.
const Z_INDEX_STEP = 100_000;
// The lines arrive simplified, and presses belong to the map.
const PATH_OPTIONS = { smoothFactor: 0, interactive: false };

/** Leaflet does not repeat overlays, so everything is drawn on one unbroken range of longitudes. */
export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return new LatLng(lat, unwrapLongitude(lon));
}

function convertPositions(positions: Position[]): LatLng[] {
  return positions.map(([lon, lat]) => convertToLatLng({ lat, lon }));
}

function useLayer(map: LeafletMap, layer: Layer): void {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

// Each overlay keeps its Leaflet layer, because layers stack in the order that they were added.

export function FillOverlay({ map, color, polygons }: MapFillLayer & { map: LeafletMap }): null {
  const [layer] = useState(
    () => new Polygon([], { ...PATH_OPTIONS, stroke: false, fillColor: color, fillOpacity: 1 }),
  );
  useLayer(map, layer);
  useEffect(() => {
    layer.setLatLngs(polygons.map((rings) => rings.map(convertPositions)));
  }, [layer, polygons]);
  return null;
}

export function LineOverlay({ map, stroke, lines }: MapLineLayer & { map: LeafletMap }): null {
  const [layer] = useState(
    () =>
      new Polyline([], {
        ...PATH_OPTIONS,
        color: stroke.color,
        weight: stroke.width,
        dashArray: stroke.dashPattern,
        lineCap: stroke.dashPattern ? 'butt' : 'round',
      }),
  );
  useLayer(map, layer);
  useEffect(() => {
    layer.setLatLngs(lines.map(convertPositions));
  }, [layer, lines]);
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
