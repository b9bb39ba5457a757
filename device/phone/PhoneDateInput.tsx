import {
  createCalendarDate,
  formatDate,
  type CalendarDate,
} from '@ptarmigan/domain/dates/calendarDate';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { colors, spacing, textVariants, touchTargets } from '@/constants/theme';

import type { DateInputProps } from '../device';

// The pickers work in the phone's time zone. Noon is on the same date across any clock change.
function convertToLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function PhoneDateInput({
  accessibilityLabel,
  value,
  initialDate,
  onChange,
}: DateInputProps): ReactNode {
  const pickerProps = {
    mode: 'date',
    value: convertToLocalNoon(value ?? initialDate),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(createCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate())),
  } as const;

  if (Platform.OS === 'ios' && value !== null) {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={accessibilityLabel}
        display="compact"
        themeVariant="dark"
        accentColor={colors.teal}
      />
    );
  }

  // iOS's inline picker cannot be empty, so the first press fills in `initialDate`.
  function handlePress(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else onChange(initialDate);
  }

  const text = value === null ? 'Choose a date' : formatDate(value);
  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${text}`}
      android_ripple={{ color: colors.track }}
      onPress={handlePress}
      style={styles.button}
    >
      <Text style={[textVariants.body, { color: value === null ? colors.faint : colors.text }]}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: touchTargets.gloved,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
