import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/theme';

interface ConfirmButtonProps {
  label: string;
  busy?: boolean;
  onPress: () => void;
}

/**
 * A dialog's final action, sized for a mitten. It is disabled at first, so that a double tap on what
 * opened the dialog cannot confirm it unread.
 */
export function ConfirmButton(props: ConfirmButtonProps): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Button {...props} variant="prominent" disabled={!isEnabled} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { minHeight: 72 },
});
