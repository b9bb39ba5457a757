import { RESIDENCY_LABELS } from '@ptarmigan/domain/accounts/user';
import type { ReactNode } from 'react';

import { ChipScroller } from '@/components/ui/ChipScroller';
import { useHuntFilter } from '@/hooks/useHuntFilter';

import { FilterChips } from './FilterChips';
import { formatSpeciesName } from './finderText';

const RESIDENCY_OPTIONS = (['resident', 'nonresident'] as const).map((value) => ({
  value,
  label: RESIDENCY_LABELS[value],
}));

export function ResidencyChips(): ReactNode {
  const { filter, updateFilter } = useHuntFilter();
  return (
    <FilterChips
      options={RESIDENCY_OPTIONS}
      value={filter.residency}
      onChange={(residency) => updateFilter({ residency })}
    />
  );
}

/** The chosen species has a chip even if it is not among `speciesCodes`. */
export function SpeciesChipRow({ speciesCodes }: { speciesCodes: string[] }): ReactNode {
  const { filter, updateFilter } = useHuntFilter();
  const codes = [...new Set([...speciesCodes, filter.speciesCode])].filter((code) => code !== null);
  return (
    <ChipScroller role="group" aria-label="Species">
      <FilterChips
        options={codes.map((value) => ({ value, label: formatSpeciesName(value) }))}
        value={filter.speciesCode}
        onChange={(speciesCode) => updateFilter({ speciesCode })}
      />
    </ChipScroller>
  );
}
