import { findRegion } from '@ptarmigan/domain/regulations/areaTree';
import {
  SECTION_CATEGORY_LABELS,
  sectionCategorySchema,
} from '@ptarmigan/domain/regulations/regulation';
import { parseOrNull } from '@ptarmigan/domain/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StatewideGate } from '@/components/downloads/StatewideGate';
import { RegulationNotices } from '@/components/regulations/RegulationNotices';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useOptionalStatewidePackage } from '@/hooks/useStatewidePackage';

import { SectionBrowser } from './SectionBrowser';

export function ReferenceScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ category: string; region?: string }>();
  const statewide = useOptionalStatewidePackage();
  const category = parseOrNull(sectionCategorySchema, parameters.category);
  if (category === null) return <NotFoundScreen />;

  const hasSections = statewide?.sections.some((section) => section.category === category) ?? false;
  const region = findRegion(statewide?.areas ?? [], parameters.region ?? '');
  return (
    <StackScreen title={SECTION_CATEGORY_LABELS[category]} scrollable={!hasSections}>
      <StatewideGate>
        {hasSections ? (
          <SectionBrowser
            key={category}
            category={category}
            initialRegionId={region?.packageId ?? null}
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
      </StatewideGate>
    </StackScreen>
  );
}
