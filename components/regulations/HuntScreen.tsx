import { findArea } from '@ptarmigan/domain/regulations/areaTree';
import { getEntryAreaId } from '@ptarmigan/domain/regulations/entryId';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RulesGate, RulesPlaceholder } from '@/components/downloads/RulesGate';
import { StackScreen } from '@/components/ui/Screen';
import { useHuntFilter } from '@/hooks/useHuntFilter';
import { useHunts } from '@/hooks/useHunts';
import { useOptionalRules, useRules } from '@/hooks/useRules';

import { HuntDetails } from './HuntDetails';
import { capitalizeText } from './huntText';
import { RegulationNotFound } from './RegulationNotFound';

function AreaHuntScreen({ area, entryId }: { area: RegArea; entryId: string }): ReactNode {
  const entries = useRules().entriesByAreaId.get(area.id);
  const { residency } = useHuntFilter().filter;
  const hunt = useHunts(entries ?? [], residency).find(({ entry }) => entry.id === entryId);

  return (
    <StackScreen title={hunt ? `${capitalizeText(hunt.entry.species)} in ${area.name}` : 'Hunt'}>
      {!entries && <RulesPlaceholder />}
      {entries && !hunt && <RegulationNotFound title="Hunt not found" />}
      {hunt && <HuntDetails hunt={hunt} area={area} />}
    </StackScreen>
  );
}

export function HuntScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const area = findArea(useOptionalRules()?.areas ?? [], getEntryAreaId(id));
  if (area) return <AreaHuntScreen area={area} entryId={id} />;
  return (
    <StackScreen title="Hunt">
      <RulesGate>
        <RegulationNotFound title="Hunt not found" />
      </RulesGate>
    </StackScreen>
  );
}
