import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonField } from '@/components/account/PersonField';

/** Shows and changes the route's `customerId`. */
export function BuyerField({ customerId }: { customerId: string }): ReactNode {
  return (
    <PersonField
      label="Buying for"
      value={customerId}
      onChange={(value) => router.setParams({ customerId: value })}
    />
  );
}
