import { emitAppState, emitNetworkState, launchNativeApp } from './support/nativeApp';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import walletRecordsV1 from './fixtures/wallet-records-v1.json';

jest.mock('react-native-qrcode-svg', () => jest.fn(() => null));
jest.useFakeTimers();
process.env.EXPO_PUBLIC_API_URL = 'https://api.example.test';

/** Starts the app with a stored wallet and no network. */
async function launchOffline() {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await AsyncStorage.multiSet(Object.entries(walletRecordsV1));
  await launchNativeApp();
  await act(() => jest.advanceTimersByTimeAsync(500));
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
  for (let count = 0; count < 3; count += 1) {
    await emitNetworkState({ isConnected: true });
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  expect(countCredentialRequests()).toBe(1);
});

test('a return to the foreground on another network synchronizes once', async () => {
  await launchAndSettle();
  await emitAppState('background');
  await act(() => jest.advanceTimersByTimeAsync(600_000));

  await emitAppState('active');
  await emitNetworkState({ isConnected: true });
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(countCredentialRequests()).toBe(1);
});

test('a failed check is retried without a tap', async () => {
  await launchAndSettle();
  await act(() => jest.advanceTimersByTimeAsync(31_000));
  expect(countCredentialRequests()).toBe(1);
});

test.each([
  [120, 0],
  [160, 1],
])('opening a credential %i s after launch makes %i requests', async (seconds, requestCount) => {
  await launchAndSettle();
  // The last retry before either time is at 90 s.
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  jest.mocked(fetch).mockClear();

  await showCredential();
  await act(async () => {});

  expect(countCredentialRequests()).toBe(requestCount);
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
