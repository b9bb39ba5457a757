import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';

// UNIMPLEMENTED. Must work signed out. `label` names the harvest: "Moose, Jan 8, 2027".
export function useUnsentHarvests(): { id: string; label: string }[] {
  return [];
}

// UNIMPLEMENTED. The date of the pending harvest that uses up this ticket or tag, or null.
export function usePendingHarvestDate(_credentialId: string): CalendarDate | null {
  return null;
}
