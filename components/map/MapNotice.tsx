import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, spacing } from '@/constants/theme';

import { MAX_TEXT_SCALE } from './MapFooter';

interface MapNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** A warning below the map, in less height than a Banner takes. */
export function MapNotice({ icon, title, message, action }: MapNoticeProps): ReactNode {
  return (
    <Row gap="xs" style={styles.notice}>
      <View aria-live="polite" collapsable={false} style={styles.text}>
        <Row gap="xs">
          <Icon name={icon} size={14} color="amber" />
          <Text variant="chip" color="amber" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {title}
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
