import type { ReactNode } from 'react';

import { LoadingState } from '@/components/ui/EmptyState';
import { useSpecialAreas } from '@/hooks/useDocuments';
import { useRouteFix } from '@/hooks/useRoutePosition';

/** Holds back the statuses at a position while the special areas that may close it are read. */
export function PositionGate({ children }: { children: ReactNode }): ReactNode {
  const hasPosition = useRouteFix() !== undefined;
  const isLoading = useSpecialAreas().status === 'loading';
  return hasPosition && isLoading ? <LoadingState message="Checking closed areas" /> : children;
}
