import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RulesGate } from '@/components/downloads/RulesGate';
import { LocationOffBanner } from '@/components/location/LocationOffBanner';
import { NearMeButton } from '@/components/location/NearMeButton';
import { SearchLauncher } from '@/components/search/SearchLauncher';
import { Column, Row } from '@/components/ui/Layout';
import { colors, spacing } from '@/constants/theme';
import { useMapTarget } from '@/hooks/useMapTarget';

import { MapMessage } from './MapMessage';
import { RegulationsMap } from './RegulationsMap';

/** The map, at the place or area that search or a link last named. */
function SearchResultMap(): ReactNode {
  const { target, isNotFound, clearTarget } = useMapTarget();
  return (
    <RegulationsMap target={target}>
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
  const { top } = useSafeAreaInsets();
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
        <SearchResultMap />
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
