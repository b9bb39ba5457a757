import { isSameCamera, MIN_ZOOM } from '@ptarmigan/domain/map/camera';
import { Directory, Paths } from 'expo-file-system';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, UrlTile, type LatLng, type Region } from 'react-native-maps';

import { ACCURACY_RING_STYLE, listMapSymbols } from '../mapSymbols';
import type { MapTileLayer, MapViewProps } from '../mapView';
import {
  convertFromAppleRegion,
  convertFromGoogleRegion,
  convertToAppleRegion,
  convertToGoogleCamera,
  convertToLatLng,
} from './mapRegion';
import { PhoneMapPolygon } from './PhoneMapPolygon';

const ANIMATION_MS = 250;

function getUrlTemplate({ source }: MapTileLayer): string {
  const baseUrl =
    'baseUrl' in source ? source.baseUrl : new Directory(Paths.document, source.directory).uri;
  return `${baseUrl.replace(/\/$/, '')}/{z}/{x}/{y}.png`;
}

function TileLayers({ tileLayers }: Pick<MapViewProps, 'tileLayers'>): ReactNode {
  return tileLayers.map((layer, index) => (
    <UrlTile
      key={index}
      urlTemplate={getUrlTemplate(layer)}
      tileSize={layer.tileSize}
      maximumNativeZ={layer.maxZoom}
      // With maximumNativeZ set, Android dereferences a null URL for a zoom below minimumZ.
      minimumZ={Platform.OS === 'ios' ? layer.minZoom : undefined}
      shouldReplaceMapContent={index === 0}
      // Android keeps polygons at zIndex 0.
      zIndex={index - tileLayers.length}
    />
  ));
}

function NativeMap(props: MapViewProps): ReactNode {
  const { size, camera, position, isAnimated, onCameraChange, onPress } = props;
  const mapRef = useRef<MapView>(null);
  const shownCameraRef = useRef(camera);
  const [isReady, setIsReady] = useState(false);
  const [initialViewProps] = useState(() =>
    Platform.OS === 'ios'
      ? { initialRegion: convertToAppleRegion(camera, size) }
      : { initialCamera: convertToGoogleCamera(camera) },
  );

  useEffect(() => {
    const map = mapRef.current;
    if (!map || !isReady || isSameCamera(camera, shownCameraRef.current)) return;
    shownCameraRef.current = camera;
    if (Platform.OS === 'ios') {
      map.animateToRegion(convertToAppleRegion(camera, size), isAnimated ? ANIMATION_MS : 0);
    } else if (isAnimated) {
      map.animateCamera(convertToGoogleCamera(camera), { duration: ANIMATION_MS });
    } else {
      map.setCamera(convertToGoogleCamera(camera));
    }
  }, [camera, size, isAnimated, isReady]);

  function reportRegion(region: Region): void {
    const convertRegion = Platform.OS === 'ios' ? convertFromAppleRegion : convertFromGoogleRegion;
    const shownCamera = convertRegion(region, size);
    // Before its first layout, the view reports a default or empty region.
    if (!isReady || !Number.isFinite(shownCamera.zoom)) return;
    shownCameraRef.current = shownCamera;
    onCameraChange(shownCamera);
  }

  function reportPress({ latitude, longitude }: LatLng): void {
    onPress({ lat: latitude, lon: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={size}
      {...initialViewProps}
      // On iOS, the bottom tile layer replaces Apple's map instead.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      // On iOS these only spring back after a gesture, as the caller already does.
      {...(Platform.OS === 'android' && { minZoomLevel: MIN_ZOOM, maxZoomLevel: props.maxZoom })}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
      onMarkerPress={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
      onPress={({ nativeEvent }) => {
        // A marker's own press event bubbles to here as well.
        if (nativeEvent.action !== 'marker-press') reportPress(nativeEvent.coordinate);
      }}
    >
      <TileLayers tileLayers={props.tileLayers} />
      {props.polygons.map(({ id, rings, style }) => (
        <PhoneMapPolygon key={id} rings={rings} style={style} />
      ))}
      {position && (
        <Circle
          center={convertToLatLng(position)}
          radius={position.accuracyMeters}
          {...ACCURACY_RING_STYLE}
        />
      )}
      {listMapSymbols(props).map(({ id, coordinate, zIndex, content }) => (
        <Marker
          key={id}
          coordinate={convertToLatLng(coordinate)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={zIndex}
        >
          {content}
        </Marker>
      ))}
    </MapView>
  );
}

export function PhoneMapView(props: MapViewProps): ReactNode {
  // iOS stacks overlays in the order that they were added, so other layers need a new view.
  return <NativeMap key={JSON.stringify(props.tileLayers)} {...props} />;
}
