import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, getTint, radii, spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'teal',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const tint = { backgroundColor: getTint(tone, 'notice'), borderColor: getTint(tone, 'tile') };
  return (
    <View style={styles.container}>
      <View style={[styles.disc, tint]}>
        <Icon name={icon} size={36} color={tone} />
      </View>
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      <Text color="supporting" centered>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.teal} aria-label={message} />
      <Text color="supporting" centered aria-hidden>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, paddingTop: spacing.sm },
});
