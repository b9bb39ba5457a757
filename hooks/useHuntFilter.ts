import type { HuntFilter } from '@ptarmigan/domain/finder/huntFilter';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { resolveFilter } from '@/state/huntFilterStore';

import { useApp } from './useApp';
import { useSession } from './useSession';

interface SharedHuntFilter {
  filter: HuntFilter;
  updateFilter: (change: Partial<HuntFilter>) => void;
}

/** The one filter that the finder and every area's page share. */
export function useHuntFilter(): SharedHuntFilter {
  const { choice, updateFilter } = useStore(useApp().stores.huntFilter);
  const userResidency = useSession((session) => session.user?.residency ?? null);
  return {
    filter: useMemo(() => resolveFilter(choice, userResidency), [choice, userResidency]),
    updateFilter: (change) => updateFilter(userResidency, change),
  };
}
