import type { Refusal } from '@ptarmigan/domain/store/order';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { Banner } from '@/components/ui/Banner';
import { CredentialCard } from '@/components/wallet/CredentialCard';
import { useCredentials } from '@/hooks/useCredentials';

type BannerProps = ComponentProps<typeof Banner>;

function getAction({ code, orderId }: Refusal): BannerProps['action'] {
  if (orderId !== undefined) {
    return { label: 'View order', onPress: () => router.replace(`/order/${orderId}`) };
  }
  if (code === 'in_cart') {
    return { label: 'Checkout', onPress: () => router.replace('/store/checkout') };
  }
  if (code === 'licence_required') {
    return { label: 'Choose a licence', onPress: () => router.dismissTo('/store?group=Licences') };
  }
  return undefined;
}

/** Gives the reason for `refusal`, with the credential, order or screen that it points to. */
export function RefusalNotice({
  refusal,
  kind,
}: { refusal: Refusal } & Pick<BannerProps, 'kind'>): ReactNode {
  const credential = useCredentials().find(({ id }) => id === refusal.credentialId);
  return (
    <>
      <Banner kind={kind} message={refusal.message} action={getAction(refusal)} />
      {credential && <CredentialCard credential={credential} />}
      {refusal.code === 'revoked' && <AgencyContact />}
    </>
  );
}
