import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOrders } from '@/hooks/useOrders';
import { usePeople } from '@/hooks/usePeople';

import { getCheckoutLink } from './storeLinks';

/** Links to each person's cart that has items, except that of `excludedCustomerId`. */
export function CartBanners({ excludedCustomerId }: { excludedCustomerId?: string }): ReactNode {
  const people = usePeople();
  return useOrders((state) => state.carts).map(({ customerId, items }) => {
    const person = people.find((candidate) => candidate.customerId === customerId);
    if (!person || items.length === 0 || customerId === excludedCustomerId) return null;
    return (
      <Banner
        key={customerId}
        kind="warning"
        title={`${formatCount(items.length, 'item')} not ordered yet`}
        message={`In the cart for ${person.name}`}
        action={{ label: 'View cart', onPress: () => router.navigate(getCheckoutLink(customerId)) }}
      />
    );
  });
}
