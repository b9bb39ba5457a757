import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, type Tone } from '@/constants/theme';
import { useDownloadSummary } from '@/hooks/useDownloads';
import type { ReadinessItem } from '@/state/packages/readiness';

interface ReadinessRowProps {
  item: ReadinessItem;
  onFix: () => void;
}

const LEVEL_ICONS: Record<ReadinessItem['level'], { name: IconName; color: Tone }> = {
  ready: { name: 'check-circle', color: 'green' },
  outdated: { name: 'update', color: 'amber' },
  missing: { name: 'alert-circle-outline', color: 'amber' },
};

const FIX_LABELS: Record<NonNullable<ReadinessItem['fix']>, string> = {
  signIn: 'Sign in',
  openWallet: 'View',
  synchronize: 'Get',
  repair: 'Repair',
  resume: 'Resume',
  update: 'Update',
};

export function ReadinessRow({ item, onFix }: ReadinessRowProps): ReactNode {
  const { level, title, detail, errorMessage, areaId = '' } = item;
  const download = useDownloadSummary(areaId);
  const isRunning = download?.status === 'downloading' || download?.status === 'queued';
  const fix = isRunning ? undefined : item.fix;
  const cause = fix && (download?.errorMessage ?? errorMessage);
  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        <Icon size={18} {...LEVEL_ICONS[level]} />
        <View style={styles.text}>
          <Text variant="detailStrong">{title}</Text>
          <Text variant="caption" color="supporting">
            {detail}
          </Text>
          {cause !== undefined && (
            <Text variant="caption" color="amber">
              {cause}
            </Text>
          )}
        </View>
      </View>
      {fix && (
        <Touchable
          accessibilityLabel={`${FIX_LABELS[fix]}: ${title}`}
          onPress={() => onFix()}
          style={styles.fix}
        >
          <Text variant="label" color="teal">
            {FIX_LABELS[fix]}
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
