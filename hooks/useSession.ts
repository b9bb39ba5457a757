import { useStore } from 'zustand';

import type { SessionState } from '@/state/sessionStore';

import { useApp } from './useApp';

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useApp().stores.session, selector);
}
