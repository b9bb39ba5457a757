import type { Carrier } from '@ptarmigan/domain/accounts/person';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';

function CarrierCard({
  name,
  email,
  onRemove,
}: Carrier & { onRemove: () => Promise<void> }): ReactNode {
  return (
    <Card variant="soft">
      <Column gap="xs">
        {name !== null && <Text variant="rowTitle">{name}</Text>}
        <Text variant="detail" color="supporting">
          {email}
        </Text>
      </Column>
      <RemoveButton
        name={name ?? email}
        message="Your licences leave their phone when it next connects, and they can no longer buy or report for you. The licences on your own phone stay valid."
        onRemove={onRemove}
      />
    </Card>
  );
}

/** The other accounts that carry this account's own record. Needs a connection. */
export function CarrierList(): ReactNode {
  const fetchCarriers = useSession((session) => session.fetchCarriers);
  const removeCarrier = useSession((session) => session.removeCarrier);
  const [carriers, setCarriers] = useState<Carrier[] | null>(null);
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    fetchCarriers().then(setCarriers),
  );
  const loadCarriers = useEffectEvent(runAction);
  useEffect(() => loadCarriers(), []);

  return (
    <>
      <SectionLabel title="Who else carries your licences" />
      {isRunning && <Text color="supporting">Checking</Text>}
      {errorMessage !== null && (
        <Banner
          kind="warning"
          title="Could not check"
          message={errorMessage}
          action={{ label: 'Try again', onPress: runAction }}
        />
      )}
      {carriers?.length === 0 && (
        <Text color="supporting">Nobody. Anyone who asks needs a code that we email to you.</Text>
      )}
      {carriers?.map((carrier) => (
        <CarrierCard
          key={carrier.accountId}
          {...carrier}
          onRemove={() => removeCarrier(carrier.accountId).then(setCarriers)}
        />
      ))}
    </>
  );
}
