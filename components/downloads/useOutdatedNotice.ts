import { formatAge } from '@ptarmigan/domain/dates/formatAge';
import { OVERVIEW_ID } from '@ptarmigan/domain/downloads/download';
import { isBehindServer, isRecentlyConfirmed } from '@ptarmigan/domain/downloads/outdated';
import { formatBytes } from '@ptarmigan/domain/text/formatBytes';

import { useCurrentMinute } from '@/hooks/useClock';
import { usePackages } from '@/hooks/usePackages';
import { selectRulesFailure } from '@/state/packages/selectors';

interface Notice {
  message: string;
  action: { label: string; onPress: () => void };
}

/** Why the rules or their documents may be outdated. Null if they are current. */
export function useOutdatedNotice(): Notice | null {
  const installed = usePackages(({ publication }) => publication?.packages);
  const versions = usePackages((packages) => packages.versions);
  const hasCheckFailed = usePackages(({ failures }) => failures.rules !== undefined);
  const hasOutdatedDocument = usePackages(({ documents }) =>
    Object.values(documents).some(({ status }) => status === 'outdated'),
  );
  const failure = usePackages(selectRulesFailure);
  const isChecking = usePackages((packages) => packages.isCheckingRules);
  const syncWithServer = usePackages((packages) => packages.syncWithServer);
  const now = useCurrentMinute();

  if (!installed) return null;
  const isBehind = isBehindServer(installed, versions) || hasOutdatedDocument;
  if (!isBehind && !hasCheckFailed && isRecentlyConfirmed(versions, now)) return null;
  const lastCheck = versions ? `Last checked ${formatAge(versions.serverTime, now)}.` : '';
  const cause = failure?.reason === 'unreachable' ? 'Cannot connect.' : failure?.message;
  const sentences = isBehind ? ['A newer version has been published.', cause] : [cause, lastCheck];
  return {
    message: sentences.filter(Boolean).join(' '),
    action: {
      label: isChecking || (isBehind && !failure) ? 'Updating' : 'Update',
      onPress: () => void syncWithServer(),
    },
  };
}

/** Names the downloads that have a newer map, and updates all of them. Null if there are none. */
export function useMapUpdateNotice(): Notice | null {
  const stale = usePackages((packages) => packages.downloads).filter(
    ({ areaId, isUsable, missingBytes }) => areaId !== OVERVIEW_ID && isUsable && missingBytes > 0,
  );
  const failure = usePackages(({ failures }) => failures.downloads);
  const startDownload = usePackages((packages) => packages.startDownload);
  if (stale.length === 0) return null;

  const names = stale.map(({ name }) => name).join(', ');
  const size = formatBytes(stale.reduce((total, { missingBytes }) => total + missingBytes, 0));
  const cause = (failure ?? stale.find((download) => download.failure)?.failure)?.message;
  const isUpdating = !cause && stale.every(({ state }) => state === 'requested');
  const idleLabel = stale.length > 1 ? 'Update all' : 'Update';
  return {
    message: `There is a newer map of ${names} (${size}). ${cause ?? ''}`.trim(),
    action: {
      label: isUpdating ? 'Updating' : idleLabel,
      onPress: () => stale.forEach(({ areaId }) => void startDownload(areaId)),
    },
  };
}
