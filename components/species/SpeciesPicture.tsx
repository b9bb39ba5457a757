import type { SpeciesImage } from '@ptarmigan/domain/species/guide';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useSpecies } from '@/hooks/useSpecies';

interface SpeciesPictureProps {
  image: SpeciesImage;
  /** Without it, screen readers skip the picture. */
  accessibilityLabel?: string;
  style: StyleProp<ViewStyle>;
}

export function SpeciesPicture({
  image,
  accessibilityLabel,
  style,
}: SpeciesPictureProps): ReactNode {
  const uri = useSpecies(({ guide }) => guide?.imageUris.get(image.sha256));
  const isLabelled = accessibilityLabel !== undefined;
  return (
    <View aria-hidden={!isLabelled} style={[styles.frame, style]}>
      {uri === undefined ? (
        <Icon name="image-off-outline" size={24} color="faint" />
      ) : (
        <Image
          source={{ uri }}
          resizeMode="contain"
          accessible={isLabelled}
          role="img"
          aria-label={accessibilityLabel}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
