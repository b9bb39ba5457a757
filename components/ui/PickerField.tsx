import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { colors, spacing, textVariants, touchTargets } from '@/constants/theme';

import type { Option } from './ChoiceField';
import { Field, InputFrame, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NO_VALUE = '';
const MAX_LABEL_LINES = 2;
const ANDROID_PROPS = { numberOfLines: MAX_LABEL_LINES, dropdownIconColor: colors.faint };

interface PlatformPickerProps {
  label: string;
  options: Option<string>[];
  selectedOption: Option<string>;
  onSelect: (value: string) => void;
}

// iOS's picker is a wheel that is always open, so it appears below a row that shows the value.
function WheelPicker({ label, options, selectedOption, onSelect }: PlatformPickerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={styles.fill}>
      <Touchable
        accessibilityLabel={`${label}, ${selectedOption.label}`}
        aria-expanded={isExpanded}
        onPress={toggleWheel}
        style={styles.valueRow}
      >
        <Text color={selectedOption.value === NO_VALUE ? 'faint' : 'text'} style={styles.fill}>
          {selectedOption.label}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="faint" />
      </Touchable>
      {isExpanded && (
        <Picker
          accessibilityLabel={label}
          selectedValue={selectedOption.value}
          onValueChange={onSelect}
          numberOfLines={MAX_LABEL_LINES}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      )}
    </View>
  );
}

// Android draws the list in the system theme, so each item sets both of its colours.
function ListPicker({ label, options, selectedOption, onSelect }: PlatformPickerProps): ReactNode {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedOption.value}
      onValueChange={onSelect}
      {...(Platform.OS === 'android' && ANDROID_PROPS)}
      style={[styles.item, styles.list, selectedOption.value === NO_VALUE && styles.placeholder]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} style={styles.item} />
      ))}
    </Picker>
  );
}

interface PickerFieldProps<Value> extends FieldProps {
  /** The label of the first option, which stands for null and for a value that is not an option. */
  placeholder: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** One choice from a list, in the platform's own picker. */
export function PickerField<Value extends string>({
  placeholder,
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactNode {
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : ListPicker;
  const placeholderOption = { value: NO_VALUE, label: placeholder };
  const findOption = (optionValue: string | null): Option<Value> | undefined =>
    options.find((option) => option.value === optionValue);
  return (
    <Field {...fieldProps}>
      <InputFrame invalid={fieldProps.error !== undefined}>
        <PlatformPicker
          label={fieldProps.label}
          options={[placeholderOption, ...options]}
          selectedOption={findOption(value) ?? placeholderOption}
          onSelect={(selectedValue) => onChange(findOption(selectedValue)?.value ?? null)}
        />
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  valueRow: {
    minHeight: touchTargets.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  item: {
    color: colors.text,
    backgroundColor: colors.inset,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  list: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTargets.gloved,
    // Android's items have their own padding.
    marginHorizontal: Platform.OS === 'android' ? 0 : spacing.sm,
    borderWidth: 0,
  },
  placeholder: { color: colors.faint },
});
