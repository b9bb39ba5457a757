import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { SignOutButton } from '@/components/account/SignOutButton';
import { ReferenceLinks } from '@/components/reference/ReferenceLinks';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOptionalAccount } from '@/hooks/useAccount';

import { ProfileCard } from './ProfileCard';

export function MoreScreen(): ReactNode {
  const account = useOptionalAccount();
  return (
    <TabScreen title="More">
      <ProfileCard />
      {account && (
        <ListCard variant="soft">
          <ListRow
            icon="account-multiple-outline"
            title="Family"
            onPress={() => router.navigate('/family')}
          />
          <ListRow
            icon="cart-outline"
            title="Purchases"
            onPress={() => router.navigate('/purchases')}
          />
        </ListCard>
      )}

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
      <ReferenceLinks variant="soft" />

      <SectionLabel title="About" />
      <ListCard variant="soft">
        <ListRow
          icon="information-outline"
          tone="supporting"
          title="Credits"
          onPress={() => router.navigate('/credits')}
        />
      </ListCard>
      <AgencyContact />
      {account && <SignOutButton />}
    </TabScreen>
  );
}
