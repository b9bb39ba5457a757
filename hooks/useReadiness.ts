import {
  assessReadiness,
  type Readiness,
  type ReadinessInput,
  type WalletReadiness,
} from '@ptarmigan/domain/downloads/readiness';
import type { PackageVersionsResponse } from '@ptarmigan/domain/packages/packageFile';
import { useEffect, useLayoutEffect, useState } from 'react';

import { coalesceCalls } from '@/services/concurrency';
import { readVersions } from '@/services/packages/packageRecords';
import type { RecordStore } from '@/services/storage/recordStore';
import { readWallet } from '@/services/storage/walletStorage';
import type { ActiveAccount } from '@/state/activeAccount';
import { listPackageReadiness } from '@/state/packages/packageReadiness';
import { findUnverifiedPackage } from '@/state/packages/verification';

import { useOptionalAccount } from './useAccount';
import { useApp } from './useApp';
import { useCurrentMinute } from './useClock';
import { usePackages } from './usePackages';

type StoredRecords = Omit<ReadinessInput, 'packages'> | 'checking' | 'unreadable';

interface ReadinessCheck {
  readiness: Readiness | 'checking' | 'unreadable';
  /** Reads everything back again. */
  repeatCheck: () => void;
}

async function readWalletReadiness(
  records: RecordStore,
  account: ActiveAccount,
): Promise<WalletReadiness> {
  const { credentials, damagedCount, lastSync } = await readWallet(records, account.id);
  const isSaved =
    lastSync !== null && account.wallet.getState().syncFailure?.reason !== 'storageWrite';
  return { credentials, damagedCount, isSaved };
}

/** Null unless the stored emergency orders equal the ones last received. */
async function readOrdersConfirmedAt(
  records: RecordStore,
  received: PackageVersionsResponse | null,
): Promise<string | null> {
  const stored = await readVersions(records);
  const isCurrent =
    JSON.stringify(stored?.emergencyOrders) === JSON.stringify(received?.emergencyOrders);
  return stored && isCurrent ? stored.serverTime : null;
}

/** Reads the wallet and the orders from storage whenever either of them or `checkCount` changes. */
function useStoredRecords(checkCount: number): StoredRecords {
  const { records } = useApp().services;
  const account = useOptionalAccount();
  const versions = usePackages((packages) => packages.versions);
  const [result, setResult] = useState<StoredRecords>('checking');

  useEffect(() => {
    let isCurrent = true;
    const readRecords = coalesceCalls(async () => {
      try {
        const wallet = account && (await readWalletReadiness(records, account));
        const ordersConfirmedAt = await readOrdersConfirmedAt(records, versions);
        if (isCurrent) setResult({ wallet, ordersConfirmedAt });
      } catch {
        if (isCurrent) setResult('unreadable');
      }
    });
    void readRecords();
    const unsubscribe = account?.wallet.subscribe(({ isSyncing }) => {
      if (!isSyncing) void readRecords();
    });
    return () => {
      isCurrent = false;
      unsubscribe?.();
    };
  }, [records, account, versions, checkCount]);

  return result;
}

/** Reads the wallet and every package back from storage, once for each mount of the caller. */
export function useReadiness(): ReadinessCheck {
  const [checkCount, setCheckCount] = useState(0);
  const storedRecords = useStoredRecords(checkCount);
  const packages = usePackages((state) => state);
  const { loadStatus, verifyPackages, clearVerifications } = packages;
  const now = useCurrentMinute();

  const unverifiedPackage = findUnverifiedPackage(packages);
  useEffect(() => {
    if (unverifiedPackage) void verifyPackages();
  }, [unverifiedPackage, verifyPackages]);
  // A layout effect, so that the verdict of an earlier visit is never drawn.
  useLayoutEffect(() => clearVerifications(), [clearVerifications]);

  function repeatCheck(): void {
    clearVerifications();
    setCheckCount((count) => count + 1);
  }

  function getReadiness(): ReadinessCheck['readiness'] {
    if (loadStatus === 'failed' || storedRecords === 'unreadable') return 'unreadable';
    if (loadStatus === 'loading' || storedRecords === 'checking') return 'checking';
    return assessReadiness({ ...storedRecords, packages: listPackageReadiness(packages) }, now);
  }

  return { readiness: getReadiness(), repeatCheck };
}
