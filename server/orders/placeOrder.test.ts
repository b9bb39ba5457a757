import { describe, expect } from 'vitest';

import { createAccount, createCredential, createUnlinkedAccount } from '@/test/support/factories';
import { buildOrderRequest, fetchOrder, placeOrder, postOrder } from '@/test/support/orderActions';
import { test } from '@/test/support/storeTest';
import type { TestBackend } from '@/test/support/testBackend';

import { buildServer } from '../buildServer';
import { products } from '../catalogue/tables';
import { credentials } from '../credentials/tables';
import { orders } from './tables';

type Account = Awaited<ReturnType<typeof createAccount>>;

const SENIOR = {
  dob: '1967-07-10',
  permanentId: 'P-100200',
  permanentType: 'senior',
  permanentIssueDate: '2027-06-01',
} as const;

test('an order is priced by the server and keeps the signature with its time', async ({
  backend,
  buyer,
}) => {
  const request = { ...buildOrderRequest(buyer, 'RES-FISH', 'RES-KING'), total: 1 };

  const response = await postOrder(backend, buyer, request);

  expect(response.json()).toMatchObject({
    id: request.id,
    status: 'awaiting_payment',
    total: 3000,
    declaration: { signature: 'Ada Sorensen' },
    createdAt: expect.stringContaining('2027-07-10T20:'),
    paymentUrl: expect.stringMatching(/\/pay\/[\w-]{43}$/),
  });
});

test('an issued ticket has its product’s report deadline', async ({ backend, buyer }) => {
  await createCredential(backend, buyer.customer, { kind: 'combo', productCode: 'RES-HUNT-FISH' });

  await placeOrder(backend, buyer, 'HT-MOOSE');

  expect(await backend.db.select().from(credentials)).toContainEqual(
    expect.objectContaining({ reportDue: { type: 'daysAfterKill', dayCount: 15 } }),
  );
});

test('an issued ticket says who signed for it, and when', async ({ backend, buyer }) => {
  await createCredential(backend, buyer.customer, { kind: 'combo', productCode: 'RES-HUNT-FISH' });

  const { createdAt } = await placeOrder(backend, buyer, 'HT-MOOSE');

  expect(await backend.db.select().from(credentials)).toContainEqual(
    expect.objectContaining({ signature: { name: 'Ada Sorensen', signedAt: createdAt } }),
  );
});

test('a free order is fulfilled at once', async ({ backend, buyer }) => {
  await createCredential(backend, buyer.customer, { kind: 'combo', productCode: 'RES-HUNT-FISH' });

  const order = await placeOrder(backend, buyer, 'HT-MOOSE');

  expect(order).toMatchObject({ status: 'fulfilled', paymentUrl: null });
  expect(await backend.db.select().from(credentials)).toContainEqual(
    expect.objectContaining({
      id: order.credentialIds[0],
      speciesCodes: ['moose'],
      validFrom: '2027-07-10',
      validTo: '2028-06-30',
    }),
  );
});

test.for([
  { code: 'wrong_residency', productId: 'NR-FISH', changes: {} },
  { code: 'too_few_residency_years', productId: 'RES-FISH', changes: { residencyYears: 0 } },
  { code: 'too_few_residency_years', productId: 'RES-FISH', changes: { residencyYears: null } },
  { code: 'residency_mismatch', productId: 'RES-FISH', changes: { residency: 'nonresident' } },
  { code: 'signature_mismatch', productId: 'RES-FISH', changes: { signature: 'Erik Sorensen' } },
  { code: 'too_many_residency_years', productId: 'RES-FISH', changes: { residencyYears: 43 } },
  { code: 'price_changed', productId: 'RES-FISH', changes: { expectedTotal: 1500 } },
  { code: 'wrong_age', productId: 'RES-CREW-CHILD', changes: {} },
  { code: 'licence_required', productId: 'RES-TAG-BROWN-BEAR', changes: {} },
  { code: 'invalid_start_date', productId: 'CREW-7', changes: {} },
  { code: 'not_on_sale', productId: 'UNKNOWN', changes: {} },
])(
  '$productId with $changes is refused as $code',
  async ({ code, productId, changes }, { backend, buyer }) => {
    const response = await postOrder(backend, buyer, {
      ...buildOrderRequest(buyer, productId),
      ...changes,
    });

    expect([response.statusCode, response.json().error.code]).toEqual([422, code]);
    expect(await backend.db.$count(orders)).toBe(0);
  },
);

test.for([{ id: '1' }, { items: [] }, { signature: ' ' }, { residencyYears: 1.5 }])(
  'a request with %o is invalid',
  async (changes, { backend, buyer }) => {
    const response = await postOrder(backend, buyer, {
      ...buildOrderRequest(buyer, 'RES-FISH'),
      ...changes,
    });

    expect(response.statusCode).toBe(400);
    expect(Object.keys(response.json().error.fields)).toEqual(Object.keys(changes));
  },
);

test('a form cannot override the residency on the record', async ({ backend }) => {
  const visitor = await createAccount(backend, { residency: 'nonresident' });
  const request = { ...buildOrderRequest(visitor, 'RES-FISH'), residency: 'resident' };

  const response = await postOrder(backend, visitor, request);

  expect(response.json().error.message).toBe(
    'This is for residents only. The record says nonresident.',
  );
});

test('a refusal of one item among several names the item', async ({ backend, buyer }) => {
  const response = await postOrder(
    backend,
    buyer,
    buildOrderRequest(buyer, 'RES-FISH', 'HT-MOOSE'),
  );

  expect(response.json().error.message).toMatch(
    /^Moose harvest ticket: This needs a hunting licence/,
  );
});

test('a product that was taken off sale is refused', async ({ backend, buyer }) => {
  await backend.db.update(products).set({ isOnSale: false });

  await expect(placeOrder(backend, buyer, 'RES-FISH')).rejects.toThrow('not_on_sale');
});

test('POST /eligibility points to the credential that an item would duplicate', async ({
  backend,
  buyer,
}) => {
  const held = await createCredential(backend, buyer.customer, {
    kind: 'combo',
    productCode: 'RES-HUNT-FISH',
  });
  const body = buildOrderRequest(buyer, 'RES-KING', 'RES-FISH');

  const response = await backend.sendRequest('POST', '/eligibility', { ...buyer, body });

  expect(response.json()).toMatchObject({
    eligible: false,
    total: 3000,
    refusals: [{ code: 'already_covered', itemIndex: 1, credentialId: held.id }],
  });
});

describe('a permanent licence', () => {
  test('carries the number and issue date of the agency record', async ({ backend }) => {
    const senior = await createAccount(backend, SENIOR);

    await postOrder(backend, senior, {
      ...buildOrderRequest(senior, 'PERM-SENIOR'),
      permanentId: ' p100200',
    });

    expect(await backend.db.select().from(credentials)).toMatchObject([
      { number: 'P-100200', issueDate: '2027-06-01', validTo: null },
    ]);
  });

  test.for([
    ['the ID of another customer', 'PERM-SENIOR', 'P-999999'],
    ['no ID', 'PERM-SENIOR', null],
    ['a card of another type', 'PERM-VETERAN', SENIOR.permanentId],
  ] as const)('is refused with %s', async ([, productId, permanentId], { backend }) => {
    await createAccount(backend, { ...SENIOR, permanentId: 'P-999999' });
    const senior = await createAccount(backend, SENIOR);

    const response = await postOrder(backend, senior, {
      ...buildOrderRequest(senior, productId),
      permanentId,
    });

    expect(response.json().error.code).toBe('permanent_id_mismatch');
  });

  test('must be claimed before a licence that it covers is paid for', async ({ backend }) => {
    const senior = await createAccount(backend, SENIOR);

    await expect(placeOrder(backend, senior, 'RES-FISH')).rejects.toThrow('free_licence_unclaimed');
  });

  test('is refused until the 60th birthday begins in Alaska', async ({ backend }) => {
    const senior = await createAccount(backend, SENIOR);
    const request = {
      ...buildOrderRequest(senior, 'PERM-SENIOR'),
      permanentId: SENIOR.permanentId,
    };

    backend.clock.setTime('2027-07-09T23:50:00-08:00');
    const dayBefore = await postOrder(backend, senior, request);
    backend.clock.setTime('2027-07-10T00:00:00-08:00');
    const birthday = await postOrder(backend, senior, request);

    expect(dayBefore.json().error.message).toBe('This is for ages 60 and older.');
    expect(birthday.json().status).toBe('fulfilled');
  });
});

describe('a repeated order', () => {
  test('fifty times at once, when free, gives one order and one set of credentials', async ({
    backend,
  }) => {
    const youth = await createAccount(backend, { dob: '2012-01-01' });
    const request = buildOrderRequest(youth, 'HT-DEER', 'HT-DEER');

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => postOrder(backend, youth, request)),
    );

    expect(responses.map((response) => response.json().id)).toEqual(Array(50).fill(request.id));
    expect(await backend.db.$count(credentials)).toBe(2);
  });

  test('fifty times at once, under different ids, gives one open order', async ({
    backend,
    buyer,
  }) => {
    const placed = await Promise.all(
      Array.from({ length: 50 }, () => placeOrder(backend, buyer, 'RES-FISH')),
    );

    expect(new Set(placed.map(({ id }) => id)).size).toBe(1);
    expect(await backend.db.$count(orders)).toBe(1);
  });

  test('for a licence that an open order covers is refused', async ({ backend, buyer }) => {
    await placeOrder(backend, buyer, 'RES-HUNT-FISH');

    await expect(placeOrder(backend, buyer, 'RES-FISH')).rejects.toThrow('in_open_order');
  });
});

describe('another account', () => {
  test.for([
    ['GET', ''],
    ['POST', '/cancel'],
  ] as const)('gets 404 from %s /orders/:id%s', async ([method, suffix], { backend, buyer }) => {
    const order = await placeOrder(backend, buyer, 'RES-FISH');
    const otherAccount = await createAccount(backend);

    const response = await backend.sendRequest(
      method,
      `/orders/${order.id}${suffix}`,
      otherAccount,
    );

    expect(response.statusCode).toBe(404);
    expect(await fetchOrder(backend, buyer, order.id)).toEqual(order);
  });

  test('cannot read or replace an order by reusing its id', async ({ backend, buyer }) => {
    const order = await placeOrder(backend, buyer, 'RES-FISH');
    const otherAccount = await createAccount(backend);

    const response = await postOrder(backend, otherAccount, {
      ...buildOrderRequest(otherAccount, 'RES-HUNT'),
      id: order.id,
    });

    expect(response.statusCode).toBe(409);
    expect(await fetchOrder(backend, buyer, order.id)).toEqual(order);
  });
});

describe('an account that links a record after another was unlinked', () => {
  async function relinkCustomer(backend: TestBackend, { email, customer }: Account) {
    await backend.runAdmin('unlink', email);
    const { token, email: newEmail } = await createUnlinkedAccount(backend);
    await backend.runAdmin('link', newEmail, customer.number);
    return { token, customer };
  }

  test("can read the record's order", async ({ backend, buyer }) => {
    const order = await placeOrder(backend, buyer, 'RES-FISH');
    const newAccount = await relinkCustomer(backend, buyer);

    const response = await backend.sendRequest('GET', `/orders/${order.id}`, newAccount);

    expect(response.json()).toEqual(order);
  });

  test("is not given the other's open order for the same product", async ({ backend, buyer }) => {
    await placeOrder(backend, buyer, 'RES-FISH');
    const newAccount = await relinkCustomer(backend, buyer);

    const response = await postOrder(
      backend,
      newAccount,
      buildOrderRequest(newAccount, 'RES-FISH'),
    );

    expect(response.json().error.code).toBe('in_open_order');
  });
});

test.for(['/orders', '/eligibility'])(
  'POST %s needs a linked account',
  async (path, { backend, buyer }) => {
    const body = buildOrderRequest(buyer, 'RES-FISH');
    const { token } = await createUnlinkedAccount(backend);

    expect((await backend.sendRequest('POST', path, { body })).statusCode).toBe(401);
    expect((await backend.sendRequest('POST', path, { body, token })).statusCode).toBe(403);
  },
);

test.for([
  ['HT-MOOSE', { status: 'fulfilled' }],
  ['RES-FISH', { error: { code: 'payments_unavailable' } }],
] as const)(
  'with no processor, ordering %s gives %o',
  async ([productId, expected], { backend, buyer }) => {
    await createCredential(backend, buyer.customer, { kind: 'hunting' });
    const server = await buildServer({ ...backend.dependencies, payments: null });

    const response = await server.inject({
      method: 'POST',
      url: '/orders',
      headers: { authorization: `Bearer ${buyer.token}` },
      body: buildOrderRequest(buyer, productId),
    });

    expect(response.json()).toMatchObject(expected);
  },
);
