import { emitAppState, emitLink, emitNetworkState, launchNativeApp } from './support/nativeApp';

import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { runInThisContext } from 'node:vm';

import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { createRecordStore } from '@/services/storage/recordStore';
import { writeSession } from '@/services/storage/sessionStorage';

import type { BackendDetails } from './support/backendProcess';
import { fakeLocation } from './support/fakeExpoLocation';

// The preset replaces `fetch` with Expo's, whose native module is a stub.
const nodeFetch: typeof fetch = runInThisContext('fetch');

const REGION_NAME = 'Southcentral';

let backendProcess: ChildProcess;
let backend: BackendDetails;

configure({ asyncUtilTimeout: 30_000 });

beforeAll(async () => {
  // Real replies and timers update the screens outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  backendProcess = fork('test/support/backendProcess.ts', { execArgv: ['--import', 'tsx'] });
  [backend] = await once(backendProcess, 'message');
  process.env.EXPO_PUBLIC_API_URL = backend.apiUrl;
});
beforeEach(async () => {
  setConnected(true);
  const session = { user: null, token: backend.token };
  await writeSession(createRecordStore(AsyncStorage), backend.accountId, session);
});
afterAll(async () => {
  backendProcess.disconnect();
  await once(backendProcess, 'exit');
});

function setConnected(isConnected: boolean) {
  const failRequest = () => Promise.reject(new TypeError('Network request failed'));
  jest.spyOn(globalThis, 'fetch').mockImplementation(isConnected ? nodeFetch : failRequest);
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByLabelText(name);
  await act(async () => void fireEvent.press(button));
}

describe('a wallet that could not be fetched', () => {
  async function launchOfflineAndConnect() {
    setConnected(false);
    await launchNativeApp();
    await screen.findByText(/No connection/);
    setConnected(true);
  }

  test('arrives on reconnect', async () => {
    await launchOfflineAndConnect();
    await emitNetworkState({ isConnected: true });
    expect(await screen.findByText(/^Last checked/)).toBeOnTheScreen();
  });

  test('arrives on foreground', async () => {
    await launchOfflineAndConnect();
    await emitAppState('background');
    await emitAppState('active');
    expect(await screen.findByText(/^Last checked/)).toBeOnTheScreen();
  });
});

describe('the payment return link', () => {
  const getReturnLink = () => `ptarmigan://order/${backend.paidOrderId}`;

  test('opens the order although the system has ended the app', async () => {
    await launchNativeApp(getReturnLink());
    expect(await screen.findByText(/^Saved on this phone/)).toBeOnTheScreen();
  });

  test('adds no screen if the order is already open', async () => {
    await launchNativeApp();
    await act(async () => router.navigate(`/order/${backend.paidOrderId}`));
    await screen.findByText('Order complete');

    await emitLink(getReturnLink());
    await act(async () => router.back());

    expect(screen.queryByText('Order complete')).toBeNull();
  });

  test('opens the order each time that it arrives', async () => {
    await launchNativeApp();
    await emitLink(getReturnLink());
    await screen.findByText('Order complete');
    await act(async () => router.dismissTo('/'));

    await emitLink(getReturnLink());

    expect(await screen.findByText('Order complete')).toBeOnTheScreen();
  });
});

test('a downloaded region is still whole after a restart offline', async () => {
  const findDownloadedChip = async () =>
    within(await screen.findByLabelText(REGION_NAME)).findByText('Downloaded');
  await launchNativeApp('ptarmigan://downloads');
  await pressButton(`Download ${REGION_NAME}`);
  await findDownloadedChip();

  screen.unmount();
  setConnected(false);
  await launchNativeApp('ptarmigan://downloads');

  expect(await findDownloadedChip()).toBeOnTheScreen();
});

describe('a new harvest', () => {
  async function openHarvestForm() {
    await launchNativeApp('ptarmigan://harvest');
    await pressButton('New harvest');
  }

  function expectStoredDraft(fields: object) {
    return waitFor(async () => {
      const key = (await AsyncStorage.getAllKeys()).find((name) => name.includes('/harvest/'));
      expect(JSON.parse((await AsyncStorage.getItem(key!))!).data).toMatchObject(fields);
    });
  }

  async function locateWithGps() {
    await pressButton('Use GPS');
    await waitFor(() => expect(fakeLocation.countWatchers()).toBe(1));
    await act(async () => fakeLocation.emitLocation());
  }

  test('asks for the location permission, and stores the GPS fix', async () => {
    fakeLocation.permission = 'undetermined';
    await openHarvestForm();
    await locateWithGps();

    await expectStoredDraft({ lat: 64, lon: -142 });
    expect(fakeLocation.promptCount).toBe(1);
  });

  test('offers the settings for a denied permission, and notices the grant', async () => {
    Object.assign(fakeLocation, { permission: 'denied', canAskAgain: false });
    await openHarvestForm();
    await pressButton('Use GPS');
    await pressButton('Turn on');
    expect(Linking.openSettings).toHaveBeenCalled();

    fakeLocation.permission = 'granted';
    await emitAppState('active');

    expect(screen.queryByText('Location permission denied')).toBeNull();
  });

  test('stores the date from the native date picker', async () => {
    await openHarvestForm();
    if (Platform.OS === 'android') await pressButton(/^Date, /);
    const openPicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
    const [{ onValueChange }] = jest.mocked(openPicker).mock.lastCall!;

    await act(async () => onValueChange({}, new Date(2026, 8, 14, 23, 30)));

    await expectStoredDraft({ date: '2026-09-14' });
  });

  test('stores the species from the native picker', async () => {
    await openHarvestForm();
    if (Platform.OS === 'ios') await pressButton(/^Species, /);
    const pickers = screen.UNSAFE_getAllByType(Picker);
    const picker = pickers.find(({ props }) => props.accessibilityLabel === 'Species')!;
    const species = picker.props.children[1].props.value;

    await act(async () => fireEvent(picker, 'valueChange', species, 1));

    await expectStoredDraft({ species });
  });
});
