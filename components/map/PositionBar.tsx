import { formatCoordinate } from '@ptarmigan/domain/geo/formatCoordinate';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import {
  getLabelledPlaces,
  listNearbyPlaces,
  PLACE_RANGE_METERS,
} from '@ptarmigan/domain/map/labelledPlaces';
import { determinePositionStatus, listAreaIdsInRange } from '@ptarmigan/domain/map/positionStatus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPECIAL_AREA_APPEARANCES } from '@/components/regulations/specialAreaText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useMovedLeafIds, useOutlines, usePlaces, useSpecialAreas } from '@/hooks/useDocuments';
import { useExactBoundaries } from '@/hooks/useExactBoundaries';
import { useLocationAccess } from '@/hooks/useLocation';

import { MAX_TEXT_SCALE } from './MapFooter';
import { describeNearbySpecialArea, describeNearestPlace, describePosition } from './positionText';

const COORDINATE_DECIMAL_COUNT = 4;
/** That of two lines, so that the first fix does not resize the map. */
const MIN_HEIGHT = 50;

interface PositionBarProps {
  position: LocationFix | null;
  onPress: (position: LocationFix) => void;
}

function PositionSummary({
  position,
  onPress,
}: PositionBarProps & { position: LocationFix }): ReactNode {
  const { value: outlines, status: outlinesStatus } = useOutlines();
  const specialAreas = useSpecialAreas();
  const places = getLabelledPlaces(usePlaces().value);
  const exactAreas = useExactBoundaries(listAreaIdsInRange(position, outlines));
  const boundaries = { outlines, exactAreas, movedLeafIds: useMovedLeafIds() };
  const status = determinePositionStatus(position, boundaries, specialAreas.value);
  const [nearestPlace] = listNearbyPlaces(places, position, PLACE_RANGE_METERS);

  const isUncertain = ['uncertain', 'unavailable'].includes(status.resolution.status);
  const summary = describePosition(status, position);
  const coordinate = formatCoordinate(position, COORDINATE_DECIMAL_COUNT);
  const location = nearestPlace
    ? `${coordinate} · ${describeNearestPlace(nearestPlace)}`
    : coordinate;
  const warnings = status.specialAreas.map((nearbyArea) => ({
    text: describeNearbySpecialArea(nearbyArea),
    tone: SPECIAL_AREA_APPEARANCES[nearbyArea.specialArea.effect].tone,
  }));
  if (specialAreas.status === 'loading') {
    warnings.push({ text: 'Checking for closed areas', tone: 'supporting' });
  }
  if (specialAreas.status === 'missing') {
    warnings.push({ text: 'Closed areas are not on this phone yet', tone: 'amber' });
  }
  if (outlinesStatus === 'outdated' || specialAreas.status === 'outdated') {
    warnings.push({ text: 'Some boundaries have changed. Connect to update them', tone: 'amber' });
  }

  return (
    <Touchable
      accessibilityLabel={[summary, ...warnings.map(({ text }) => text), location].join('. ')}
      onPress={() => onPress(position)}
      style={styles.bar}
    >
      <View style={styles.lines}>
        <Text
          variant={isUncertain ? 'detailStrong' : 'rowTitle'}
          color={isUncertain ? 'amber' : 'text'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {summary}
        </Text>
        {warnings.map(({ text, tone }, index) => (
          <Text key={index} variant="chip" color={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {text}
          </Text>
        ))}
        <Text
          variant="caption"
          color="supporting"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {location}
        </Text>
      </View>
      <Icon name="chevron-right" color="supporting" />
    </Touchable>
  );
}

/** Which side of the line the user is on. It is hidden while location is off. */
export function PositionBar({ position, onPress }: PositionBarProps): ReactNode {
  const { isBlocked } = useLocationAccess();
  if (position) return <PositionSummary position={position} onPress={onPress} />;
  if (isBlocked) return null;
  return (
    <View style={styles.bar}>
      <Icon name="crosshairs-off" color="supporting" />
      <Text
        variant="detail"
        color="supporting"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.lines}
      >
        Waiting for GPS. It needs open sky, not a signal.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    backgroundColor: colors.panel,
  },
  lines: { flex: 1, gap: 2 },
});
