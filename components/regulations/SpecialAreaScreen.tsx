import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RulesGate } from '@/components/downloads/RulesGate';
import { openSpecialAreaOnMap } from '@/components/map/mapNavigation';
import { Markdown } from '@/components/markdown/Markdown';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useSpecialAreas } from '@/hooks/useDocuments';
import { useRules } from '@/hooks/useRules';

import { AreaRow } from './AreaRow';
import { RegulationNotFound } from './RegulationNotFound';
import { RegulationNotices } from './RegulationNotices';
import { describeSpecialAreaEffect, SPECIAL_AREA_APPEARANCES } from './specialAreaText';

function SpecialAreaDetails({ specialArea }: { specialArea: SpecialArea }): ReactNode {
  const { tone, icon } = SPECIAL_AREA_APPEARANCES[specialArea.effect];
  const leaves = useRules().areas.filter(({ id }) => specialArea.areaIds.includes(id));
  return (
    <>
      <RegulationNotices />
      <Card edgeTone={tone}>
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          <Column fill>
            <Text variant="heading" color={tone}>
              {describeSpecialAreaEffect(specialArea)}
            </Text>
          </Column>
        </Row>
        <Markdown source={specialArea.textMd} />
      </Card>
      <Button
        label="Show on map"
        icon="map-outline"
        variant="secondary"
        onPress={() => openSpecialAreaOnMap(specialArea.id)}
      />
      <Text variant="caption" color="supporting">
        The line on the map is a guide. The legal description of the area governs.
      </Text>
      {leaves.length > 0 && (
        <>
          <SectionLabel title="Lies in" count={leaves.length} />
          <ListCard>
            {leaves.map((leaf) => (
              <AreaRow key={leaf.id} area={leaf} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function SpecialAreaScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, value: specialAreas } = useSpecialAreas();
  const specialArea = specialAreas.find((candidate) => candidate.id === id);
  return (
    <StackScreen title={specialArea?.name ?? 'Special area'}>
      <RulesGate>
        {specialArea && <SpecialAreaDetails specialArea={specialArea} />}
        {status === 'loading' && <LoadingState message="Loading special areas" />}
        {status !== 'loading' && !specialArea && <RegulationNotFound title="Area not found" />}
      </RulesGate>
    </StackScreen>
  );
}
