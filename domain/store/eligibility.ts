import { RESIDENCY_LABELS, type Residency } from '../accounts/user';
import { addDays, calculateAge, formatDate, type CalendarDate } from '../dates/calendarDate';
import { formatResidencies, REQUIRED_DOCUMENT_NAMES } from './describeProduct';
import { findAgeExemption } from './exemptions';
import {
  checkLimit,
  checkOpenOrders,
  checkOverlap,
  convertItemToHolding,
  type Holding,
} from './holdings';
import type { CartItem, Refusal } from './order';
import type { Product } from './product';
import { getValidityPeriod, overlapsPeriod, type ValidityPeriod } from './term';

/** `residency` and `dob` come from the customer record, never from a form. */
export interface EligibilityContext {
  residency: Residency;
  dob: CalendarDate;
  /** The customer's credentials, and the items of their open orders. */
  holdings: Holding[];
  productsOnSale: Product[];
  today: CalendarDate;
}

const MAX_DAYS_IN_ADVANCE = 365;

function checkResidency({ residencies }: Product, residency: Residency): Refusal | null {
  if (residencies.includes(residency)) return null;
  return {
    code: 'wrong_residency',
    message:
      `This is for ${formatResidencies(residencies)} only. ` +
      `Your record says ${RESIDENCY_LABELS[residency].toLowerCase()}.`,
  };
}

function checkStartDate({ term, startDate }: CartItem, today: CalendarDate): Refusal | null {
  if (term.type !== 'days') return null;
  const latestDate = addDays(today, MAX_DAYS_IN_ADVANCE);
  if (startDate !== null && startDate >= today && startDate <= latestDate) return null;
  return {
    code: 'invalid_start_date',
    message: `Choose a start date from ${formatDate(today)} to ${formatDate(latestDate)}.`,
    field: 'startDate',
  };
}

function checkAge({ minAge, maxAge }: Product, age: number): Refusal | null {
  if (minAge !== null && age < minAge) {
    return { code: 'wrong_age', message: `You must be ${minAge} or older for this.` };
  }
  if (maxAge !== null && age > maxAge) {
    return { code: 'wrong_age', message: `You must be ${maxAge} or younger for this.` };
  }
  return null;
}

// Someone whose exemption ends during `period` may be without a signal on that birthday.
function checkExemption(
  { privileges }: Product,
  { validFrom, validTo }: ValidityPeriod,
  { residency, dob }: EligibilityContext,
): Refusal | null {
  const exemptions = [validFrom, validTo ?? validFrom].flatMap((date) =>
    privileges.map((privilege) => findAgeExemption(privilege, residency, calculateAge(dob, date))),
  );
  const [message] = exemptions;
  return message && !exemptions.includes(null) ? { code: 'not_needed', message } : null;
}

// A permanent licence is free, so claiming it again would undo its revocation.
function checkRevocation({ permanentType }: Product, holdings: Holding[]): Refusal | null {
  const hasRevokedCard = holdings.some(({ isRevoked, validTo }) => isRevoked && validTo === null);
  if (permanentType === null || !hasRevokedCard) return null;
  return {
    code: 'revoked',
    message: 'Your permanent licence was revoked. Contact the agency that issued it.',
  };
}

function checkRequiredLicence(
  { requiredPrivilege }: Product,
  period: ValidityPeriod,
  holdings: Holding[],
  { residency, age }: { residency: Residency; age: number },
): Refusal | null {
  if (requiredPrivilege === null || findAgeExemption(requiredPrivilege, residency, age)) {
    return null;
  }
  // A licence in another order does not count, because that order may never be paid.
  const hasLicence = holdings.some(
    (holding) =>
      holding.orderId === undefined &&
      holding.privileges.includes(requiredPrivilege) &&
      overlapsPeriod(holding, period),
  );
  if (hasLicence) return null;
  return {
    code: 'licence_required',
    message: `You need a ${REQUIRED_DOCUMENT_NAMES[requiredPrivilege]} for the same dates. Add one to your cart first.`,
  };
}

/** Returns the first reason why `item` cannot be ordered together with `otherItems`, or null. */
export function checkItem(
  item: CartItem,
  otherItems: CartItem[],
  context: EligibilityContext,
): Refusal | null {
  const { residency, dob, productsOnSale, today } = context;
  const inputRefusal = checkResidency(item, residency) ?? checkStartDate(item, today);
  if (inputRefusal) return inputRefusal;

  const period = getValidityPeriod(item.term, today, item.startDate);
  const age = calculateAge(dob, period.validFrom);
  const alternatives = productsOnSale.filter(({ residencies }) => residencies.includes(residency));
  const holdings = [
    ...context.holdings.filter(({ isRevoked }) => !isRevoked),
    ...otherItems.map((otherItem) => convertItemToHolding(otherItem, today)),
  ];
  return (
    checkAge(item, age) ??
    checkExemption(item, period, context) ??
    checkRevocation(item, context.holdings) ??
    checkOpenOrders(item, holdings) ??
    checkLimit(item, period, holdings) ??
    checkOverlap(item, period, holdings, alternatives) ??
    checkRequiredLicence(item, period, holdings, { residency, age })
  );
}

/** Checks each item against the rest of the cart, so the order of the items makes no difference. */
export function checkCart(items: CartItem[], context: EligibilityContext): Refusal[] {
  return items.flatMap((item, itemIndex) => {
    const otherItems = items.filter((_otherItem, index) => index !== itemIndex);
    const refusal = checkItem(item, otherItems, context);
    return refusal ? [{ ...refusal, itemIndex }] : [];
  });
}
