import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, getTint, radii, spacing, touchTargets, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** "prominent" is the one main action of a form or sheet. */
type ButtonVariant = 'prominent' | 'primary' | 'secondary' | 'destructive' | 'link';

interface ButtonProps {
  /** The visible text, which is also the accessible label unless `accessibilityLabel` is given. */
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  prominent: 'page',
  primary: 'page',
  secondary: 'teal',
  destructive: 'red',
  link: 'teal',
};

const LABEL_VARIANTS = {
  prominent: 'largeButton',
  primary: 'button',
  secondary: 'button',
  destructive: 'button',
  link: 'rowTitle',
} as const;

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {variant === 'prominent' && (
        <LinearGradient
          colors={[colors.teal, colors.tealDark]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={18} color={color} />}
      <Text variant={LABEL_VARIANTS[variant]} color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  prominent: { minHeight: 52, borderRadius: radii.menu, backgroundColor: colors.teal },
  primary: { backgroundColor: colors.teal },
  secondary: {
    backgroundColor: getTint('teal', 'notice'),
    borderWidth: 1,
    borderColor: getTint('teal', 'border'),
  },
  destructive: { borderWidth: 1, borderColor: getTint('red', 'border') },
  link: { minHeight: touchTargets.regular, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
