import { findAreaCandidates } from '@ptarmigan/domain/geo/areaResolution';
import { getMetersPerPoint, type MapCamera } from '@ptarmigan/domain/map/camera';
import { OVERVIEW_MAX_ZOOM } from '@ptarmigan/domain/map/tileGrid';
import { findArea } from '@ptarmigan/domain/regulations/areaTree';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import { useState, type ReactNode } from 'react';

import { DownloadControl } from '@/components/downloads/DownloadControl';
import { Dialog } from '@/components/ui/Dialog';
import { useOutlines } from '@/hooks/useDocuments';
import { useDownloadedLeafIds } from '@/hooks/useDownloads';
import { useIsServerUnreachable } from '@/hooks/useTileLayers';

import { MapNotice } from './MapNotice';
import { MapOutdatedNotice } from './MapOutdatedNotice';

/** On a coast, the camera's centre is often at sea. */
const SEARCH_RADIUS_POINTS = 100;

/** Offers the download of the area under `camera` if it is needed. Otherwise, says what is outdated. */
export function MapOfflineNotice({ camera }: { camera: MapCamera | null }): ReactNode {
  const outlines = useOutlines().value;
  const downloadedIds = useDownloadedLeafIds();
  const isServerUnreachable = useIsServerUnreachable();
  const [offeredArea, setOfferedArea] = useState<RegArea | null>(null);

  function findMissingArea(): RegArea | undefined {
    if (!camera || !isServerUnreachable || Math.round(camera.zoom) <= OVERVIEW_MAX_ZOOM)
      return undefined;
    const accuracyMeters = SEARCH_RADIUS_POINTS * getMetersPerPoint(camera);
    const [nearest] = findAreaCandidates({ ...camera.center, accuracyMeters }, outlines);
    if (!nearest || downloadedIds.includes(nearest.area.id)) return undefined;
    return findArea(outlines.areas, nearest.area.id);
  }

  const missingArea = findMissingArea();
  return (
    <>
      {missingArea ? (
        <MapNotice
          icon="cloud-off-outline"
          title={`${missingArea.name} is not downloaded`}
          message="Offline, its map has no detail."
          action={{ label: 'Download', onPress: () => setOfferedArea(missingArea) }}
        />
      ) : (
        <MapOutdatedNotice />
      )}
      {offeredArea && (
        <Dialog
          visible
          title={`Map of ${offeredArea.name}`}
          message="Without the download, the ground is blurred here and the boundaries may be approximate. A download starts when you have a signal."
          dismissLabel="Close"
          onDismiss={() => setOfferedArea(null)}
        >
          <DownloadControl area={offeredArea} />
        </Dialog>
      )}
    </>
  );
}
