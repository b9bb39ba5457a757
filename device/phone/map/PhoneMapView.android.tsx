import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  Marker,
  RasterSource,
  type CameraRef,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { wrapLongitude } from '@ptarmigan/domain/geo/planarRuler';
import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@ptarmigan/domain/map/camera';
import type { FeatureCollection, Geometry } from 'geojson';
import { memo, useRef, useState, type ReactNode } from 'react';

import type { MapFillLayer, MapLineLayer, MapViewProps } from '../../mapView';
import {
  BASE_STYLE,
  createFillStyle,
  createLineStyle,
  listRasterZooms,
  TILE_CEILING_ID,
  ZOOM_OFFSET,
} from './mapLibreStyle';
import { getTileUrlTemplate } from './tileUrl';
import { useNativeCamera } from './useNativeCamera';

function convertToViewState({ center, zoom }: MapCamera): { center: LngLat; zoom: number } {
  return { center: [center.lon, center.lat], zoom: zoom - ZOOM_OFFSET };
}

function convertFromLngLat([lon, lat]: LngLat): Coordinate {
  return { lat, lon: wrapLongitude(lon) };
}

function collectFeatures(geometries: Geometry[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: geometries.map((geometry) => ({ type: 'Feature', geometry, properties: {} })),
  };
}

// The library gives each source and layer a new id when it mounts.

function TileLayers({ tileLayers }: Pick<MapViewProps, 'tileLayers'>): ReactNode {
  return tileLayers.flatMap((tileLayer, index) =>
    listRasterZooms(tileLayer, index === 0).map(({ source, layer }) => (
      <RasterSource
        key={`${index}/${source.minzoom}`}
        tiles={[getTileUrlTemplate(tileLayer)]}
        {...source}
      >
        <Layer type="raster" beforeId={TILE_CEILING_ID} {...layer} />
      </RasterSource>
    )),
  );
}

const FillLayer = memo(function FillLayer({ color, polygons }: MapFillLayer): ReactNode {
  const data = collectFeatures(polygons.map((coordinates) => ({ type: 'Polygon', coordinates })));
  return (
    <GeoJSONSource data={data}>
      <Layer {...createFillStyle(color)} />
    </GeoJSONSource>
  );
});

const LineLayer = memo(function LineLayer({ stroke, lines }: MapLineLayer): ReactNode {
  const data = collectFeatures(lines.map((coordinates) => ({ type: 'LineString', coordinates })));
  return (
    <GeoJSONSource data={data}>
      <Layer {...createLineStyle(stroke)} />
    </GeoJSONSource>
  );
});

export function PhoneMapView(props: MapViewProps): ReactNode {
  const { size, tileLayers, tileRevision, onDrag, onPress } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => convertToViewState(props.camera));
  const { markReady, reportCamera } = useNativeCamera(props, (camera, duration) =>
    cameraRef.current?.easeTo({ ...convertToViewState(camera), duration }),
  );

  return (
    <MapLibreMap
      style={size}
      mapStyle={BASE_STYLE}
      // A SurfaceView is a window of its own, which screen transitions and modals do not move.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={markReady}
      onRegionWillChange={({ nativeEvent }) => {
        // `userInteraction` is also true for the animations of the native SDK's public API.
        if (nativeEvent.userInteraction && !nativeEvent.animated) onDrag();
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        reportCamera({ center: convertFromLngLat(center), zoom: zoom + ZOOM_OFFSET })
      }
      onPress={({ nativeEvent }) => onPress(convertFromLngLat(nativeEvent.lngLat))}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM - ZOOM_OFFSET}
        maxZoom={MAX_ZOOM - ZOOM_OFFSET}
      />
      {/* A native source reads its props only when it is created. */}
      <TileLayers key={JSON.stringify([tileLayers, tileRevision])} tileLayers={tileLayers} />
      {props.fillLayers.map((layer) => (
        <FillLayer key={layer.id} {...layer} />
      ))}
      {props.lineLayers.map((layer) => (
        <LineLayer key={layer.id} {...layer} />
      ))}
      {props.symbols.map(({ id, coordinate: { lat, lon }, zIndex, content }) => (
        <Marker
          key={id}
          lngLat={[lon, lat]}
          style={{ zIndex }}
          onPress={(event) => {
            // The map would report the ground under the finger, which can be in another unit.
            event.stopPropagation();
            onPress({ lat, lon });
          }}
        >
          {content}
        </Marker>
      ))}
    </MapLibreMap>
  );
}
