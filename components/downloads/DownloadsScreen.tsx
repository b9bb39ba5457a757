import { OVERVIEW_ID } from '@ptarmigan/domain/downloads/download';
import { getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui/Banner';
import { StackScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { usePackages } from '@/hooks/usePackages';
import { useRules } from '@/hooks/useRules';

import { DownloadCard } from './DownloadCard';
import { ReadinessPanel } from './ReadinessPanel';
import { RulesGate } from './RulesGate';
import { StorageSummary } from './StorageSummary';
import { useMapUpdateNotice } from './useOutdatedNotice';

/** A locked screen suspends the app, and its downloads with it. */
function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function DownloadList(): ReactNode {
  const regionIds = getChildAreas(useRules().areas, null).map(({ id }) => id);
  const unitIds = usePackages(
    useShallow(({ downloads }) => downloads.map(({ areaId }) => areaId)),
  ).filter((id) => id !== OVERVIEW_ID && !regionIds.includes(id));
  const failure = usePackages(({ failures }) => failures.rules);
  const updateNotice = useMapUpdateNotice();
  return (
    <>
      {failure && (
        <Banner kind="warning" title="Could not check for updates" message={failure.message} />
      )}
      {updateNotice && <Banner kind="info" {...updateNotice} />}
      <StorageSummary />
      {unitIds.length > 0 && <SectionLabel title="Units" count={unitIds.length} />}
      {unitIds.map((id) => (
        <DownloadCard key={id} areaId={id} />
      ))}
      <SectionLabel title="Regions" count={regionIds.length} />
      <Text variant="caption" color="supporting">
        A download adds the detailed map and exact boundaries of a region, or of a single unit.
      </Text>
      {regionIds.map((id) => (
        <DownloadCard key={id} areaId={id} />
      ))}
      <SectionLabel title="Always on this phone" />
      <Text variant="caption" color="supporting">
        The rules of the whole state, place names and the overview map update by themselves.
      </Text>
      <DownloadCard areaId={OVERVIEW_ID} />
    </>
  );
}

export function DownloadsScreen(): ReactNode {
  const isDownloading = usePackages(
    ({ downloads, failures }) =>
      !failures.rules && downloads.some(({ state }) => state === 'requested'),
  );
  return (
    <StackScreen title="Offline downloads">
      {isDownloading && <KeepAwake />}
      <ReadinessPanel />
      <RulesGate>
        <DownloadList />
      </RulesGate>
    </StackScreen>
  );
}
