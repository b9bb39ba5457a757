import { act, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import type { MapViewProps } from '../../mapView';
import { PhoneMapView } from './PhoneMapView';

const mockMoveCamera = jest.fn();
const mockRecordMount = jest.fn();

function mockNativeComponent(type: string) {
  const React = jest.requireActual('react');
  return function NativeComponent({ ref, ...props }: { ref: unknown }) {
    React.useImperativeHandle(ref, () => ({
      animateToRegion: mockMoveCamera,
      easeTo: mockMoveCamera,
    }));
    React.useEffect(() => void mockRecordMount(type), []);
    return React.createElement(type, props);
  };
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockNativeComponent('Map'),
  UrlTile: mockNativeComponent('Tiles'),
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: mockNativeComponent('Polyline'),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: mockNativeComponent('Map'),
  Camera: mockNativeComponent('Camera'),
  RasterSource: mockNativeComponent('Tiles'),
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Marker: 'Marker',
}));

const OVERVIEW = { source: { directory: 'tiles' }, tileSize: 512, minZoom: 3, maxZoom: 6 };
const DETAIL = { ...OVERVIEW, minZoom: 7, maxZoom: 7 };
const SERVER = { ...DETAIL, source: { baseUrl: 'https://api.example/tiles' } };
const TOK = { lat: 63.3, lon: -143 };
const TOK_LAT_LNG = { latitude: 63.3, longitude: -143 };
const TOK_LNG_LAT = [-143, 63.3];
const LINE_LAYER = {
  id: 'boundary',
  stroke: { color: 'purple', width: 2 },
  lines: [
    [
      [179, 52],
      [180, 52],
    ],
  ],
};

/** Each library's props and payloads for the same events, and its command, at Tok and zoom 5. */
const NATIVE = Platform.select({
  ios: {
    ready: ['onMapReady'],
    drag: ['onPanDrag'],
    press: ['onPress', { nativeEvent: { coordinate: TOK_LAT_LNG } }],
    moveEnd: ['onRegionChangeComplete', { ...TOK_LAT_LNG, longitudeDelta: 22.5 }],
    command: { ...TOK_LAT_LNG, longitudeDelta: 22.5 },
  },
  default: {
    ready: ['onDidFinishLoadingStyle'],
    drag: ['onRegionWillChange', { nativeEvent: { userInteraction: true, animated: false } }],
    press: ['onPress', { nativeEvent: { lngLat: TOK_LNG_LAT } }],
    moveEnd: ['onRegionDidChange', { nativeEvent: { center: TOK_LNG_LAT, zoom: 4 } }],
    command: { center: TOK_LNG_LAT, zoom: 4 },
  },
});

function renderMap(overrides = {}) {
  const props: MapViewProps = {
    size: { width: 512, height: 600 },
    tileLayers: [OVERVIEW, SERVER, DETAIL],
    tileRevision: 0,
    fillLayers: [],
    lineLayers: [],
    symbols: [],
    camera: { center: { lat: 61, lon: -150 }, zoom: 4 },
    isAnimated: true,
    onDrag: jest.fn(),
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<PhoneMapView {...props} />);
  const updateProps = (changes: Partial<MapViewProps>) => {
    mockRecordMount.mockClear();
    screen.rerender(<PhoneMapView {...props} {...changes} />);
  };
  return { ...props, updateProps };
}

function listProps(type: string) {
  return screen.root.findAll((node) => node.type === type).map((node) => node.props);
}

function fireMapEvent([propName, payload]) {
  act(() => listProps('Map')[0][propName](payload));
}

afterEach(() => jest.clearAllMocks());

test('stored tiles are read from the documents directory, and the others from the server', () => {
  renderMap();
  const storedTemplate = expect.stringMatching(
    /^file:\/\/\/.*document.*\/tiles\/{z}\/{x}\/{y}\.png$/,
  );
  expect(listProps('Tiles').map(({ urlTemplate, tiles }) => urlTemplate ?? tiles[0])).toEqual([
    storedTemplate,
    'https://api.example/tiles/{z}/{x}/{y}.png',
    storedTemplate,
  ]);
});

test.each([
  { name: 'a new revision', changes: { tileRevision: 1 } },
  { name: 'other layers', changes: { tileLayers: [OVERVIEW, DETAIL, SERVER] } },
])('with $name, the tiles reload and the map view stays mounted', ({ changes }) => {
  renderMap().updateProps(changes);
  expect(mockRecordMount.mock.calls.flat()).toEqual(['Tiles', 'Tiles', 'Tiles']);
});

test('equal tile layers reload nothing', () => {
  renderMap().updateProps({ tileLayers: [{ ...OVERVIEW }, SERVER, DETAIL] });
  expect(mockRecordMount).not.toHaveBeenCalled();
});

test('a symbol is a marker at its coordinate', () => {
  renderMap({ symbols: [{ id: 'position', coordinate: TOK, zIndex: 2, content: <View /> }] });
  expect(listProps('Marker')).toMatchObject([
    Platform.OS === 'ios' ? { coordinate: TOK_LAT_LNG } : { lngLat: TOK_LNG_LAT },
  ]);
});

test('a press reports its coordinate', () => {
  const { onPress } = renderMap();
  fireMapEvent(NATIVE.press);
  expect(onPress).toHaveBeenCalledWith(TOK);
});

test('a drag is reported', () => {
  const { onDrag } = renderMap();
  fireMapEvent(NATIVE.drag);
  expect(onDrag).toHaveBeenCalled();
});

test('a camera that is set before the map is ready is applied when it is', () => {
  renderMap().updateProps({ camera: { center: TOK, zoom: 5 } });
  expect(mockMoveCamera).not.toHaveBeenCalled();

  fireMapEvent(NATIVE.ready);

  expect(mockMoveCamera.mock.calls[0][0]).toMatchObject(NATIVE.command);
});

test('the camera that the map reported does not move it again', () => {
  const { onCameraChange, updateProps } = renderMap();
  fireMapEvent(NATIVE.ready);
  fireMapEvent(NATIVE.moveEnd);

  updateProps({ camera: { center: TOK, zoom: 5 } });

  expect(onCameraChange).toHaveBeenCalledWith({ center: TOK, zoom: 5 });
  expect(mockMoveCamera).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('the bottom tile layer replaces Apple’s map', () => {
    renderMap();
    expect(listProps('Tiles').map((props) => props.shouldReplaceMapContent)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('lines are added again after reloaded tiles, which would cover them', () => {
    renderMap({ lineLayers: [LINE_LAYER] }).updateProps({ tileRevision: 1 });
    expect(mockRecordMount).toHaveBeenLastCalledWith('Polyline');
  });

  test('a line stops just short of 180°', () => {
    renderMap({ lineLayers: [LINE_LAYER] });
    expect(listProps('Polyline')[0].coordinates[1].longitude).toBe(179.99999);
  });

  test('a polygon visits its hole and returns to its start', () => {
    const createRing = (...longitudes: number[]) => longitudes.map((lon) => [lon, 52]);
    const polygons = [[createRing(1, 2, 3, 1), createRing(7, 8, 9, 7)]];
    renderMap({ fillLayers: [{ id: 'closed', color: 'red', polygons }] });
    expect(listProps('Polygon')[0].coordinates.map(({ longitude }) => longitude)).toEqual([
      1, 2, 3, 1, 7, 8, 9, 7, 1,
    ]);
  });

  test('a press on a label is reported once', () => {
    const { onPress } = renderMap();
    const event = { nativeEvent: { action: 'marker-press', coordinate: TOK_LAT_LNG } };

    fireMapEvent(['onPress', event]);
    fireMapEvent(['onMarkerPress', event]);

    expect(jest.mocked(onPress).mock.calls).toEqual([[TOK]]);
  });

  test('an empty region is not reported', () => {
    const { onCameraChange } = renderMap();
    fireMapEvent(NATIVE.ready);
    fireMapEvent(['onRegionChangeComplete', { ...TOK_LAT_LNG, longitudeDelta: 0 }]);
    expect(onCameraChange).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test('tiles go beneath a layer of the base style, and lines above it', () => {
    renderMap({ tileLayers: [OVERVIEW], lineLayers: [LINE_LAYER] });
    const topLayerId = listProps('Map')[0].mapStyle.layers.at(-1).id;
    expect(listProps('Layer').map(({ beforeId }) => beforeId)).toEqual([topLayerId, undefined]);
  });

  test('a line layer is a GeoJSON source', () => {
    renderMap({ lineLayers: [LINE_LAYER] });
    expect(listProps('GeoJSONSource')[0].data.features).toMatchObject([
      { geometry: { type: 'LineString', coordinates: LINE_LAYER.lines[0] } },
    ]);
  });

  test('an animation is not reported as a drag', () => {
    const { onDrag } = renderMap();
    fireMapEvent([
      'onRegionWillChange',
      { nativeEvent: { userInteraction: true, animated: true } },
    ]);
    expect(onDrag).not.toHaveBeenCalled();
  });

  test('a press on the edge of a label reports only the label’s coordinate', () => {
    const symbols = [{ id: 'area/12', coordinate: TOK, zIndex: 1, content: <View /> }];
    const { onPress } = renderMap({ symbols });
    const event = { nativeEvent: { lngLat: [-144, 63.5] }, stopPropagation: jest.fn() };

    listProps('Marker')[0].onPress(event);

    expect(onPress).toHaveBeenCalledWith(TOK);
    expect(event.stopPropagation).toHaveBeenCalled();
  });

  test('a press beyond 180° reports a wrapped longitude', () => {
    const { onPress } = renderMap();
    fireMapEvent(['onPress', { nativeEvent: { lngLat: [-187, 53] } }]);
    expect(onPress).toHaveBeenCalledWith({ lat: 53, lon: 173 });
  });
}
