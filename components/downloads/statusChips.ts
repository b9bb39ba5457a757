import type { StatusChipProps } from '@/components/ui/Chip';
import type { DownloadStatus } from '@/state/packages/selectors';

export const STATUS_CHIPS: Record<DownloadStatus, Required<StatusChipProps>> = {
  none: { label: 'Not downloaded', tone: 'supporting', icon: 'cloud-outline' },
  queued: { label: 'Waiting', tone: 'blue', icon: 'clock-outline' },
  downloading: { label: 'Downloading', tone: 'teal', icon: 'download-outline' },
  paused: { label: 'Paused', tone: 'blue', icon: 'pause' },
  interrupted: { label: 'Interrupted', tone: 'amber', icon: 'cloud-off-outline' },
  failed: { label: 'Failed', tone: 'red', icon: 'alert-circle-outline' },
  ready: { label: 'Downloaded', tone: 'green', icon: 'check-circle' },
  stale: { label: 'Update available', tone: 'amber', icon: 'update' },
  damaged: { label: 'Damaged', tone: 'red', icon: 'file-alert-outline' },
};

export function isUnfinished(status: DownloadStatus): boolean {
  return ['queued', 'downloading', 'interrupted', 'paused', 'failed'].includes(status);
}
