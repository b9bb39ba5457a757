import { addCredentialUse, type CredentialUse } from '@ptarmigan/domain/harvests/credentialUse';
import { isInEffect } from '@ptarmigan/domain/harvests/harvest';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { WalletCredential } from '@/services/storage/walletStorage';

import { useHarvests } from './useHarvests';
import { useWallet } from './useWallet';

export type HeldCredential = WalletCredential & CredentialUse;

/** The wallet's credentials, with this phone's own validations and reports applied. */
export function useCredentials(): HeldCredential[] {
  const credentials = useWallet((wallet) => wallet.credentials);
  // Drafts are left out, so that typing in a form does not render the wallet beneath it.
  const harvests = useHarvests(useShallow((state) => state.localHarvests.filter(isInEffect)));
  const validations = useHarvests((state) => state.validations);
  return useMemo(
    () => credentials.map((credential) => addCredentialUse(credential, { harvests, validations })),
    [credentials, harvests, validations],
  );
}
