import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { FIX_TIMEOUT_MS, REFINEMENT_TIMEOUT_MS } from '@/services/location/locationFixes';
import { fakeLocation } from '@/test/support/fakeExpoLocation';

import { createLocationStore } from './locationStore';

jest.mock('expo-location', () => jest.requireActual('@/test/support/fakeExpoLocation'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

const ONE_HOUR_MS = 3_600_000;

/** Resolves once the request is waiting for the receiver, or has ended. */
async function startFixRequest() {
  const controller = new AbortController();
  const result = createLocationStore().getState().requestFix(controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  return { result, controller };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fakeLocation.resetState();
});

test('reading the access never prompts', async () => {
  fakeLocation.permission = 'undetermined';
  await createLocationStore().getState().refreshAccess();
  expect(fakeLocation.promptCount).toBe(0);
});

test('an approximate grant is told apart from a precise one', async () => {
  fakeLocation.isPrecise = false;
  const store = createLocationStore();
  await store.getState().refreshAccess();
  expect(store.getState().access).toBe('approximate');
});

test('the first request prompts, and then returns a fix', async () => {
  fakeLocation.permission = 'undetermined';
  const { result } = await startFixRequest();
  fakeLocation.emitLocation();
  expect(await result).toEqual({
    status: 'found',
    fix: { lat: 64, lon: -142, accuracyMeters: 10 },
  });
});

test('a request after a denial fails without prompting again', async () => {
  fakeLocation.permission = 'denied';
  const { result } = await startFixRequest();
  expect(await result).toEqual({ status: 'denied' });
});

test('location services that are off are not reported as a denial', async () => {
  Object.assign(fakeLocation, { areServicesEnabled: false, permission: 'denied' });
  const { result } = await startFixRequest();
  expect(await result).toEqual({ status: 'servicesOff' });
});

test('a cold receiver has more than a minute for its first fix', async () => {
  const { result } = await startFixRequest();
  await jest.advanceTimersByTimeAsync(70_000);
  fakeLocation.emitLocation();
  expect(await result).toMatchObject({ status: 'found' });
});

test('without any fix, the request times out', async () => {
  const { result } = await startFixRequest();
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  expect(await result).toEqual({ status: 'noFix' });
});

test('a receiver error ends the request before the timeout', async () => {
  const { result } = await startFixRequest();
  fakeLocation.emitError();
  expect(await result).toEqual({ status: 'noFix' });
});

test('a coarse first fix is replaced by an accurate one that follows', async () => {
  const { result } = await startFixRequest();
  fakeLocation.emitLocation({ accuracy: 2000 });
  fakeLocation.emitLocation({ accuracy: 20 });
  expect(await result).toMatchObject({ fix: { accuracyMeters: 20 } });
});

test('if every fix is coarse, the most accurate one is returned', async () => {
  const { result } = await startFixRequest();
  for (const accuracy of [2000, 800, 1500]) fakeLocation.emitLocation({ accuracy });
  await jest.advanceTimersByTimeAsync(REFINEMENT_TIMEOUT_MS);
  expect(await result).toMatchObject({ fix: { accuracyMeters: 800 } });
});

test('a coarse fix from before the app was suspended is discarded', async () => {
  const { result } = await startFixRequest();
  fakeLocation.emitLocation({ accuracy: 300 });
  jest.setSystemTime(Date.now() + ONE_HOUR_MS);
  await jest.advanceTimersByTimeAsync(REFINEMENT_TIMEOUT_MS);
  expect(await result).toEqual({ status: 'noFix' });
});

test('an old timestamp is a cached location on iOS, and a wrong phone clock on Android', async () => {
  const { result } = await startFixRequest();
  fakeLocation.emitLocation({ ageMs: ONE_HOUR_MS });
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  expect((await result).status).toBe(Platform.OS === 'ios' ? 'noFix' : 'found');
});

test('a location with a negative accuracy is invalid', async () => {
  const { result } = await startFixRequest();
  fakeLocation.emitLocation({ accuracy: -1 });
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  expect(await result).toEqual({ status: 'noFix' });
});

test('the receiver stops after a fix', async () => {
  const { result } = await startFixRequest();
  fakeLocation.emitLocation();
  await result;
  await jest.advanceTimersByTimeAsync(0);
  expect(fakeLocation.countWatchers()).toBe(0);
});

test('aborting cancels the request and stops the receiver', async () => {
  const { result, controller } = await startFixRequest();
  controller.abort();
  await jest.advanceTimersByTimeAsync(0);
  expect(await result).toEqual({ status: 'cancelled' });
  expect(fakeLocation.countWatchers()).toBe(0);
});

test('restoreAccess prompts again if the system allows it', async () => {
  fakeLocation.permission = 'denied';
  const store = createLocationStore();
  await store.getState().restoreAccess();
  expect(store.getState().access).toBe('precise');
});

test('restoreAccess does not open the settings after the user declines the prompt', async () => {
  Object.assign(fakeLocation, { permission: 'denied', promptAnswer: 'denied' });
  await createLocationStore().getState().restoreAccess();
  expect(openSettings).not.toHaveBeenCalled();
});

test('restoreAccess opens the settings if the system refuses to prompt', async () => {
  Object.assign(fakeLocation, { permission: 'denied', canAskAgain: false });
  await createLocationStore().getState().restoreAccess();
  expect(openSettings).toHaveBeenCalled();
});

test("restoreAccess opens the platform's settings if location services are off", async () => {
  fakeLocation.areServicesEnabled = false;
  await createLocationStore().getState().restoreAccess();
  expect(Platform.OS === 'android' ? sendIntent : openSettings).toHaveBeenCalled();
});
