import { findRegion } from '@ptarmigan/domain/regulations/areaTree';
import {
  SECTION_CATEGORY_LABELS,
  sectionCategorySchema,
} from '@ptarmigan/domain/regulations/regulation';
import { parseOrNull } from '@ptarmigan/domain/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RulesGate } from '@/components/downloads/RulesGate';
import { RegulationNotices } from '@/components/regulations/RegulationNotices';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useSections } from '@/hooks/useDocuments';
import { useOptionalRules } from '@/hooks/useRules';

import { SectionBrowser } from './SectionBrowser';

/** One category of general rules or, without a `category` parameter, all of them. */
export function ReferenceScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ category?: string; region?: string; query?: string }>();
  const rules = useOptionalRules();
  const sections = useSections().value;
  const category = parseOrNull(sectionCategorySchema, parameters.category);
  if (category === null && parameters.category !== undefined) return <NotFoundScreen />;

  const hasSections = sections.some(
    (section) => category === null || section.category === category,
  );
  const region = findRegion(rules?.areas ?? [], parameters.region ?? '');
  return (
    <StackScreen
      title={category ? SECTION_CATEGORY_LABELS[category] : 'General rules'}
      scrollable={!hasSections}
    >
      <RulesGate document="sections">
        {hasSections ? (
          <SectionBrowser
            key={category}
            category={category}
            initialRegionId={region?.packageId ?? null}
            initialQuery={String(parameters.query ?? '')}
          />
        ) : (
          <>
            <RegulationNotices />
            <EmptyState
              icon="book-open-outline"
              tone="supporting"
              title="No text published"
              message="These rules still apply. Read them in the regulations booklet."
            />
          </>
        )}
      </RulesGate>
    </StackScreen>
  );
}
