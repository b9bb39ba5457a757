import { formatAlaskaDateTime, getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import type { Order } from '@ptarmigan/domain/store/order';
import { isOrderOpen } from '@ptarmigan/domain/store/orderStatus';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { LoadingState } from '@/components/ui/EmptyState';
import { CredentialCard } from '@/components/wallet/CredentialCard';
import { WalletNotices } from '@/components/wallet/WalletNotices';
import { useToday } from '@/hooks/useClock';
import { useCredentials } from '@/hooks/useCredentials';
import { useWallet } from '@/hooks/useWallet';

import { OrderHeading } from './OrderHeading';
import { describeOrderStatus } from './orderStatusText';
import { OrderSummary } from './OrderSummary';

export function OrderReceipt({ order }: { order: Order }): ReactNode {
  const today = useToday();
  const closeDate = getAlaskaDate(new Date(order.paidAt ?? order.createdAt));
  const signedAt = formatAlaskaDateTime(new Date(order.createdAt));
  return (
    <>
      <OrderSummary items={order.items} issueDate={isOrderOpen(order) ? today : closeDate} />
      <ListCard variant="soft">
        <DetailRow label="Signed by" value={`${order.declaration.signature}\n${signedAt}`} />
        <DetailRow label="Order number" value={order.id} />
      </ListCard>
    </>
  );
}

export function OrderConfirmation({ order }: { order: Order }): ReactNode {
  const credentials = useCredentials();
  const { isSyncing, syncFailure, syncWithServer } = useWallet((wallet) => wallet);
  const issuedCredentials = credentials.filter(({ id }) => order.credentialIds.includes(id));
  const isUnsaved = syncFailure?.reason === 'storageWrite';
  const isOnPhone = issuedCredentials.length > 0 && !isUnsaved;
  const statusText = describeOrderStatus(order);

  return (
    <>
      <OrderHeading
        {...statusText}
        customerName={order.customerName}
        message={isOnPhone ? statusText.message : 'Stay connected until it is saved on this phone.'}
      />
      {!isOnPhone && isSyncing && <LoadingState message="Saving to your wallet" />}
      {!isOnPhone && !isSyncing && <WalletNotices />}
      {!isOnPhone && !isSyncing && syncFailure && !isUnsaved && (
        <Banner
          kind="warning"
          title="Not on this phone yet"
          message={syncFailure.message}
          action={{ label: 'Retry', onPress: syncWithServer }}
        />
      )}
      {issuedCredentials.map((credential) => (
        <CredentialCard key={credential.id} credential={credential} />
      ))}
      <OrderReceipt order={order} />
    </>
  );
}
