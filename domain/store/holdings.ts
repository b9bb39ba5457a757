import type { Credential } from '../credentials/credential';
import { getYear, type CalendarDate } from '../dates/calendarDate';
import { getLimitScope } from './describeProduct';
import type { CartItem, Refusal } from './order';
import { formatPrice } from './price';
import { DEFAULT_PRIVILEGES, type Privilege, type Product } from './product';
import {
  containsDate,
  containsPeriod,
  formatPeriod,
  getValidityPeriod,
  overlapsPeriod,
  type ValidityPeriod,
} from './term';

/** Something that the buyer has or is about to have. With neither id, it is in the cart. */
export interface Holding
  extends ValidityPeriod, Pick<Product, 'kind' | 'name' | 'speciesCodes' | 'privileges'> {
  productId: string;
  credentialId?: string;
  orderId?: string;
  isRevoked?: boolean;
  barsProduct?: boolean;
  isUsed?: boolean;
}

type HeldCredential = Pick<
  Credential,
  | 'id'
  | 'code'
  | 'kind'
  | 'type'
  | 'speciesCodes'
  | 'validFrom'
  | 'validTo'
  | 'status'
  | 'barsProduct'
>;

/** `privileges` are those of the credential's product, if the caller knows that product. */
export function convertCredentialToHolding(
  { id, code, kind, type, speciesCodes, validFrom, validTo, status, barsProduct }: HeldCredential,
  privileges: Privilege[] | null | undefined,
): Holding {
  return {
    credentialId: id,
    productId: code,
    kind,
    name: type,
    speciesCodes,
    privileges: privileges ?? DEFAULT_PRIVILEGES[kind] ?? [],
    validFrom,
    validTo,
    isRevoked: status === 'revoked',
    barsProduct,
    isUsed: status === 'used',
  };
}

export function convertItemToHolding(
  { id, kind, name, speciesCodes, privileges, term, startDate }: CartItem,
  today: CalendarDate,
  orderId?: string,
): Holding {
  const period = getValidityPeriod(term, today, startDate);
  return { orderId, productId: id, kind, name, speciesCodes, privileges, ...period };
}

type Privileged = Pick<Product, 'privileges'>;

export function sharesPrivilege(left: Privileged, right: Privileged): boolean {
  return left.privileges.some((privilege) => right.privileges.includes(privilege));
}

function createDuplicateRefusal(item: Product, holding: Holding, advice = ''): Refusal {
  const { name, credentialId, orderId } = holding;
  if (orderId !== undefined) {
    return { code: 'in_open_order', message: `“${name}” is in an open order.`, orderId };
  }
  const isSameProduct = holding.productId === item.id;
  const message =
    credentialId === undefined
      ? `“${name}” is in the cart.`
      : `“${name}” is already in the wallet.`;
  const sameProductCode = credentialId === undefined ? 'in_cart' : 'already_held';
  return {
    code: isSameProduct ? sameProductCode : 'already_covered',
    message: `${message} ${advice}`.trim(),
    credentialId,
  };
}

function holdsProduct(holding: Holding, item: Product): boolean {
  // An imported ticket or tag may have another product code. Its own species is its first.
  const isSameAnimal =
    (item.kind === 'harvestTicket' || item.kind === 'lockingTag') &&
    holding.kind === item.kind &&
    holding.speciesCodes[0] === item.speciesCodes[0];
  return holding.productId === item.id || isSameAnimal;
}

/** Ordering a revoked product again, or another permanent licence, would undo the revocation. */
export function checkRevocation(
  item: Product,
  period: ValidityPeriod,
  holdings: Holding[],
): Refusal | null {
  const revoked = holdings
    .filter((holding) => holding.barsProduct && overlapsPeriod(holding, period))
    .find(
      (holding) =>
        holdsProduct(holding, item) || (item.permanentType !== null && holding.validTo === null),
    );
  if (!revoked) return null;
  return {
    code: 'revoked',
    message: `“${revoked.name}” was revoked, and cannot be replaced during its term. Contact the agency that issued it.`,
  };
}

function countsTowardLimit(item: Product, period: ValidityPeriod, holding: Holding): boolean {
  // A used tag may have gone on another species, or on last season's animal.
  if (holding.kind === 'lockingTag' && holding.isUsed) return false;
  if (!holdsProduct(holding, item)) return false;
  return item.term.type === 'days'
    ? getYear(holding.validFrom) === getYear(period.validFrom)
    : overlapsPeriod(holding, period);
}

/** Used tickets and permits count toward the limit. */
export function checkLimit(
  item: Product,
  period: ValidityPeriod,
  holdings: Holding[],
): Refusal | null {
  const counted = holdings.filter((holding) => countsTowardLimit(item, period, holding));
  const [firstCounted] = counted;
  if (!firstCounted || item.limit === null || counted.length < item.limit) return null;
  const scope = getLimitScope(item);
  if (item.limit === 1) {
    return createDuplicateRefusal(item, firstCounted, `The limit is one ${scope}.`);
  }
  return {
    code: 'limit_reached',
    message: `The limit is ${item.limit} ${scope}, counting those in the wallet and the cart.`,
  };
}

/** The price of annual products that give exactly `privileges`. Infinity if there are none. */
function calculateSeparatePrice(privileges: Privilege[], products: Product[]): number {
  const [firstPrivilege] = privileges;
  if (!firstPrivilege) return 0;
  const prices = products
    .filter(({ term, permanentType }) => term.type !== 'days' && permanentType === null)
    .filter((product) => product.privileges.includes(firstPrivilege))
    .filter((product) => product.privileges.every((privilege) => privileges.includes(privilege)))
    .map((product) => {
      const remaining = privileges.filter((privilege) => !product.privileges.includes(privilege));
      return product.price + calculateSeparatePrice(remaining, products);
    });
  return Math.min(...prices);
}

/**
 * Refuses a licence or stamp that charges for a privilege which the buyer has. `alternatives` are
 * the other products for the buyer's residency.
 */
export function checkOverlap(
  item: Product,
  period: ValidityPeriod,
  holdings: Holding[],
  alternatives: Product[],
): Refusal | null {
  const isShortTerm = item.term.type === 'days';
  // A short term whose first or last day is covered gives more days if it is moved.
  const endDates = [period.validFrom, period.validTo ?? period.validFrom];
  const overlapping = holdings
    .filter((holding) => sharesPrivilege(holding, item))
    .filter((holding) =>
      isShortTerm
        ? endDates.some((date) => containsDate(holding, date))
        : containsPeriod(holding, period),
    );
  const [holding] = overlapping;
  if (!holding) return null;

  const newPrivileges = item.privileges.filter(
    (privilege) => !overlapping.some(({ privileges }) => privileges.includes(privilege)),
  );
  if (newPrivileges.length === 0 && isShortTerm) {
    const advice = `Choose dates outside its term (${formatPeriod(holding)}).`;
    return { ...createDuplicateRefusal(item, holding, advice), field: 'startDate' };
  }
  if (newPrivileges.length === 0) {
    const advice = holding.productId === item.id ? '' : 'You do not need this as well.';
    return createDuplicateRefusal(item, holding, advice);
  }

  const separatePrice = calculateSeparatePrice(newPrivileges, alternatives);
  if (separatePrice >= item.price) return null;
  const advice = `It covers part of this one. The rest is sold separately for ${formatPrice(separatePrice)}.`;
  return { ...createDuplicateRefusal(item, holding, advice), code: 'partly_covered' };
}

export function checkOpenOrders(item: Product, holdings: Holding[]): Refusal | null {
  const ordered = holdings.find(({ productId, orderId }) => productId === item.id && orderId);
  return ordered ? createDuplicateRefusal(item, ordered) : null;
}
