import { timestampSchema } from '@ptarmigan/domain/api';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { finiteNumberSchema } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordFormat, RecordStore } from '@/services/storage/recordStore';

interface ClockReading {
  /** `getTime` as of the last `updateClock`, and the date in Alaska at that time. */
  timeMs: number;
  today: CalendarDate;
  /** The latest `today` since the last reply. It is later only if the clock has been set back. */
  latestDate: CalendarDate;
  /** The phone's clock was wrong at the last reply, or has been set back since. */
  isPhoneClockWrong: boolean;
}

export interface ClockState extends ClockReading {
  /**
   * The server's time, once a reply has come since launch. Until then the phone's time, but never
   * earlier than the last time that the server gave.
   */
  getTime: () => Date;
  updateClock: () => void;
  recordServerTime: (serverTime: string) => void;
  /** Never rejects. Without a stored record, the phone's clock is used. */
  loadFromStorage: () => Promise<void>;
}

export type ClockStore = StoreApi<ClockState>;

const clockRecordSchema = v.object({
  serverTimeMs: finiteNumberSchema,
  latestTimeMs: finiteNumberSchema,
  isPhoneClockWrong: v.boolean(),
});
type ClockRecord = v.InferOutput<typeof clockRecordSchema>;

function createClockRecord(serverTimeMs: number, isPhoneClockWrong = false): ClockRecord {
  return { serverTimeMs, latestTimeMs: serverTimeMs, isPhoneClockWrong };
}

const CLOCK_KEY = 'server-time';
const CLOCK_FORMAT: RecordFormat<ClockRecord> = {
  version: 2,
  schema: clockRecordSchema,
  migrations: {
    1: v.pipe(
      timestampSchema,
      v.transform((serverTime) => createClockRecord(Date.parse(serverTime))),
    ),
  },
};

const MAX_SKEW_MS = 5 * 60_000;
const MAX_BACKWARD_JUMP_MS = 10 * 60_000;
const SAVE_INTERVAL_MS = 60_000;

function hasChangedMaterially(saved: ClockRecord, current: ClockRecord): boolean {
  return (
    saved.isPhoneClockWrong !== current.isPhoneClockWrong ||
    Math.abs(saved.serverTimeMs - current.serverTimeMs) >= SAVE_INTERVAL_MS ||
    Math.abs(saved.latestTimeMs - current.latestTimeMs) >= SAVE_INTERVAL_MS
  );
}

export function createClockStore(records: RecordStore): ClockStore {
  let record = createClockRecord(0);
  /** Null until storage has been read or a reply has come, so an unread record is not overwritten. */
  let savedRecord: ClockRecord | null = null;
  /** `performance.now()` when `record.serverTimeMs` was received or loaded. */
  let monotonicOriginMs = performance.now();
  /** The server's time minus the phone's at the last reply. Zero until a reply since launch. */
  let offsetMs = 0;

  // The monotonic timer cannot be set, but stops while the phone sleeps: it gives only a minimum.
  function getMinimumTimeMs(): number {
    return record.serverTimeMs + Math.floor(performance.now() - monotonicOriginMs);
  }

  function getAdjustedPhoneTimeMs(): number {
    // A clock that was behind and no longer is has been corrected, so its offset is obsolete.
    const isCorrected = offsetMs > MAX_SKEW_MS && Date.now() > getMinimumTimeMs() - MAX_SKEW_MS;
    return Date.now() + (isCorrected ? 0 : offsetMs);
  }

  function getTime(): Date {
    return new Date(Math.max(getAdjustedPhoneTimeMs(), getMinimumTimeMs()));
  }

  function readClock(): ClockReading {
    const time = getTime();
    const today = getAlaskaDate(time);
    const { latestTimeMs, isPhoneClockWrong } = record;
    const isSetBack = latestTimeMs - time.getTime() > MAX_BACKWARD_JUMP_MS;
    const latestDate = isSetBack ? getAlaskaDate(new Date(latestTimeMs)) : today;
    return { timeMs: time.getTime(), today, latestDate, isPhoneClockWrong };
  }

  function updateRecord(): void {
    const isSetBack = record.latestTimeMs - getAdjustedPhoneTimeMs() > MAX_BACKWARD_JUMP_MS;
    record = {
      serverTimeMs: record.serverTimeMs,
      latestTimeMs: Math.max(record.latestTimeMs, getTime().getTime()),
      isPhoneClockWrong: record.isPhoneClockWrong || isSetBack,
    };
  }

  function saveRecord(): void {
    if (!savedRecord || !hasChangedMaterially(savedRecord, record)) return;
    savedRecord = record;
    // A failed write is repeated after SAVE_INTERVAL_MS.
    records.writeRecord(CLOCK_KEY, CLOCK_FORMAT, record).catch(() => {});
  }

  return createStore<ClockState>((set, get) => ({
    ...readClock(),
    getTime,
    updateClock: () => {
      updateRecord();
      saveRecord();
      set(readClock());
    },
    recordServerTime: (serverTime) => {
      const serverTimeMs = Date.parse(serverTime);
      offsetMs = serverTimeMs - Date.now();
      monotonicOriginMs = performance.now();
      savedRecord ??= record;
      record = createClockRecord(serverTimeMs, Math.abs(offsetMs) > MAX_SKEW_MS);
      get().updateClock();
    },
    loadFromStorage: async () => {
      const stored = await records.readRecord(CLOCK_KEY, CLOCK_FORMAT).catch(() => null);
      if (stored?.status === 'found') record = stored.value;
      if (stored) savedRecord = record;
      // A write here would delay the wallet's reads, which share a queue with it.
      updateRecord();
      set(readClock());
    },
  }));
}
