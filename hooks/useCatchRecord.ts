import { getYear } from '@ptarmigan/domain/dates/calendarDate';
import { buildCatchRecord, type CatchRecord } from '@ptarmigan/domain/harvests/catchRecord';
import { useEffect, useMemo } from 'react';

import { listHarvests } from '@/state/harvestSelectors';

import { useHarvests } from './useHarvests';

/**
 * The catch of `year`, or of every year if it is null. `isComplete` is false while fish that were
 * sent earlier may be missing on this phone.
 */
export function useCatchRecord(
  credentialId: string,
  year: number | null,
): CatchRecord & { isComplete: boolean } {
  const localHarvests = useHarvests((harvests) => harvests.localHarvests);
  const history = useHarvests((harvests) => harvests.history);
  const loadHistory = useHarvests((harvests) => harvests.loadHistory);
  useEffect(() => void loadHistory(), [loadHistory]);

  return useMemo(() => {
    const harvests = listHarvests({ localHarvests, history }).filter(
      ({ date }) => year === null || (date !== null && getYear(date) === year),
    );
    return {
      ...buildCatchRecord(credentialId, harvests),
      isComplete: history?.isComplete === true && history.unknownCount === 0,
    };
  }, [credentialId, year, localHarvests, history]);
}
