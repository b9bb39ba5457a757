import {
  SECTION_CATEGORY_LABELS,
  sectionCategorySchema,
  type SectionCategory,
} from '@ptarmigan/domain/regulations/regulation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

import { openReferenceSearch } from './referenceNavigation';

const SECTION_ICONS: Record<SectionCategory, IconName> = {
  definitions: 'book-alphabet',
  methodsMeans: 'bow-arrow',
  prohibited: 'cancel',
  personalUse: 'basket-outline',
};

/** A row for each category of general rules, and one that searches them all. */
export function ReferenceLinks({ variant }: { variant?: 'panel' | 'soft' }): ReactNode {
  return (
    <ListCard variant={variant}>
      {sectionCategorySchema.options.map((category) => (
        <ListRow
          key={category}
          icon={SECTION_ICONS[category]}
          tone="blue"
          title={SECTION_CATEGORY_LABELS[category]}
          onPress={() => router.navigate(`/reference/${category}`)}
        />
      ))}
      <ListRow
        icon="text-search"
        tone="blue"
        title="Search all general rules"
        onPress={openReferenceSearch}
      />
    </ListCard>
  );
}
