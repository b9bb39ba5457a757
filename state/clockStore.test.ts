import { getDisplayedStatus } from '@ptarmigan/domain/credentials/status';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import walletRecordsV1 from '@/test/fixtures/wallet-records-v1.json';
import { createTestPhone } from '@/test/support/testPhone';

import type { ClockStore } from './clockStore';

const WEEK_LICENCE = { validFrom: '2027-07-10', validTo: '2027-07-16', status: 'active' } as const;
const ANNUAL_LICENCE = { ...WEEK_LICENCE, validTo: '2027-12-31' };
const MINUTE_MS = 60_000;

let phone: ReturnType<typeof createTestPhone>;
let clock: ClockStore;

beforeEach(() => {
  vi.useFakeTimers();
  phone = createTestPhone('');
});
afterEach(() => void vi.useRealTimers());

function getNoon(date: string) {
  return `${date}T20:00:00.000Z`;
}

async function launchApp(phoneDate: string) {
  vi.setSystemTime(getNoon(phoneDate));
  ({ clock } = await phone.launchApp());
  clock.getState().updateClock();
}

async function launchAndSync(phoneDate: string, serverDate = phoneDate) {
  await launchApp(phoneDate);
  clock.getState().recordServerTime(getNoon(serverDate));
}

/** Moves the phone's clock and not its monotonic timer, as a setting or a sleep does. */
function setPhoneTime(time: string | number) {
  vi.setSystemTime(time);
  clock.getState().updateClock();
}

test.for(['2027-06-12', '2027-08-11'])(
  "after a reply, the server's date decides although the phone says %s",
  async (phoneDate) => {
    await launchAndSync(phoneDate, '2027-07-12');
    expect(clock.getState()).toMatchObject({ today: '2027-07-12', isPhoneClockWrong: true });
    expect(getDisplayedStatus(WEEK_LICENCE, clock.getState())).toBe('active');
  },
);

test('after a reply, days that the phone sleeps through still count', async () => {
  await launchAndSync('2027-08-11', '2027-07-12');
  setPhoneTime(getNoon('2027-08-14'));
  expect(clock.getState().today).toBe('2027-07-15');
});

test.for(['2027-06-12', '2027-08-11'])(
  'correcting a clock that said %s does not move the date',
  async (phoneDate) => {
    await launchAndSync(phoneDate, '2027-07-12');
    setPhoneTime(getNoon('2027-07-12'));
    expect(clock.getState().today).toBe('2027-07-12');
  },
);

test("without a reply since launch, the phone's clock decides", async () => {
  await launchAndSync('2027-07-12');
  await launchApp('2027-07-20');
  expect(clock.getState()).toMatchObject({ today: '2027-07-20', isPhoneClockWrong: false });
});

test('a clock set before the last reply runs on from that reply', async () => {
  await launchAndSync('2027-07-18');
  await launchApp('2027-07-12');
  vi.advanceTimersByTime(5000);
  expect(clock.getState().getTime()).toEqual(new Date('2027-07-18T20:00:05Z'));
});

test('a clock that was wrong at the last reply is still reported after a restart', async () => {
  await launchAndSync('2027-08-11', '2027-07-12');
  await launchApp('2027-08-12');
  expect(clock.getState().isPhoneClockWrong).toBe(true);
});

test.for([
  [9, false],
  [11, true],
] as const)('a jump back of %i minutes gives a warning: %s', async ([minutes, isWrong]) => {
  await launchAndSync('2027-07-12');
  setPhoneTime(Date.now() - minutes * MINUTE_MS);
  expect(clock.getState().isPhoneClockWrong).toBe(isWrong);
});

async function setClockBackOffline() {
  await launchAndSync('2027-07-12');
  await launchApp('2027-07-18');
  await launchApp('2027-07-14');
}

test('a licence that setting the clock back would revive asks to check the date', async () => {
  await setClockBackOffline();
  expect(getDisplayedStatus(WEEK_LICENCE, clock.getState())).toBe('checkDate');
});

test('a licence that is valid on both dates stays valid', async () => {
  await setClockBackOffline();
  expect(getDisplayedStatus(ANNUAL_LICENCE, clock.getState())).toBe('active');
});

test('the warning stays after the clock has caught up', async () => {
  await setClockBackOffline();
  await launchApp('2027-07-19');
  expect(clock.getState().isPhoneClockWrong).toBe(true);
});

test('the next reply clears the warning and the latest date', async () => {
  await setClockBackOffline();
  await launchAndSync('2027-07-14');
  await launchApp('2027-07-14');
  expect(clock.getState()).toMatchObject({ latestDate: '2027-07-14', isPhoneClockWrong: false });
});

test('a record that could not be read is not overwritten', async () => {
  await launchAndSync('2027-07-18');
  vi.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('Database is locked'));
  await launchApp('2027-07-12');
  await launchApp('2027-07-12');
  expect(clock.getState().today).toBe('2027-07-18');
});

test('the server time of format version 1 is still the earliest time', async () => {
  await phone.storage.multiSet(Object.entries(walletRecordsV1));
  await launchApp('2026-12-01');
  expect(clock.getState()).toMatchObject({ today: '2027-01-08', isPhoneClockWrong: true });
});
