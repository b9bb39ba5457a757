import type { MapCamera } from '@ptarmigan/domain/map/camera';
import { computeScaleBar } from '@ptarmigan/domain/map/scaleBar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';

const MAX_WIDTH_POINTS = 96;
export const SCALE_BAR_SIZE = { width: MAX_WIDTH_POINTS + 2 * spacing.xs, height: 26 };

export function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const { text, widthPoints } = computeScaleBar(camera, MAX_WIDTH_POINTS);
  return (
    <View aria-hidden style={styles.scale}>
      <Text variant="tabLabel" color="lightText" allowFontScaling={false}>
        {text}
      </Text>
      <View style={[styles.bar, { width: widthPoints }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { padding: spacing.xs, borderRadius: radii.tag, backgroundColor: colors.lightPage },
  bar: { height: spacing.xs, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.lightText },
});
