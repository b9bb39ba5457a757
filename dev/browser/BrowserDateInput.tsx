import { isCalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { useState, type CSSProperties, type ReactNode } from 'react';

import { colors, spacing, textVariants, touchTargets } from '@/constants/theme';
import type { DateInputProps } from '@/device/device';

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: touchTargets.gloved,
  paddingInline: spacing.md,
  border: 0,
  background: 'transparent',
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: textVariants.body.fontFamily,
  fontSize: textVariants.body.fontSize,
};

export function BrowserDateInput({
  accessibilityLabel,
  value,
  onChange,
}: DateInputProps): ReactNode {
  // While a year is being typed, the input holds dates such as 0020-01-08.
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={typedText ?? value ?? ''}
      onChange={({ target }) => {
        setTypedText(target.value);
        if (isCalendarDate(target.value)) onChange(target.value);
      }}
      onBlur={() => setTypedText(null)}
      style={INPUT_STYLE}
    />
  );
}
