import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useUnsentHarvests } from '@/hooks/useUnsentHarvests';

interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: TabDefinition[] = [
  {
    routeName: 'index',
    label: 'Licences',
    icon: 'card-account-details-outline',
    selectedIcon: 'card-account-details',
  },
  {
    routeName: 'regulations',
    label: 'Regulations',
    icon: 'book-open-outline',
    selectedIcon: 'book-open',
  },
  { routeName: 'map', label: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  {
    routeName: 'harvest',
    label: 'Harvest',
    icon: 'clipboard-text-outline',
    selectedIcon: 'clipboard-text',
  },
  {
    routeName: 'more',
    label: 'More',
    icon: 'dots-horizontal-circle-outline',
    selectedIcon: 'dots-horizontal-circle',
  },
];

interface TabButtonProps {
  tab: TabDefinition;
  selected: boolean;
  unsentCount: number;
  onPress: () => void;
}

// Like the system tab bars, labels keep their size; iOS enlarges them on a long press.
function TabButton({ tab, selected, unsentCount, onPress }: TabButtonProps): ReactNode {
  const color = selected ? 'teal' : 'faint';
  return (
    <Touchable
      // iOS has no trait for a tab, and its own tab bars use buttons.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      accessibilityLabel={unsentCount > 0 ? `${tab.label}, ${unsentCount} unsent` : tab.label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={selected ? tab.selectedIcon : tab.icon} size={24} color={color} />
      <Text variant="tabLabel" color={color} allowFontScaling={false}>
        {tab.label}
      </Text>
      {unsentCount > 0 && (
        <View style={styles.badge}>
          <Text variant="chip" color="page" centered allowFontScaling={false}>
            {unsentCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const unsentCount = useUnsentHarvests().length;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          selected={state.routes[state.index]?.name === tab.routeName}
          unsentCount={tab.routeName === 'harvest' ? unsentCount : 0}
          onPress={() => navigation.navigate(tab.routeName)}
        />
      ))}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.softHairline,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '56%',
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.amber,
  },
});
