import { act, renderHook } from '@testing-library/react-native';
import { restoreSystemBrightnessAsync } from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import { createPhoneBrightness } from '@/device/phone/brightness';

import { AppContext } from './useApp';
import { usePresentationMode } from './usePresentationMode';

const mockScreen = { brightness: 0.3, isKeptAwake: false };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (brightness: number) => Object.assign(mockScreen, { brightness }),
  restoreSystemBrightnessAsync: jest.fn(async () => Object.assign(mockScreen, { brightness: 0.3 })),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => Object.assign(mockScreen, { isKeptAwake: true }),
  deactivateKeepAwake: async () => Object.assign(mockScreen, { isKeptAwake: false }),
}));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const PRESENTING = { brightness: 1, isKeptAwake: true };
const RESTORED = { brightness: 0.3, isKeptAwake: false };
const app = { device: { brightness: createPhoneBrightness() } };

function openDisplay() {
  return renderHook(usePresentationMode, {
    wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
  });
}

function changeAppState(appState: string) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(appState);
}

async function readScreen() {
  await act(async () => {});
  return { ...mockScreen };
}

beforeEach(() => jest.clearAllMocks());

test('open, background, return and close give 1.0, 0.3, 1.0 and 0.3', async () => {
  const display = openDisplay();
  expect(await readScreen()).toEqual(PRESENTING);
  changeAppState('background');
  expect(await readScreen()).toEqual(RESTORED);
  changeAppState('active');
  expect(await readScreen()).toEqual(PRESENTING);
  display.unmount();
  expect(await readScreen()).toEqual(RESTORED);
});

test('opening twice at once still restores the original brightness', async () => {
  const displays = [openDisplay(), openDisplay()];
  expect(await readScreen()).toEqual(PRESENTING);
  for (const display of displays) display.unmount();
  expect(await readScreen()).toEqual(RESTORED);
});

test('closing before the brightness has been read still restores it', async () => {
  openDisplay().unmount();
  expect(await readScreen()).toEqual(RESTORED);
});

test('only Android hands the brightness back to the system', async () => {
  openDisplay().unmount();
  await readScreen();
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
