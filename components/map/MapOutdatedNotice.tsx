import type { ReactNode } from 'react';

import { useMapUpdateNotice, useOutdatedNotice } from '@/components/downloads/useOutdatedNotice';

import { MapNotice } from './MapNotice';

/** "May be outdated" for the rules or the downloaded maps. */
export function MapOutdatedNotice(): ReactNode {
  const rulesNotice = useOutdatedNotice();
  const mapNotice = useMapUpdateNotice();
  const notice = rulesNotice ?? mapNotice;
  return notice && <MapNotice icon="alert-outline" title="May be outdated" {...notice} />;
}
