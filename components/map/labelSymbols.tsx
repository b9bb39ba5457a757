import {
  LINE_HEIGHT_POINTS,
  MAX_LABEL_WIDTH_POINTS,
  type MapLabel,
} from '@ptarmigan/domain/map/labelBox';
import type { PlaceLabelKind } from '@ptarmigan/domain/map/labelledPlaces';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SPECIAL_AREA_APPEARANCES } from '@/components/regulations/specialAreaText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing, type ColorName } from '@/constants/theme';
import type { MapSymbol } from '@/device/mapView';

import { EFFECT_COLORS } from './mapStyles';

// Labels are laid out for one text size. Search reaches every area and place at any text size.

const AREA_COLORS = {
  plain: { text: 'mapBoundary', background: 'lightPage' },
  downloaded: { text: 'lightPage', background: 'mapDownloaded' },
  selected: { text: 'lightText', background: 'lightAmber' },
} as const;

const PLACE_COLORS: Record<PlaceLabelKind, ColorName> = {
  community: 'lightText',
  peak: 'mapLandform',
  water: 'mapWater',
  landform: 'mapLandform',
};

const LEFT_ARROW_BEARING_DEGREES = 270;
const PLACE_MARK_SIZE = 7;
/** At this offset, a name touches its mark. */
const MIN_NAME_OFFSET = (PLACE_MARK_SIZE + LINE_HEIGHT_POINTS) / 2;

interface AreaLabelProps {
  text: string;
  emphasis: keyof typeof AREA_COLORS;
}

export const AreaLabel = memo(function AreaLabel({ text, emphasis }: AreaLabelProps): ReactNode {
  const { text: color, background } = AREA_COLORS[emphasis];
  return (
    <View style={[styles.area, { backgroundColor: colors[background] }]}>
      <Text variant="chip" color={color} allowFontScaling={false} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
});

interface LabelProps<Kind> {
  kind: Kind;
  text: string;
}

const PlaceLabel = memo(function PlaceLabel({
  kind,
  text,
  nameOffset = MIN_NAME_OFFSET + 1,
}: LabelProps<PlaceLabelKind> & Pick<MapLabel, 'nameOffset'>): ReactNode {
  const gap = Math.abs(nameOffset) - MIN_NAME_OFFSET;
  // The padding balances the name, which puts the mark at the centre.
  const layout: ViewStyle =
    nameOffset > 0
      ? { gap, paddingTop: LINE_HEIGHT_POINTS + gap }
      : { gap, paddingBottom: LINE_HEIGHT_POINTS + gap, flexDirection: 'column-reverse' };
  return (
    // A map library sizes a marker by its first native child, so this view must not be flattened.
    <View collapsable={false} style={[styles.place, layout]}>
      <View style={[styles.mark, styles[kind]]} />
      <Text
        variant={kind === 'community' ? 'chip' : 'tabLabel'}
        color={PLACE_COLORS[kind]}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.name}
      >
        {text}
      </Text>
    </View>
  );
});

const SpecialAreaLabel = memo(function SpecialAreaLabel({
  kind,
  text,
}: LabelProps<SpecialArea['effect']>): ReactNode {
  const color = EFFECT_COLORS[kind];
  return (
    <View collapsable={false} style={styles.specialArea}>
      <Icon name={SPECIAL_AREA_APPEARANCES[kind].icon} size={18} color={color} />
      <Text variant="tabLabel" color={color} centered allowFontScaling={false} style={styles.name}>
        {text}
      </Text>
    </View>
  );
});

function PointerLabel({
  text,
  bearingDegrees = 0,
}: Pick<MapLabel, 'text' | 'bearingDegrees'>): ReactNode {
  return (
    <View style={styles.pointer}>
      <View
        style={{ transform: [{ rotate: `${bearingDegrees - LEFT_ARROW_BEARING_DEGREES}deg` }] }}
      >
        <Icon name="arrow-left" size={LINE_HEIGHT_POINTS} color="lightText" />
      </View>
      <Text variant="tabLabel" color="lightText" allowFontScaling={false} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

export function createLabelSymbol(
  { id, kind, text, coordinate, nameOffset, bearingDegrees }: MapLabel,
  selectedIds: string[],
  downloadedIds: string[],
): MapSymbol {
  function renderContent(): ReactElement {
    switch (kind) {
      case 'area':
        if (selectedIds.includes(text)) return <AreaLabel text={text} emphasis="selected" />;
        return (
          <AreaLabel text={text} emphasis={downloadedIds.includes(text) ? 'downloaded' : 'plain'} />
        );
      case 'pointer':
        return <PointerLabel text={text} bearingDegrees={bearingDegrees} />;
      case 'closed':
      case 'restricted':
      case 'info':
        return <SpecialAreaLabel kind={kind} text={text} />;
      default:
        return <PlaceLabel kind={kind} text={text} nameOffset={nameOffset} />;
    }
  }
  // An iOS marker never shrinks, so a label whose name moves needs a new marker to stay centred.
  return { id: `${id}/${nameOffset}`, coordinate, zIndex: 1, content: renderContent() };
}

const styles = StyleSheet.create({
  area: {
    paddingHorizontal: spacing.xs - 1,
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: colors.mapBoundary,
  },
  pointer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.lightPage,
  },
  specialArea: { alignItems: 'center', maxWidth: MAX_LABEL_WIDTH_POINTS },
  place: { alignItems: 'center' },
  name: {
    lineHeight: LINE_HEIGHT_POINTS,
    paddingHorizontal: 2,
    borderRadius: radii.tag,
    overflow: 'hidden',
    backgroundColor: colors.mapHalo,
  },
  mark: { width: PLACE_MARK_SIZE, height: PLACE_MARK_SIZE },
  community: { borderRadius: radii.capsule, backgroundColor: colors.lightText },
  water: { borderRadius: radii.capsule, borderWidth: 1.5, borderColor: colors.mapWater },
  landform: { borderRadius: radii.capsule, borderWidth: 1.5, borderColor: colors.mapLandform },
  // Three borders make a triangle.
  peak: {
    width: PLACE_MARK_SIZE + 3,
    borderLeftWidth: (PLACE_MARK_SIZE + 3) / 2,
    borderRightWidth: (PLACE_MARK_SIZE + 3) / 2,
    borderBottomWidth: PLACE_MARK_SIZE,
    borderColor: 'transparent',
    borderBottomColor: colors.mapLandform,
  },
});
