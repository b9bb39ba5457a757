import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export interface SummaryRow {
  label: string;
  value: string;
}

/** What a dialog asks the user to confirm, compact enough for a small phone. */
export function SummaryList({ rows }: { rows: SummaryRow[] }): ReactNode {
  return (
    <Column gap="sm">
      {rows.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <Text variant="detail" color="supporting" style={styles.label}>
            {label}
          </Text>
          <Text variant="rowTitle" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { minWidth: 68 },
  value: { flex: 1 },
});
