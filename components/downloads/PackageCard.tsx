import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';
import { findRegion, listRegionUnits } from '@ptarmigan/domain/regulations/areaTree';
import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openAreaOnMap } from '@/components/regulations/regulationNavigation';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, spacing, touchTargets } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';
import { usePackages } from '@/hooks/usePackages';
import { usePackageSummary } from '@/hooks/usePackageSummary';
import { useOptionalRules } from '@/hooks/useRules';
import type { PackageSummary, SummaryStatus } from '@/state/packages/packageSummary';

import { DeletePackageButton } from './DeletePackageButton';
import { DownloadButtons } from './DownloadButtons';
import { DownloadError, DownloadProgress } from './DownloadProgress';
import { STATUS_CHIPS } from './statusChips';

const START_LABELS: Partial<Record<SummaryStatus, string>> = {
  none: 'Download',
  rulesOnly: 'Download',
  stale: 'Update',
  damaged: 'Repair',
};

/** Describes the downloaded version, or else the one on offer. */
function formatVersion({ installed, published }: PackageSummary): string {
  const version = installed?.isDownloaded ? installed : (published ?? installed);
  if (!version) return 'Version unknown';
  const size = formatBytes(version.sizeBytes + version.tileBytes);
  const date = formatDate(getAlaskaDate(new Date(version.publishedAt)));
  return `${size} · Version ${version.version} · ${date}`;
}

function RegionUnits({ packageId }: { packageId: string }): ReactNode {
  const areas = useOptionalRules()?.areas ?? [];
  const region = findRegion(areas, packageId);
  if (!region) return null;
  return <Text variant="caption">Units {listRegionUnits(areas, region).join(', ')}</Text>;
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

function PackageAction({ summary }: { summary: PackageSummary }): ReactNode {
  const { id, name, status, totalBytes } = summary;
  const startDownload = usePackages((packages) => packages.startDownload);
  const hasMap = useApp().device.MapView !== null;

  const startLabel = START_LABELS[status];
  if (startLabel) {
    return (
      <CardAction
        icon="download-outline"
        label={status === 'stale' ? `${startLabel} · ${formatBytes(totalBytes)}` : startLabel}
        accessibilityLabel={`${startLabel} ${name}`}
        onPress={() => void startDownload(id)}
      />
    );
  }
  if (status !== 'ready' || id === STATEWIDE_PACKAGE_ID || !hasMap) return null;
  // On Android, a map that has never been opened online may stay blank offline.
  return (
    <CardAction
      icon="map-outline"
      label="View on map"
      accessibilityLabel={`View on map: ${name}`}
      onPress={() => openAreaOnMap(`region-${id}`)}
    />
  );
}

export function PackageCard({ packageId }: { packageId: string }): ReactNode {
  const summary = usePackageSummary(packageId);
  const { name, status, installed, receivedBytes } = summary;
  const chip = STATUS_CHIPS[status];
  const isHeld = installed !== undefined || status === 'damaged';
  const canDelete = isHeld && receivedBytes === null && packageId !== STATEWIDE_PACKAGE_ID;

  return (
    <Card flush role="group" aria-label={name} edgeTone={status === 'none' ? undefined : chip.tone}>
      <Column style={styles.body}>
        <View style={styles.header}>
          <Column gap="xs" fill style={styles.summary}>
            <Text variant="rowTitle">{name}</Text>
            <RegionUnits packageId={packageId} />
            <Text variant="caption" color="supporting">
              {formatVersion(summary)}
            </Text>
            <StatusChip {...chip} />
          </Column>
          {canDelete && <DeletePackageButton summary={summary} />}
        </View>
        <DownloadProgress summary={summary} />
        <DownloadError summary={summary} />
        <DownloadButtons summary={summary} />
      </Column>
      <PackageAction summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md, paddingLeft: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { alignItems: 'flex-start' },
  action: {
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
