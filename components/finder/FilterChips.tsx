import { useState, type ReactNode } from 'react';

import { FilterChip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/ChoiceField';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** As many chips as fit the narrowest phone without scrolling. */
const VISIBLE_CHIP_COUNT = 2;

/** The chips of one filter, for a ChipScroller. Pressing the selected chip clears the filter. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  // A value that was chosen on another screen moves to the front, so that it is never out of view.
  const [{ frontValue, knownValue }, setOrder] = useState({ frontValue: value, knownValue: value });
  if (value !== knownValue) setOrder({ frontValue: value, knownValue: value });
  const frontOptions = options
    .slice(VISIBLE_CHIP_COUNT)
    .filter((option) => option.value === frontValue);

  function selectValue(newValue: Value | null): void {
    setOrder({ frontValue, knownValue: newValue });
    onChange(newValue);
  }

  return [...new Set([...frontOptions, ...options])].map((option) => (
    <FilterChip
      key={option.value}
      label={option.label}
      selected={option.value === value}
      onPress={() => selectValue(option.value === value ? null : option.value)}
    />
  ));
}
