import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, touchTargets } from '@/constants/theme';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above `children`, and the error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useErrorAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="detailStrong" color="supporting">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Row gap="xs" role="alert" style={styles.error}>
          <Icon name="alert-circle-outline" size={18} color="red" />
          <Text variant="detail" color="red" style={styles.errorText}>
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="faint">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface InputFrameProps {
  invalid?: boolean;
  focused?: boolean;
  children: ReactNode;
}

/** The bordered box around an input. */
export function InputFrame({ invalid, focused, children }: InputFrameProps): ReactNode {
  return (
    <View style={[styles.frame, focused && styles.focusedFrame, invalid && styles.invalidFrame]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'flex-start' },
  errorText: { flex: 1 },
  frame: {
    minHeight: touchTargets.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  focusedFrame: { borderColor: colors.teal },
  invalidFrame: { borderColor: colors.red },
});
