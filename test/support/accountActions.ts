import type { Customer } from '@ptarmigan/server/customers/tables';

import type { TestBackend } from './testBackend';

/** The code in the newest mail to `email`. */
export function readMailedCode({ inbox }: TestBackend, email: string) {
  return inbox.messages.find(({ to }) => to === email)?.text.match(/^\w{4}-\w{4}-\w{4}$/m)?.[0];
}

/** Asks for `customer` at `/auth/link` or `/people`, with the right birth date and number. */
export function requestRecord(
  backend: TestBackend,
  path: string,
  { token }: { token: string },
  { dob, number }: Pick<Customer, 'dob' | 'number'>,
  code?: string,
) {
  return backend.sendRequest('POST', path, { token, body: { dob, number, code } });
}

/** Asks for `customer`, then asks again with the code that was mailed to `approverEmail`. */
export async function requestWithConsent(
  backend: TestBackend,
  path: string,
  account: { token: string },
  customer: Customer,
  approverEmail: string,
) {
  await requestRecord(backend, path, account, customer);
  return requestRecord(backend, path, account, customer, readMailedCode(backend, approverEmail));
}
