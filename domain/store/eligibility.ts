import { RESIDENCY_LABELS, type Residency } from '../accounts/user';
import { addDays, calculateAge, formatDate, type CalendarDate } from '../dates/calendarDate';
import { formatResidencies, REQUIRED_DOCUMENT_NAMES } from './describeProduct';
import { findAgeExemption } from './exemptions';
import {
  checkLimit,
  checkOpenOrders,
  checkOverlap,
  checkRevocation,
  convertItemToHolding,
  sharesPrivilege,
  type Holding,
} from './holdings';
import { createCartItem, type CartItem, type Refusal } from './order';
import type { Product } from './product';
import {
  coversPeriod,
  getAdvanceStartDate,
  getValidityPeriod,
  overlapsPeriod,
  type ValidityPeriod,
} from './term';

/** `residency` and `dob` come from the customer record, never from a form. */
export interface EligibilityContext {
  residency: Residency;
  dob: CalendarDate;
  /** The permanent card on the record. Only the server knows it. */
  permanentType?: Product['permanentType'];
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
      `The record says ${RESIDENCY_LABELS[residency].toLowerCase()}.`,
  };
}

function checkStartDate({ term, startDate }: CartItem, today: CalendarDate): Refusal | null {
  if (term.type !== 'days') {
    if (startDate === null || startDate === getAdvanceStartDate(today)) return null;
    const message = 'A year’s licences go on sale on November 1 of the year before.';
    return { code: 'invalid_start_date', message, field: 'startDate' };
  }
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
    return { code: 'wrong_age', message: `This is for ages ${minAge} and older.` };
  }
  if (maxAge !== null && age > maxAge) {
    return { code: 'wrong_age', message: `This is for ages ${maxAge} and younger.` };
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

/** The free licence of `context.permanentType` with any of `privileges`, if it can be claimed. */
export function findFreeLicence(
  privileges: Product['privileges'],
  otherItems: CartItem[],
  context: EligibilityContext,
): Product | undefined {
  if (!context.permanentType) return undefined;
  return context.productsOnSale.find(
    (product) =>
      product.price === 0 &&
      product.permanentType === context.permanentType &&
      sharesPrivilege(product, { privileges }) &&
      checkItem(createCartItem(product, null), otherItems, context) === null,
  );
}

function checkFreeLicence(
  { price, privileges }: Product,
  otherItems: CartItem[],
  context: EligibilityContext,
): Refusal | null {
  const freeLicence = price > 0 && findFreeLicence(privileges, otherItems, context);
  if (!freeLicence) return null;
  return {
    code: 'free_licence_unclaimed',
    message: `The record has a permanent card, so “${freeLicence.name}” is free. Get that first.`,
    productId: freeLicence.id,
  };
}

function checkRequiredLicence(
  { requiredPrivilege, privileges }: Product,
  period: ValidityPeriod,
  holdings: Holding[],
  { residency, age }: { residency: Residency; age: number },
): Refusal | null {
  if (requiredPrivilege === null || findAgeExemption(requiredPrivilege, residency, age)) {
    return null;
  }
  // A licence in another order does not count, because that order may never be paid.
  const licences = holdings.filter(
    (holding) =>
      holding.orderId === undefined &&
      holding.privileges.includes(requiredPrivilege) &&
      overlapsPeriod(holding, period),
  );
  const licenceName = REQUIRED_DOCUMENT_NAMES[requiredPrivilege];
  if (licences.length === 0) {
    const message = `This needs a ${licenceName} for the same dates. Add one to the cart first.`;
    return { code: 'licence_required', message };
  }
  // A ticket may outlast its licence, but a stamp's days without one are paid for and unusable.
  const isStamp = privileges.length > 0;
  if (!isStamp || coversPeriod(licences, period)) return null;
  return {
    code: 'licence_required',
    message: `The ${licenceName} covers only some of these days. Choose a shorter stamp, other dates or a longer licence.`,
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
    checkRevocation(item, period, context.holdings) ??
    checkOpenOrders(item, holdings) ??
    checkLimit(item, period, holdings) ??
    checkOverlap(item, period, holdings, alternatives) ??
    checkFreeLicence(item, otherItems, context) ??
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
