import type { Species } from '@ptarmigan/domain/species/guide';
import { searchGuide } from '@ptarmigan/domain/species/searchGuide';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen, useGutter } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SearchField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useSpecies } from '@/hooks/useSpecies';

import { GuideGate } from './GuideGate';
import { SpeciesRow } from './SpeciesRow';

type GuideRow = { key: string } & (
  { type: 'group'; title: string; count: number } | { type: 'species'; species: Species }
);

function createRows(allSpecies: Species[], query: string): GuideRow[] {
  return searchGuide(allSpecies, query).flatMap(({ title, species: members }): GuideRow[] => [
    { type: 'group', key: `group:${title}`, title, count: members.length },
    ...members.map((species): GuideRow => ({ type: 'species', key: species.id, species })),
  ]);
}

function renderRow({ item }: { item: GuideRow }): ReactElement {
  return (
    <View style={styles.spaced}>
      {item.type === 'group' ? (
        <SectionLabel title={item.title} count={item.count} />
      ) : (
        <Card flush>
          <SpeciesRow species={item.species} />
        </Card>
      )}
    </View>
  );
}

function UnknownSpeciesNotice(): ReactNode {
  const unknownCount = useSpecies(({ guide }) => guide?.unknownCount ?? 0);
  if (unknownCount === 0) return null;
  return <Banner kind="info" message={`Update the app to see ${unknownCount} more species.`} />;
}

function SpeciesList({ allSpecies }: { allSpecies: Species[] }): ReactNode {
  const gutter = useGutter();
  const [query, setQuery] = useState('');
  const rows = createRows(allSpecies, query);
  return (
    <>
      <View style={[styles.spaced, { paddingHorizontal: gutter }]}>
        <SearchField label="Search by name" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        // Each new set of results starts at the top.
        key={rows.map(({ key }) => key).join()}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon="text-search"
            tone="supporting"
            title="No matches"
            message="Try another name, or look through the pictures."
          >
            <Button label="Clear search" variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        }
        ListFooterComponent={UnknownSpeciesNotice}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: spacing.xxl }}
      />
    </>
  );
}

export function GuideScreen(): ReactNode {
  return (
    <StackScreen title="Species guide" scrollable={false}>
      <GuideGate>{(allSpecies) => <SpeciesList allSpecies={allSpecies} />}</GuideGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.sm },
});
