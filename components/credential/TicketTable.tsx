import { groupCredentials } from '@ptarmigan/domain/credentials/walletGroups';
import { coversOneAnimal } from '@ptarmigan/domain/harvests/credentialUse';
import { overlapsPeriod } from '@ptarmigan/domain/store/term';
import type { ReactNode } from 'react';

import { useToday } from '@/hooks/useClock';
import { useCredentials, type HeldCredential } from '@/hooks/useCredentials';

import { RecordRow, RecordTable } from './RecordTable';
import { useStatusLabel } from './useStatusLabel';

function TicketRow({ ticket }: { ticket: HeldCredential }): ReactNode {
  return <RecordRow title={ticket.type} detail={useStatusLabel(ticket)} value={ticket.number} />;
}

/** The holder's unexpired tickets, hunt permits and tags whose dates overlap those of `licence`. */
export function TicketTable({ licence }: { licence: HeldCredential }): ReactNode {
  const overlapping = useCredentials()
    .filter((item) => item.customerId === licence.customerId && coversOneAnimal(item))
    .filter((item) => overlapsPeriod(item, licence));
  const { valid, upcoming, inactive } = groupCredentials(overlapping, useToday());
  const tickets = [...valid, ...upcoming, ...inactive];
  if (tickets.length === 0) return null;

  return (
    <RecordTable title="Tickets, permits and tags">
      {tickets.map((ticket) => (
        <TicketRow key={ticket.id} ticket={ticket} />
      ))}
    </RecordTable>
  );
}
