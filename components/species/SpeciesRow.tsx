import type { Species } from '@ptarmigan/domain/species/guide';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

import { SpeciesPicture } from './SpeciesPicture';

interface SpeciesRowProps {
  species: Species;
  /** A sentence below the picture and the names. */
  note?: string;
}

/** Enough to show a salmon both at sea and spawning. */
const MAX_PICTURE_COUNT = 2;
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

export function SpeciesRow({ species, note }: SpeciesRowProps): ReactNode {
  const { id, commonName, otherNames, scientificName, images } = species;
  const names = otherNames.length > 0 ? otherNames : [scientificName];
  const hasLargeText = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const pictures = (
    <Column gap="xs" style={styles.pictures}>
      {images.slice(0, MAX_PICTURE_COUNT).map((image, index) => (
        <SpeciesPicture key={index} image={image} style={styles.picture} />
      ))}
    </Column>
  );
  return (
    <Touchable
      accessibilityLabel={[commonName, ...names, note].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/species/${id}`)}
      style={styles.row}
    >
      {hasLargeText && pictures}
      <Row gap="md">
        {!hasLargeText && pictures}
        <Column gap="xs" fill>
          <Text variant="rowTitle">{commonName}</Text>
          <Text variant="caption" color="supporting">
            {names.join(', ')}
          </Text>
        </Column>
        <Icon name="chevron-right" color="faint" />
      </Row>
      {note !== undefined && <Text variant="detail">{note}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.md },
  pictures: { width: '44%' },
  picture: { aspectRatio: 2.4 },
});
