import { RESIDENCY_LABELS, type Residency } from '../accounts/user';
import { calculateAge, type CalendarDate } from '../dates/calendarDate';
import { formatCount } from '../text/formatCount';
import { foldText, normalizeIdentifier } from '../text/normalize';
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
      `Your record says ${RESIDENCY_LABELS[customer.residency].toLowerCase()}. ` +
      'If that has changed, ask the agency to update it before you buy.',
    field: 'residency',
  };
}

function checkYears(years: number, items: Product[], age: number): Refusal | null {
  const requiredYears = Math.max(0, ...items.map((item) => item.requiresResidencyYears ?? 0));
  if (requiredYears === 0 || Math.min(years, age) >= requiredYears) return null;
  return {
    code: 'too_few_residency_years',
    message: `You must have lived in Alaska for at least ${formatCount(requiredYears, 'full year')}.`,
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
      `Your record has no permanent ${unproven.permanentType} card with that number. ` +
      'Check your card, or apply to the agency for one.',
    field: 'permanentId',
  };
}

// One shared word is enough: people leave out middle names, and shorten or change the others.
function checkSignature(signature: string, { name }: CustomerRecord): Refusal | null {
  const nameWords = foldText(name).split(' ');
  const signatureWords = foldText(signature).split(' ');
  if (signatureWords.some((word) => nameWords.includes(word))) return null;
  return {
    code: 'signature_mismatch',
    message: `Sign with the name on your record: ${name}.`,
    field: 'signature',
  };
}

/** Compares what the buyer typed with what `items` require and with the customer record. */
export function checkDeclaration(
  { residency, residencyYears, permanentId, signature }: Omit<EligibilityRequest, 'items'>,
  items: Product[],
  customer: CustomerRecord,
  today: CalendarDate,
): Refusal[] {
  return [
    checkResidency(residency, customer),
    checkYears(residencyYears ?? 0, items, calculateAge(customer.dob, today)),
    checkPermanentId(permanentId ?? '', items, customer),
    signature === undefined ? null : checkSignature(signature, customer),
  ].filter((refusal) => refusal !== null);
}
