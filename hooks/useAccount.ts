import { createContext, use } from 'react';

import type { ActiveAccount } from '@/state/activeAccount';

// A context updates from the top down, so AccountGate unmounts its children before they see null.
export const AccountContext = createContext<ActiveAccount | null>(null);

export function useOptionalAccount(): ActiveAccount | null {
  return use(AccountContext);
}

export function useAccount(): ActiveAccount {
  const account = useOptionalAccount();
  if (!account) throw new Error('useAccount must be called below an AccountGate.');
  return account;
}
