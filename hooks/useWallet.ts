import { useStore } from 'zustand';

import type { WalletState } from '@/state/walletStore';

import { useAccount } from './useAccount';

export function useWallet<Selection>(selector: (state: WalletState) => Selection): Selection {
  return useStore(useAccount().wallet, selector);
}
