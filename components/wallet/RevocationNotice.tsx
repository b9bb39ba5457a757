import { formatCredentialName } from '@ptarmigan/domain/harvests/formatHarvest';
import type { ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { Banner } from '@/components/ui/Banner';
import { useWallet } from '@/hooks/useWallet';

export function RevocationNotice(): ReactNode {
  const { credentials, newlyRevokedIds, dismissRevocations } = useWallet((wallet) => wallet);
  const lines = credentials
    .filter(({ id }) => newlyRevokedIds.includes(id))
    .map(
      (credential) => `${credential.name}: ${formatCredentialName(credential)} is no longer valid.`,
    );

  return (
    <>
      <Banner
        kind="error"
        title="Revoked by the agency"
        message={lines.join('\n')}
        action={{ label: 'Dismiss', onPress: dismissRevocations }}
      />
      <AgencyContact />
    </>
  );
}
