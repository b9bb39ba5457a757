import { findRegion, getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import {
  SECTION_CATEGORY_LABELS,
  type SectionCategory,
} from '@ptarmigan/domain/regulations/regulation';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseMarkdown } from '@/components/markdown/parseMarkdown';
import { parseSearchTerms } from '@/components/markdown/searchTerms';
import { RegulationNotices } from '@/components/regulations/RegulationNotices';
import { Button } from '@/components/ui/Button';
import { FilterChip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { useGutter } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useSections } from '@/hooks/useDocuments';
import { useRules } from '@/hooks/useRules';

import { SectionResultList } from './SectionResultList';
import { indexSection, searchSections } from './sectionSearch';

interface SectionBrowserProps {
  category: SectionCategory;
  initialRegionId: string | null;
}

export function SectionBrowser({ category, initialRegionId }: SectionBrowserProps): ReactNode {
  const gutter = useGutter();
  const { areas } = useRules();
  const sections = useSections().value;
  const [query, setQuery] = useState('');
  const [regionId, setRegionId] = useState(initialRegionId);
  const terms = parseSearchTerms(useDeferredValue(query));

  const indexedSections = useMemo(
    () =>
      sections
        .filter((section) => section.category === category)
        .map((section) => indexSection(section, parseMarkdown(section.bodyMd))),
    [sections, category],
  );
  const hasRegionalText = indexedSections.some(({ section }) => section.regionId !== null);
  // Statewide text applies in every region.
  const applicableSections = indexedSections.filter(
    ({ section }) =>
      regionId === null || section.regionId === null || section.regionId === regionId,
  );

  function getScopeLabel(sectionRegionId: string | null): string | null {
    if (sectionRegionId === null) return hasRegionalText ? 'Statewide' : null;
    return `${findRegion(areas, sectionRegionId)?.name ?? `Region ${sectionRegionId}`} only`;
  }

  function clearSearch(): void {
    setQuery('');
    setRegionId(null);
  }

  // The region that a link selects comes first, so that its chip is in view.
  const regions = getChildAreas(areas, null);
  const regionOptions = [
    { name: 'All regions', packageId: null },
    ...regions.filter(({ packageId }) => packageId === initialRegionId),
    ...regions.filter(({ packageId }) => packageId !== initialRegionId),
  ];
  const header = (
    <Column gap="sm">
      <RegulationNotices />
      {hasRegionalText && (
        <ChipScroller role="radiogroup" aria-label="Region">
          {regionOptions.map(({ name, packageId }) => (
            <FilterChip
              key={name}
              role="radio"
              label={packageId === null ? name : `Region ${packageId}`}
              selected={packageId === regionId}
              onPress={() => setRegionId(packageId)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );

  return (
    <>
      <View style={[styles.search, { paddingHorizontal: gutter }]}>
        <SearchField
          label={`Search ${SECTION_CATEGORY_LABELS[category].toLowerCase()}`}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SectionResultList
        // Each search starts at the top, with no section expanded.
        key={terms.join(' ')}
        results={searchSections(applicableSections, terms)}
        terms={terms}
        getScopeLabel={getScopeLabel}
        header={header}
        emptyState={
          <EmptyState
            icon="text-search"
            tone="supporting"
            title="No matches"
            message="Try another word. Finding nothing here does not mean it is allowed."
          >
            <Button label="Clear search" variant="secondary" onPress={clearSearch} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
});
