import type { Readiness, ReadinessFix } from '@ptarmigan/domain/downloads/readiness';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useOpenAuthScreen } from '@/components/account/authNavigation';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, spacing, touchTargets, type Tone } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';
import { usePackages } from '@/hooks/usePackages';
import { useReadiness } from '@/hooks/useReadiness';
import { useSession } from '@/hooks/useSession';
import { selectNeedsSignIn } from '@/state/sessionStore';

import { ReadinessRow } from './ReadinessRow';

type Verdict = Readiness['level'] | 'checking' | 'unreadable';

const VERDICTS: Record<Verdict, { title: string; detail: string; tone: Tone; icon: IconName }> = {
  checking: {
    title: 'Checking this phone',
    detail: 'Reading back what is saved',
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
    detail: 'Every saved file was checked',
    tone: 'green',
    icon: 'shield-check',
  },
};

export function ReadinessPanel(): ReactNode {
  const { stores } = useApp();
  const { readiness, repeatCheck } = useReadiness();
  const startDownload = usePackages((packages) => packages.startDownload);
  const needsSignIn = useSession(selectNeedsSignIn);
  const openAuthScreen = useOpenAuthScreen();

  function checkAgain(): void {
    repeatCheck();
    void stores.syncStores();
  }

  function applyFix(fix: ReadinessFix): void {
    switch (fix.action) {
      case 'download':
        return void startDownload(fix.packageId);
      case 'signIn':
        return openAuthScreen('/sign-in');
      case 'syncWallet':
        return needsSignIn ? openAuthScreen('/sign-in') : checkAgain();
      case 'openWallet':
        return router.dismissTo('/');
      case 'checkAgain':
        return checkAgain();
    }
  }

  const isAssessed = typeof readiness === 'object';
  const { title, detail, tone, icon } = VERDICTS[isAssessed ? readiness.level : readiness];
  return (
    <ListCard edgeTone={tone}>
      <Row gap="md" style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View aria-live="polite" style={styles.verdict}>
          <Text variant="heading" role="heading" color={tone}>
            {title}
          </Text>
          <Text variant="caption" color="supporting">
            {detail}
          </Text>
        </View>
        {readiness === 'checking' ? (
          <ActivityIndicator color={colors[tone]} aria-hidden style={styles.spinner} />
        ) : (
          <IconButton
            icon="refresh"
            accessibilityLabel="Check again"
            color="supporting"
            onPress={checkAgain}
          />
        )}
      </Row>
      {isAssessed &&
        readiness.items.map((item) => (
          <ReadinessRow key={item.title} item={item} onFix={applyFix} />
        ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.md },
  verdict: { flex: 1 },
  spinner: { width: touchTargets.regular, height: touchTargets.regular },
});
