import { formatCredentialName } from '@ptarmigan/domain/harvests/formatHarvest';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOrders } from '@/hooks/useOrders';
import { useWallet } from '@/hooks/useWallet';

/** Names what the server has lost, which a later sign-in cannot bring back. */
export function LostPurchasesWarning(): ReactNode {
  const missingCredentials = useWallet((wallet) => wallet.missingCredentials);
  const lostOrders = useOrders((orders) => orders.unfinishedOrders).filter(({ isLost }) => isLost);
  const lines = [
    ...missingCredentials.map(formatCredentialName),
    ...lostOrders.map(({ id }) => `Order ${id}`),
  ];
  if (lines.length === 0) return null;

  const advice = 'Signing out erases these numbers. Write them down first.';
  return (
    <Banner kind="warning" title="Missing at the agency" message={[...lines, advice].join('\n')} />
  );
}
