import { OVERVIEW_ID } from '@ptarmigan/domain/downloads/download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useDoubleTapTimer } from '@/hooks/useDoubleTapTimer';
import { usePackages } from '@/hooks/usePackages';
import type { DownloadSummary } from '@/state/packages/selectors';

import { isUnfinished } from './statusChips';

interface ButtonRowProps {
  summary: DownloadSummary;
  isRunning: boolean;
}

function ButtonRow({ summary, isRunning }: ButtonRowProps): ReactNode {
  const { areaId, name, failure } = summary;
  const startDownload = usePackages((packages) => packages.startDownload);
  const pauseDownload = usePackages((packages) => packages.pauseDownload);
  const cancelDownload = usePackages((packages) => packages.cancelDownload);
  // These buttons appear under the finger that pressed the previous ones.
  const doubleTapTimer = useDoubleTapTimer({ startsOnMount: true });

  const commonProps = { disabled: doubleTapTimer.isRunning, style: styles.button };
  return (
    <Row wrap>
      <Button
        {...commonProps}
        label={isRunning ? 'Pause' : 'Resume'}
        accessibilityLabel={`${isRunning ? 'Pause' : 'Resume'} ${name}`}
        icon={isRunning ? 'pause' : 'play'}
        variant={isRunning ? 'secondary' : 'primary'}
        onPress={() => void (isRunning ? pauseDownload(areaId) : startDownload(areaId))}
      />
      {areaId !== OVERVIEW_ID && (
        <Button
          {...commonProps}
          label="Cancel"
          accessibilityLabel={`Cancel ${name}`}
          variant="destructive"
          onPress={() => void cancelDownload(areaId)}
        />
      )}
      {failure?.isLowOnSpace && (
        // iOS leaves the space that it can purge out of the free space that it reports.
        <Button
          {...commonProps}
          label="Try anyway"
          accessibilityLabel={`Try anyway: ${name}`}
          variant="secondary"
          onPress={() => void startDownload(areaId, { ignoresFreeSpace: true })}
        />
      )}
    </Row>
  );
}

/** Pause, Resume and Cancel for an unfinished download. The overview can only be resumed. */
export function DownloadButtons({ summary }: { summary: DownloadSummary }): ReactNode {
  const { areaId, status } = summary;
  const isRunning = status === 'queued' || status === 'downloading';
  if (!isUnfinished(status) || (isRunning && areaId === OVERVIEW_ID)) return null;
  return <ButtonRow key={String(isRunning)} summary={summary} isRunning={isRunning} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
