import type { AreaSummary } from '@ptarmigan/domain/geo/areaResolution';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { openArea } from '@/components/regulations/regulationNavigation';
import { openSearch, type SearchTarget } from '@/components/search/searchNavigation';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, radii, spacing, touchTargets } from '@/constants/theme';
import { useHuntFilter } from '@/hooks/useHuntFilter';
import { useLocationAccess } from '@/hooks/useLocation';
import { useNearMe } from '@/hooks/useNearMe';

import { NearMeDialog } from './NearMeDialog';

const ICON_SIZE = 16;
// Larger text would leave no room for the screen's title.
const MAX_LABEL_SCALE = 1.4;

/** Opens the regulations for the user's position. Show a LocationOffBanner on the same screen. */
export function NearMeButton({ searchTarget }: { searchTarget?: SearchTarget }): ReactNode {
  const { isBlocked } = useLocationAccess();
  const { updateFilter } = useHuntFilter();
  const { state, locateArea, resetState } = useNearMe(openCurrentRules);
  const isLocating = state.status === 'locating';
  const color = isBlocked ? 'faint' : 'teal';

  function openCurrentRules(area: AreaSummary, fix: LocationFix): void {
    updateFilter({ regulatoryYear: null });
    openArea(area.id, fix);
  }

  return (
    <>
      <Touchable
        accessibilityLabel="Near me"
        aria-busy={isLocating}
        disabled={isBlocked || isLocating}
        onPress={locateArea}
        style={[styles.button, !isBlocked && styles.enabled]}
      >
        {isLocating ? (
          <ActivityIndicator color={colors.teal} style={styles.spinner} aria-hidden />
        ) : (
          <Icon
            name={isBlocked ? 'crosshairs-off' : 'crosshairs-gps'}
            size={ICON_SIZE}
            color={color}
          />
        )}
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          Near me
        </Text>
      </Touchable>
      <NearMeDialog
        state={state}
        onConfirm={(area, fix) => {
          resetState();
          openCurrentRules(area, fix);
        }}
        onSearch={() => {
          resetState();
          openSearch(searchTarget);
        }}
        onRetry={locateArea}
        onDismiss={resetState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.softHairline,
  },
  enabled: { borderColor: getTint('teal', 'border'), backgroundColor: getTint('teal', 'notice') },
  spinner: { width: ICON_SIZE, transform: [{ scale: 0.8 }] },
});
