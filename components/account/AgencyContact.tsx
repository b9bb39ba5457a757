import { listContactLinks, type ContactLink } from '@ptarmigan/domain/accounts/agency';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAgency } from '@/hooks/useAgency';

const LINK_LABELS: Record<ContactLink['kind'], string> = {
  phone: 'Call',
  email: 'Send email',
  web: 'Website',
};

/** Goes on every screen that says to contact the agency. Works offline and signed out. */
export function AgencyContact(): ReactNode {
  const agency = useAgency();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  if (!agency) return null;

  function openLink(url: string): void {
    setErrorMessage(null);
    openURL(url).catch(() => setErrorMessage('That did not open. Copy the details above.'));
  }

  const links = listContactLinks(agency.contact);
  return (
    <Card variant="soft">
      <Column gap="xs">
        <Text variant="rowTitle">Contact {agency.name}</Text>
        <Text variant="detail" color="supporting" selectable>
          {agency.contact}
        </Text>
      </Column>
      {links.length > 0 && (
        <Row wrap>
          {links.map(({ kind, url }) => (
            <Button
              key={kind}
              label={LINK_LABELS[kind]}
              variant="secondary"
              onPress={() => openLink(url)}
            />
          ))}
        </Row>
      )}
      <ErrorBanner message={errorMessage} />
    </Card>
  );
}
