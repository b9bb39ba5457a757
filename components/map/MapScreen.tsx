import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RulesGate } from '@/components/downloads/RulesGate';
import { LocationOffBanner } from '@/components/location/LocationOffBanner';
import { NearMeButton } from '@/components/location/NearMeButton';
import { RegulationNotices } from '@/components/regulations/RegulationNotices';
import { SearchLauncher } from '@/components/search/SearchLauncher';
import { Column, Row } from '@/components/ui/Layout';
import { TabScreen } from '@/components/ui/Screen';
import { colors, spacing } from '@/constants/theme';
import type { MapViewProps } from '@/device/mapView';
import { useApp } from '@/hooks/useApp';
import { useMapTarget } from '@/hooks/useMapTarget';

import { MapMessage } from './MapMessage';
import { NoMapNotice } from './NoMapNotice';
import { RegulationsMap } from './RegulationsMap';

function NoMapScreen(): ReactNode {
  return (
    <TabScreen title="Map" headerAction={<NearMeButton />}>
      <LocationOffBanner />
      <SearchLauncher />
      <RegulationNotices />
      <NoMapNotice message="Search for a place or unit, or use Near me, to open its regulations. Both work offline." />
    </TabScreen>
  );
}

/** The map, at the place or area that search or a link last named. */
function SearchResultMap({ MapView }: { MapView: ComponentType<MapViewProps> }): ReactNode {
  const { target, isNotFound, clearTarget } = useMapTarget();
  return (
    <RegulationsMap MapView={MapView} target={target}>
      {isNotFound && <MapMessage text="That place is not on this map." onDismiss={clearTarget} />}
      {target && (
        <MapMessage
          text={target.name ?? 'Marked spot'}
          icon="map-marker-outline"
          tone="amber"
          onDismiss={clearTarget}
        />
      )}
    </RegulationsMap>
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
      <RulesGate document="outlines">
        <SearchResultMap MapView={MapView} />
      </RulesGate>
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
