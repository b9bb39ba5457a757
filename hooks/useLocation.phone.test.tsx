import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MAX_FIX_AGE_MS } from '@/services/location/locationFixes';
import { createLocationStore } from '@/state/locationStore';
import { fakeLocation } from '@/test/support/fakeExpoLocation';

import { AppContext } from './useApp';
import { useFixRequest, useLocationAccess, useWatchedFix } from './useLocation';

jest.mock('expo-location', () => jest.requireActual('@/test/support/fakeExpoLocation'));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));

async function mountHook<Result>(useHook: () => Result) {
  const app = { stores: { location: createLocationStore() } };
  const hook = renderHook(useHook, {
    wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
  });
  await act(async () => {});
  return hook;
}

async function changeAppState(appState: string) {
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener(appState);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  fakeLocation.resetState();
});

afterEach(() => jest.useRealTimers());

test('a permission granted in the settings is noticed on foreground', async () => {
  fakeLocation.permission = 'denied';
  const { result } = await mountHook(useLocationAccess);
  expect(result.current.isBlocked).toBe(true);
  fakeLocation.permission = 'granted';
  await changeAppState('active');
  expect(result.current.isBlocked).toBe(false);
});

test('useWatchedFix prompts the first time, and then follows the position', async () => {
  fakeLocation.permission = 'undetermined';
  const { result } = await mountHook(useWatchedFix);
  act(() => fakeLocation.emitLocation({ accuracy: 25 }));
  expect(result.current).toEqual({ lat: 64, lon: -142, accuracyMeters: 25 });
});

test('useWatchedFix watches only in the foreground', async () => {
  await mountHook(useWatchedFix);
  await changeAppState('background');
  expect(fakeLocation.countWatchers()).toBe(0);
  await changeAppState('active');
  expect(fakeLocation.countWatchers()).toBe(1);
});

test('useWatchedFix discards the fix from before the app was in the background', async () => {
  const { result } = await mountHook(useWatchedFix);
  act(() => fakeLocation.emitLocation());
  await changeAppState('background');
  await changeAppState('active');
  expect(result.current).toBeNull();
});

test('useWatchedFix stops the receiver when the screen is left', async () => {
  const { unmount } = await mountHook(useWatchedFix);
  unmount();
  await act(async () => {});
  expect(fakeLocation.countWatchers()).toBe(0);
});

test('useWatchedFix discards a fix that the receiver does not renew', async () => {
  jest.useFakeTimers();
  const { result } = await mountHook(useWatchedFix);
  act(() => fakeLocation.emitLocation());

  await act(() => jest.advanceTimersByTimeAsync(2 * MAX_FIX_AGE_MS - 1));
  expect(result.current).not.toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(result.current).toBeNull();
});

test('a fix request shares the receiver with a watch, and leaves it running', async () => {
  await mountHook(useWatchedFix);
  const { result } = await mountHook(useFixRequest);
  await act(async () => void result.current.requestFix());
  expect(fakeLocation.countWatchers()).toBe(1);
  await act(async () => fakeLocation.emitLocation());
  expect(fakeLocation.countWatchers()).toBe(1);
});

test('leaving the screen cancels a fix request', async () => {
  const { result, unmount } = await mountHook(useFixRequest);
  const onResult = jest.fn();
  await act(async () => void result.current.requestFix().then(onResult));
  unmount();
  await act(async () => {});
  expect(onResult).toHaveBeenCalledWith({ status: 'cancelled' });
});
