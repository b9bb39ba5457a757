import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Row } from './Layout';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  count?: number;
}

export function SectionLabel({ title, count }: SectionLabelProps): ReactNode {
  return (
    <Row style={styles.row}>
      <View style={styles.marker} />
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="chip" color="supporting">
          {count}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  marker: { width: 3, height: 14, borderRadius: 2, backgroundColor: colors.teal },
  title: { flex: 1 },
});
