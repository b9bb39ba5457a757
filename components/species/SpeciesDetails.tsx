import type { Species, SpeciesImage } from '@ptarmigan/domain/species/guide';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card, ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useSpecies } from '@/hooks/useSpecies';

import { SpeciesPicture } from './SpeciesPicture';
import { SpeciesRow } from './SpeciesRow';

interface SpeciesDetailsProps {
  species: Species;
  allSpecies: Species[];
}

function Figure({ image, commonName }: { image: SpeciesImage; commonName: string }): ReactNode {
  const { caption, credit, width, height } = image;
  return (
    <Column gap="sm" style={styles.figure}>
      <SpeciesPicture
        image={image}
        accessibilityLabel={caption === null ? commonName : `${commonName}: ${caption}`}
        style={{ aspectRatio: width / height }}
      />
      {caption !== null && (
        <Text variant="detailStrong" centered>
          {caption}
        </Text>
      )}
      {credit !== null && (
        <Text variant="caption" color="supporting" centered>
          {credit}
        </Text>
      )}
    </Column>
  );
}

export function SpeciesDetails({ species, allSpecies }: SpeciesDetailsProps): ReactNode {
  const { commonName, otherNames, images, tsn } = species;
  const isPictureMissing = useSpecies(({ guide }) =>
    images.some(({ sha256 }) => !guide?.imageUris.has(sha256)),
  );
  const lookAlikeRows = species.lookAlikes.flatMap(({ id, difference }, index) => {
    const lookAlike = allSpecies.find((candidate) => candidate.id === id);
    return lookAlike ? [<SpeciesRow key={index} species={lookAlike} note={difference} />] : [];
  });

  return (
    <>
      {isPictureMissing && (
        <Banner
          kind="warning"
          message="A picture is missing from this phone. It loads again when you have a signal."
        />
      )}
      <ListCard variant="soft" style={styles.figures}>
        {images.map((image, index) => (
          <Figure key={index} image={image} commonName={commonName} />
        ))}
      </ListCard>

      <SectionLabel title="Identifying marks" />
      <Card variant="soft">
        {species.idMarks.split('\n').map((mark, index) => (
          <Row key={index} style={styles.mark}>
            <Icon name="check" color="teal" />
            <Text style={styles.markText}>{mark}</Text>
          </Row>
        ))}
      </Card>

      <SectionLabel title="About" />
      <Card variant="soft">
        <Text>{species.description}</Text>
      </Card>

      {lookAlikeRows.length > 0 && (
        <>
          <SectionLabel title="Look-alikes" />
          <ListCard variant="soft">{lookAlikeRows}</ListCard>
        </>
      )}

      <SectionLabel title="Names" />
      <ListCard variant="soft">
        {otherNames.length > 0 && <DetailRow label="Also called" value={otherNames.join(', ')} />}
        <DetailRow label="Scientific name" value={species.scientificName} />
        {tsn !== null && <DetailRow label="ITIS serial number" value={String(tsn)} />}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  // Lighter than a panel, so that dark backs and fins keep their outline.
  figures: { backgroundColor: colors.track },
  figure: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  mark: { alignItems: 'flex-start' },
  markText: { flex: 1 },
});
