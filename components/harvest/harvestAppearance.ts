import type {
  Harvest,
  HarvestFieldName,
  HarvestState,
  HarvestType,
} from '@ptarmigan/domain/harvests/harvest';

import type { StatusChipProps } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';

const STATE_CHIPS: Record<HarvestState, StatusChipProps> = {
  draft: { label: 'Draft', tone: 'blue', icon: 'pencil-outline' },
  pending: { label: 'Pending', tone: 'amber', icon: 'clock-outline' },
  submitted: { label: 'Submitted', tone: 'green', icon: 'check-circle' },
  rejected: { label: 'Rejected', tone: 'red', icon: 'alert-circle-outline' },
};

export const REVIEW_MESSAGE =
  'This person is no longer on your account. The agency keeps this for review, and it uses no ticket.';

export function getStateChip({
  state,
  disposition,
}: Pick<Harvest, 'state' | 'disposition'>): StatusChipProps {
  if (disposition === 'voided') return { label: 'Voided', tone: 'supporting', icon: 'cancel' };
  if (disposition === 'review')
    return { label: 'Kept for review', tone: 'amber', icon: 'shield-search' };
  return STATE_CHIPS[state];
}

export function describeRejection({ error, serverId }: Harvest): string | null {
  if (error === null || serverId === null) return error;
  return `The agency’s server lost this report, and did not take it again. ${error}`;
}

export const TYPE_ICONS: Record<HarvestType, IconName> = {
  hunt: 'target',
  sport_fish: 'fish',
  pu_fish: 'basket-outline',
};

export const FIELD_LABELS: Record<HarvestFieldName, string> = {
  customerId: 'Whose harvest',
  type: 'Type',
  outcome: 'Outcome',
  credentialId: 'Licence, ticket or permit',
  lockingTagId: 'Locking tag',
  species: 'Species',
  date: 'Date',
  lat: 'Location',
  lon: 'Location',
  accuracyMeters: 'Location',
  areaId: 'Location',
  water: 'Water',
  count: 'Count',
  sex: 'Sex',
  method: 'Method',
  notes: 'Notes',
};
