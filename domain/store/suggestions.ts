import type { CalendarDate } from '../dates/calendarDate';
import { checkCartConflict, listKeptItems, listReplacedItems } from './cart';
import { checkItem, findFreeLicence, type EligibilityContext } from './eligibility';
import { convertItemToHolding, sharesPrivilege, type Holding } from './holdings';
import { createCartItem, type CartItem, type Refusal } from './order';
import { calculateTotal, formatPrice } from './price';
import type { Product } from './product';
import { formatPeriod, getAdvanceStartDate, getValidityPeriod, overlapsPeriod } from './term';

/** Like a refusal, but the buyer may go on. */
type Advice = Pick<Refusal, 'code' | 'message' | 'productId'>;

/** Checks `item` against the cart as it would be once `item` is added. */
export function checkNewItem(
  item: CartItem,
  cartItems: CartItem[],
  context: EligibilityContext,
): Refusal | null {
  const keptItems = listKeptItems(item, cartItems, context.today);
  return checkItem(item, keptItems, context) ?? checkCartConflict(item, keptItems, context);
}

/** The start dates of the current `holdings` that are `product`, or the licence that it needs. */
function listRelatedDates(
  { id, requiredPrivilege }: Product,
  holdings: Holding[],
  today: CalendarDate,
): CalendarDate[] {
  return holdings
    .filter(({ isRevoked, validTo }) => !isRevoked && (validTo === null || validTo >= today))
    .filter(
      ({ productId, privileges }) =>
        productId === id || (requiredPrivilege !== null && privileges.includes(requiredPrivilege)),
    )
    .map(({ validFrom }) => (validFrom > today ? validFrom : today));
}

/** Prefers the start of the licence last added to the cart, then of the earliest one held. */
export function suggestStartDate(
  product: Product,
  cartItems: CartItem[],
  context: EligibilityContext,
): CalendarDate {
  const { holdings, today } = context;
  const cartHoldings = cartItems.map((item) => convertItemToHolding(item, today));
  const dates = [
    ...listRelatedDates(product, cartHoldings, today).reverse(),
    ...listRelatedDates(product, holdings, today).sort(),
    ...(product.term.type === 'calendarYear' ? [today, getAdvanceStartDate(today) ?? today] : []),
  ];
  const isAccepted = (date: CalendarDate): boolean =>
    checkNewItem(createCartItem(product, date), cartItems, context) === null;
  return dates.find(isAccepted) ?? dates[0] ?? today;
}

/** A stamp with the same term as one of `licences`, if it can be added to the cart. */
export function suggestStamp(
  licences: Product[],
  cartItems: CartItem[],
  context: EligibilityContext,
): Product | undefined {
  const isStampFor = (
    { privileges, requiredPrivilege, term }: Product,
    licence: Product,
  ): boolean =>
    privileges.length > 0 &&
    requiredPrivilege !== null &&
    licence.privileges.includes(requiredPrivilege) &&
    JSON.stringify(term) === JSON.stringify(licence.term);
  return context.productsOnSale
    .filter((product) => licences.some((licence) => isStampFor(product, licence)))
    .map((stamp) => createCartItem(stamp, suggestStartDate(stamp, cartItems, context)))
    .find((stamp) => checkItem(stamp, cartItems, context) === null);
}

/** Names one product that covers some of `cartItems` for less than they cost. */
export function suggestCheaperProduct(
  cartItems: CartItem[],
  context: EligibilityContext,
): Advice | null {
  const advice = context.productsOnSale
    .filter(({ permanentType }) => permanentType === null)
    .map((product) => createCartItem(product, cartItems[0]?.startDate ?? context.today))
    .map((item) => {
      const replacedItems = listReplacedItems(item, cartItems, context.today);
      return { item, saving: calculateTotal(replacedItems) - item.price };
    })
    .sort((left, right) => right.saving - left.saving)
    .find(({ item, saving }) => saving > 0 && checkNewItem(item, cartItems, context) === null);
  if (!advice) return null;
  return {
    code: 'cheaper_product',
    message: `“${advice.item.name}” covers the same for ${formatPrice(advice.saving)} less.`,
    productId: advice.item.id,
  };
}

// The phone does not know whether the record has a card, so this goes by age and residency.
function suggestSeniorLicence(
  privileges: Product['privileges'],
  cartItems: CartItem[],
  context: EligibilityContext,
): Advice | null {
  const licence = findFreeLicence(privileges, cartItems, { ...context, permanentType: 'senior' });
  if (!licence) return null;
  return {
    code: 'free_for_seniors',
    message: `There is no need to pay for a licence: “${licence.name}” is free with a senior card from the agency.`,
    productId: licence.id,
  };
}

function warnOfOverlap(
  item: CartItem,
  cartItems: CartItem[],
  { holdings, today }: EligibilityContext,
): Advice | null {
  const period = getValidityPeriod(item.term, today, item.startDate);
  const keptItems = listKeptItems(item, cartItems, today);
  const holding = [...holdings, ...keptItems.map((kept) => convertItemToHolding(kept, today))].find(
    (other) => !other.isRevoked && sharesPrivilege(other, item) && overlapsPeriod(other, period),
  );
  if (!holding) return null;
  const message = `“${holding.name}” already covers part of this (${formatPeriod(holding)}).`;
  return { code: 'overlap', message };
}

/** Says how the buyer could pay less than for `item`, or than for the licence that it needs. */
export function findAdvice(
  item: CartItem,
  cartItems: CartItem[],
  context: EligibilityContext,
): Advice | null {
  const refusal = checkNewItem(item, cartItems, context);
  if (refusal?.code === 'licence_required' && item.requiredPrivilege !== null) {
    return suggestSeniorLicence([item.requiredPrivilege], cartItems, context);
  }
  if (refusal || item.price === 0) return null;
  return (
    suggestSeniorLicence(item.privileges, cartItems, context) ??
    warnOfOverlap(item, cartItems, context)
  );
}

/** `product` as the store lists it: an annual one for this year, a short one as suggested. */
export function createListedItem(
  product: Product,
  cartItems: CartItem[],
  context: EligibilityContext,
): CartItem {
  const isShortTerm = product.term.type === 'days';
  return createCartItem(
    product,
    isShortTerm ? suggestStartDate(product, cartItems, context) : null,
  );
}
