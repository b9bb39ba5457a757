import type { Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HuntDocuments } from '@/components/finder/HuntDocuments';
import { Markdown } from '@/components/markdown/Markdown';
import { DefinedTermLinks } from '@/components/reference/DefinedTermLinks';
import { Card, ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRouteFix } from '@/hooks/useRoutePosition';

import { HuntStatusSection } from './HuntStatusSection';
import { capitalizeText, describeHuntArea, formatPeriod, HUNT_RESIDENCY_LABELS } from './huntText';
import { openArea, openAreaOnMap, openMethodsAndMeans } from './regulationNavigation';
import { RegulationNotices } from './RegulationNotices';

const BAG_LIMIT_LABEL = 'Bag limit';

/** Leaves out the fields that were published blank. */
function listHuntFields({ entry, bagLimit }: Hunt): { label: string; value: string }[] {
  return [
    { label: 'Season', value: entry.periods.map(formatPeriod).join('\n') },
    { label: 'Season as published', value: entry.seasonText },
    { label: BAG_LIMIT_LABEL, value: bagLimit },
    { label: 'Where', value: describeHuntArea(entry) },
    { label: 'Who', value: HUNT_RESIDENCY_LABELS[entry.residency] },
    { label: 'Hunt code', value: entry.huntCode ?? '' },
    { label: 'Permit or ticket', value: capitalizeText(entry.permitKind ?? '') },
    {
      label: 'Effective dates',
      value: formatPeriod({ start: entry.effectiveFrom, end: entry.effectiveTo }),
    },
  ].filter(({ value }) => value !== '');
}

export function HuntDetails({ hunt, area }: { hunt: Hunt; area: RegArea }): ReactNode {
  const { entry } = hunt;
  const fix = useRouteFix();
  return (
    <>
      <RegulationNotices packageId={area.packageId} includeTime />
      <HuntStatusSection hunt={hunt} />
      <ListCard>
        {listHuntFields(hunt).map((field) => (
          <View key={field.label}>
            <DetailRow {...field} />
            {field.label === BAG_LIMIT_LABEL && (
              <DefinedTermLinks text={field.value} regionId={area.packageId} />
            )}
          </View>
        ))}
      </ListCard>

      {entry.textMd.trim() !== '' && (
        <>
          <SectionLabel title="Notes" />
          <Card>
            <Markdown source={entry.textMd} />
          </Card>
        </>
      )}

      <HuntDocuments hunt={hunt} />

      <SectionLabel title="See also" />
      <ListCard>
        <ListRow
          icon="format-list-bulleted"
          title={`All hunts in ${area.name}`}
          onPress={() => openArea(area.id, fix)}
        />
        <ListRow
          icon="map-outline"
          title={`${area.name} on the map`}
          detail="The map does not show hunt areas. The written boundary governs."
          onPress={() => openAreaOnMap(area.id)}
        />
        <ListRow
          icon="bow-arrow"
          title="Methods and means"
          onPress={() => openMethodsAndMeans(area.packageId)}
        />
      </ListCard>
    </>
  );
}
