import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, spacing, textVariants, touchTargets } from '@/constants/theme';

import { Field, InputFrame, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface FramedInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function FramedInput({ invalid, leading, trailing, ...props }: FramedInputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame invalid={invalid} focused={focused}>
      {leading}
      <TextInput
        placeholderTextColor={colors.faint}
        selectionColor={colors.teal}
        keyboardAppearance="dark"
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </InputFrame>
  );
}

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & { ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = secureTextEntry && (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      color="faint"
      accessibilityLabel={isRevealed ? 'Hide what you typed' : 'Reveal what you typed'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} hint={hint} error={error}>
      <FramedInput
        aria-label={label}
        invalid={error !== undefined}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={revealButton}
        {...props}
      />
    </Field>
  );
}

interface SearchFieldProps {
  /** The placeholder and the accessible label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const searchIcon = (
    <View style={styles.searchIcon}>
      <Icon name="magnify" color="faint" />
    </View>
  );
  const clearButton = props.value !== '' && (
    <IconButton
      icon="close"
      color="faint"
      accessibilityLabel="Clear"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <FramedInput
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={searchIcon}
      trailing={clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTargets.gloved,
    padding: spacing.md,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  searchIcon: { paddingLeft: spacing.md },
});
