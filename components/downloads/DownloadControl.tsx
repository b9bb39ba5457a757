import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, type Tone } from '@/constants/theme';
import { useDownloadSummary } from '@/hooks/useDownloads';
import { usePackages } from '@/hooks/usePackages';
import type { DownloadSummary } from '@/state/packages/selectors';

import { DownloadButtons } from './DownloadButtons';
import { DownloadError, DownloadProgress } from './DownloadProgress';
import { isUnfinished, STATUS_CHIPS } from './statusChips';

interface DownloadOffer {
  label: string;
  detail: string;
  tone: Tone;
}

function getDownloadOffer({ name, status }: DownloadSummary): DownloadOffer {
  switch (status) {
    case 'stale':
      return { label: 'Update download', detail: `The map of ${name} has changed`, tone: 'amber' };
    case 'damaged':
      return { label: 'Repair download', detail: `Part of ${name} is damaged`, tone: 'red' };
    default:
      return {
        label: 'Download for offline',
        detail: `${name} map and exact boundaries`,
        tone: 'teal',
      };
  }
}

function StartDownloadRow({ summary }: { summary: DownloadSummary }): ReactNode {
  const startDownload = usePackages((packages) => packages.startDownload);
  const { label, detail, tone } = getDownloadOffer(summary);
  const description = `${detail} · ${formatBytes(summary.missingBytes)}`;
  return (
    <Card flush>
      <Touchable
        accessibilityLabel={`${label}, ${description}`}
        onPress={() => void startDownload(summary.areaId)}
        style={styles.row}
      >
        <IconTile icon="download-outline" tone={tone} />
        <Column gap="xs" fill>
          <Text variant="rowTitle" color={tone}>
            {label}
          </Text>
          <Text variant="caption" color="supporting">
            {description}
          </Text>
        </Column>
      </Touchable>
    </Card>
  );
}

/** "Download for offline" with its size, then the download's progress, then its result. */
export function DownloadControl({ area }: { area: RegArea }): ReactNode {
  const summary = useDownloadSummary(area.id);
  if (!summary) return null;

  if (summary.status === 'ready') {
    return (
      <Card flush>
        <ListRow
          icon="check-circle"
          tone="green"
          title="Downloaded"
          detail={`${summary.name} works without a signal`}
          onPress={() => router.navigate('/downloads')}
        />
      </Card>
    );
  }
  if (!isUnfinished(summary.status)) return <StartDownloadRow summary={summary} />;
  return (
    <Card>
      <Row wrap style={styles.header}>
        <Text variant="rowTitle">{summary.name}</Text>
        <StatusChip {...STATUS_CHIPS[summary.status]} />
      </Row>
      <DownloadProgress summary={summary} />
      <DownloadError summary={summary} />
      <DownloadButtons summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  header: { justifyContent: 'space-between' },
});
