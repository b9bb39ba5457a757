import { isSignatureOf } from '../accounts/names';
import { isAdult } from '../accounts/person';
import { RESIDENCY_LABELS, type Residency } from '../accounts/user';
import { calculateAge, type CalendarDate } from '../dates/calendarDate';
import { formatCount } from '../text/formatCount';
import { normalizeIdentifier } from '../text/normalize';
import type { Refusal } from './order';
import type { Product } from './product';
import type { EligibilityRequest } from './requests';

interface CustomerRecord {
  name: string;
  dob: CalendarDate;
  residency: Residency;
  permanentId: string | null;
  permanentType: Product['permanentType'];
}

function checkResidency(residency: Residency, customer: CustomerRecord): Refusal | null {
  if (residency === customer.residency) return null;
  return {
    code: 'residency_mismatch',
    message:
      `The record says ${RESIDENCY_LABELS[customer.residency].toLowerCase()}. ` +
      'If that has changed, ask the agency to update it before you buy.',
    field: 'residency',
  };
}

function checkYears(years: number, items: Product[], age: number): Refusal | null {
  const requiredYears = Math.max(0, ...items.map((item) => item.requiresResidencyYears ?? 0));
  if (requiredYears === 0) return null;
  if (years > age) {
    return {
      code: 'too_many_residency_years',
      message: `Enter at most ${age}, the age on the record.`,
      field: 'residencyYears',
    };
  }
  if (years >= requiredYears) return null;
  return {
    code: 'too_few_residency_years',
    message: `This needs at least ${formatCount(requiredYears, 'full year')} of living in Alaska.`,
    field: 'residencyYears',
  };
}

function checkPermanentId(
  permanentId: string,
  items: Product[],
  customer: CustomerRecord,
): Refusal | null {
  const isOwnId =
    customer.permanentId !== null &&
    normalizeIdentifier(customer.permanentId) === normalizeIdentifier(permanentId);
  const unproven = items.find(
    ({ permanentType }) => permanentType && !(isOwnId && permanentType === customer.permanentType),
  );
  if (!unproven) return null;
  return {
    code: 'permanent_id_mismatch',
    message:
      `The record has no permanent ${unproven.permanentType} card with that number. ` +
      'Check the card, or apply to the agency for one.',
    field: 'permanentId',
  };
}

/**
 * An adult signs their own name, and the account's holder signs for a child. Undefined for a child
 * if the account has no record of its own, and so no known name.
 */
export function getSignerName(
  customer: Pick<CustomerRecord, 'name' | 'dob'>,
  accountHolderName: string | undefined,
  today: CalendarDate,
): string | undefined {
  return isAdult(customer.dob, today) ? customer.name : accountHolderName;
}

function checkSignature(
  signature: string | undefined,
  signerName: string | undefined,
): Refusal | null {
  if (signerName === undefined) {
    return {
      code: 'signer_unknown',
      message: 'Link your own record in Family before you sign for a child.',
      field: 'signature',
    };
  }
  if (!signature || isSignatureOf(signature, signerName)) return null;
  return {
    code: 'signature_mismatch',
    message: `${signerName} must sign this, with first name and surname.`,
    field: 'signature',
  };
}

interface DeclarationContext {
  customer: CustomerRecord;
  accountHolderName: string | undefined;
  today: CalendarDate;
}

/** Compares what the buyer typed with what `items` require and with the customer record. */
export function checkDeclaration(
  { residency, residencyYears, permanentId, signature }: Omit<EligibilityRequest, 'items'>,
  items: Product[],
  { customer, accountHolderName, today }: DeclarationContext,
): Refusal[] {
  return [
    checkResidency(residency, customer),
    checkYears(residencyYears ?? 0, items, calculateAge(customer.dob, today)),
    checkPermanentId(permanentId ?? '', items, customer),
    checkSignature(signature, getSignerName(customer, accountHolderName, today)),
  ].filter((refusal) => refusal !== null);
}
