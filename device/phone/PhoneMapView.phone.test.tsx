import type { Ring } from '@ptarmigan/domain/geo/geometry';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { MapViewProps } from '../mapView';
import { getPhoneMapView } from './mapView';
import { PhoneMapView } from './PhoneMapView';

const mockCommands = { animateToRegion: jest.fn(), animateCamera: jest.fn(), setCamera: jest.fn() };
const mockRecordMount = jest.fn();

jest.mock('react-native-maps', () => {
  const React = jest.requireActual('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    React.useImperativeHandle(ref, () => mockCommands);
    React.useEffect(() => void mockRecordMount(), []);
    return React.createElement('MapView', { testID: 'map', ...props });
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: 'Circle',
    Marker: 'Marker',
    Polygon: 'Polygon',
    UrlTile: 'UrlTile',
  };
});

const isIos = Platform.OS === 'ios';
const STYLE = { strokeColor: 'teal', strokeWidth: 1, fillColor: 'green' };
const OVERVIEW = {
  source: { directory: 'tiles/statewide' },
  tileSize: 512,
  minZoom: 3,
  maxZoom: 6,
};
const SERVER = {
  source: { baseUrl: 'https://api.example/tiles' },
  tileSize: 512,
  minZoom: 7,
  maxZoom: 9,
};
const REGION = { ...SERVER, source: { directory: 'tiles/3' } };
const TOK = { latitude: 63.3, longitude: -143 };

function createRing(west: number, east: number): Ring {
  return [
    [west, 51],
    [east, 51],
    [east, 52],
    [west, 51],
  ];
}

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props: MapViewProps = {
    size: { width: 512, height: 600 },
    tileLayers: [OVERVIEW, SERVER, REGION],
    polygons: [],
    labels: [],
    position: null,
    marker: null,
    camera: { center: { lat: 61, lon: -150 }, zoom: 4 },
    maxZoom: 12,
    isAnimated: true,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<PhoneMapView {...props} />);
  const updateProps = (changes: Partial<MapViewProps>) =>
    screen.rerender(<PhoneMapView {...props} {...changes} />);
  return { ...props, updateProps };
}

function fireMapEvent(name: string, payload?: object) {
  fireEvent(screen.getByTestId('map'), name, payload);
}

function listProps(type: string) {
  return screen.root.findAll((node) => node.type === type).map((node) => node.props);
}

function countCommands() {
  return Object.values(mockCommands).flatMap((command) => command.mock.calls).length;
}

afterEach(() => {
  jest.clearAllMocks();
  delete process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;
});

test('without a Google Maps key, only iOS has a map', () => {
  expect(getPhoneMapView() !== null).toBe(isIos);
});

test('with a Google Maps key, there is a map', () => {
  process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY = 'test-key';
  expect(getPhoneMapView()).not.toBeNull();
});

test('stored tiles are read from the documents directory, and the others from the server', () => {
  renderMap();
  expect(listProps('UrlTile').map(({ urlTemplate }) => urlTemplate)).toEqual([
    expect.stringMatching(/^file:\/\/\/.*document.*\/tiles\/statewide\/{z}\/{x}\/{y}\.png$/),
    'https://api.example/tiles/{z}/{x}/{y}.png',
    expect.stringMatching(/^file:\/\/\/.*document.*\/tiles\/3\/{z}\/{x}\/{y}\.png$/),
  ]);
});

test('tile layers stack in order beneath the polygons and replace the platform’s map', () => {
  renderMap();
  expect(listProps('UrlTile')).toMatchObject([
    { zIndex: -3, shouldReplaceMapContent: true, maximumNativeZ: 6, tileSize: 512 },
    { zIndex: -2, shouldReplaceMapContent: false, maximumNativeZ: 9 },
    { zIndex: -1, shouldReplaceMapContent: false, maximumNativeZ: 9 },
  ]);
  expect(screen.getByTestId('map').props.mapType).toBe(isIos ? 'standard' : 'none');
});

test('minimumZ is set only on iOS', () => {
  renderMap({ tileLayers: [REGION] });
  expect(listProps('UrlTile')[0].minimumZ).toBe(isIos ? 7 : undefined);
});

test('a new tile layer mounts a new native view, and equal layers do not', () => {
  const { updateProps } = renderMap({ tileLayers: [OVERVIEW] });

  updateProps({ tileLayers: [{ ...OVERVIEW }] });
  expect(mockRecordMount).toHaveBeenCalledTimes(1);
  updateProps({ tileLayers: [OVERVIEW, REGION] });
  expect(mockRecordMount).toHaveBeenCalledTimes(2);
});

test('polygons stop just short of 180° on each side', () => {
  renderMap({
    polygons: [
      { id: 'west', rings: [createRing(179, 180)], style: STYLE },
      { id: 'east', rings: [createRing(-179, -180)], style: STYLE },
    ],
  });
  expect(listProps('Polygon').map(({ coordinates }) => coordinates[1].longitude)).toEqual([
    179.9999, -179.9999,
  ]);
});

test('a hole is cut from its polygon, and on iOS also outlined separately', () => {
  renderMap({
    polygons: [{ id: '10', rings: [createRing(170, 179), createRing(176, 177)], style: STYLE }],
  });

  const [polygon, ...outlines] = listProps('Polygon');
  expect(polygon.holes[0][0]).toEqual({ latitude: 51, longitude: 176 });
  expect(outlines).toMatchObject(
    isIos ? [{ coordinates: polygon.holes[0], fillColor: 'transparent' }] : [],
  );
});

test('the position has a dot and a ring as wide as its accuracy', () => {
  renderMap({ position: { lat: 63.3, lon: -143, accuracyMeters: 150 } });
  expect(listProps('Circle')).toMatchObject([{ center: TOK, radius: 150 }]);
  expect(listProps('Marker')).toMatchObject([{ coordinate: TOK }]);
});

test('a press reports its coordinate', () => {
  const { onPress } = renderMap();
  fireMapEvent('press', { nativeEvent: { action: 'press', coordinate: TOK } });
  expect(onPress).toHaveBeenCalledWith({ lat: 63.3, lon: -143 });
});

test('a press on a label is reported once', () => {
  const { onPress } = renderMap();
  const event = { nativeEvent: { action: 'marker-press', coordinate: TOK } };

  fireMapEvent('press', event);
  fireMapEvent('markerPress', event);

  expect(jest.mocked(onPress).mock.calls).toEqual([[{ lat: 63.3, lon: -143 }]]);
});

test('a camera that is set before the map is ready is applied when it is', () => {
  const { updateProps } = renderMap();
  updateProps({ camera: { center: { lat: 63.3, lon: -143 }, zoom: 5 } });
  expect(countCommands()).toBe(0);

  fireMapEvent('mapReady');

  const command = isIos ? mockCommands.animateToRegion : mockCommands.animateCamera;
  expect(command.mock.calls[0][0]).toMatchObject(
    isIos ? { ...TOK, longitudeDelta: 22.5 } : { center: TOK, zoom: 5 },
  );
});

test('the camera that the map reported does not move it again', () => {
  const { onCameraChange, updateProps } = renderMap();
  fireMapEvent('mapReady');
  fireMapEvent('regionChangeComplete', { ...TOK, latitudeDelta: 12, longitudeDelta: 22.5 });
  const [camera] = jest.mocked(onCameraChange).mock.lastCall!;

  updateProps({ camera: { ...camera } });

  expect(camera.zoom).toBe(5);
  expect(countCommands()).toBe(0);
});

test('an empty region is not reported', () => {
  const { onCameraChange } = renderMap();
  fireMapEvent('mapReady');
  fireMapEvent('regionChangeComplete', { ...TOK, latitudeDelta: 0, longitudeDelta: 0 });
  expect(onCameraChange).not.toHaveBeenCalled();
});
