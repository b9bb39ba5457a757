import { getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatewideGate } from '@/components/downloads/StatewideGate';
import { LocationOffBanner } from '@/components/location/LocationOffBanner';
import { NearMeButton } from '@/components/location/NearMeButton';
import { ReferenceLinks } from '@/components/reference/ReferenceLinks';
import { SearchLauncher } from '@/components/search/SearchLauncher';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useStatewidePackage } from '@/hooks/useStatewidePackage';

import { EmergencyOrderSummary } from './EmergencyOrderSummary';
import { RegionRow } from './RegionRow';
import { RegulationNotices } from './RegulationNotices';

function RegionList(): ReactNode {
  const regions = getChildAreas(useStatewidePackage().areas, null);
  return (
    <ListCard>
      {regions.map((region) => (
        <RegionRow key={region.id} region={region} />
      ))}
    </ListCard>
  );
}

export function RegulationsScreen(): ReactNode {
  return (
    <TabScreen title="Regulations" headerAction={<NearMeButton />}>
      <StatewideGate>
        <LocationOffBanner />
        <SearchLauncher />
        <RegulationNotices />
        <SectionLabel title="Hunting" />
        <RegionList />
        <EmergencyOrderSummary />
      </StatewideGate>

      <SectionLabel title="Fishing and downloads" />
      <ListCard>
        <ListRow icon="fish" title="Fishing" onPress={() => router.navigate('/fishing')} />
        <ListRow
          icon="download-outline"
          title="Offline downloads"
          onPress={() => router.navigate('/downloads')}
        />
      </ListCard>

      <SectionLabel title="General rules" />
      <ReferenceLinks />
    </TabScreen>
  );
}
