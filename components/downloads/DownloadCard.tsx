import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { OVERVIEW_ID } from '@ptarmigan/domain/downloads/download';
import { findArea, listRegionUnits } from '@ptarmigan/domain/regulations/areaTree';
import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openArea, openAreaOnMap } from '@/components/regulations/regulationNavigation';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, spacing, touchTargets } from '@/constants/theme';
import { useDownloadSummary } from '@/hooks/useDownloads';
import { usePackages } from '@/hooks/usePackages';
import { useRules } from '@/hooks/useRules';
import type { DownloadStatus, DownloadSummary } from '@/state/packages/selectors';

import { DeleteDownloadButton } from './DeleteDownloadButton';
import { DownloadButtons } from './DownloadButtons';
import { DownloadError, DownloadProgress } from './DownloadProgress';
import { isUnfinished, STATUS_CHIPS } from './statusChips';

const START_LABELS: Partial<Record<DownloadStatus, string>> = {
  none: 'Download',
  stale: 'Update',
  damaged: 'Repair',
};

/** A region's units, then the size, and the version and date of the area's package. */
function DownloadFacts({ summary }: { summary: DownloadSummary }): ReactNode {
  const { areas } = useRules();
  const area = findArea(areas, summary.areaId);
  const packageVersion = usePackages(({ publication }) =>
    publication?.packages.find(({ id }) => id === (area?.packageId ?? summary.areaId)),
  );
  const facts = [formatBytes(summary.totalBytes)];
  if (packageVersion) {
    const date = formatDate(getAlaskaDate(new Date(packageVersion.publishedAt)));
    facts.push(`Version ${packageVersion.version}`, date);
  }
  return (
    <>
      {area?.level === 'region' && (
        <Text variant="caption">Units {listRegionUnits(areas, area).join(', ')}</Text>
      )}
      <Text variant="caption" color="supporting">
        {facts.join(' · ')}
      </Text>
    </>
  );
}

interface CardActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

function CardAction({ icon, label, accessibilityLabel, onPress }: CardActionProps): ReactNode {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={18} color="teal" />
      <Text variant="button" color="teal" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

function CardActions({ summary }: { summary: DownloadSummary }): ReactNode {
  const { areaId, name, status, missingBytes } = summary;
  const startDownload = usePackages((packages) => packages.startDownload);
  const isArea = findArea(useRules().areas, areaId) !== undefined;
  const startLabel = START_LABELS[status];
  return (
    <View style={styles.actions}>
      {startLabel && (
        <CardAction
          icon="download-outline"
          label={status === 'none' ? startLabel : `${startLabel} · ${formatBytes(missingBytes)}`}
          accessibilityLabel={`${startLabel} ${name}`}
          onPress={() => void startDownload(areaId)}
        />
      )}
      {status === 'none' && (
        <CardAction
          icon="format-list-bulleted"
          label="By unit"
          accessibilityLabel={`By unit: ${name}`}
          onPress={() => openArea(areaId)}
        />
      )}
      {status === 'ready' && isArea && (
        <CardAction
          icon="map-outline"
          label="View on map"
          accessibilityLabel={`View on map: ${name}`}
          onPress={() => openAreaOnMap(areaId)}
        />
      )}
    </View>
  );
}

export function DownloadCard({ areaId }: { areaId: string }): ReactNode {
  const summary = useDownloadSummary(areaId);
  if (summary?.areaId !== areaId) return null;
  const { name, status } = summary;
  const chip = STATUS_CHIPS[status];
  const canDelete = status !== 'none' && !isUnfinished(status) && areaId !== OVERVIEW_ID;

  return (
    <Card flush role="group" aria-label={name} edgeTone={status === 'none' ? undefined : chip.tone}>
      <Column style={styles.body}>
        <View style={styles.header}>
          <Column gap="xs" fill style={styles.summary}>
            <Text variant="rowTitle">{name}</Text>
            <DownloadFacts summary={summary} />
            <StatusChip {...chip} />
          </Column>
          {canDelete && <DeleteDownloadButton summary={summary} />}
        </View>
        <DownloadProgress summary={summary} />
        <DownloadError summary={summary} />
        <DownloadButtons summary={summary} />
      </Column>
      <CardActions summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md, paddingLeft: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { alignItems: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 1 },
  action: {
    flexGrow: 1,
    minHeight: touchTargets.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: getTint('teal', 'notice'),
  },
  actionLabel: { flexShrink: 1 },
});
