import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { phoneDevice } from '@/device/phone/phoneDevice';
import { AppContext } from '@/hooks/useApp';
import { createServices } from '@/services/createServices';
import { createAppStores } from '@/state/createAppStores';

import walletRecordsV1 from './fixtures/wallet-records-v1.json';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-qrcode-svg', () => jest.fn(() => null));

/** Mounts the real routes with the phone's device, a stored wallet and no network. */
async function launchOffline() {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await AsyncStorage.multiSet(Object.entries(walletRecordsV1));
  const services = createServices(phoneDevice, 'http://127.0.0.1');
  const app = { device: phoneDevice, services, stores: createAppStores(services) };
  renderRouter('./app', {
    wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
  });
}

async function launchAndSettle() {
  await launchOffline();
  await screen.findByText('May be outdated');
  jest.mocked(fetch).mockClear();
}

function countCredentialRequests() {
  return jest.mocked(fetch).mock.calls.filter(([url]) => url.endsWith('/credentials')).length;
}

async function showCredential() {
  fireEvent.press(await screen.findByLabelText(/^Show Permanent senior licence/));
}

beforeEach(() => void jest.mocked(QRCode).mockImplementation(() => null));

test('offline, the stored licence is one press from launch', async () => {
  await launchOffline();
  await showCredential();

  expect(screen.getByText('Valid')).toBeOnTheScreen();
  expect(screen.getByText('Paul Iñuŋŋuaq')).toBeOnTheScreen();
  expect(jest.mocked(QRCode).mock.lastCall![0].value).toMatch(/^PT1:/);
});

test('a tick of the clock does not render the code again', async () => {
  await launchOffline();
  await showCredential();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const clockText = screen.getByTestId('live-clock').props.children.join('');
  jest.mocked(QRCode).mockClear();

  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByTestId('live-clock')).not.toHaveTextContent(clockText);
  expect(QRCode).not.toHaveBeenCalled();
});

test('pulling the wallet down requests the credentials', async () => {
  await launchAndSettle();
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(countCredentialRequests()).toBe(1);
});

test('repeated reports of the same network state synchronize once', async () => {
  await launchAndSettle();
  const [reportNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  for (let count = 0; count < 3; count += 1) {
    await act(async () => reportNetworkState({ isConnected: true }));
  }
  expect(countCredentialRequests()).toBe(1);
});

test('a screen that throws leaves the wallet one press away', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(QRCode).mockImplementation(() => {
    throw new Error('Render failed');
  });
  await launchOffline();
  await showCredential();

  fireEvent.press(await screen.findByLabelText('Go to licences'));
  expect(await screen.findByLabelText(/^Show Permanent/)).toBeOnTheScreen();
});
