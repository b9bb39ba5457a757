import type { Credential } from '../credentials/credential';
import { formatDate, getYear, type CalendarDate } from '../dates/calendarDate';
import { getLimitScope } from './describeProduct';
import type { CartItem, Refusal } from './order';
import { DEFAULT_PRIVILEGES, type Privilege, type Product } from './product';
import {
  containsDate,
  containsPeriod,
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
  isUsed?: boolean;
}

type HeldCredential = Pick<
  Credential,
  'id' | 'code' | 'kind' | 'type' | 'speciesCodes' | 'validFrom' | 'validTo' | 'status'
>;

/** `privileges` are those of the credential's product, if the caller knows that product. */
export function convertCredentialToHolding(
  { id, code, kind, type, speciesCodes, validFrom, validTo, status }: HeldCredential,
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

function createDuplicateRefusal(item: Product, holding: Holding, advice = ''): Refusal {
  const { name, credentialId, orderId } = holding;
  if (orderId !== undefined) {
    return { code: 'in_open_order', message: `You have an open order for “${name}”.`, orderId };
  }
  const isSameProduct = holding.productId === item.id;
  const message =
    credentialId === undefined ? `“${name}” is in your cart.` : `You already hold “${name}”.`;
  const sameProductCode = credentialId === undefined ? 'in_cart' : 'already_held';
  return {
    code: isSameProduct ? sameProductCode : 'already_covered',
    message: `${message} ${advice}`.trim(),
    credentialId,
  };
}

function countsTowardLimit(item: Product, period: ValidityPeriod, holding: Holding): boolean {
  // A used tag may have gone on another species, or on last season's animal.
  if (holding.kind === 'lockingTag' && holding.isUsed) return false;
  // An imported ticket or tag may have another product code. Its own species is its first.
  const isSameAnimal =
    (item.kind === 'harvestTicket' || item.kind === 'lockingTag') &&
    holding.kind === item.kind &&
    holding.speciesCodes[0] === item.speciesCodes[0];
  if (holding.productId !== item.id && !isSameAnimal) return false;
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
    message: `The limit is ${item.limit} ${scope}, counting those in your wallet and your cart.`,
  };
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
  const overlapping = holdings.filter(
    (holding) =>
      holding.privileges.some((privilege) => item.privileges.includes(privilege)) &&
      (isShortTerm ? containsDate(holding, period.validFrom) : containsPeriod(holding, period)),
  );
  const [holding] = overlapping;
  if (!holding) return null;

  const newPrivileges = item.privileges.filter(
    (privilege) => !overlapping.some(({ privileges }) => privileges.includes(privilege)),
  );
  if (newPrivileges.length === 0 && isShortTerm) {
    const advice = `It covers ${formatDate(period.validFrom)}, so choose another start date.`;
    return { ...createDuplicateRefusal(item, holding, advice), field: 'startDate' };
  }
  if (newPrivileges.length === 0) {
    const advice = holding.productId === item.id ? '' : 'You do not need this as well.';
    return createDuplicateRefusal(item, holding, advice);
  }

  const separatePrivileges = alternatives
    .filter(({ privileges }) => privileges.every((privilege) => newPrivileges.includes(privilege)))
    .flatMap(({ privileges }) => privileges);
  const isRestSoldSeparately = newPrivileges.every((privilege) =>
    separatePrivileges.includes(privilege),
  );
  if (item.price === 0 || !isRestSoldSeparately) return null;
  const advice = 'It covers part of this one, so buy only the part that you lack.';
  return { ...createDuplicateRefusal(item, holding, advice), code: 'partly_covered' };
}

export function checkOpenOrders(item: Product, holdings: Holding[]): Refusal | null {
  const ordered = holdings.find(({ productId, orderId }) => productId === item.id && orderId);
  return ordered ? createDuplicateRefusal(item, ordered) : null;
}

/** The start of the buyer's next `product`, or of the licence that it needs. Otherwise `today`. */
export function suggestStartDate(
  { id, requiredPrivilege }: Product,
  holdings: Holding[],
  today: CalendarDate,
): CalendarDate {
  const [startDate = today] = holdings
    .filter(({ isRevoked, validTo }) => !isRevoked && (validTo === null || validTo >= today))
    .filter(
      ({ productId, privileges }) =>
        productId === id || (requiredPrivilege !== null && privileges.includes(requiredPrivilege)),
    )
    .map(({ validFrom }) => validFrom)
    .sort();
  return startDate > today ? startDate : today;
}
