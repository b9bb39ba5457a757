import type { FormerPerson } from '@ptarmigan/domain/accounts/formerPeople';
import { formatCredentialName } from '@ptarmigan/domain/harvests/formatHarvest';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useWallet } from '@/hooks/useWallet';

const REMOVED_MESSAGE =
  'This phone can no longer show that person’s licences. Carry them on another phone or on paper.';
const LOST_MESSAGE =
  'The agency’s server has lost this link. Add the record again, and this phone resends its reports.';

function FormerPersonNotice({ person }: { person: FormerPerson }): ReactNode {
  const missingCredentials = useWallet((wallet) => wallet.missingCredentials);
  const dismissFormerPerson = useWallet((wallet) => wallet.dismissFormerPerson);
  const credentialLines = missingCredentials
    .filter(({ customerId }) => customerId === person.customerId)
    .map((credential) => `Not shown: ${formatCredentialName(credential)}`);

  return (
    <Banner
      kind="warning"
      title={`${person.name} is no longer on your account`}
      message={[person.isRemoved ? REMOVED_MESSAGE : LOST_MESSAGE, ...credentialLines].join('\n')}
      action={{ label: 'Dismiss', onPress: () => void dismissFormerPerson(person.customerId) }}
    />
  );
}

/** Names each person whose documents have left this phone, until the user dismisses it. */
export function FormerPeopleNotices(): ReactNode {
  return useWallet((wallet) => wallet.formerPeople).map((person) => (
    <FormerPersonNotice key={person.customerId} person={person} />
  ));
}
