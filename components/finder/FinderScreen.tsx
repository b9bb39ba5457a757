import { findHunts, getDateRange } from '@ptarmigan/domain/finder/findHunts';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { useMemo, type ReactNode } from 'react';

import { RulesGate } from '@/components/downloads/RulesGate';
import { openAreasOnMap } from '@/components/map/mapNavigation';
import { formatPeriod } from '@/components/regulations/huntText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useEmergencyOrders } from '@/hooks/useEmergencyOrders';
import { useHuntFilter } from '@/hooks/useHuntFilter';
import { useOptionalRules } from '@/hooks/useRules';

import { FinderResults } from './FinderResults';
import { formatSpeciesName } from './finderText';

export function FinderScreen(): ReactNode {
  const rules = useOptionalRules();
  const { emergencyOrders } = useEmergencyOrders();
  const { filter } = useHuntFilter();
  const now = useCurrentMinute();
  const range = getDateRange(filter, useToday());
  const results = useMemo(
    () => (rules ? findHunts(rules, emergencyOrders, filter, now) : []),
    [rules, emergencyOrders, filter, now],
  );

  const areaIds = results.map(({ area }) => area.id);
  const huntCount = results.reduce((count, { hunts }) => count + hunts.length, 0);
  const subject = filter.speciesCode === null ? 'Hunts' : formatSpeciesName(filter.speciesCode);
  const summary = results.length > 0 && (
    <Row>
      <Column gap="xs" fill aria-live="polite">
        <Text variant="rowTitle">{formatCount(huntCount, 'hunt')}</Text>
        <Text variant="caption" color="supporting">
          in {formatCount(results.length, 'unit')}
        </Text>
      </Column>
      <Button
        label="Show on map"
        icon="map-outline"
        onPress={() => openAreasOnMap(areaIds, `${subject}, ${formatPeriod(range)}`)}
      />
    </Row>
  );

  return (
    <StackScreen title="Find a hunt" scrollable={rules === null} footer={summary}>
      <RulesGate>
        <FinderResults results={results} range={range} />
      </RulesGate>
    </StackScreen>
  );
}
