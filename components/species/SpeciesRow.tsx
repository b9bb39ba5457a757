import type { Species } from '@ptarmigan/domain/species/guide';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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

export function SpeciesRow({ species, note }: SpeciesRowProps): ReactNode {
  const { id, commonName, otherNames, scientificName, images } = species;
  const names = otherNames.length > 0 ? otherNames : [scientificName];
  return (
    <Touchable
      accessibilityLabel={[commonName, ...names, note].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/species/${id}`)}
      style={styles.row}
    >
      <Row gap="md">
        {images[0] && <SpeciesPicture image={images[0]} style={styles.picture} />}
        <Column gap="xs" fill>
          <Text variant="rowTitle">{commonName}</Text>
          <Text variant="caption" color="supporting">
            {names.join(' · ')}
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
  picture: { width: '42%', aspectRatio: 2.1 },
});
