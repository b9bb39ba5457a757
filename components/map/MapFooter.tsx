import { formatDistance } from '@ptarmigan/domain/geo/formatDistance';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceLabel } from '@/components/regulations/SourceLabel';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useOutlines } from '@/hooks/useDocuments';
import { useRules } from '@/hooks/useRules';
import { useBaseMap } from '@/hooks/useTileLayers';

import { AREA_STYLES } from './areaStyles';

// Larger text would leave little room for the map.
export const MAX_TEXT_SCALE = 1.3;

/** The boundaries' source, the legend and the credits. */
export function MapFooter(): ReactNode {
  const { source } = useRules();
  const tiles = useBaseMap();
  const { outlineErrorMeters } = useOutlines().value;
  return (
    <Column gap="xs" style={styles.footer}>
      <Row wrap style={styles.row}>
        <SourceLabel source={source} />
        <Row gap="xs">
          <View style={styles.downloadedSwatch} />
          <Text variant="caption" color="supporting" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            Downloaded
          </Text>
        </Row>
      </Row>
      <Row wrap style={styles.row}>
        <Text
          variant="caption"
          color="faint"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.credits}
        >
          {tiles ? tiles.attribution : 'No base map published'}
        </Text>
        <Row gap="xs">
          <View style={styles.boundarySwatch} />
          <Text variant="caption" color="supporting" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {outlineErrorMeters > 0 ? `Unit ±${formatDistance(outlineErrorMeters)}` : 'Unit'}
          </Text>
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.softHairline,
  },
  row: { justifyContent: 'space-between', rowGap: spacing.xs },
  credits: { flexShrink: 1 },
  downloadedSwatch: {
    width: spacing.md,
    height: spacing.md,
    borderWidth: 1,
    borderColor: AREA_STYLES.downloaded.strokeColor,
    backgroundColor: AREA_STYLES.downloaded.fillColor,
  },
  boundarySwatch: { width: spacing.md, height: 1, backgroundColor: AREA_STYLES.plain.strokeColor },
});
