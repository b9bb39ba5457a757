import { findArea } from '@ptarmigan/domain/regulations/areaTree';
import { getEntryAreaId } from '@ptarmigan/domain/regulations/entryId';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StatewideGate } from '@/components/downloads/StatewideGate';
import { StackScreen } from '@/components/ui/Screen';
import { useHunts } from '@/hooks/useHunts';
import { useRegionRules } from '@/hooks/useRegionRules';
import { useOptionalStatewidePackage } from '@/hooks/useStatewidePackage';

import { HuntDetails } from './HuntDetails';
import { capitalizeText } from './huntText';
import { RegulationNotFound } from './RegulationNotFound';
import { RulesUnavailable } from './RulesUnavailable';

function AreaHuntScreen({ area, entryId }: { area: RegArea; entryId: string }): ReactNode {
  const result = useRegionRules(area.packageId);
  const entries = result.status === 'ready' ? result.rules.entriesByAreaId.get(area.id) : undefined;
  const hunt = useHunts(entries ?? []).find(({ entry }) => entry.id === entryId);

  return (
    <StackScreen title={hunt ? `${capitalizeText(hunt.entry.species)} in ${area.name}` : 'Hunt'}>
      {result.status !== 'ready' && <RulesUnavailable area={area} result={result} />}
      {result.status === 'ready' && !hunt && <RegulationNotFound title="Hunt not found" />}
      {hunt && <HuntDetails hunt={hunt} area={area} />}
    </StackScreen>
  );
}

export function HuntScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const area = findArea(useOptionalStatewidePackage()?.areas ?? [], getEntryAreaId(id));
  if (area) return <AreaHuntScreen area={area} entryId={id} />;
  return (
    <StackScreen title="Hunt">
      <StatewideGate>
        <RegulationNotFound title="Hunt not found" />
      </StatewideGate>
    </StackScreen>
  );
}
