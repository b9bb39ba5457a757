import {
  SECTION_CATEGORY_LABELS,
  sectionCategorySchema,
  type SectionCategory,
} from '@ptarmigan/domain/regulations/regulation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SignOutButton } from '@/components/account/SignOutButton';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOptionalAccount } from '@/hooks/useAccount';

import { ProfileCard } from './ProfileCard';

const SECTION_ICONS: Record<SectionCategory, IconName> = {
  definitions: 'book-alphabet',
  methodsMeans: 'bow-arrow',
  prohibited: 'cancel',
  personalUse: 'basket-outline',
};

export function MoreScreen(): ReactNode {
  const account = useOptionalAccount();
  return (
    <TabScreen title="More">
      <ProfileCard />

      <SectionLabel title="In the field" />
      <ListCard variant="soft">
        <ListRow
          icon="download-outline"
          title="Offline downloads"
          onPress={() => router.navigate('/downloads')}
        />
        <ListRow icon="fish" title="Species guide" onPress={() => router.navigate('/species')} />
      </ListCard>

      <SectionLabel title="General rules" />
      <ListCard variant="soft">
        {sectionCategorySchema.options.map((category) => (
          <ListRow
            key={category}
            icon={SECTION_ICONS[category]}
            tone="blue"
            title={SECTION_CATEGORY_LABELS[category]}
            onPress={() => router.navigate(`/reference/${category}`)}
          />
        ))}
      </ListCard>

      <SectionLabel title="About" />
      <ListCard variant="soft">
        <ListRow
          icon="information-outline"
          tone="supporting"
          title="Credits"
          onPress={() => router.navigate('/credits')}
        />
      </ListCard>
      {account && <SignOutButton />}
    </TabScreen>
  );
}
