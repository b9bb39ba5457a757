import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

/** Takes the map's place in a build without a map view. `message` says what to use instead. */
export function NoMapNotice({ message }: { message: string }): ReactNode {
  return <EmptyState icon="map-outline" title="No map in this version" message={message} />;
}
