import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { projectToViewport, type MapCamera, type ViewportSize } from '@ptarmigan/domain/map/camera';
import type { ScreenBox } from '@ptarmigan/domain/map/labelBox';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import type { MapSymbol } from '@/device/mapView';

const PIN_RADIUS = 10;
const MARKER_STEM_HEIGHT = 14;
const MARKER_HEIGHT = 2 * PIN_RADIUS + MARKER_STEM_HEIGHT;

/** The user's position and the marked spot. */
export function listPinSymbols(
  position: Coordinate | null,
  marker: Coordinate | null,
): MapSymbol[] {
  const symbols: MapSymbol[] = [];
  if (position) {
    const content = <View role="img" aria-label="Your position" style={styles.position} />;
    symbols.push({ id: 'position', coordinate: position, zIndex: 2, content });
  }
  if (marker) {
    const content = (
      <View collapsable={false} role="img" aria-label="Marked spot" style={styles.marker}>
        <View style={styles.markerHead} />
        <View style={styles.markerStem} />
      </View>
    );
    symbols.push({ id: 'marker', coordinate: marker, zIndex: 3, content });
  }
  return symbols;
}

/** What the symbols of `listPinSymbols` cover. */
export function computePinBoxes(
  position: Coordinate | null,
  marker: Coordinate | null,
  camera: MapCamera,
  viewport: ViewportSize,
): ScreenBox[] {
  const pins = [
    { coordinate: position, top: -PIN_RADIUS },
    { coordinate: marker, top: -MARKER_HEIGHT },
  ];
  return pins.flatMap(({ coordinate, top }) => {
    if (!coordinate) return [];
    const { x, y } = projectToViewport(coordinate, camera, viewport);
    return { left: x - PIN_RADIUS, top: y + top, right: x + PIN_RADIUS, bottom: y + PIN_RADIUS };
  });
}

const disc = { width: 2 * PIN_RADIUS, height: 2 * PIN_RADIUS, borderRadius: radii.capsule };

const styles = StyleSheet.create({
  position: {
    ...disc,
    borderWidth: 3,
    borderColor: colors.lightPage,
    backgroundColor: colors.mapPosition,
  },
  // The padding puts the pin's point at the centre.
  marker: { alignItems: 'center', paddingBottom: MARKER_HEIGHT },
  markerHead: {
    ...disc,
    borderWidth: 2,
    borderColor: colors.lightText,
    backgroundColor: colors.amber,
  },
  markerStem: { width: 2, height: MARKER_STEM_HEIGHT, backgroundColor: colors.lightText },
});
