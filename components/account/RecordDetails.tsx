import type { Person } from '@ptarmigan/domain/accounts/person';
import { RESIDENCY_LABELS } from '@ptarmigan/domain/accounts/user';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';

interface RecordDetailsProps extends Pick<Person, 'name' | 'dob' | 'residency'> {
  customerNumber?: string;
}

export function RecordDetails({
  name,
  dob,
  residency,
  customerNumber,
}: RecordDetailsProps): ReactNode {
  return (
    <ListCard variant="soft">
      <DetailRow label="Name" value={name} />
      <DetailRow label="Date of birth" value={formatDate(dob)} />
      <DetailRow label="Residency" value={RESIDENCY_LABELS[residency]} />
      {customerNumber ? <DetailRow label="Customer number" value={customerNumber} /> : null}
    </ListCard>
  );
}
