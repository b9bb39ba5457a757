import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useClock';

import { Field, InputFrame, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { DateInput } = useApp().device;
  const today = useToday();
  return (
    <Field {...fieldProps}>
      <InputFrame invalid={fieldProps.error !== undefined}>
        <DateInput
          accessibilityLabel={fieldProps.label}
          value={value}
          initialDate={today}
          onChange={onChange}
        />
      </InputFrame>
    </Field>
  );
}
