import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createCustomer } from '@/test/support/factories';

import { customers } from './tables';

const HEADER = 'customer_number,name,dob,residency';
const ADA = '007,Ada Sorensen,1985-04-23,resident';
const RAVI = '008,Ravi Menon,1979-11-05,nonresident';

test('importing the same file twice changes nothing', async ({ backend }) => {
  const file = `${HEADER}\n${ADA}\n${RAVI}`;
  expect((await backend.importText('customers', file)).stdout).toContain('2 added, 0 changed');
  expect((await backend.importText('customers', file)).stdout).toContain(
    '0 added, 0 changed, 0 removed, 2 unchanged',
  );
});

test('a changed row updates its customer and keeps leading zeros', async ({ backend }) => {
  await backend.importText('customers', `${HEADER}\n${ADA}`);
  await backend.importText('customers', `${HEADER}\n007,Ada Berg,1985-04-23,Non-Resident`);
  expect(await backend.db.select().from(customers)).toMatchObject([
    { number: '007', name: 'Ada Berg', residency: 'nonresident' },
  ]);
});

test.for([
  ['007', '7'],
  ['7', '007'],
])('%s, then %s, is one customer with all of its digits', async (numbers, { backend }) => {
  for (const number of numbers) {
    await backend.importText('customers', `${HEADER}\n${number},Ada Sorensen,1985-04-23,resident`);
  }
  expect(await backend.db.select().from(customers)).toMatchObject([{ number: '007' }]);
});

test('stored customers that differ only in leading zeros need their exact digits', async ({
  backend,
}) => {
  await createCustomer(backend, { number: '007' });
  await createCustomer(backend, { number: '7', name: 'Bo Lee' });

  const exactFile = `${HEADER}\n${ADA}\n7,Bo Lee,1985-04-23,resident`;
  expect((await backend.importText('customers', exactFile)).stdout).toContain('2 unchanged');
  const ambiguousFile = `${HEADER}\n07,Bo Lee,1985-04-23,resident`;
  expect((await backend.importText('customers', ambiguousFile)).stderr).toContain(
    '"07" could be customer 007 or 7',
  );
});

test('a number with other leading zeros does not overwrite another person', async ({ backend }) => {
  await createCustomer(backend, { number: '007' });
  const { stderr } = await backend.importText('customers', `${HEADER}\n7,Bo Lee,1980-01-01,alien`);
  expect(stderr).toContain('"7" differs only in leading zeros from customer 007');
});

test('a file without the email column keeps the stored address', async ({ backend }) => {
  await backend.importText('customers', `${HEADER},email\n${ADA},ADA@example.test`);
  await backend.importText('customers', `${HEADER}\n${ADA}`);
  expect(await backend.db.select().from(customers)).toMatchObject([{ email: 'ada@example.test' }]);
});

test('a dry run reports the changes and saves none', async ({ backend }) => {
  const { stdout } = await backend.importText('customers', `${HEADER}\n${ADA}`, '--dry-run');
  expect(stdout).toContain('1 added');
  expect(await backend.db.$count(customers)).toBe(0);
});

test('a bad row after several batches rolls all of them back', async ({ backend }) => {
  const rows = Array.from({ length: 5000 }, (_, index) => `C${index},Ann Lee,1980-01-01,resident`);
  const file = [HEADER, ...rows, '9,Bo Lee,1980-01-01,visitor'].join('\n');
  const { stderr } = await backend.importText('customers', file);

  expect(stderr).toContain('row 5002, column residency: "visitor" is not one of');
  expect(await backend.db.$count(customers)).toBe(0);
});

test('a number that repeats a row of an earlier batch is refused', async ({ backend }) => {
  const rows = Array.from({ length: 5000 }, (_, index) => `C${index},Ann Lee,1980-01-01,resident`);
  const { stderr } = await backend.importText('customers', [HEADER, ADA, ...rows, ADA].join('\n'));
  expect(stderr).toContain('row 5003, column customer_number: "007" repeats row 2.');
});

test('a number that repeats a row of another file is refused', async ({ backend }) => {
  const firstPath = await backend.writeTemporaryFile('first.csv', `${HEADER}\n${ADA}`);
  const secondPath = await backend.writeTemporaryFile('second.csv', `${HEADER}\n${ADA}`);
  const { stderr } = await backend.runAdmin('import', 'customers', firstPath, secondPath);
  expect(stderr).toContain(`"007" repeats row 2 of ${firstPath}.`);
});

test.for([
  [
    `${HEADER}\n${ADA}\n0-07,Bo Lee,1980-01-01,alien`,
    'row 3, column customer_number: "0-07" repeats row 2',
  ],
  [`${HEADER}\n1,Bo Lee,2999-01-01,alien`, 'row 2, column dob: 2999-01-01 is in the future'],
  [`${HEADER}\n2.44174E+11,Bo Lee,1980-01-01,alien`, 'A spreadsheet has rounded this number'],
  [`${HEADER}\n${ADA}\n7,Ada Sorensen,1985-04-23,resident`, '"7" repeats row 2'],
  [`${HEADER}\n1,Bo A?a?uk,1980-01-01,alien`, 'column name: "Bo A?a?uk" has a question mark'],
  [`${HEADER}\n1,,1980-01-01,alien`, 'row 2, column name: the cell is empty'],
  [`${HEADER},permanent_id\n${ADA},P-1`, 'row 2, column permanent_type'],
])(
  'a bad file is refused with its row, column and cause (%#)',
  async ([file, expectedMessage], { backend }) => {
    expect(await backend.importText('customers', file)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  },
);
