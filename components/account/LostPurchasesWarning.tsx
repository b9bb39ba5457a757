import { formatCredentialName } from '@ptarmigan/domain/harvests/formatHarvest';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOrders } from '@/hooks/useOrders';
import { useWallet } from '@/hooks/useWallet';

/** Names what the server has lost, and that a sign-out, or the removal of `customerId`, would erase. */
export function LostPurchasesWarning({ customerId }: { customerId?: string }): ReactNode {
  const isSignOut = customerId === undefined;
  const missingCredentials = useWallet((wallet) => wallet.missingCredentials).filter(
    (credential) => isSignOut || credential.customerId === customerId,
  );
  const lostOrders = useOrders((orders) => orders.unfinishedOrders).filter(
    ({ isLost }) => isSignOut && isLost,
  );
  const lines = [
    ...missingCredentials.map(formatCredentialName),
    ...lostOrders.map(({ id }) => `Order ${id}`),
  ];
  if (lines.length === 0) return null;

  const advice = 'This erases these numbers. Write them down first.';
  return (
    <Banner kind="warning" title="Missing at the agency" message={[...lines, advice].join('\n')} />
  );
}
