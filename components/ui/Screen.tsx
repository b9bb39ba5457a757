import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, touchTargets } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** One control at the right of the header. */
  headerAction?: ReactNode;
  /** Set to false for a FlashList or a map, which then fills the screen without padding. */
  scrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const NARROW_SCREEN_WIDTH = 360;

/** The horizontal padding of screen content. */
export function useGutter(): number {
  return useWindowDimensions().width <= NARROW_SCREEN_WIDTH ? spacing.lg : spacing.xl;
}

/** Returns to the previous screen, or to the wallet if a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenFrameProps extends Omit<ScreenProps, 'title' | 'headerAction'> {
  header: ReactNode;
  bottomInset: number;
}

function ScreenFrame({
  header,
  bottomInset,
  scrollable = true,
  refreshControl,
  footer,
  children,
}: ScreenFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const gutter = { paddingHorizontal: useGutter() };
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottomInset }]}>
        {header}
        {scrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, gutter]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {Boolean(footer) && <View style={[styles.footer, gutter]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The root screen of a tab. */
export function TabScreen({
  title,
  subtitle,
  headerAction,
  ...props
}: ScreenProps & { subtitle?: string }): ReactNode {
  const header = (
    <Row style={[styles.tabHeader, { paddingHorizontal: useGutter() }]}>
      <Column gap="xs" fill>
        <Text variant="screenTitle" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="faint">
            {subtitle}
          </Text>
        )}
      </Column>
      {headerAction}
    </Row>
  );
  // The tab bar covers the bottom inset.
  return <ScreenFrame header={header} bottomInset={0} {...props} />;
}

/** A screen pushed above the tabs, with a back button. */
export function StackScreen({ title, headerAction, ...props }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const header = (
    <Row style={styles.stackHeader}>
      <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={navigateBack} />
      <Text variant="heading" role="heading" centered numberOfLines={2} style={styles.stackTitle}>
        {title}
      </Text>
      <View style={styles.stackAction}>{headerAction}</View>
    </Row>
  );
  return <ScreenFrame header={header} bottomInset={bottom} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.softHairline,
  },
  tabHeader: { minHeight: 76, paddingTop: spacing.lg, paddingBottom: spacing.md },
  stackHeader: { padding: spacing.sm },
  stackTitle: { flex: 1 },
  stackAction: { minWidth: touchTargets.regular },
});
