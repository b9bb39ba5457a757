import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { listSpeciesCodes } from '@ptarmigan/domain/finder/huntSpecies';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import {
  buildHuntList,
  filterHunts,
  findUnmatchedEmergencyOrders,
  getHuntsOfYear,
  listReadableYears,
  type HuntListItem,
} from '@ptarmigan/domain/regulations/huntList';
import type { RegArea, RegEntry } from '@ptarmigan/domain/regulations/regulation';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { DownloadControl } from '@/components/downloads/DownloadControl';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { useGutter } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useHuntFilter } from '@/hooks/useHuntFilter';
import { useHunts, useUnexpiredEmergencyOrders } from '@/hooks/useHunts';
import { usePackages } from '@/hooks/usePackages';
import { useRouteFix } from '@/hooks/useRoutePosition';

import { AreaBoundary } from './AreaBoundary';
import { EmergencyOrderCard } from './EmergencyOrderCard';
import { HuntCard } from './HuntCard';
import { HuntFilters } from './HuntFilters';
import { HuntStatusNotices } from './HuntStatusNotices';
import { capitalizeText } from './huntText';
import { RegulationNotices } from './RegulationNotices';
import { SpecialAreaList } from './SpecialAreaList';
import { SpecialAreaNotices } from './SpecialAreaNotices';

interface HuntListProps {
  area: RegArea;
  /** Every entry of `area`, of every regulatory year. */
  entries: RegEntry[];
}

function hasOwnArea({ areaDescription, zones }: RegEntry): boolean {
  return areaDescription !== null || zones.length > 0;
}

function HuntListRow({ item, fix }: { item: HuntListItem; fix?: LocationFix }): ReactNode {
  return (
    <View style={styles.row}>
      {item.type === 'species' && (
        <SectionLabel title={capitalizeText(item.species)} count={item.huntCount} />
      )}
      {item.type === 'emergencyOrder' && (
        <EmergencyOrderCard emergencyOrder={item.emergencyOrder} />
      )}
      {item.type === 'hunt' && <HuntCard hunt={item.hunt} fix={fix} />}
    </View>
  );
}

export function HuntList({ area, entries }: HuntListProps): ReactNode {
  const gutter = useGutter();
  const today = useToday();
  const fix = useRouteFix();
  const emergencyOrders = useUnexpiredEmergencyOrders();
  const refresh = useAsyncAction(usePackages((packages) => packages.checkVersions));
  const { filter, updateFilter } = useHuntFilter();
  const hunts = useHunts(entries, filter.residency);

  const years = listReadableYears(entries, today);
  const year = years.find((option) => option === filter.regulatoryYear) ?? years[0];
  const yearHunts = year === undefined ? [] : getHuntsOfYear(hunts, year);
  const visibleHunts = filterHunts(yearHunts, filter);

  const header = (
    <Column gap="sm">
      <RegulationNotices packageId={area.packageId} />
      <SpecialAreaNotices areaId={area.id} />
      {year !== undefined && (
        <>
          <HuntFilters
            speciesCodes={listSpeciesCodes(yearHunts.map(({ entry }) => entry))}
            year={year}
            yearOptions={years}
          />
          <HuntStatusNotices regulatoryYear={year} />
          {fix && visibleHunts.some(({ entry }) => hasOwnArea(entry)) && (
            <Text variant="caption" color="supporting">
              GPS finds the subunit, not each hunt’s area.
            </Text>
          )}
        </>
      )}
    </Column>
  );

  const footer = (
    <Column style={styles.footer}>
      {yearHunts.length === 0 && (
        <EmptyState
          icon="calendar-question"
          tone="amber"
          title="No hunts published"
          message={`That does not mean ${area.name} is open or closed. Check the regulations booklet.`}
        />
      )}
      {yearHunts.length > 0 && visibleHunts.length === 0 && (
        <EmptyState
          icon="filter-outline"
          tone="supporting"
          title="No hunts match"
          message={`No published hunt in ${area.name} fits these filters.`}
        >
          <Button
            label="Clear filters"
            onPress={() => updateFilter({ speciesCode: null, residency: null, isOpenNow: false })}
          />
        </EmptyState>
      )}
      {visibleHunts.length > 0 && (
        <Text variant="caption" color="supporting">
          Status on {formatDate(today)}, for the area that heads each hunt. The written boundary
          governs. For a species that is not listed, check the regulations booklet.
        </Text>
      )}
      <SpecialAreaList areaId={area.id} />
      <AreaBoundary area={area} />
      <DownloadControl area={area} />
    </Column>
  );

  return (
    <FlashList
      data={buildHuntList(
        visibleHunts,
        findUnmatchedEmergencyOrders(emergencyOrders, area.id, hunts),
      )}
      renderItem={({ item }) => <HuntListRow item={item} fix={fix} />}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // A new order is inserted above the hunts, and must not end up above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.runAction}
          tintColor={colors.teal}
        />
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.xxl },
});
