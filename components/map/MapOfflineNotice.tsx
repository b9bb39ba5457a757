import { findAreaCandidates } from '@ptarmigan/domain/geo/areaResolution';
import { getMetersPerPoint, type MapCamera } from '@ptarmigan/domain/map/camera';
import { OVERVIEW_MAX_ZOOM } from '@ptarmigan/domain/map/tileGrid';
import { findArea } from '@ptarmigan/domain/regulations/areaTree';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DownloadControl } from '@/components/downloads/DownloadControl';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useOutlines } from '@/hooks/useDocuments';
import { useDownloadedLeafIds } from '@/hooks/useDownloads';
import { useIsServerUnreachable } from '@/hooks/useTileLayers';

import { MAX_TEXT_SCALE } from './MapFooter';
import { MapPanel } from './MapPanel';

/** On a coast, the camera's centre is often at sea. */
const SEARCH_RADIUS_POINTS = 100;

/** Explains the blur when the camera is over an area that is not downloaded, without a server. */
export function MapOfflineNotice({ camera }: { camera: MapCamera }): ReactNode {
  const outlines = useOutlines().value;
  const downloadedIds = useDownloadedLeafIds();
  const isServerUnreachable = useIsServerUnreachable();
  const [offeredArea, setOfferedArea] = useState<RegArea | null>(null);

  function findMissingArea(): RegArea | undefined {
    if (!isServerUnreachable || Math.round(camera.zoom) <= OVERVIEW_MAX_ZOOM) return undefined;
    const accuracyMeters = SEARCH_RADIUS_POINTS * getMetersPerPoint(camera);
    const [nearest] = findAreaCandidates({ ...camera.center, accuracyMeters }, outlines);
    if (!nearest || downloadedIds.includes(nearest.area.id)) return undefined;
    return findArea(outlines.areas, nearest.area.id);
  }

  const missingArea = findMissingArea();
  const text = `Offline, and ${missingArea?.name} is not downloaded`;
  return (
    <>
      {missingArea && (
        <MapPanel>
          <Touchable
            accessibilityLabel={`${text}. Download`}
            onPress={() => setOfferedArea(missingArea)}
            style={styles.notice}
          >
            <Icon name="cloud-off-outline" size={18} color="amber" />
            <Text variant="detailStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
              {text}
            </Text>
            <Text variant="label" color="teal" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              Download
            </Text>
          </Touchable>
        </MapPanel>
      )}
      {offeredArea && (
        <Dialog
          visible
          title={`Map of ${offeredArea.name}`}
          message="Without the download, the ground is blurred here and the boundaries may be approximate. Downloading needs a signal."
          dismissLabel="Close"
          onDismiss={() => setOfferedArea(null)}
        >
          <DownloadControl area={offeredArea} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
