import { projectToPoints, unprojectFromPoints, type MapCamera } from '@ptarmigan/domain/map/camera';
import { expect, test } from 'vitest';

import { convertFromAppleRegion, convertFromGoogleRegion, convertToAppleRegion } from './mapRegion';

const SIZE = { width: 390, height: 640 };
const CAMERAS = [
  { name: 'the Interior', center: { lat: 64, lon: -150 }, zoom: 4.5 },
  { name: 'the antimeridian', center: { lat: 52, lon: 179.5 }, zoom: 6 },
];

function expectCloseCamera(actual: MapCamera, expected: MapCamera) {
  expect(actual.zoom).toBeCloseTo(expected.zoom, 6);
  expect(actual.center.lat).toBeCloseTo(expected.center.lat, 6);
  expect(actual.center.lon).toBeCloseTo(expected.center.lon, 6);
}

/** As react-native-maps derives it from the visible bounds on Android. */
function createGoogleRegion({ center, zoom }: MapCamera) {
  const { x, y } = projectToPoints(center, zoom);
  const northeast = unprojectFromPoints({ x: x + SIZE.width / 2, y: y - SIZE.height / 2 }, zoom);
  const southwest = unprojectFromPoints({ x: x - SIZE.width / 2, y: y + SIZE.height / 2 }, zoom);
  return {
    latitude: (northeast.lat + southwest.lat) / 2,
    longitude: center.lon,
    latitudeDelta: northeast.lat - southwest.lat,
    longitudeDelta: northeast.lon - southwest.lon,
  };
}

test.each(CAMERAS)('an Apple region over $name gives back its camera', (camera) => {
  expectCloseCamera(convertFromAppleRegion(convertToAppleRegion(camera, SIZE), SIZE), camera);
});

test.each(CAMERAS)('a Google region over $name gives back its camera', (camera) => {
  expectCloseCamera(convertFromGoogleRegion(createGoogleRegion(camera), SIZE), camera);
});
