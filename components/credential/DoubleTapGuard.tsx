import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/theme';

const GUARD_HEIGHT = 96;

/** Absorbs the second tap of a double tap on Close, which would press the header beneath it. */
export function DoubleTapGuard(): ReactNode {
  const { top } = useSafeAreaInsets();
  const isDisplayOpen = usePathname().startsWith('/credential/');
  const [wasDisplayOpen, setWasDisplayOpen] = useState(false);
  useEffect(() => {
    const delayMs = isDisplayOpen ? 0 : DOUBLE_TAP_INTERVAL_MS;
    const timer = setTimeout(() => setWasDisplayOpen(isDisplayOpen), delayMs);
    return () => clearTimeout(timer);
  }, [isDisplayOpen]);

  if (isDisplayOpen || !wasDisplayOpen) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.guard, { top }]}
    />
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', right: 0, width: '50%', height: GUARD_HEIGHT },
});
