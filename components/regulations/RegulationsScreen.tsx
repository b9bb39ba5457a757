import { getChildAreas } from '@ptarmigan/domain/regulations/areaTree';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RulesGate } from '@/components/downloads/RulesGate';
import { openHuntFinder } from '@/components/finder/finderNavigation';
import { LocationOffBanner } from '@/components/location/LocationOffBanner';
import { NearMeButton } from '@/components/location/NearMeButton';
import { ReferenceLinks } from '@/components/reference/ReferenceLinks';
import { SearchLauncher } from '@/components/search/SearchLauncher';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRules } from '@/hooks/useRules';

import { EmergencyOrderSummary } from './EmergencyOrderSummary';
import { RegionRow } from './RegionRow';
import { RegulationNotices } from './RegulationNotices';

function RegionList(): ReactNode {
  const regions = getChildAreas(useRules().areas, null);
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
      <LocationOffBanner />
      <SearchLauncher />
      <ListCard>
        <ListRow
          icon="target"
          title="Find a hunt"
          detail="By species, dates and permit, statewide"
          onPress={openHuntFinder}
        />
      </ListCard>
      <Row wrap>
        <Button
          label="Fishing"
          icon="fish"
          variant="secondary"
          style={styles.link}
          onPress={() => router.navigate('/fishing')}
        />
        <Button
          label="Downloads"
          icon="download-outline"
          variant="secondary"
          style={styles.link}
          onPress={() => router.navigate('/downloads')}
        />
      </Row>

      <RulesGate>
        <SectionLabel title="Hunting" />
        <RegulationNotices />
        <RegionList />
        <EmergencyOrderSummary />
      </RulesGate>

      <SectionLabel title="General rules" />
      <ReferenceLinks />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1 },
});
