import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useOpenAuthScreen } from '@/components/account/authNavigation';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { colors, spacing, touchTargets, type Tone } from '@/constants/theme';
import { useFileCheck, type FileCheck } from '@/hooks/useFileCheck';
import { usePackages } from '@/hooks/usePackages';
import { useReadiness } from '@/hooks/useReadiness';
import { getWorstLevel, type ReadinessItem } from '@/state/packages/readiness';

import { ReadinessRow } from './ReadinessRow';

type Verdict = ReadinessItem['level'] | 'checking' | 'unreadable';

const VERDICTS: Record<Verdict, { title: string; detail: string; tone: Tone; icon: IconName }> = {
  checking: {
    title: 'Checking this phone',
    detail: 'Looking at what is saved',
    tone: 'blue',
    icon: 'shield-search',
  },
  unreadable: {
    title: 'Could not check',
    detail: 'Storage could not be read. Nothing has been deleted.',
    tone: 'red',
    icon: 'shield-alert-outline',
  },
  missing: {
    title: 'Not ready for offline',
    detail: 'Fix this while you have a signal',
    tone: 'amber',
    icon: 'shield-alert-outline',
  },
  outdated: {
    title: 'May be outdated',
    detail: 'What is saved still works offline',
    tone: 'amber',
    icon: 'shield-alert-outline',
  },
  ready: {
    title: 'Ready for offline',
    detail: 'Everything below is on this phone',
    tone: 'green',
    icon: 'shield-check',
  },
};

function FullCheck({ check, isReady }: { check: FileCheck; isReady: boolean }): ReactNode {
  if (check.percent !== null) {
    return (
      <Column gap="xs" style={styles.footer}>
        <ProgressBar accessibilityLabel="Checking every file" percent={check.percent} tone="blue" />
        <Text variant="caption" color="supporting">
          Reading every file · {check.percent}%
        </Text>
      </Column>
    );
  }
  return (
    <Column gap="sm" style={styles.footer}>
      {check.status === 'verified' && (
        <Text variant="caption" color="supporting" centered>
          {isReady ? 'Every saved file was checked' : 'Checked. What is lacking is listed above.'}
        </Text>
      )}
      <Button
        label="Check every file"
        icon="shield-search"
        variant="secondary"
        onPress={check.checkEveryFile}
      />
    </Column>
  );
}

export function ReadinessPanel(): ReactNode {
  const check = useFileCheck();
  const items = useReadiness();
  const level = getWorstLevel(items);
  const startDownload = usePackages((packages) => packages.startDownload);
  const openAuthScreen = useOpenAuthScreen();

  function applyFix({ areaId, fix }: ReadinessItem): void {
    if (areaId !== undefined) void startDownload(areaId);
    else if (fix === 'openWallet') router.dismissTo('/');
    else if (fix === 'signIn') openAuthScreen('/sign-in');
    else check.checkAgain();
  }

  const verdict = check.status === 'listed' || check.status === 'verified' ? level : check.status;
  const hasItems = verdict === level || check.percent !== null;
  const { title, detail, tone, icon } = VERDICTS[verdict];
  return (
    <ListCard edgeTone={tone}>
      <Row gap="md" style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View aria-live="polite" collapsable={false} style={styles.verdict}>
          <Text variant="heading" role="heading" color={tone}>
            {title}
          </Text>
          <Text variant="caption" color="supporting">
            {detail}
          </Text>
        </View>
        {verdict === 'checking' || check.isSyncing ? (
          <ActivityIndicator color={colors[tone]} aria-hidden style={styles.spinner} />
        ) : (
          <IconButton
            icon="refresh"
            accessibilityLabel="Check again"
            color="supporting"
            onPress={check.checkAgain}
          />
        )}
      </Row>
      {hasItems &&
        items.map((item, index) => (
          <ReadinessRow key={index} item={item} onFix={() => applyFix(item)} />
        ))}
      {hasItems && <FullCheck check={check} isReady={level === 'ready'} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.md },
  verdict: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  spinner: { width: touchTargets.regular, height: touchTargets.regular },
});
