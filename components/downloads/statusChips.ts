import type { StatusChipProps } from '@/components/ui/Chip';
import type { SummaryStatus } from '@/state/packages/packageSummary';

export const STATUS_CHIPS: Record<SummaryStatus, Required<StatusChipProps>> = {
  none: { label: 'Not downloaded', tone: 'supporting', icon: 'cloud-outline' },
  rulesOnly: { label: 'Rules only, no map', tone: 'supporting', icon: 'text-box-outline' },
  queued: { label: 'Waiting', tone: 'blue', icon: 'clock-outline' },
  downloading: { label: 'Downloading', tone: 'teal', icon: 'download-outline' },
  paused: { label: 'Paused', tone: 'blue', icon: 'pause' },
  interrupted: { label: 'Interrupted', tone: 'amber', icon: 'cloud-off-outline' },
  failed: { label: 'Failed', tone: 'red', icon: 'alert-circle-outline' },
  ready: { label: 'Downloaded', tone: 'green', icon: 'check-circle' },
  stale: { label: 'Update available', tone: 'amber', icon: 'update' },
  damaged: { label: 'Damaged', tone: 'red', icon: 'file-alert-outline' },
};
