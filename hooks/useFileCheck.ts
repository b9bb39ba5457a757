import { useEffect, useEffectEvent, useState } from 'react';

import type { AppStores } from '@/state/createAppStores';

import { useApp } from './useApp';
import { usePackages } from './usePackages';

export interface FileCheck {
  /** "listed" means that the files' names were read, and "verified" their contents too. */
  status: 'checking' | 'unreadable' | 'listed' | 'verified';
  /** Null unless `checkEveryFile` is running. */
  percent: number | null;
  isSyncing: boolean;
  checkAgain: () => void;
  checkEveryFile: () => void;
}

type ProgressListener = (fraction: number) => void;

async function checkStoredFiles(
  { packages, species }: AppStores,
  onProgress?: ProgressListener,
): Promise<FileCheck['status']> {
  try {
    await packages.getState().checkFiles(onProgress);
    await species.getState().checkGuide({ verifiesImages: onProgress !== undefined });
    return onProgress ? 'verified' : 'listed';
  } catch {
    return 'unreadable';
  }
}

/** Lists the stored files on mount. Each check ends with a sync, which fetches what it found lost. */
export function useFileCheck(): FileCheck {
  const { stores } = useApp();
  const [status, setStatus] = useState<FileCheck['status']>('checking');
  const [percent, setPercent] = useState<number | null>(null);

  function runCheck(onProgress?: ProgressListener): Promise<void> {
    return checkStoredFiles(stores, onProgress).then((result) => {
      setStatus(result);
      setPercent(null);
      return stores.syncStores();
    });
  }

  const checkOnMount = useEffectEvent(runCheck);
  useEffect(() => void checkOnMount(), []);

  return {
    status: percent === null ? status : 'checking',
    percent,
    isSyncing: usePackages((packages) => packages.isCheckingRules),
    checkAgain: () => void runCheck(),
    checkEveryFile: () => {
      setPercent(0);
      void runCheck((fraction) => setPercent(Math.floor(fraction * 100)));
    },
  };
}
