import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import type { Order } from '@ptarmigan/domain/store/order';
import { formatPrice } from '@ptarmigan/domain/store/price';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { LoadingState } from '@/components/ui/EmptyState';
import { CredentialCard } from '@/components/wallet/CredentialCard';
import { WalletNotices } from '@/components/wallet/WalletNotices';
import { useCredentials } from '@/hooks/useCredentials';
import { useWallet } from '@/hooks/useWallet';

import { OrderHeading } from './OrderHeading';

export function OrderReceipt({ order }: { order: Order }): ReactNode {
  const signedAt = formatAlaskaDateTime(new Date(order.createdAt));
  return (
    <ListCard variant="soft">
      {order.status === 'fulfilled' && <DetailRow label="Total" value={formatPrice(order.total)} />}
      <DetailRow label="Signed by" value={`${order.declaration.signature}\n${signedAt}`} />
      <DetailRow label="Order number" value={order.id} />
    </ListCard>
  );
}

export function OrderConfirmation({ order }: { order: Order }): ReactNode {
  const credentials = useCredentials();
  const { isSyncing, syncFailure, syncWithServer } = useWallet((wallet) => wallet);
  const issuedCredentials = credentials.filter(({ id }) => order.credentialIds.includes(id));
  const isUnsaved = syncFailure?.reason === 'storageWrite';
  const isOnPhone = issuedCredentials.length > 0 && !isUnsaved;

  return (
    <>
      <OrderHeading
        icon="check-circle"
        tone="green"
        title="Order complete"
        message={
          isOnPhone
            ? 'Saved on this phone, ready to show without a signal.'
            : 'Stay connected until it is saved on this phone.'
        }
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
