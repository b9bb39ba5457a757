import 'leaflet/dist/leaflet.css';

import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { wrapLongitude } from '@ptarmigan/domain/geo/planarRuler';
import { isSameCamera, MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@ptarmigan/domain/map/camera';
import { Map as LeafletMap, SVG, type LatLng, type LeafletMouseEvent } from 'leaflet';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';

import { colors } from '@/constants/theme';
import type { MapViewProps } from '@/device/mapView';

import { convertToLatLng, FillOverlay, LineOverlay, SymbolOverlay } from './overlays';
import { createTileLayer } from './tileLayer';

function convertFromLatLng({ lat, lng }: LatLng): Coordinate {
  return { lat, lon: wrapLongitude(lng) };
}

function MapContent({ map, ...props }: MapViewProps & { map: LeafletMap }): ReactNode {
  const { size, camera, tileLayers, tileRevision, isAnimated } = props;
  const { onDrag, onCameraChange, onPress } = props;
  const shownCameraRef = useRef<MapCamera | null>(null);
  const isResizingRef = useRef(false);

  useEffect(() => {
    const handlers = {
      click: ({ latlng }: LeafletMouseEvent) => onPress(convertFromLatLng(latlng)),
      dragstart: onDrag,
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
  }, [map, onDrag, onCameraChange, onPress]);

  useEffect(() => {
    // A resize fires "moveend", which would report the old camera over one that is due next.
    isResizingRef.current = true;
    map.invalidateSize();
    isResizingRef.current = false;
  }, [map, size]);

  useEffect(() => {
    if (shownCameraRef.current && isSameCamera(camera, shownCameraRef.current)) return;
    shownCameraRef.current = camera;
    // Leaflet drops a zoom that is requested during a zoom animation, so only pans are animated.
    const animate = isAnimated && camera.zoom === map.getZoom();
    map.setView(convertToLatLng(camera.center), camera.zoom, { animate });
  }, [map, camera, isAnimated]);

  useEffect(() => {
    const layers = tileLayers.map((layer, index) => createTileLayer(layer, index).addTo(map));
    return () => layers.forEach((layer) => layer.remove());
  }, [map, tileLayers, tileRevision]);

  return (
    <>
      {props.fillLayers.map((layer) => (
        <FillOverlay key={layer.id} map={map} {...layer} />
      ))}
      {props.lineLayers.map((layer) => (
        <LineOverlay key={layer.id} map={map} {...layer} />
      ))}
      {props.symbols.map((symbol) => (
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
      maxZoom: MAX_ZOOM,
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
        style={{ ...props.size, isolation: 'isolate', background: colors.mapGround }}
      />
      {map && <MapContent map={map} {...props} />}
    </>
  );
}
