export const ACCOUNT_KEY_PREFIX = 'account/';

/** Everything personal is stored under the account's id. */
export function getAccountKey(accountId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${accountId}/${name}`;
}
