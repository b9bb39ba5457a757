import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ClockState } from '@/state/clockStore';

import { useApp } from './useApp';

export function useClock<Selection>(selector: (state: ClockState) => Selection): Selection {
  return useStore(useApp().stores.clock, selector);
}

/** Today in Alaska. The component renders again at Alaska midnight. */
export function useToday(): CalendarDate {
  return useClock((clock) => clock.today);
}

/** The current time, rounded down to the minute. The component renders again each minute. */
export function useCurrentMinute(): Date {
  const minute = useClock((clock) => Math.floor(clock.timeMs / millisecondsInMinute));
  return useMemo(() => new Date(minute * millisecondsInMinute), [minute]);
}
