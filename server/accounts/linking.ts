import type { LinkRequest, NewCustomerRequest } from '@ptarmigan/domain/accounts/requests';
import type { User } from '@ptarmigan/domain/accounts/user';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { foldText, normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { and, eq, isNull } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import { credentials } from '../credentials/tables';
import { customers, type Customer } from '../customers/tables';
import type { QueryExecutor } from '../database/connection';
import { getSqlState, SQL_STATES } from '../database/errors';
import { acquireLock } from '../database/locks';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { generateReferenceNumber } from '../referenceNumber';
import { recordAttempt } from './attemptLimits';
import { composeLinkNotice } from './messages';
import { accounts } from './tables';
import { loadUser } from './users';

function createMismatchError(agencyName: string): HttpError {
  return new HttpError(
    422,
    'link_mismatch',
    'We could not link a record with that date of birth and number. ' +
      `Check both, or contact ${agencyName}.`,
  );
}

/** Finds the one customer born on `dob` with this customer, permanent ID or credential number. */
async function findCustomer(
  db: QueryExecutor,
  { dob, number }: LinkRequest,
): Promise<Customer | undefined> {
  const normalizedNumber = normalizeIdentifier(number);
  const [credential] = await db
    .select({ customerId: credentials.customerId })
    .from(credentials)
    .where(eq(credentials.normalizedNumber, normalizedNumber));
  const candidates = await db.select().from(customers).where(eq(customers.dob, dob));
  const matches = candidates.filter(
    (customer) =>
      customer.id === credential?.customerId ||
      customer.normalizedNumber === normalizedNumber ||
      normalizeIdentifier(customer.permanentId ?? '') === normalizedNumber,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

async function saveLink(
  db: QueryExecutor,
  accountId: string,
  customerId: string,
  now: Date,
): Promise<void> {
  const updatedAccounts = await db
    .update(accounts)
    .set({ customerId, linkedAt: now })
    .where(and(eq(accounts.id, accountId), isNull(accounts.customerId)))
    .returning({ id: accounts.id });
  if (updatedAccounts.length === 0) {
    throw new HttpError(409, 'already_linked', 'This account is already linked to a record.');
  }
}

export async function linkExistingCustomer(
  dependencies: ServerDependencies,
  accountId: string,
  request: LinkRequest,
  logger: FastifyBaseLogger,
): Promise<User> {
  const { db, clock, mailer, agencyName } = dependencies;
  await recordAttempt(dependencies, 'linkByAccount', accountId);
  await recordAttempt(dependencies, 'linkByNumber', normalizeIdentifier(request.number));

  const customer = await findCustomer(db, request);
  if (!customer) throw createMismatchError(agencyName);
  try {
    await saveLink(db, accountId, customer.id, clock.getTime());
  } catch (error) {
    const isLinkedElsewhere = getSqlState(error) === SQL_STATES.uniqueViolation;
    throw isLinkedElsewhere ? createMismatchError(agencyName) : error;
  }

  const user = await loadUser(db, accountId);
  if (customer.email !== null) {
    // An outdated address on the record must not keep its holder from their licences.
    await mailer
      .sendMail({ to: customer.email, ...composeLinkNotice(agencyName, user.authSubject) })
      .catch((error) => logger.error({ accountId, cause: String(error) }, 'Link notice failed'));
  }
  return user;
}

function listWordsWithoutInitials(name: string): string[] {
  return foldText(name)
    .split(' ')
    .filter((word) => !/^[a-z]$/.test(word));
}

/** Matches "Mc Donald" with "McDonald", and "Ann M. Lee" with "LEE, Ann Marie". */
function isSameName(left: string, right: string): boolean {
  if (foldText(left).replaceAll(' ', '') === foldText(right).replaceAll(' ', '')) return true;
  const leftWords = listWordsWithoutInitials(left);
  const rightWords = listWordsWithoutInitials(right);
  const hasAllWords = (words: string[], otherWords: string[]): boolean =>
    otherWords.length > 0 && otherWords.every((word) => words.includes(word));
  return hasAllWords(leftWords, rightWords) || hasAllWords(rightWords, leftWords);
}

export async function linkNewCustomer(
  dependencies: ServerDependencies,
  accountId: string,
  request: NewCustomerRequest,
): Promise<User> {
  const { db, clock } = dependencies;
  const now = clock.getTime();
  if (request.dob > getAlaskaDate(now)) {
    const message = 'Your date of birth cannot be in the future.';
    throw new HttpError(422, 'invalid_birth_date', message, { fields: { dob: message } });
  }
  await recordAttempt(dependencies, 'linkByAccount', accountId);

  return db.transaction(async (transaction) => {
    await acquireLock(transaction, `new-customer:${request.dob}`);
    const candidates = await transaction
      .select({ name: customers.name })
      .from(customers)
      .where(eq(customers.dob, request.dob));
    if (candidates.some(({ name }) => isSameName(name, request.name))) {
      throw new HttpError(
        409,
        'customer_exists',
        'A record with this name and date of birth exists. Link it with a licence or customer number.',
      );
    }

    const id = crypto.randomUUID();
    const number = generateReferenceNumber();
    await transaction
      .insert(customers)
      .values({
        ...request,
        id,
        status: 'started',
        number,
        normalizedNumber: normalizeIdentifier(number),
      });
    await saveLink(transaction, accountId, id, now);
    return loadUser(transaction, accountId);
  });
}
