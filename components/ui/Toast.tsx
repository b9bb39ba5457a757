import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, getTint, radii, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const TOAST_DURATION_MS = 2500;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <Row aria-hidden={!isVisible} style={styles.toast}>
      <Icon name="check-circle-outline" color="teal" />
      <Text variant="detailStrong" style={styles.text}>
        {text1}
      </Text>
    </Row>
  ),
};

/** Confirms that something worked. Failures go in a Banner, which stays until it is dealt with. */
export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} topOffset={top + spacing.sm} visibilityTime={TOAST_DURATION_MS} />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '68%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: getTint('teal', 'border'),
    backgroundColor: colors.track,
  },
  text: { flexShrink: 1 },
});
