import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatewideGate } from '@/components/downloads/StatewideGate';
import { LocationOffBanner } from '@/components/location/LocationOffBanner';
import { NearMeButton } from '@/components/location/NearMeButton';
import { RegulationNotices } from '@/components/regulations/RegulationNotices';
import { SearchLauncher } from '@/components/search/SearchLauncher';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';
import { useLocationAccess } from '@/hooks/useLocation';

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

export function MapScreen(): ReactNode {
  const { MapView } = useApp().device;
  const { isBlocked } = useLocationAccess();
  if (!MapView) return <NoMapScreen />;

  return (
    <TabScreen
      title="Map"
      subtitle="Tap a unit for its rules"
      headerAction={<NearMeButton searchTarget="map" />}
      scrollable={false}
    >
      {isBlocked && (
        <View style={styles.banner}>
          <LocationOffBanner />
        </View>
      )}
      <StatewideGate>
        <RegulationsMap MapView={MapView} />
      </StatewideGate>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
