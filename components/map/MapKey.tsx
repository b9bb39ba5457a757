import { formatRange } from '@ptarmigan/domain/geo/formatDistance';
import { specialAreaSchema } from '@ptarmigan/domain/regulations/specialArea';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SPECIAL_AREA_APPEARANCES } from '@/components/regulations/specialAreaText';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import type { MapStroke } from '@/device/mapView';
import { useOutlines, useSpecialAreas } from '@/hooks/useDocuments';
import { useBaseMap } from '@/hooks/useTileLayers';

import { AreaLabel } from './labelSymbols';
import { EFFECT_COLORS, STROKES } from './mapStyles';

const SAMPLE_SIZE = { width: 42, height: 10 };

function LineSample({ stroke: { color, width, dashPattern } }: { stroke: MapStroke }): ReactNode {
  return (
    <Svg {...SAMPLE_SIZE}>
      <Line
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dashPattern}
      />
    </Svg>
  );
}

interface KeyRowProps {
  title: string;
  detail?: string;
  /** The mark, as the map draws it. */
  children: ReactNode;
}

function KeyRow({ title, detail, children }: KeyRowProps): ReactNode {
  return (
    <Row gap="md">
      <View aria-hidden style={styles.swatch}>
        {children}
      </View>
      <View style={styles.text}>
        <Text variant="detailStrong">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="supporting">
            {detail}
          </Text>
        )}
      </View>
    </Row>
  );
}

function useSpecialAreasNote(): string {
  const { status, value } = useSpecialAreas();
  if (status === 'missing') return 'Closed and restricted areas are not on this phone yet.';
  if (status === 'outdated') return 'Closed and restricted areas are outdated. Connect to update.';
  if (status === 'current' && value.length === 0) {
    return 'No closed or restricted areas are published for this map. Check the regulations.';
  }
  return 'Zoom in to see closed and restricted areas.';
}

export function MapKey({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const baseMap = useBaseMap();
  const { outlineErrorMeters } = useOutlines().value;
  const specialAreasNote = useSpecialAreasNote();
  return (
    <Dialog visible title="Map key" dismissLabel="Close" onDismiss={onDismiss}>
      <KeyRow title="Unit boundary" detail="Exact when zoomed in">
        <LineSample stroke={STROKES.boundary} />
      </KeyRow>
      <KeyRow
        title="Approximate boundary"
        detail={`Up to ${formatRange(outlineErrorMeters)} off until downloaded`}
      >
        <LineSample stroke={STROKES.approximate} />
      </KeyRow>
      <KeyRow title="Downloaded" detail="Works without a signal">
        <AreaLabel text="20E" emphasis="downloaded" />
      </KeyRow>
      <KeyRow title="Not downloaded">
        <AreaLabel text="13B" emphasis="plain" />
      </KeyRow>
      {specialAreaSchema.entries.effect.options.map((effect) => (
        <KeyRow key={effect} title={SPECIAL_AREA_APPEARANCES[effect].label}>
          <Icon
            name={SPECIAL_AREA_APPEARANCES[effect].icon}
            size={16}
            color={EFFECT_COLORS[effect]}
          />
          <LineSample stroke={STROKES[effect]} />
        </KeyRow>
      ))}
      <Text variant="detail" color="supporting">
        {specialAreasNote} A creek is named at its mouth. The written boundary governs.
      </Text>
      {baseMap && (
        <Text variant="caption" color="faint">
          {baseMap.attribution}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 72,
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: colors.mapGround,
  },
  text: { flex: 1 },
});
