import { findRegion, getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import {
  SECTION_CATEGORY_LABELS,
  type RegSection,
  type SectionCategory,
} from '@ptarmigan/domain/regulations/regulation';
import { useDeferredValue, useState, type ReactNode } from 'react';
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
import { indexSection, searchSections, type IndexedSection } from './sectionSearch';

interface SectionBrowserProps {
  /** What is listed while nothing is typed; null for everything. A search covers every category. */
  category: SectionCategory | null;
  initialRegionId: string | null;
  initialQuery: string;
}

// Parsing is slow, so a section is indexed once, and only when it is first listed or searched.
const indexCache = new WeakMap<RegSection, IndexedSection>();

function getIndexedSection(section: RegSection): IndexedSection {
  const indexed = indexCache.get(section) ?? indexSection(section, parseMarkdown(section.bodyMd));
  indexCache.set(section, indexed);
  return indexed;
}

export function SectionBrowser({
  category,
  initialRegionId,
  initialQuery,
}: SectionBrowserProps): ReactNode {
  const gutter = useGutter();
  const { areas } = useRules();
  const sections = useSections().value;
  const [query, setQuery] = useState(initialQuery);
  const [regionId, setRegionId] = useState(initialRegionId);
  const terms = parseSearchTerms(useDeferredValue(query));

  const coversAllCategories = category === null || terms.length > 0;
  const indexedSections = sections
    .filter((section) => coversAllCategories || section.category === category)
    .map(getIndexedSection);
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

  function listLabels(section: RegSection): string[] {
    const categoryLabel = coversAllCategories ? SECTION_CATEGORY_LABELS[section.category] : null;
    const labels = [categoryLabel, getScopeLabel(section.regionId), section.citation];
    return labels.filter((label) => label !== null);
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
          label="Search all general rules"
          autoFocus={category === null && initialQuery === ''}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SectionResultList
        // Each search starts at the top, with no section expanded.
        key={terms.map(({ word }) => word).join(' ')}
        results={searchSections(applicableSections, terms)}
        terms={terms}
        listLabels={listLabels}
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
