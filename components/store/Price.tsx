import { formatPrice } from '@ptarmigan/domain/store/price';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

export function Price({ price }: { price: number }): ReactNode {
  return (
    <Text variant="heading" color={price === 0 ? 'green' : 'teal'}>
      {formatPrice(price)}
    </Text>
  );
}
