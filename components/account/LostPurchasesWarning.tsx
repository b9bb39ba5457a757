import { formatCredentialName } from '@ptarmigan/domain/harvests/formatHarvest';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOrders } from '@/hooks/useOrders';
import { useWallet } from '@/hooks/useWallet';

/** Names what the server has lost, of `customerId` or else of everyone, before it is erased. */
export function LostPurchasesWarning({ customerId }: { customerId?: string }): ReactNode {
  const isIncluded = (purchase: { customerId: string | null }): boolean =>
    customerId === undefined || purchase.customerId === customerId;
  const missingCredentials = useWallet((wallet) => wallet.missingCredentials);
  const lostOrders = useOrders((orders) => orders.unfinishedOrders).filter(({ isLost }) => isLost);
  const lines = [
    ...missingCredentials.filter(isIncluded).map(formatCredentialName),
    ...lostOrders.filter(isIncluded).map(({ id }) => `Order ${id}`),
  ];
  if (lines.length === 0) return null;

  const advice = 'This erases these numbers. Write them down first.';
  return (
    <Banner kind="warning" title="Missing at the agency" message={[...lines, advice].join('\n')} />
  );
}
