import { formatCount } from '@ptarmigan/domain/text/formatCount';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useUnsentHarvests } from '@/hooks/useUnsentHarvests';

interface UnsentHarvestsWarningProps {
  /** Names only this person's harvests. */
  customerId?: string;
  /** What will become of them. */
  consequence: string;
}

const MAX_NAMED_HARVESTS = 5;

export function UnsentHarvestsWarning({
  customerId,
  consequence,
}: UnsentHarvestsWarningProps): ReactNode {
  const unsentHarvests = useUnsentHarvests().filter(
    (harvest) => customerId === undefined || harvest.customerId === customerId,
  );
  if (unsentHarvests.length === 0) return null;

  const lines = unsentHarvests.slice(0, MAX_NAMED_HARVESTS).map(({ label }) => label);
  const unnamedCount = unsentHarvests.length - lines.length;
  if (unnamedCount > 0) lines.push(`and ${unnamedCount} more`);
  return (
    <Banner
      kind="warning"
      title={`${formatCount(unsentHarvests.length, 'harvest')} not sent`}
      message={[...lines, consequence].join('\n')}
    />
  );
}
