import type { ReactNode } from 'react';

import { ChoiceField, type ChoiceFieldProps } from '@/components/ui/ChoiceField';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/hooks/usePeople';

/** Says whose a form is, and offers a choice if there is one. `value` is a customer id. */
export function PersonField(props: Omit<ChoiceFieldProps<string>, 'options'>): ReactNode {
  const options = usePeople().map(({ customerId, name }) => ({ value: customerId, label: name }));
  if (options.some(({ value }) => value !== props.value)) {
    return <ChoiceField {...props} options={options} />;
  }
  return (
    <Field {...props}>
      <Text variant="rowTitle">{options[0]?.label}</Text>
    </Field>
  );
}
