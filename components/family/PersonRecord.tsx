import type { Person } from '@ptarmigan/domain/accounts/person';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { LostPurchasesWarning } from '@/components/account/LostPurchasesWarning';
import { RecordDetails } from '@/components/account/RecordDetails';
import { UnsentHarvestsWarning } from '@/components/account/UnsentHarvestsWarning';
import { Button } from '@/components/ui/Button';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useSession } from '@/hooks/useSession';
import { useWallet } from '@/hooks/useWallet';

/** A record's details, with the ways to change them or to take it off the account. */
export function PersonRecord({ person }: { person: Person }): ReactNode {
  const { customerId, customerNumber, name, isOwn } = person;
  const removeRecord = useSession((session) => session.removeRecord);
  const hasCredentials = useWallet(({ credentials }) =>
    credentials.some((credential) => credential.customerId === customerId),
  );
  // The server also checks for reports, open orders and other accounts.
  const isEmpty = person.isStartedInApp && !hasCredentials;

  async function handleRemove(): Promise<void> {
    await removeRecord(customerId);
    showToast(`${name} removed`);
    router.dismissTo(isOwn ? '/' : '/family');
  }

  return (
    <>
      <RecordDetails {...person} />
      <Text variant="detail" color="supporting">
        {isEmpty
          ? 'You can correct these details until the record holds a licence or a report.'
          : 'These details are signed into every licence. To change them, contact the agency.'}
      </Text>
      {isEmpty ? (
        <Button
          label="Correct details"
          icon="pencil-outline"
          variant="secondary"
          onPress={() => router.navigate(`/person/${customerId}/correct`)}
        />
      ) : (
        <AgencyContact />
      )}
      {(isEmpty || !isOwn) && (
        <RemoveButton
          name={isOwn ? 'this record' : name}
          message={
            isEmpty
              ? 'This record holds no licences. Afterwards you can link another, or start again.'
              : `Their licences stay valid, but leave your account and this phone. To add them again you will need their date of birth and customer number, ${customerNumber}.`
          }
          onRemove={handleRemove}
        >
          <UnsentHarvestsWarning
            customerId={customerId}
            consequence="Anything sent after the removal goes to the agency for review, not as a report."
          />
          <LostPurchasesWarning customerId={customerId} />
        </RemoveButton>
      )}
    </>
  );
}
