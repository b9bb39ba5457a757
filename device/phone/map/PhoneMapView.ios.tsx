import { TILE_POINTS, type MapCamera, type ViewportSize } from '@ptarmigan/domain/map/camera';
import { Fragment, useRef, useState, type ReactNode } from 'react';
import MapView, { Marker, UrlTile, type LatLng, type Region } from 'react-native-maps';

import type { MapViewProps } from '../../mapView';
import { AppleFillLayer, AppleLineLayer } from './appleOverlays';
import { getTileUrlTemplate } from './tileUrl';
import { useNativeCamera } from './useNativeCamera';

// Apple Maps fits both spans. A tiny latitude span leaves the zoom to the longitude span.
const MIN_LATITUDE_DELTA = 1e-6;

/** Apple Maps ignores a camera's zoom, so it is moved by region. */
function convertToRegion({ center, zoom }: MapCamera, size: ViewportSize): Region {
  return {
    latitude: center.lat,
    longitude: center.lon,
    latitudeDelta: MIN_LATITUDE_DELTA,
    longitudeDelta: (360 * size.width) / (TILE_POINTS * 2 ** zoom),
  };
}

function convertFromRegion(region: Region, size: ViewportSize): MapCamera {
  return {
    center: { lat: region.latitude, lon: region.longitude },
    zoom: Math.log2((360 * size.width) / (TILE_POINTS * region.longitudeDelta)),
  };
}

export function PhoneMapView(props: MapViewProps): ReactNode {
  const { size, tileLayers, tileRevision, onDrag, onPress } = props;
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToRegion(props.camera, size));
  const { markReady, reportCamera } = useNativeCamera(props, (camera, durationMs) =>
    mapRef.current?.animateToRegion(convertToRegion(camera, size), durationMs),
  );

  function reportPress({ latitude, longitude }: LatLng): void {
    onPress({ lat: latitude, lon: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={size}
      initialRegion={initialRegion}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={markReady}
      onPanDrag={onDrag}
      onRegionChangeComplete={(region) => reportCamera(convertFromRegion(region, size))}
      onMarkerPress={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
      onPress={({ nativeEvent }) => {
        // A marker's own press event bubbles to here as well.
        if (nativeEvent.action !== 'marker-press') reportPress(nativeEvent.coordinate);
      }}
    >
      {/* MapKit stacks overlays in the order that they are added, so all are added again with new tiles. */}
      <Fragment key={JSON.stringify([tileLayers, tileRevision])}>
        {tileLayers.map((layer, index) => (
          <UrlTile
            key={index}
            urlTemplate={getTileUrlTemplate(layer)}
            tileSize={layer.tileSize}
            minimumZ={layer.minZoom}
            maximumNativeZ={layer.maxZoom}
            shouldReplaceMapContent={index === 0}
          />
        ))}
        {props.fillLayers.map((layer) => (
          <AppleFillLayer key={layer.id} {...layer} />
        ))}
        {props.lineLayers.map((layer) => (
          <AppleLineLayer key={layer.id} {...layer} />
        ))}
      </Fragment>
      {props.symbols.map(({ id, coordinate, zIndex, content }) => (
        <Marker
          key={id}
          coordinate={{ latitude: coordinate.lat, longitude: coordinate.lon }}
          zIndex={zIndex}
        >
          {content}
        </Marker>
      ))}
    </MapView>
  );
}
