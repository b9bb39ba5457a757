import type { HarvestState, HarvestType } from '@ptarmigan/domain/harvests/harvest';

import type { StatusChipProps } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';

export const STATE_CHIPS: Record<HarvestState, StatusChipProps> = {
  draft: { label: 'Draft', tone: 'blue', icon: 'pencil-outline' },
  pending: { label: 'Pending', tone: 'amber', icon: 'clock-outline' },
  submitted: { label: 'Submitted', tone: 'green', icon: 'check-circle' },
  rejected: { label: 'Rejected', tone: 'red', icon: 'alert-circle-outline' },
};

export const TYPE_ICONS: Record<HarvestType, IconName> = {
  hunt: 'target',
  sport_fish: 'fish',
  pu_fish: 'basket-outline',
};
