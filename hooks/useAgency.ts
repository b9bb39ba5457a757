import type { Agency } from '@ptarmigan/domain/accounts/agency';
import { useStore } from 'zustand';

import { useApp } from './useApp';

/** Null until the phone has reached the server once. */
export function useAgency(): Agency | null {
  return useStore(useApp().stores.agency, ({ agency }) => agency);
}
