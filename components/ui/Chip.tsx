import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTint, radii, spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A state, carried by icon, word and colour together. */
export function StatusChip({ label, tone, icon }: StatusChipProps): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: getTint(tone, 'badge') }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="chip" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A neutral fact, such as a hunt code. */
export function FactChip({ label }: { label: string }): ReactNode {
  return (
    <View style={[styles.chip, styles.fact]}>
      <Text variant="caption" color="supporting" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** "radio" if the chip is one of a group in which exactly one is selected. */
  role?: 'checkbox' | 'radio';
}

export function FilterChip({
  label,
  selected,
  onPress,
  role = 'checkbox',
}: FilterChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.filter, selected && styles.selectedFilter]}
    >
      <Text variant="label" color={selected ? 'page' : 'supporting'} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
  fact: { backgroundColor: colors.track },
  filter: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  selectedFilter: { backgroundColor: colors.teal },
});
