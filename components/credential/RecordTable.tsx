import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';

interface RecordRowProps {
  title: string;
  detail?: string;
  value?: string;
  isTotal?: boolean;
}

/** A ruled table, like those on the back of a paper licence. */
export function RecordTable({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.table}>
      <Text variant="label" color="lightPage" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function RecordRow({ title, detail, value, isTotal = false }: RecordRowProps): ReactNode {
  return (
    <Row accessible wrap style={[styles.row, isTotal && styles.totalRow]}>
      <View style={styles.summary}>
        <Text variant="rowTitle" color="lightText">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="lightSupporting">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant={isTotal ? 'heading' : 'rowTitle'} color="lightText" style={styles.value}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  table: {
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.lightBorder,
  },
  title: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.lightText,
  },
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.lightBorder,
  },
  totalRow: { backgroundColor: colors.lightPanel },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
