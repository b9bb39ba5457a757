import { getOtherUnitParts } from '@ptarmigan/domain/regulations/areaTree';
import type { Place, RegArea } from '@ptarmigan/domain/regulations/regulation';
import {
  MAX_RESULT_COUNT,
  runSearch,
  type SearchOutcome,
  type SearchResult,
} from '@ptarmigan/domain/search/search';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { MissingRulesNotice } from '@/components/downloads/MissingRulesNotice';
import { openHuntFinder } from '@/components/finder/finderNavigation';
import { openSpecialAreaOnMap } from '@/components/map/mapNavigation';
import { openReferenceSearch } from '@/components/reference/referenceNavigation';
import { openArea, openHunt, openSpecialArea } from '@/components/regulations/regulationNavigation';
import { SourceLabel } from '@/components/regulations/SourceLabel';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useGutter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { usePlaces } from '@/hooks/useDocuments';
import { useHuntFilter } from '@/hooks/useHuntFilter';
import { useRules } from '@/hooks/useRules';
import { useSearchIndex } from '@/hooks/useSearchIndex';

import { NearestUnitsDialog } from './NearestUnitsDialog';
import { describeResult, getResultKey } from './resultRows';
import {
  openAreaAtPlace,
  returnToMapAtArea,
  returnToMapAtPlace,
  type SearchTarget,
} from './searchNavigation';

interface SearchResultsProps {
  query: string;
  target: SearchTarget;
}

interface NoResultsProps {
  query: string;
  isLoading: boolean;
  /** Whether place names are not on this phone yet. */
  isLimited: boolean;
}

function NoResults({ query, isLoading, isLimited }: NoResultsProps): ReactNode {
  if (query === '') {
    return (
      <EmptyState
        icon="map-search-outline"
        title="Where are you hunting?"
        message="Type a place or park, a unit (13A, or “moose 13”), a hunt code (RC867), or coordinates."
      />
    );
  }
  if (isLoading) return <LoadingState message="Searching" />;
  return (
    <EmptyState
      icon="magnify"
      tone="supporting"
      title={isLimited ? 'No matches on this phone' : 'No matches'}
      message={
        isLimited
          ? 'Place names have not arrived yet. They load when you have a signal.'
          : 'Try a larger place nearby, or fewer words.'
      }
    >
      <Button
        label="Search general rules"
        variant="secondary"
        onPress={() => openReferenceSearch(query)}
      />
    </EmptyState>
  );
}

function ResultSummary({ results, isTruncated }: SearchOutcome): ReactNode {
  return (
    <Text variant="caption" color="supporting" aria-live="polite">
      {isTruncated
        ? `The first ${MAX_RESULT_COUNT} matches. Type more, or add a unit: “bear creek 20”.`
        : `${formatCount(results.length, 'match', 'matches')}.`}
      {results.some(({ type }) => type === 'place') &&
        ' A place is listed under the unit of its map point, and may reach into others.'}
    </Text>
  );
}

export function SearchResults({ query, target }: SearchResultsProps): ReactNode {
  const gutter = useGutter();
  const today = useToday();
  const { areas, source } = useRules();
  const { index, isComplete } = useSearchIndex();
  const { updateFilter } = useHuntFilter();
  const isLoading = !isComplete;
  const isLimited = usePlaces().status === 'missing';
  const [placeOutsideUnits, setPlaceOutsideUnits] = useState<Place | null>(null);
  const outcome = useMemo(() => runSearch(index, query, today), [index, query, today]);
  const { results } = outcome;
  const hasResults = results.length > 0;

  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);

  function openAreaResult(area: RegArea): void {
    if (target === 'regulations') openArea(area.id);
    else returnToMapAtArea([area, ...getOtherUnitParts(areas, area)].map(({ id }) => id).join());
  }

  function openSpeciesResult(speciesCode: string, area: RegArea | null): void {
    if (area?.isLeaf) {
      updateFilter({ speciesCode, isOpenNow: false });
      openArea(area.id);
    } else {
      updateFilter({ speciesCode, regionId: area?.packageId ?? null, permitType: null });
      openHuntFinder();
    }
  }

  function openPlaceResult(place: Place): void {
    if (target === 'map') returnToMapAtPlace(place);
    else if (place.areaId !== null) openAreaAtPlace(place.areaId, place);
    else setPlaceOutsideUnits(place);
  }

  function openResult(result: SearchResult): void {
    Keyboard.dismiss();
    if (result.type === 'area') openAreaResult(result.area);
    else if (result.type === 'species') openSpeciesResult(result.speciesCode, result.area);
    else if (result.type === 'place') openPlaceResult(result.place);
    else if (result.type === 'hunt') openHunt(result.entry.id);
    else if (target === 'map') openSpecialAreaOnMap(result.specialArea.id);
    else openSpecialArea(result.specialArea.id);
  }

  const header = (
    <Column gap="sm" style={styles.header}>
      <SourceLabel source={source} />
      <MissingRulesNotice />
      {hasResults && !isLoading && outcome.isApproximate && (
        <Text variant="caption" color="supporting">
          No exact match. These are the closest.
        </Text>
      )}
    </Column>
  );

  const footer = (
    <Column style={styles.footer}>
      {hasResults && isLoading && <LoadingState message="Searching place names" />}
      {hasResults && !isLoading && <ResultSummary {...outcome} />}
    </Column>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={results}
        keyExtractor={getResultKey}
        renderItem={({ item }) => (
          <Card flush style={styles.row}>
            <ListRow
              {...describeResult(item, { areas, today, results })}
              onPress={() => openResult(item)}
            />
          </Card>
        )}
        // A better match must push the others down, not appear above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={<NoResults query={query} isLoading={isLoading} isLimited={isLimited} />}
        ListFooterComponent={footer}
        contentContainerStyle={{ paddingHorizontal: gutter }}
      />
      {placeOutsideUnits && (
        <NearestUnitsDialog
          place={placeOutsideUnits}
          onDismiss={() => setPlaceOutsideUnits(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  row: { marginTop: spacing.sm },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.xxl },
});
