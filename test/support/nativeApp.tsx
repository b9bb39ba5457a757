import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState, DeviceEventEmitter, Linking, type AppStateStatus } from 'react-native';

import { phoneDevice } from '@/device/phone/phoneDevice';
import { start } from '@/start';

import { fakeLocation } from './fakeExpoLocation';

// Runs `start(phoneDevice)` in Jest. Only native modules and Metro's route list are replaced.
// A test file must import this module before any that it mocks.
jest.mock('@/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = jest.requireActual('node:crypto');
  return { ...jest.requireActual('expo-crypto'), randomUUID, digest: subtle.digest.bind(subtle) };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `ptarmigan://${path}`,
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-location', () => jest.requireActual('./fakeExpoLocation'));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

beforeEach(async () => {
  await AsyncStorage.clear();
  Paths.document.list().forEach((entry) => entry.delete());
  fakeLocation.resetState();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`app:${type}`, listener),
    );
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((_type, listener) => DeviceEventEmitter.addListener('link', listener));
  jest
    .mocked(addNetworkStateListener)
    .mockImplementation((listener) => DeviceEventEmitter.addListener('network', listener));
});

/** A cold start, from the home screen or from `initialUrl`. */
export async function launchNativeApp(initialUrl: string | null = null) {
  jest.mocked(getLinkingURL).mockReturnValue(initialUrl);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  start(phoneDevice);
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<Root />);
  await act(async () => {});
}

export function emitAppState(status: AppStateStatus) {
  return act(async () => DeviceEventEmitter.emit('app:change', status));
}

export function emitNetworkState(state: NetworkState) {
  return act(async () => DeviceEventEmitter.emit('network', state));
}

export function emitLink(url: string) {
  return act(async () => DeviceEventEmitter.emit('link', { url }));
}
