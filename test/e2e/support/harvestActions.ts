import type { Page } from '@playwright/test';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { addDays } from '@ptarmigan/domain/dates/calendarDate';

import { createAccount, createCredential } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import { coldStartOffline, getButton, getText, openTab, signIn } from './appActions';
import { expect } from './fixtures';

export const TICKET_TYPE = 'Moose harvest ticket';
export const HARVEST_DATE = addDays(getAlaskaDate(new Date()), -1);

export async function signInWithTicket(page: Page, backend: TestBackend) {
  const account = await createAccount(backend);
  const ticket = await createCredential(backend, account.customer, {
    kind: 'harvestTicket',
    type: TICKET_TYPE,
    speciesCodes: ['moose'],
  });
  await signIn(page, account);
  return { account, ticket };
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true });
}

export async function openNewForm(page: Page) {
  await openTab(page, 'Harvest');
  await getButton(page, 'New harvest').click();
}

export async function fillMooseForm(page: Page) {
  await openNewForm(page);
  await getField(page, 'Licence, ticket or permit').selectOption(TICKET_TYPE);
  await getField(page, 'Date').fill(HARVEST_DATE);
}

export async function submitForm(page: Page) {
  await getButton(page, 'Submit').click();
  await getButton(page, 'Submit report').click();
}

export async function queueMooseOffline(page: Page) {
  await coldStartOffline(page);
  await fillMooseForm(page);
  await submitForm(page);
  await expect(getText(page, 'Pending')).toBeVisible();
}
