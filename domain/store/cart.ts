import { getYear, type CalendarDate } from '../dates/calendarDate';
import { describeMovedStart } from './describeOrder';
import { checkItem, type EligibilityContext } from './eligibility';
import { createCartItem, type CartItem, type Refusal } from './order';
import { formatPrice } from './price';
import { containsPeriod, getValidityPeriod } from './term';

export interface CartLine {
  /** What would be ordered today. */
  item: CartItem;
  /** How `item` differs from what the buyer chose. */
  changes: string[];
  refusal: Refusal | null;
}

const NOT_ON_SALE: Refusal = {
  code: 'not_on_sale',
  message: 'This is no longer on sale. Remove it to continue.',
};

export function omitItem(items: CartItem[], itemIndex: number): CartItem[] {
  return items.filter((_item, index) => index !== itemIndex);
}

/** The other licences and stamps that `item` covers in full, and so replaces in a cart. */
export function listReplacedItems(
  item: CartItem,
  cartItems: CartItem[],
  today: CalendarDate,
): CartItem[] {
  const period = getValidityPeriod(item.term, today, item.startDate);
  return cartItems.filter(
    ({ id, privileges, term, startDate }) =>
      id !== item.id &&
      privileges.length > 0 &&
      privileges.every((privilege) => item.privileges.includes(privilege)) &&
      containsPeriod(period, getValidityPeriod(term, today, startDate)),
  );
}

/** What remains of `cartItems` when `item` is added. */
export function listKeptItems(
  item: CartItem,
  cartItems: CartItem[],
  today: CalendarDate,
): CartItem[] {
  const replacedItems = listReplacedItems(item, cartItems, today);
  return cartItems.filter((cartItem) => !replacedItems.includes(cartItem));
}

/** Refuses `item` if adding it would get one of `keptItems` refused at checkout. */
export function checkCartConflict(
  item: CartItem,
  keptItems: CartItem[],
  context: EligibilityContext,
): Refusal | null {
  const conflictingItem = keptItems.find((keptItem, index) => {
    const otherItems = omitItem(keptItems, index);
    return (
      checkItem(keptItem, [...otherItems, item], context) &&
      !checkItem(keptItem, otherItems, context)
    );
  });
  if (!conflictingItem) return null;
  const message = `This overlaps “${conflictingItem.name}” in the cart. Remove that first.`;
  return { code: 'in_cart', message };
}

function updateItem(item: CartItem, { productsOnSale, today }: EligibilityContext): CartItem {
  const product = productsOnSale.find(({ id }) => id === item.id) ?? item;
  return createCartItem(product, getValidityPeriod(product.term, today, item.startDate).validFrom);
}

/** Moves an item that has lost its licence to the start of one in the cart that covers it. */
function alignWithLicence(
  item: CartItem,
  otherItems: CartItem[],
  context: EligibilityContext,
): CartItem {
  if (checkItem(item, otherItems, context)?.code !== 'licence_required') return item;
  const movedItem = otherItems
    .filter(({ privileges }) =>
      privileges.some((privilege) => privilege === item.requiredPrivilege),
    )
    .map(({ startDate }) => createCartItem(item, startDate ?? context.today))
    .find((candidate) => checkItem(candidate, otherItems, context) === null);
  return movedItem ?? item;
}

function describePriceChange(chosen: CartItem, current: CartItem): string | null {
  if (chosen.price === current.price) return null;
  return `The price has changed from ${formatPrice(chosen.price)} to ${formatPrice(current.price)}.`;
}

function getItemYear({ startDate, year }: CartItem): number {
  return startDate === null ? year : getYear(startDate);
}

function describeTermChange(chosen: CartItem, current: CartItem): string | null {
  if (chosen.startDate && current.startDate && chosen.startDate !== current.startDate) {
    return describeMovedStart(chosen.startDate, current.startDate);
  }
  if (current.term.type === 'permanent' || getItemYear(chosen) === getItemYear(current))
    return null;
  return `The year has changed from ${getItemYear(chosen)} to ${getItemYear(current)}.`;
}

/** Applies today's catalogue, date and holdings to the items that the buyer chose. */
export function reviewCart(chosenItems: CartItem[], context: EligibilityContext): CartLine[] {
  const items = chosenItems
    .map((item) => updateItem(item, context))
    .map((item, index, allItems) => alignWithLicence(item, omitItem(allItems, index), context));

  return items.map((item, index) => {
    const chosenItem = chosenItems[index] ?? item;
    const changes = [describePriceChange(chosenItem, item), describeTermChange(chosenItem, item)];
    const isOnSale = context.productsOnSale.some(({ id }) => id === item.id);
    return {
      item,
      changes: changes.filter((change) => change !== null),
      refusal: isOnSale ? checkItem(item, omitItem(items, index), context) : NOT_ON_SALE,
    };
  });
}
