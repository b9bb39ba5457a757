import { timestampSchema } from '@ptarmigan/domain/api';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordFormat, RecordStore } from '@/services/storage/recordStore';

export interface ClockState {
  /** `getTime` as of the last `updateClock`, and the date in Alaska at that time. */
  timeMs: number;
  today: CalendarDate;
  isPhoneClockBehind: boolean;
  /** Known only from a reply since this launch: offline, it looks like time that has passed. */
  isPhoneClockAhead: boolean;
  /** The phone's time, but never earlier than the last time that the server gave. */
  getTime: () => Date;
  updateClock: () => void;
  /** Neither rejects. Without a stored server time, the phone's clock is used. */
  recordServerTime: (serverTime: string) => Promise<void>;
  loadFromStorage: () => Promise<void>;
}

export type ClockStore = StoreApi<ClockState>;

const SERVER_TIME_KEY = 'server-time';
const SERVER_TIME_FORMAT: RecordFormat<string> = { version: 1, schema: timestampSchema };
const CLOCK_SKEW_TOLERANCE_MS = 5 * 60_000;

export function createClockStore(records: RecordStore): ClockStore {
  let serverTimeMs = 0;
  let phoneTimeAtReplyMs = 0;
  const getTime = (): Date => new Date(Math.max(Date.now(), serverTimeMs));

  function readClock(): Pick<
    ClockState,
    'timeMs' | 'today' | 'isPhoneClockBehind' | 'isPhoneClockAhead'
  > {
    const time = getTime();
    return {
      timeMs: time.getTime(),
      today: getAlaskaDate(time),
      isPhoneClockBehind: Date.now() < serverTimeMs - CLOCK_SKEW_TOLERANCE_MS,
      isPhoneClockAhead:
        Math.min(Date.now(), phoneTimeAtReplyMs) > serverTimeMs + CLOCK_SKEW_TOLERANCE_MS,
    };
  }

  return createStore<ClockState>((set, get) => ({
    ...readClock(),
    getTime,
    updateClock: () => set(readClock()),
    recordServerTime: async (serverTime) => {
      serverTimeMs = Date.parse(serverTime);
      phoneTimeAtReplyMs = Date.now();
      get().updateClock();
      await records.writeRecord(SERVER_TIME_KEY, SERVER_TIME_FORMAT, serverTime).catch(() => {});
    },
    loadFromStorage: async () => {
      const record = await records
        .readRecord(SERVER_TIME_KEY, SERVER_TIME_FORMAT)
        .catch(() => null);
      if (record?.status === 'found') serverTimeMs = Date.parse(record.value);
      get().updateClock();
    },
  }));
}
