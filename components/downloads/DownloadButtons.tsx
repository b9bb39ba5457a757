import { STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { usePackages } from '@/hooks/usePackages';
import type { PackageSummary } from '@/state/packages/packageSummary';

/** Pause, Resume and Cancel for an unfinished download. The statewide one can only be resumed. */
export function DownloadButtons({ summary }: { summary: PackageSummary }): ReactNode {
  const { id, name, status, receivedBytes } = summary;
  const startDownload = usePackages((packages) => packages.startDownload);
  const pauseDownload = usePackages((packages) => packages.pauseDownload);
  const cancelDownload = usePackages((packages) => packages.cancelDownload);
  const isActive = status === 'queued' || status === 'downloading';
  const isRegion = id !== STATEWIDE_PACKAGE_ID;
  if (receivedBytes === null || (isActive && !isRegion)) return null;

  return (
    <Row wrap>
      {isActive ? (
        <Button
          label="Pause"
          accessibilityLabel={`Pause ${name}`}
          icon="pause"
          variant="secondary"
          style={styles.button}
          onPress={() => void pauseDownload(id)}
        />
      ) : (
        <Button
          label="Resume"
          accessibilityLabel={`Resume ${name}`}
          icon="play"
          style={styles.button}
          onPress={() => void startDownload(id)}
        />
      )}
      {isRegion && (
        <Button
          label="Cancel"
          accessibilityLabel={`Cancel ${name}`}
          variant="destructive"
          style={styles.button}
          onPress={() => void cancelDownload(id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
