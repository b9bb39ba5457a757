import type { MapCamera } from '@ptarmigan/domain/map/camera';
import { computeScaleBar } from '@ptarmigan/domain/map/scaleBar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

const MAX_WIDTH_POINTS = 96;

export function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const { miles, widthPoints } = computeScaleBar(camera, MAX_WIDTH_POINTS);
  return (
    <View aria-hidden>
      <Text variant="tabLabel">{miles} mi</Text>
      <View style={[styles.bar, { width: widthPoints }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.xs, borderWidth: 1, borderTopWidth: 0, borderColor: colors.text },
});
