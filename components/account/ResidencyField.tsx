import { RESIDENCIES, RESIDENCY_LABELS } from '@ptarmigan/domain/accounts/user';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChoiceField } from '@/components/ui/ChoiceField';

interface ResidencyFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

const OPTIONS = RESIDENCIES.map((value) => ({ value, label: RESIDENCY_LABELS[value] }));

const HINT =
  'A resident has lived in Alaska for the last 12 months, means to stay, and claims residency ' +
  'nowhere else. A nonresident alien is a nonresident who is not a US citizen.';

export function ResidencyField<Input extends FieldValues, Output>(
  props: ResidencyFieldProps<Input, Output>,
): ReactNode {
  const { field, fieldState } = useController(props);
  return (
    <ChoiceField
      label="Residency"
      hint={HINT}
      options={OPTIONS}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
