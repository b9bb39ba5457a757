import { buildCatchRecord, type CatchRecord } from '@ptarmigan/domain/harvests/catchRecord';
import { useEffect, useMemo } from 'react';

import { listHarvests } from '@/state/harvestSelectors';

import { useHarvests } from './useHarvests';

/** `isComplete` is false while fish that were sent earlier may be missing on this phone. */
export function useCatchRecord(credentialId: string): CatchRecord & { isComplete: boolean } {
  const localHarvests = useHarvests((harvests) => harvests.localHarvests);
  const history = useHarvests((harvests) => harvests.history);
  const loadHistory = useHarvests((harvests) => harvests.loadHistory);
  useEffect(() => void loadHistory(), [loadHistory]);

  return useMemo(
    () => ({
      ...buildCatchRecord(credentialId, listHarvests({ localHarvests, history })),
      isComplete: history?.isComplete === true && history.unknownCount === 0,
    }),
    [credentialId, localHarvests, history],
  );
}
