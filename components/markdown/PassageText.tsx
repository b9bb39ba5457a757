import type { ReactNode } from 'react';
import { Text as NestedText, StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { fontFamilies, getTint, spacing } from '@/constants/theme';

import type { Block, Passage, Span } from './parseMarkdown';
import { splitByMatches, type SearchTerm } from './searchTerms';

// Deeper items are told apart by their markers; more indentation would leave no room for text.
const MAX_INDENT_COUNT = 3;
const MARKER_WIDTH = spacing.xxl;

// React Native's own Text inherits the enclosing style, which the kit's Text would reset.
function SpanText({ span, terms }: { span: Span; terms: SearchTerm[] }): ReactNode {
  return splitByMatches(span.text, terms).map(({ text, isMatch }, index) => (
    <NestedText
      key={index}
      style={[
        span.isBold && styles.bold,
        span.isItalic && styles.italic,
        span.isStruck && styles.struck,
        isMatch && styles.match,
      ]}
    >
      {text}
    </NestedText>
  ));
}

function BlockText({ block, terms }: { block: Block; terms: SearchTerm[] }): ReactNode {
  const { isHeading, depth, marker, spans } = block;
  const indentCount = Math.min(Math.max(depth - 1, 0), MAX_INDENT_COUNT);
  return (
    <View style={[styles.block, { paddingLeft: indentCount * spacing.lg }]}>
      {depth > 0 && (
        <Text color="supporting" style={marker === '•' ? styles.bullet : styles.marker}>
          {marker}
        </Text>
      )}
      <Text
        variant={isHeading ? 'rowTitle' : 'body'}
        color={isHeading ? 'teal' : 'text'}
        role={isHeading ? 'heading' : undefined}
        style={styles.text}
      >
        {spans.map((span, index) => (
          <SpanText key={index} span={span} terms={terms} />
        ))}
      </Text>
    </View>
  );
}

interface PassageTextProps {
  passage: Passage;
  /** Search terms to highlight. */
  terms?: SearchTerm[];
}

export function PassageText({ passage, terms = [] }: PassageTextProps): ReactNode {
  return (
    <Column gap="sm">
      {passage.blocks.map((block, index) => (
        <BlockText key={index} block={block} terms={terms} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: spacing.xs },
  bullet: { minWidth: spacing.md },
  marker: { minWidth: MARKER_WIDTH },
  text: { flex: 1 },
  bold: { fontFamily: fontFamilies.bold },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  match: { backgroundColor: getTint('amber', 'border') },
});
