import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown before the chevron. Put its meaning in `accessibilityLabel`. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A row that opens another screen. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  trailing,
  accessibilityLabel = detail ? `${title}, ${detail}` : title,
  onPress,
}: ListRowProps): ReactNode {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="supporting">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      <Icon name="chevron-right" color="faint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
