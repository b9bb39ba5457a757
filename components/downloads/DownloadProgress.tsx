import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { PackageSummary } from '@/state/packages/packageSummary';

import { STATUS_CHIPS } from './statusChips';

export function DownloadProgress({ summary }: { summary: PackageSummary }): ReactNode {
  const { name, status, receivedBytes, totalBytes } = summary;
  if (receivedBytes === null) return null;

  const percent = Math.floor((receivedBytes / totalBytes) * 100);
  const { tone } = STATUS_CHIPS[status];
  return (
    <Column gap="xs">
      <ProgressBar accessibilityLabel={`${name} download`} percent={percent} tone={tone} />
      <Row style={styles.figures}>
        <Text variant="caption" color="supporting" style={styles.figure}>
          {formatBytes(receivedBytes)} of {formatBytes(totalBytes)}
        </Text>
        <Text variant="chip" color={tone} style={styles.figure}>
          {percent}%
        </Text>
      </Row>
    </Column>
  );
}

export function DownloadError({ summary }: { summary: PackageSummary }): ReactNode {
  const { status, errorMessage } = summary;
  if (errorMessage === null) return null;
  return <Banner kind={status === 'interrupted' ? 'warning' : 'error'} message={errorMessage} />;
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
  figure: { fontVariant: ['tabular-nums'] },
});
