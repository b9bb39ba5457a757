import type { ReactNode } from 'react';

import { FilterChip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice from a few options, all visible. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
