import { listSpeciesCodes } from '@ptarmigan/domain/finder/huntSpecies';
import { PERMIT_TYPES } from '@ptarmigan/domain/finder/permitTypes';
import type { DateRange } from '@ptarmigan/domain/finder/statusSpans';
import { getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipScroller } from '@/components/ui/ChipScroller';
import { DateField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Layout';
import { useHuntFilter } from '@/hooks/useHuntFilter';
import { useRules } from '@/hooks/useRules';

import { FilterChips } from './FilterChips';
import { PERMIT_TYPE_LABELS } from './finderText';
import { ResidencyChips, SpeciesChipRow } from './SharedFilterChips';

const PERMIT_OPTIONS = PERMIT_TYPES.map((value) => ({ value, label: PERMIT_TYPE_LABELS[value] }));

export function FinderFilters({ range }: { range: DateRange }): ReactNode {
  const { areas, entries } = useRules();
  const { filter, updateFilter } = useHuntFilter();
  const speciesCodes = useMemo(() => listSpeciesCodes(entries), [entries]);
  const regions = getChildAreas(areas, null);

  return (
    <>
      <SpeciesChipRow speciesCodes={speciesCodes} />
      <Row wrap>
        <View style={styles.date}>
          <DateField
            label="From"
            value={range.start}
            onChange={(firstDate) => updateFilter({ firstDate })}
          />
        </View>
        <View style={styles.date}>
          <DateField
            label="To"
            value={range.end}
            onChange={(lastDate) => updateFilter({ lastDate })}
          />
        </View>
      </Row>
      <ChipScroller role="group" aria-label="Residency">
        <ResidencyChips />
      </ChipScroller>
      <ChipScroller role="group" aria-label="Kind of permit">
        <FilterChips
          options={PERMIT_OPTIONS}
          value={filter.permitType}
          onChange={(permitType) => updateFilter({ permitType })}
        />
      </ChipScroller>
      <ChipScroller role="group" aria-label="Region">
        <FilterChips
          options={regions.map(({ packageId, name }) => ({ value: packageId, label: name }))}
          value={filter.regionId}
          onChange={(regionId) => updateFilter({ regionId })}
        />
      </ChipScroller>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 130, minWidth: 0 },
});
