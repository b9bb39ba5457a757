import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Button } from './Button';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** The text of the button that calls `onDismiss`. */
  dismissLabel?: string;
  onDismiss: () => void;
  /** Further content, and the buttons that act. */
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}: DialogProps): ReactNode {
  return (
    <Modal
      visible={visible}
      transparent
      animationType="fade"
      onRequestClose={onDismiss}
      aria-label={title}
    >
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="supporting">{message}</Text>}
          {children}
          <Button label={dismissLabel} variant="secondary" onPress={onDismiss} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.softHairline,
    backgroundColor: colors.panel,
  },
  content: { gap: spacing.md, padding: spacing.xl },
});
