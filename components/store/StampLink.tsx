import { REQUIRED_DOCUMENT_NAMES } from '@ptarmigan/domain/store/describeProduct';
import type { Product } from '@ptarmigan/domain/store/product';
import { suggestStamp } from '@ptarmigan/domain/store/suggestions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { BuyerCart } from '@/hooks/useBuyerCart';

import { getProductLink } from './storeLinks';

/** Opens the stamp that goes with one of `licences`. Renders nothing if none can be added. */
export function StampLink({ licences, cart }: { licences: Product[]; cart: BuyerCart }): ReactNode {
  const stamp = suggestStamp(licences, cart.items, cart.context);
  if (!stamp?.privileges[0]) return null;
  return (
    <Button
      label={`Add a ${REQUIRED_DOCUMENT_NAMES[stamp.privileges[0]]}`}
      icon="plus"
      variant="secondary"
      onPress={() => router.replace(getProductLink(cart.buyer.customerId, stamp.id))}
    />
  );
}
