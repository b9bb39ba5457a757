import { RESIDENCIES, RESIDENCY_LABELS, type Residency } from '@ptarmigan/domain/accounts/user';

import type { Option } from '@/components/ui/ChoiceField';

export const RESIDENCY_OPTIONS: Option<Residency>[] = RESIDENCIES.map((value) => ({
  value,
  label: RESIDENCY_LABELS[value],
}));

export const RESIDENCY_HINT =
  'A resident has lived in Alaska for the last 12 months, means to stay, and claims residency ' +
  'nowhere else. A nonresident alien is a nonresident who is not a US citizen.';
