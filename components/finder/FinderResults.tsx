import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';
import {
  getLastPublishedDate,
  type AreaHunts,
  type FoundHunt,
} from '@ptarmigan/domain/finder/findHunts';
import type { DateRange } from '@ptarmigan/domain/finder/statusSpans';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HuntCard } from '@/components/regulations/HuntCard';
import { HuntStatusNotices } from '@/components/regulations/HuntStatusNotices';
import { capitalizeText } from '@/components/regulations/huntText';
import { RegulationNotices } from '@/components/regulations/RegulationNotices';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { useGutter } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useHuntFilter } from '@/hooks/useHuntFilter';
import { useRules } from '@/hooks/useRules';

import { FinderFilters } from './FinderFilters';
import { getSpanChip } from './finderText';
import { FoundAreaHeading } from './FoundAreaHeading';

interface FinderResultsProps {
  results: AreaHunts[];
  range: DateRange;
}

interface HuntRow {
  hunt: FoundHunt;
  isFirstOfSpecies: boolean;
}

function listRows(result: AreaHunts): (AreaHunts | HuntRow)[] {
  const huntRows = result.hunts.map((hunt, index) => ({
    hunt,
    isFirstOfSpecies: hunt.entry.species !== result.hunts[index - 1]?.entry.species,
  }));
  return [result, ...huntRows];
}

function FoundHuntCard({ hunt, isFirstOfSpecies }: HuntRow): ReactNode {
  const now = { instant: useCurrentMinute(), date: useToday() };
  return (
    <View style={styles.card}>
      {isFirstOfSpecies && <SectionLabel title={capitalizeText(hunt.entry.species)} />}
      <HuntCard hunt={hunt} chips={hunt.spans.map((span) => getSpanChip(span, now))} />
    </View>
  );
}

export function FinderResults({ results, range }: FinderResultsProps): ReactNode {
  const gutter = useGutter();
  const today = useToday();
  const { entries } = useRules();
  const { updateFilter } = useHuntFilter();
  const lastPublishedDate = useMemo(() => getLastPublishedDate(entries), [entries]);
  const rows = useMemo(() => results.flatMap(listRows), [results]);

  const header = (
    <Column gap="sm">
      <FinderFilters range={range} />
      <RegulationNotices />
      <HuntStatusNotices regulatoryYear={getRegulatoryYear(today)} />
      {(lastPublishedDate === null || lastPublishedDate < range.end) && (
        <Banner
          kind="warning"
          title={
            lastPublishedDate
              ? `No rules after ${formatDate(lastPublishedDate)}`
              : 'No hunts published'
          }
          message="This phone has no seasons for those dates. That does not mean they are closed."
        />
      )}
      {results.length > 0 && (
        <Text variant="caption" color="supporting">
          Parks and other closed areas inside a unit still apply, and a new emergency order can
          close any hunt.
        </Text>
      )}
    </Column>
  );

  const emptyState = (
    <EmptyState
      icon="calendar-remove-outline"
      tone="supporting"
      title="No open hunts found"
      message="Try other dates, or fewer filters."
    >
      {lastPublishedDate !== null && range.end < lastPublishedDate && (
        <Button
          label="Look at later dates"
          variant="secondary"
          onPress={() => updateFilter({ lastDate: lastPublishedDate })}
        />
      )}
    </EmptyState>
  );

  return (
    <FlashList
      data={rows}
      renderItem={({ item }) =>
        'area' in item ? <FoundAreaHeading {...item} /> : <FoundHuntCard {...item} />
      }
      keyExtractor={(item) => ('area' in item ? item.area.id : item.hunt.entry.id)}
      getItemType={(item) => ('area' in item ? 'area' : 'hunt')}
      // A change of filter must not scroll the filters out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <Text variant="caption" color="supporting" style={styles.footer}>
          Hunts whose season is still to be announced are listed only on each unit’s page.
        </Text>
      }
      contentContainerStyle={{ paddingHorizontal: gutter }}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  footer: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
});
