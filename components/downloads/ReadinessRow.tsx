import type { ReadinessFix, ReadinessItem } from '@ptarmigan/domain/downloads/readiness';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, type Tone } from '@/constants/theme';

interface ReadinessRowProps {
  item: ReadinessItem;
  onFix: (fix: ReadinessFix) => void;
}

const LEVEL_ICONS: Record<ReadinessItem['level'], { name: IconName; color: Tone }> = {
  checking: { name: 'progress-clock', color: 'blue' },
  ready: { name: 'check-circle', color: 'green' },
  outdated: { name: 'update', color: 'amber' },
  missing: { name: 'alert-circle-outline', color: 'amber' },
};

export function ReadinessRow({ item, onFix }: ReadinessRowProps): ReactNode {
  const { level, title, detail, fix } = item;
  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        <Icon size={18} {...LEVEL_ICONS[level]} />
        <View style={styles.text}>
          <Text variant="detailStrong">{title}</Text>
          <Text variant="caption" color="supporting">
            {detail}
          </Text>
        </View>
      </View>
      {fix && (
        <Touchable
          accessibilityLabel={`${fix.label}: ${title}`}
          onPress={() => onFix(fix)}
          style={styles.fix}
        >
          <Text variant="label" color="teal">
            {fix.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
  fix: { justifyContent: 'center', paddingLeft: spacing.sm, paddingRight: spacing.lg },
});
