import { RESIDENCY_LABELS } from '@ptarmigan/domain/accounts/user';
import type { HuntFilter } from '@ptarmigan/domain/regulations/huntList';
import type { ReactNode } from 'react';

import { FilterChip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';

import { capitalizeText, formatRegulatoryYear } from './huntText';

interface HuntFiltersProps {
  filter: HuntFilter;
  onFilterChange: (filter: HuntFilter) => void;
  speciesOptions: string[];
  year: number;
  onYearChange: (year: number) => void;
  yearOptions: number[];
}

const RESIDENCY_OPTIONS = ['resident', 'nonresident'] as const;

/** Pressing a selected chip clears that filter. */
export function HuntFilters({
  filter,
  onFilterChange,
  speciesOptions,
  year,
  onYearChange,
  yearOptions,
}: HuntFiltersProps): ReactNode {
  const updateFilter = (change: Partial<HuntFilter>): void =>
    onFilterChange({ ...filter, ...change });
  return (
    <>
      <ChipScroller>
        <FilterChip
          label="Open now"
          selected={filter.isOpenNow}
          onPress={() => updateFilter({ isOpenNow: !filter.isOpenNow })}
        />
        {RESIDENCY_OPTIONS.map((option) => (
          <FilterChip
            key={option}
            label={RESIDENCY_LABELS[option]}
            selected={option === filter.residency}
            onPress={() => updateFilter({ residency: option === filter.residency ? null : option })}
          />
        ))}
      </ChipScroller>
      <ChipScroller>
        {speciesOptions.map((option) => (
          <FilterChip
            key={option}
            label={capitalizeText(option)}
            selected={option === filter.species}
            onPress={() => updateFilter({ species: option === filter.species ? null : option })}
          />
        ))}
      </ChipScroller>
      {yearOptions.length > 1 && (
        <ChipScroller role="radiogroup" aria-label="Regulatory year">
          {yearOptions.map((option) => (
            <FilterChip
              key={option}
              role="radio"
              label={`${formatRegulatoryYear(option)} rules`}
              selected={option === year}
              onPress={() => onYearChange(option)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
