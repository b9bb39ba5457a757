import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { resolveReportDue } from '@ptarmigan/domain/harvests/reportDue';
import type { CartItem } from '@ptarmigan/domain/store/order';
import { getValidityPeriod } from '@ptarmigan/domain/store/term';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { eq } from 'drizzle-orm';

import { issueCredential, type CredentialDetails } from '../credentials/issuing';
import { loadSigner } from '../credentials/signingKeys';
import { credentials } from '../credentials/tables';
import { lockCustomer } from '../customers/lockCustomer';
import type { Customer } from '../customers/tables';
import type { Transaction } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { generateReferenceNumber } from '../referenceNumber';
import { updateOrder } from './orderRows';
import type { OrderRow } from './tables';

async function buildCredentialDetails(
  transaction: Transaction,
  order: OrderRow,
  item: CartItem,
  { permanentId, permanentIssueDate }: Customer,
  today: CalendarDate,
): Promise<CredentialDetails> {
  // Dates are set at issue, so a payment that lands after midnight buys no day that has passed.
  const period = getValidityPeriod(item.term, today, item.startDate);
  const details: CredentialDetails = {
    number: generateReferenceNumber(),
    productCode: item.id,
    kind: item.kind,
    type: item.name,
    speciesCodes: item.speciesCodes,
    issueDate: today,
    reportDue: resolveReportDue(item.reportDue, period.validFrom),
    surcharge: item.surcharge ?? null,
    signature: { name: order.declaration.signature, signedAt: order.createdAt.toISOString() },
    isPaper: false,
    ...period,
  };
  if (item.permanentType === null || permanentId === null || permanentIssueDate === null) {
    return details;
  }

  const sameNumberCount = await transaction.$count(
    credentials,
    eq(credentials.normalizedNumber, normalizeIdentifier(permanentId)),
  );
  return {
    ...details,
    number: sameNumberCount === 0 ? permanentId : details.number,
    validFrom: permanentIssueDate,
    issueDate: permanentIssueDate,
  };
}

/** Issues the credentials of a free or paid `order`, which was read under its customer's lock. */
export async function fulfilOrder(
  { clock, signingSecret }: ServerDependencies,
  transaction: Transaction,
  order: OrderRow,
): Promise<OrderRow> {
  const today = getAlaskaDate(clock.getTime());
  const customer = await lockCustomer(transaction, order.customerId, 'share');
  const signer = await loadSigner(transaction, signingSecret);

  const credentialIds: string[] = [];
  for (const item of order.items) {
    const details = await buildCredentialDetails(transaction, order, item, customer, today);
    const credential = await issueCredential(transaction, signer, customer, details);
    credentialIds.push(credential.id);
  }
  return updateOrder(transaction, order, {
    status: 'fulfilled',
    credentialIds,
    mailDueAt: clock.getTime(),
  });
}
