import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatewideGate } from '@/components/downloads/StatewideGate';
import { LocationOffBanner } from '@/components/location/LocationOffBanner';
import { NearMeButton } from '@/components/location/NearMeButton';
import { RegulationNotices } from '@/components/regulations/RegulationNotices';
import { SearchLauncher } from '@/components/search/SearchLauncher';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { TabScreen } from '@/components/ui/Screen';
import { colors, spacing } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';

import { RegulationsMap } from './RegulationsMap';

function NoMapScreen(): ReactNode {
  return (
    <TabScreen title="Map" headerAction={<NearMeButton />}>
      <LocationOffBanner />
      <SearchLauncher />
      <RegulationNotices />
      <EmptyState
        icon="map-outline"
        title="No map in this version"
        message="Search for a place or unit, or use Near me, to open its regulations. Both work offline."
      />
    </TabScreen>
  );
}

// The map has no title row, because a small phone has little height to spare.
export function MapScreen(): ReactNode {
  const { MapView } = useApp().device;
  const { top } = useSafeAreaInsets();
  if (!MapView) return <NoMapScreen />;

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Column gap="sm" style={styles.header}>
        <LocationOffBanner />
        <Row>
          <Column fill>
            <SearchLauncher target="map" />
          </Column>
          <NearMeButton searchTarget="map" />
        </Row>
      </Column>
      <StatewideGate>
        <RegulationsMap MapView={MapView} />
      </StatewideGate>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.softHairline,
  },
});
