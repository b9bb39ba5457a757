import type { RegSection } from '@ptarmigan/domain/regulations/regulation';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Passage } from '@/components/markdown/parseMarkdown';
import { PassageText } from '@/components/markdown/PassageText';
import type { SearchTerm } from '@/components/markdown/searchTerms';
import { Button } from '@/components/ui/Button';
import { FactChip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { useGutter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';

import type { SectionResult } from './sectionSearch';

interface SectionResultListProps {
  results: SectionResult[];
  /** Search terms to highlight. */
  terms: SearchTerm[];
  /** The facts to show under a section's title, such as where it applies. */
  listLabels: (section: RegSection) => string[];
  header: ReactElement;
  emptyState: ReactElement;
}

// A statute can be one very long section, so the list's rows are passages rather than sections.
type SectionRow = { key: string; isLast: boolean } & (
  | { type: 'title'; result: SectionResult; isExcerpt: boolean }
  | { type: 'passage'; passage: Passage }
);

function createRows(result: SectionResult, isExpanded: boolean): SectionRow[] {
  const passages = isExpanded ? result.allPassages : result.passages;
  const isExcerpt = passages.length < result.allPassages.length;
  return [
    { type: 'title', key: result.key, result, isExcerpt, isLast: passages.length === 0 },
    ...passages.map((passage, index): SectionRow => {
      const isLast = index === passages.length - 1;
      return { type: 'passage', key: `${result.key}:${index}`, passage, isLast };
    }),
  ];
}

export function SectionResultList({
  results,
  terms,
  listLabels,
  header,
  emptyState,
}: SectionResultListProps): ReactNode {
  const gutter = useGutter();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const rows = results.flatMap((result) => createRows(result, expandedKeys.includes(result.key)));

  // Expanding inserts the section's earlier passages above the match, which must stay in view.
  const listRef = useRef<FlashListRef<SectionRow>>(null);
  const [scrollTarget, setScrollTarget] = useState<{ index: number } | null>(null);
  useEffect(() => {
    if (scrollTarget) void listRef.current?.scrollToIndex({ ...scrollTarget, animated: false });
  }, [scrollTarget]);

  function expandResult({ key, firstMatchIndex }: SectionResult): void {
    const titleIndex = rows.findIndex((row) => row.key === key);
    setExpandedKeys([...expandedKeys, key]);
    if (firstMatchIndex > 0) setScrollTarget({ index: titleIndex + 1 + firstMatchIndex });
  }

  function renderTitle(result: SectionResult, isExcerpt: boolean): ReactNode {
    const { section } = result;
    return (
      <Row>
        <Column gap="sm" fill>
          <Text variant="heading" role="heading">
            {section.title}
          </Text>
          <Row gap="xs" wrap>
            {listLabels(section).map((label) => (
              <FactChip key={label} label={label} />
            ))}
            {isExcerpt && <FactChip label="Excerpt" />}
          </Row>
        </Column>
        {isExcerpt && (
          <Button
            label="Read all"
            accessibilityLabel={`Read all of ${section.title}`}
            variant="link"
            onPress={() => expandResult(result)}
          />
        )}
      </Row>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={({ item }) => (
        <View
          style={[styles.row, item.type === 'title' && styles.first, item.isLast && styles.last]}
        >
          {item.type === 'title' ? (
            renderTitle(item.result, item.isExcerpt)
          ) : (
            <PassageText passage={item.passage} terms={terms} />
          )}
        </View>
      )}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: spacing.xxl }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, backgroundColor: colors.panel },
  first: {
    marginTop: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.menu,
    borderTopRightRadius: radii.menu,
  },
  last: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.menu,
    borderBottomRightRadius: radii.menu,
  },
});
