import { randomUUID } from 'node:crypto';

import type { Credential } from '@ptarmigan/domain/credentials/credential';

import type { TestBackend } from './testBackend';

interface Sender {
  token?: string;
}

export function postHarvest(backend: TestBackend, { token }: Sender, fields: object) {
  return backend.sendRequest('POST', '/harvests', { token, body: { id: randomUUID(), ...fields } });
}

export function postValidation(backend: TestBackend, { token }: Sender, body: object) {
  return backend.sendRequest('POST', '/validations', { token, body });
}

export async function fetchPage(
  backend: TestBackend,
  { token }: Sender,
  cursor = 0,
  customerId?: string,
) {
  const query = new URLSearchParams({ after: String(cursor), ...(customerId && { customerId }) });
  return (await backend.sendRequest('GET', `/harvests?${query}`, { token })).json();
}

export async function fetchCredential(
  backend: TestBackend,
  { token }: Sender,
  { id }: { id: string },
) {
  const response = await backend.sendRequest('GET', '/credentials', { token });
  return response.json<{ credentials: Credential[] }>().credentials.find((item) => item.id === id);
}
