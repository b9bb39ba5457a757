import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocationAccess } from '@/hooks/useLocation';

/** Says why Near me is disabled and points to search. Shows nothing while location is available. */
export function LocationOffBanner(): ReactNode {
  const { access, isBlocked, restoreAccess } = useLocationAccess();
  if (!isBlocked) return null;
  return (
    <Banner
      kind="info"
      title={access === 'denied' ? 'Location permission denied' : 'Location is turned off'}
      message="Near me needs it. Search for a place or unit instead."
      action={{ label: 'Turn on', onPress: restoreAccess }}
    />
  );
}
