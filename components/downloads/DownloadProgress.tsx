import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { DownloadSummary } from '@/state/packages/selectors';

import { isUnfinished, STATUS_CHIPS } from './statusChips';

export function DownloadProgress({ summary }: { summary: DownloadSummary }): ReactNode {
  const { name, status, missingBytes, totalBytes } = summary;
  if (!isUnfinished(status)) return null;

  const percent = Math.floor((1 - missingBytes / Math.max(totalBytes, 1)) * 100);
  const { tone } = STATUS_CHIPS[status];
  return (
    <Column gap="xs">
      <ProgressBar accessibilityLabel={`${name} download`} percent={percent} tone={tone} />
      <Row style={styles.figures}>
        <Text variant="caption" color="supporting" style={styles.figure}>
          {formatBytes(missingBytes)} left
        </Text>
        <Text variant="chip" color={tone} style={styles.figure}>
          {percent}%
        </Text>
      </Row>
    </Column>
  );
}

export function DownloadError({ summary }: { summary: DownloadSummary }): ReactNode {
  const { status, errorMessage } = summary;
  if (errorMessage === null) return null;
  return <Banner kind={status === 'interrupted' ? 'warning' : 'error'} message={errorMessage} />;
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
  figure: { fontVariant: ['tabular-nums'] },
});
