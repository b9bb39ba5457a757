import type { Refusal } from '@ptarmigan/domain/store/order';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { Banner } from '@/components/ui/Banner';
import { CredentialCard } from '@/components/wallet/CredentialCard';
import { useCredentials } from '@/hooks/useCredentials';

import { getCheckoutLink, getProductLink, getStoreLink } from './storeLinks';

type BannerProps = ComponentProps<typeof Banner>;

interface RefusalProps extends Pick<BannerProps, 'kind' | 'title'> {
  refusal: Refusal;
  customerId: string;
}

/** Refusals that only the agency may be able to resolve. */
const AGENCY_CODES = ['revoked', 'free_licence_unclaimed', 'free_for_seniors', 'wrong_residency'];

function getAction(
  { code, orderId, productId }: Refusal,
  customerId: string,
): BannerProps['action'] {
  if (orderId !== undefined) {
    return { label: 'View order', onPress: () => router.replace(`/order/${orderId}`) };
  }
  if (productId !== undefined) {
    const link = getProductLink(customerId, productId);
    return { label: 'Choose it', onPress: () => router.replace(link) };
  }
  if (code === 'in_cart') {
    return { label: 'View cart', onPress: () => router.replace(getCheckoutLink(customerId)) };
  }
  if (code === 'licence_required') {
    const link = getStoreLink(customerId, 'Licences');
    return { label: 'Choose a licence', onPress: () => router.dismissTo(link) };
  }
  return undefined;
}

/** Gives the reason for `refusal`, with a link to the order, product or screen that it points to. */
export function RefusalBanner({ refusal, customerId, ...props }: RefusalProps): ReactNode {
  return <Banner {...props} message={refusal.message} action={getAction(refusal, customerId)} />;
}

/** A RefusalBanner, with the credential that it points to or the agency's contact. */
export function RefusalNotice(props: RefusalProps): ReactNode {
  const { credentialId, code } = props.refusal;
  const credential = useCredentials().find(({ id }) => id === credentialId);
  return (
    <>
      <RefusalBanner {...props} />
      {credential && <CredentialCard credential={credential} />}
      {AGENCY_CODES.includes(code) && <AgencyContact />}
    </>
  );
}
