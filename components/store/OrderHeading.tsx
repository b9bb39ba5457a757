import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/constants/theme';

interface OrderHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function OrderHeading({ icon, tone, title, message }: OrderHeadingProps): ReactNode {
  return (
    <Column gap="sm" aria-live="polite" style={styles.heading}>
      <Icon name={icon} size={48} color={tone} />
      <Text variant="title" role="heading" centered>
        {title}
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
