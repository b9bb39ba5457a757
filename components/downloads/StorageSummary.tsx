import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useFreeBytes } from '@/hooks/useFreeBytes';
import { usePackages } from '@/hooks/usePackages';

function SizeReadout({ label, bytes }: { label: string; bytes: number | null }): ReactNode {
  return (
    <View accessible style={styles.readout}>
      <Text variant="heading" centered style={styles.figure}>
        {bytes === null ? '–' : formatBytes(bytes)}
      </Text>
      <Text variant="label" color="faint" centered>
        {label}
      </Text>
    </View>
  );
}

export function StorageSummary(): ReactNode {
  const usedBytes = usePackages((packages) => (packages.isLoaded ? packages.usedBytes : null));
  const freeBytes = useFreeBytes();
  return (
    <Card flush style={styles.card}>
      <SizeReadout label="Space used" bytes={usedBytes} />
      <View style={styles.divider} />
      <SizeReadout label="Space free" bytes={freeBytes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  readout: { flex: 1, gap: 2, padding: spacing.md },
  figure: { fontVariant: ['tabular-nums'] },
  divider: { width: 1, backgroundColor: colors.hairline },
});
