import 'leaflet/dist/leaflet.css';

import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { wrapLongitude } from '@ptarmigan/domain/geo/planarRuler';
import { isSameCamera, MIN_ZOOM, type MapCamera } from '@ptarmigan/domain/map/camera';
import { Map as LeafletMap, SVG, type LatLng, type LeafletMouseEvent } from 'leaflet';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';

import { colors } from '@/constants/theme';
import { listMapSymbols } from '@/device/mapSymbols';
import type { MapViewProps } from '@/device/mapView';

import { AccuracyRing, convertToLatLng, PolygonOverlay, SymbolOverlay } from './overlays';
import { createTileLayer } from './tileLayer';

function convertFromLatLng({ lat, lng }: LatLng): Coordinate {
  return { lat, lon: wrapLongitude(lng) };
}

function MapContent({ map, ...props }: MapViewProps & { map: LeafletMap }): ReactNode {
  const { size, camera, maxZoom, tileLayers, position, isAnimated, onCameraChange, onPress } =
    props;
  const shownCameraRef = useRef<MapCamera | null>(null);
  const isResizingRef = useRef(false);

  useEffect(() => {
    const handlers = {
      click: ({ latlng }: LeafletMouseEvent) => onPress(convertFromLatLng(latlng)),
      moveend: () => {
        if (isResizingRef.current) return;
        shownCameraRef.current = {
          center: convertFromLatLng(map.getCenter()),
          zoom: map.getZoom(),
        };
        onCameraChange(shownCameraRef.current);
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, onCameraChange, onPress]);

  useEffect(() => {
    // A resize fires "moveend", which would report the old camera over one that is due next.
    isResizingRef.current = true;
    map.invalidateSize();
    isResizingRef.current = false;
  }, [map, size]);

  useEffect(() => {
    map.setMaxZoom(maxZoom);
    if (shownCameraRef.current && isSameCamera(camera, shownCameraRef.current)) return;
    shownCameraRef.current = camera;
    // Leaflet drops a zoom that is requested during a zoom animation, so only pans are animated.
    const animate = isAnimated && camera.zoom === map.getZoom();
    map.setView(convertToLatLng(camera.center), camera.zoom, { animate });
  }, [map, camera, maxZoom, isAnimated]);

  useEffect(() => {
    const layers = tileLayers.map((layer, index) => createTileLayer(layer, index).addTo(map));
    return () => layers.forEach((layer) => layer.remove());
  }, [map, tileLayers]);

  return (
    <>
      {props.polygons.map((polygon) => (
        <PolygonOverlay key={polygon.id} map={map} polygon={polygon} />
      ))}
      {position && <AccuracyRing map={map} position={position} />}
      {listMapSymbols(props).map((symbol) => (
        <SymbolOverlay key={symbol.id} map={map} symbol={symbol} onPress={onPress} />
      ))}
    </>
  );
}

export function BrowserMapView(props: MapViewProps): ReactNode {
  const [map, setMap] = useState<LeafletMap | null>(null);

  const mountMap = useCallback((container: HTMLDivElement) => {
    const leafletMap = new LeafletMap(container, {
      minZoom: MIN_ZOOM,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      // The first click of a double click already counts as a press.
      doubleClickZoom: false,
      // A hidden tab measures zero when the window is resized.
      trackResize: false,
      renderer: new SVG({ padding: 1 }),
    });
    setMap(leafletMap);
    return () => void leafletMap.remove();
  }, []);

  return (
    <>
      <div
        ref={mountMap}
        role="application"
        aria-label="Map"
        style={{ ...props.size, isolation: 'isolate', background: colors.page }}
      />
      {map && <MapContent map={map} {...props} />}
    </>
  );
}
