import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { findAreaByLabel } from '@ptarmigan/domain/regulations/areaTree';
import type { EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RulesGate } from '@/components/downloads/RulesGate';
import { openSearchResults } from '@/components/search/searchNavigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEmergencyOrders } from '@/hooks/useEmergencyOrders';
import { useUnexpiredEmergencyOrders } from '@/hooks/useHunts';
import { usePackages } from '@/hooks/usePackages';
import { useRules } from '@/hooks/useRules';

import { EmergencyOrderCard } from './EmergencyOrderCard';
import { openArea } from './regulationNavigation';
import { RegulationNotices } from './RegulationNotices';

/** Links to the order's areas. Without areas, search lists the subunits that have its hunt codes. */
function EmergencyOrderLinks({ emergencyOrder }: { emergencyOrder: EmergencyOrder }): ReactNode {
  const { areas } = useRules();
  const namedAreas = emergencyOrder.areas.flatMap((label) => findAreaByLabel(areas, label) ?? []);
  const huntCodes = namedAreas.length > 0 ? [] : emergencyOrder.huntCodes;
  return (
    <Row wrap style={styles.links}>
      {namedAreas.map(({ id, name }) => (
        <Button key={id} label={name} variant="secondary" onPress={() => openArea(id)} />
      ))}
      {huntCodes.map((code) => (
        <Button
          key={code}
          label={`Hunt ${code}`}
          variant="secondary"
          onPress={() => openSearchResults(code)}
        />
      ))}
    </Row>
  );
}

export function EmergencyOrdersScreen(): ReactNode {
  const { confirmedAt } = useEmergencyOrders();
  const emergencyOrders = useUnexpiredEmergencyOrders();
  const check = useAsyncAction(usePackages((packages) => packages.checkVersions));
  const checkNote =
    confirmedAt === null
      ? 'Connect to check for emergency orders.'
      : `Checked ${formatAlaskaDateTime(new Date(confirmedAt))}. An order issued since then is not shown.`;

  return (
    <StackScreen title="Emergency orders">
      <RulesGate>
        <RegulationNotices />
        {emergencyOrders.length === 0 ? (
          <EmptyState icon="bullhorn-outline" title="No orders on this phone" message={checkNote} />
        ) : (
          <Text variant="caption" color="supporting">
            {checkNote}
          </Text>
        )}
        {emergencyOrders.map((emergencyOrder) => (
          <EmergencyOrderCard key={emergencyOrder.number} emergencyOrder={emergencyOrder}>
            <EmergencyOrderLinks emergencyOrder={emergencyOrder} />
          </EmergencyOrderCard>
        ))}
        <Button
          label="Check for new orders"
          icon="refresh"
          variant="secondary"
          busy={check.isRunning}
          onPress={check.runAction}
        />
      </RulesGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  links: { paddingTop: spacing.xs },
});
