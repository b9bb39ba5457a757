import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { TILE_POINTS, type MapCamera, type ViewportSize } from '@ptarmigan/domain/map/camera';
import { projectCoordinate, unprojectPoint } from '@ptarmigan/domain/map/tileGrid';
import type { Camera, LatLng, Region } from 'react-native-maps';

// Apple Maps fits both spans. A tiny latitude span leaves the zoom to the longitude span.
const MIN_LATITUDE_DELTA = 1e-6;

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Apple Maps ignores a camera's zoom, so it is moved by region. */
export function convertToAppleRegion({ center, zoom }: MapCamera, size: ViewportSize): Region {
  return {
    ...convertToLatLng(center),
    latitudeDelta: MIN_LATITUDE_DELTA,
    longitudeDelta: (360 * size.width) / (TILE_POINTS * 2 ** zoom),
  };
}

export function convertFromAppleRegion(region: Region, size: ViewportSize): MapCamera {
  return {
    center: { lat: region.latitude, lon: region.longitude },
    zoom: Math.log2((360 * size.width) / (TILE_POINTS * region.longitudeDelta)),
  };
}

/**
 * On Android, `latitude` is the mean of the two edges, which lies south of the view's centre, and
 * `longitudeDelta` is east minus west, which is negative across the antimeridian.
 */
export function convertFromGoogleRegion(region: Region, size: ViewportSize): MapCamera {
  const { latitude, latitudeDelta, longitudeDelta } = region;
  const top = projectCoordinate({ lat: latitude + latitudeDelta / 2, lon: 0 }, 0);
  const bottom = projectCoordinate({ lat: latitude - latitudeDelta / 2, lon: 0 }, 0);
  const centeredRegion = {
    ...region,
    latitude: unprojectPoint({ x: 0, y: (top.y + bottom.y) / 2 }, 0).lat,
    longitudeDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
  return convertFromAppleRegion(centeredRegion, size);
}
