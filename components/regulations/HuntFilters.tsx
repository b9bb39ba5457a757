import type { ReactNode } from 'react';

import { ResidencyChips, SpeciesChipRow } from '@/components/finder/SharedFilterChips';
import { FilterChip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Row } from '@/components/ui/Layout';
import { useHuntFilter } from '@/hooks/useHuntFilter';

import { formatRegulatoryYear } from './huntText';

interface HuntFiltersProps {
  speciesCodes: string[];
  year: number;
  yearOptions: number[];
}

export function HuntFilters({ speciesCodes, year, yearOptions }: HuntFiltersProps): ReactNode {
  const { filter, updateFilter } = useHuntFilter();
  return (
    <>
      <ChipScroller>
        <FilterChip
          label="Open now"
          selected={filter.isOpenNow}
          onPress={() => updateFilter({ isOpenNow: !filter.isOpenNow, regulatoryYear: null })}
        />
        <ResidencyChips />
        {yearOptions.length > 1 && (
          <Row role="radiogroup" aria-label="Regulatory year">
            {yearOptions.map((option) => (
              <FilterChip
                key={option}
                role="radio"
                label={`${formatRegulatoryYear(option)} rules`}
                selected={option === year}
                onPress={() => updateFilter({ regulatoryYear: option, isOpenNow: false })}
              />
            ))}
          </Row>
        )}
      </ChipScroller>
      <SpeciesChipRow speciesCodes={speciesCodes} />
    </>
  );
}
