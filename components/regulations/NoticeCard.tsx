import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getTint, radii, spacing, type Tone } from '@/constants/theme';

interface NoticeCardProps {
  title: string;
  tone: Tone;
  icon: IconName;
  /** Shown after the title. */
  trailing: ReactNode;
  children: ReactNode;
}

/** A tinted card for what overrides the published hunts: an emergency order or a special area. */
export function NoticeCard({ title, tone, icon, trailing, children }: NoticeCardProps): ReactNode {
  const tint = { backgroundColor: getTint(tone, 'notice'), borderColor: getTint(tone, 'border') };
  return (
    <Column gap="xs" style={[styles.card, tint]}>
      <Row>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="detailStrong" color={tone} role="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.panel, borderWidth: 1 },
  title: { flex: 1 },
});
