import type { AccessRole } from '@ptarmigan/domain/accounts/person';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/useSession';

import { AgencyContact } from './AgencyContact';
import { ExistingRecordForm } from './ExistingRecordForm';
import { RecordForm } from './RecordForm';
import { SignInBanner } from './SignInBanner';

interface LinkCustomerProps {
  role: AccessRole;
  onLinked?: () => void;
}

const WORDING = {
  holder: {
    newTitle: 'Start your record',
    toNew: 'I have never held a licence',
    toExisting: 'I have held a licence before',
  },
  carrier: {
    newTitle: 'Start their record',
    toNew: 'They have never held a licence',
    toExisting: 'They have held a licence before',
  },
};

/** Puts an existing or a new record on the account. */
export function LinkCustomer({ role, onLinked }: LinkCustomerProps): ReactNode {
  const [isNewRecord, setIsNewRecord] = useState(false);
  const linkRecord = useSession((session) => session.linkRecord);
  const startRecord = useSession((session) => session.startRecord);
  const { newTitle, toNew, toExisting } = WORDING[role];

  return (
    <>
      <SignInBanner message="You need to be signed in to link a record." />
      {isNewRecord ? (
        <RecordForm
          title={newTitle}
          submitLabel="Start record"
          saveRecord={(request) => startRecord(role, request).then(onLinked)}
          onLinkInstead={() => setIsNewRecord(false)}
        />
      ) : (
        <ExistingRecordForm
          role={role}
          linkRecord={(request) => linkRecord(role, request).then(onLinked)}
        />
      )}
      <Button
        label={isNewRecord ? toExisting : toNew}
        variant="link"
        onPress={() => setIsNewRecord(!isNewRecord)}
      />
      <AgencyContact />
    </>
  );
}
