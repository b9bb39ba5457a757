import type { LabelledValue } from '@ptarmigan/domain/credentials/describeFields';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

export function FieldGrid({ fields }: { fields: LabelledValue[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {fields.map(({ label, value }, index) => (
        <View key={label} accessible style={index % 2 === 0 ? styles.leftCell : styles.rightCell}>
          <Text variant="label" color="lightSupporting">
            {label}
          </Text>
          <Text variant="rowTitle" color="lightText" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.lightBorder,
  },
  leftCell: { width: '56%', gap: 2, paddingRight: spacing.sm },
  rightCell: { width: '44%', gap: 2 },
  value: { fontVariant: ['tabular-nums'] },
});
