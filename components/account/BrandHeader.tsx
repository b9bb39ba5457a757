import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import markImage from '@/assets/images/mark.png';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function BrandHeader(): ReactNode {
  return (
    <Column gap="xs" style={styles.header}>
      <Image source={markImage} aria-hidden style={styles.mark} />
      <Text variant="wordmark" color="teal" centered maxFontSizeMultiplier={1.3}>
        Ptarmigan
      </Text>
      <Text color="supporting" centered>
        Licences and rules, signal or not
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  mark: { width: 120, height: 120 },
});
