import { formatCredentialName } from '@ptarmigan/domain/harvests/formatHarvest';
import type { ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { Banner } from '@/components/ui/Banner';
import { usePeople } from '@/hooks/usePeople';
import { useWallet } from '@/hooks/useWallet';

export function MissingCredentialsNotice(): ReactNode {
  const carriedIds = usePeople().map(({ customerId }) => customerId);
  // The server may still have the credentials of a person who is not on the account.
  const missingCredentials = useWallet((wallet) => wallet.missingCredentials).filter(
    ({ customerId }) => carriedIds.includes(customerId),
  );
  const dismissMissingCredentials = useWallet((wallet) => wallet.dismissMissingCredentials);
  if (missingCredentials.length === 0) return null;

  const advice = 'Only the agency can restore a lost document. Ask before you buy again.';
  return (
    <>
      <Banner
        kind="error"
        title="Missing from the agency’s server"
        message={[...missingCredentials.map(formatCredentialName), advice].join('\n')}
        action={{ label: 'Dismiss', onPress: dismissMissingCredentials }}
      />
      <AgencyContact />
    </>
  );
}
