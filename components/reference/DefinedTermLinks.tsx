import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PassageText } from '@/components/markdown/PassageText';
import { capitalizeText } from '@/components/regulations/huntText';
import { Button } from '@/components/ui/Button';
import { FactChip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import { useSections } from '@/hooks/useDocuments';

import { findUsedDefinitions, listDefinitions, type Definition } from './definedTerms';

function DefinitionText({ definition }: { definition: Definition }): ReactNode {
  const { citation } = definition.section;
  return (
    <Column gap="sm">
      {definition.passages.map((passage, index) => (
        <PassageText key={index} passage={passage} />
      ))}
      {citation !== null && (
        <Row>
          <FactChip label={citation} />
        </Row>
      )}
    </Column>
  );
}

/** A link to the definition of each defined term that `text` uses. */
export function DefinedTermLinks({
  text,
  regionId,
}: {
  text: string;
  regionId: string;
}): ReactNode {
  const sections = useSections().value;
  const [openTerm, setOpenTerm] = useState<string | null>(null);
  const definitions = useMemo(
    () => findUsedDefinitions(listDefinitions(sections, regionId), text),
    [sections, regionId, text],
  );
  // Two chapters can each define one term.
  const terms = [...new Set(definitions.map(({ term }) => capitalizeText(term)))];

  return (
    <Row gap="xs" wrap style={styles.links}>
      {terms.map((term) => (
        <Button
          key={term}
          label={term}
          accessibilityLabel={`Definition of ${term}`}
          icon="book-alphabet"
          variant="link"
          onPress={() => setOpenTerm(term)}
        />
      ))}
      {openTerm !== null && (
        <Dialog visible title={openTerm} dismissLabel="Close" onDismiss={() => setOpenTerm(null)}>
          {definitions
            .filter(({ term }) => capitalizeText(term) === openTerm)
            .map((definition, index) => (
              <DefinitionText key={index} definition={definition} />
            ))}
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { paddingHorizontal: spacing.sm, rowGap: 0 },
});
