import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useDoubleTapTimer } from '@/hooks/useDoubleTapTimer';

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
  const { isRunning } = useDoubleTapTimer({ startsOnMount: true });
  return <Button {...props} variant="prominent" disabled={isRunning} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { minHeight: 72 },
});
