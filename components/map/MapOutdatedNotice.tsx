import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapUpdateNotice, useOutdatedNotice } from '@/components/downloads/useOutdatedNotice';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, spacing } from '@/constants/theme';

import { MAX_TEXT_SCALE } from './MapFooter';

/** "May be outdated" for the rules or the downloaded maps, in less height than a Banner takes. */
export function MapOutdatedNotice(): ReactNode {
  const rulesNotice = useOutdatedNotice();
  const mapNotice = useMapUpdateNotice();
  const notice = rulesNotice ?? mapNotice;
  if (!notice) return null;

  const { message, action } = notice;
  return (
    <Row gap="xs" style={styles.notice}>
      <View aria-live="polite" collapsable={false} style={styles.text}>
        <Row gap="xs">
          <Icon name="alert-outline" size={14} color="amber" />
          <Text variant="chip" color="amber" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            May be outdated
          </Text>
        </Row>
        <Text variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {message}
        </Text>
      </View>
      <Touchable
        accessibilityLabel={action.label}
        onPress={() => action.onPress()}
        style={styles.action}
      >
        <Text variant="label" color="amber" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {action.label}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, backgroundColor: getTint('amber', 'notice') },
  text: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  action: { justifyContent: 'center' },
});
