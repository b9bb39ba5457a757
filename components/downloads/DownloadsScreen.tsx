import { STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { usePackages } from '@/hooks/usePackages';
import { isDownloadActive } from '@/services/packages/downloadQueue';
import { selectRegionIds, selectStalePackageIds } from '@/state/packages/packageSummary';

import { PackageCard } from './PackageCard';
import { ReadinessPanel } from './ReadinessPanel';
import { StorageSummary } from './StorageSummary';

/** A locked screen suspends the app, and its downloads with it. */
function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function UpdateAllButton(): ReactNode {
  const staleIds = usePackages(useShallow(selectStalePackageIds));
  const startDownload = usePackages((packages) => packages.startDownload);
  if (staleIds.length === 0) return null;
  return (
    <Button
      label="Update all"
      icon="update"
      onPress={() => staleIds.forEach((packageId) => void startDownload(packageId))}
    />
  );
}

function EmptyPackageList(): ReactNode {
  const { loadStatus, versions, isServerUnreachable } = usePackages((packages) => packages);
  if (isServerUnreachable) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="amber"
        title="No connection"
        message="The regions that you can download will be listed when you have a signal."
      />
    );
  }
  if (versions) {
    return (
      <EmptyState
        icon="book-clock-outline"
        title="Nothing published yet"
        message="The agency has not published regulations or maps here. Check again later."
      />
    );
  }
  // The readiness panel reports a storage failure.
  return loadStatus === 'failed' ? null : <LoadingState message="Loading regions" />;
}

function PackageList({ regionIds }: { regionIds: string[] }): ReactNode {
  const isServerUnreachable = usePackages((packages) => packages.isServerUnreachable);
  return (
    <>
      {isServerUnreachable && (
        <Banner
          kind="warning"
          title="Could not check for updates"
          message="Downloads carry on by themselves when you have a signal."
        />
      )}
      <UpdateAllButton />
      <StorageSummary />
      <SectionLabel title="Regions" count={regionIds.length} />
      {regionIds.map((regionId) => (
        <PackageCard key={regionId} packageId={regionId} />
      ))}
      <SectionLabel title="Always on this phone" />
      <PackageCard packageId={STATEWIDE_PACKAGE_ID} />
      <Text variant="caption" color="supporting">
        The list of units, the general rules and the overview map update by themselves.
      </Text>
    </>
  );
}

export function DownloadsScreen(): ReactNode {
  const regionIds = usePackages(useShallow(selectRegionIds));
  const isDownloading = usePackages(({ downloads }) =>
    Object.values(downloads).some(isDownloadActive),
  );
  const syncWithServer = usePackages((packages) => packages.syncWithServer);
  useEffect(() => {
    void syncWithServer();
  }, [syncWithServer]);

  return (
    <StackScreen title="Offline downloads">
      {isDownloading && <KeepAwake />}
      <ReadinessPanel />
      {regionIds.length > 0 ? <PackageList regionIds={regionIds} /> : <EmptyPackageList />}
    </StackScreen>
  );
}
