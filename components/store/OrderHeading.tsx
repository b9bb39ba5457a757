import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

import type { OrderStatusText } from './orderStatusText';

interface OrderHeadingProps extends OrderStatusText {
  customerName: string;
}

export function OrderHeading({
  icon,
  tone,
  title,
  message,
  customerName,
}: OrderHeadingProps): ReactNode {
  return (
    <Column gap="sm" aria-live="polite" style={styles.heading}>
      <Icon name={icon} size={48} color={tone} />
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      <Text variant="rowTitle" centered>
        For {customerName}
      </Text>
      <Text color="supporting" centered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.md },
});
