import type { PackageSource } from '@ptarmigan/domain/packages/packageFile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function SourceLabel({ source }: { source: PackageSource }): ReactNode {
  const color = source.official ? 'supporting' : 'amber';
  const icon = source.official ? 'check-decagram-outline' : 'flask-outline';
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="chip" color={color} style={styles.shrinkable}>
        {source.official ? `Source: ${source.text ?? 'official'}` : 'Sample data, not the law'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
