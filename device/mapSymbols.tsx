import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import type { MapLabel } from '@ptarmigan/domain/map/labelLayout';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, getTint, radii, spacing, textVariants } from '@/constants/theme';

import type { MapPolygonStyle, MapViewProps } from './mapView';

/** A view that is centred on a coordinate and keeps its size at every zoom. */
export interface MapSymbol {
  id: string;
  coordinate: Coordinate;
  zIndex: number;
  content: ReactNode;
}

export const ACCURACY_RING_STYLE: MapPolygonStyle = {
  strokeColor: colors.blue,
  strokeWidth: 1,
  fillColor: getTint('blue', 'tile'),
};

// Labels are laid out for one text size. Search reaches every area and place at any text size.
function LabelSymbol({ kind, text }: Pick<MapLabel, 'kind' | 'text'>): ReactNode {
  if (kind === 'area') {
    return (
      <View style={styles.areaLabel}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.areaText}>
          {text}
        </Text>
      </View>
    );
  }
  return (
    // Android sizes a marker by its first native child, so this view must not be flattened.
    <View collapsable={false} style={styles.placeLabel}>
      <View style={styles.placeDot} />
      <Text allowFontScaling={false} numberOfLines={1} style={styles.placeText}>
        {text}
      </Text>
    </View>
  );
}

/** The symbols that both map views draw, so that they look the same. */
export function listMapSymbols({
  labels,
  position,
  marker,
}: Pick<MapViewProps, 'labels' | 'position' | 'marker'>): MapSymbol[] {
  const symbols: MapSymbol[] = labels.map(({ id, coordinate, kind, text }) => ({
    id,
    coordinate,
    zIndex: 1,
    content: <LabelSymbol kind={kind} text={text} />,
  }));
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

const PLACE_TEXT_GAP = 2;
const MARKER_HEAD_SIZE = 22;
const MARKER_STEM_HEIGHT = 14;

const styles = StyleSheet.create({
  areaLabel: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: getTint('teal', 'border'),
    backgroundColor: colors.panel,
  },
  areaText: { ...textVariants.chip, color: colors.teal },
  // The padding balances the text, which puts the dot at the centre.
  placeLabel: {
    alignItems: 'center',
    gap: PLACE_TEXT_GAP,
    paddingTop: textVariants.tabLabel.lineHeight + PLACE_TEXT_GAP,
  },
  placeDot: {
    width: 7,
    height: 7,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
  placeText: { ...textVariants.tabLabel, color: colors.text },
  position: {
    width: 20,
    height: 20,
    borderRadius: radii.capsule,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.blue,
  },
  // The padding puts the pin's point at the centre.
  marker: { alignItems: 'center', paddingBottom: MARKER_HEAD_SIZE + MARKER_STEM_HEIGHT },
  markerHead: {
    width: MARKER_HEAD_SIZE,
    height: MARKER_HEAD_SIZE,
    borderRadius: radii.capsule,
    borderWidth: 7,
    borderColor: colors.amber,
    backgroundColor: colors.page,
  },
  markerStem: { width: 2, height: MARKER_STEM_HEIGHT, backgroundColor: colors.amber },
});
