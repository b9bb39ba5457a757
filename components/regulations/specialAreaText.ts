import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { formatSpeciesCodes } from '@ptarmigan/domain/species/resolveSpeciesName';

import type { StatusChipProps } from '@/components/ui/Chip';

export const SPECIAL_AREA_APPEARANCES: Record<SpecialArea['effect'], Required<StatusChipProps>> = {
  closed: { label: 'Closed to hunting', tone: 'red', icon: 'cancel' },
  restricted: { label: 'Hunting is restricted', tone: 'amber', icon: 'alert-outline' },
  info: { label: 'Further rules may apply', tone: 'blue', icon: 'information-outline' },
};

/** Examples: `Closed to hunting`, `Hunting is restricted: moose`. */
export function describeSpecialAreaEffect({ effect, speciesCodes }: SpecialArea): string {
  const { label } = SPECIAL_AREA_APPEARANCES[effect];
  return speciesCodes.length === 0 ? label : `${label}: ${formatSpeciesCodes(speciesCodes)}`;
}
