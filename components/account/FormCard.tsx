import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface FormCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function FormCard({ title, message, children }: FormCardProps): ReactNode {
  return (
    <Card variant="soft">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="supporting">{message}</Text>
      {children}
    </Card>
  );
}
