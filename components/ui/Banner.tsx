import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radii, spacing, type Tone } from '@/constants/theme';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerKind = 'info' | 'success' | 'warning' | 'error';

interface BannerProps {
  kind: BannerKind;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** For a notice that stands above a list for days, as it does without a signal. */
  compact?: boolean;
}

const APPEARANCES: Record<BannerKind, { tone: Tone; icon: IconName }> = {
  info: { tone: 'blue', icon: 'information-outline' },
  success: { tone: 'green', icon: 'check-circle-outline' },
  warning: { tone: 'amber', icon: 'alert-outline' },
  error: { tone: 'red', icon: 'alert-circle-outline' },
};

export function Banner({ kind, title, message, action, compact = false }: BannerProps): ReactNode {
  useErrorAnnouncement(kind === 'error' ? (title ?? message) : undefined);
  const { tone, icon } = APPEARANCES[kind];
  const tint = { backgroundColor: getTint(tone, 'notice'), borderColor: getTint(tone, 'border') };
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      aria-live={kind === 'error' ? undefined : 'polite'}
      collapsable={false}
      style={[styles.banner, tint]}
    >
      <View style={[styles.content, compact && styles.compactContent]}>
        <Icon name={icon} size={18} color={tone} />
        <View style={styles.text}>
          {title !== undefined && (
            <Text variant="detailStrong" color={tone}>
              {title}
            </Text>
          )}
          {message !== undefined && <Text variant={compact ? 'caption' : 'detail'}>{message}</Text>}
        </View>
      </View>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shows `message` as an error banner, or nothing if it is null. */
export function ErrorBanner({ message }: { message: string | null }): ReactNode {
  return message === null ? null : <Banner kind="error" message={message} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  // The basis makes the action wrap below the text on narrow screens and at large text sizes.
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  compactContent: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
  text: { flex: 1, gap: 2 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
