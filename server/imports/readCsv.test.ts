import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { readCsvRows } from './readCsv';

const directory = await mkdtemp(path.join(tmpdir(), 'ptarmigan-csv-'));
afterAll(() => rm(directory, { recursive: true }));

async function readPeople(contents: string | Buffer) {
  const filePath = path.join(directory, 'people.csv');
  await writeFile(filePath, contents);
  const rows = await readCsvRows([filePath], {
    requiredColumns: ['full_name', 'dob'],
    optionalColumns: ['address'],
    dateColumns: ['dob'],
  });
  return rows.map((row) => [row.getText('full_name'), row.getDate('dob')]);
}

test.each([
  ['a clean file', 'full_name,dob\nIñuk,1985-04-23\nBo,1990-01-02\n'],
  ['semicolons and day-first dates', 'full_name;dob\nIñuk;23.04.1985\nBo;02.01.1990'],
  ['month-first dates', 'full_name,dob\nIñuk,4/23/1985\nBo,1/2/1990'],
  ['a byte order mark and CRLF', '\uFEFFfull_name,dob\r\nIñuk,1985-04-23\r\nBo,1990-01-02\r\n'],
  ['a title and empty rows', 'People, 2027\n\nfull_name,dob\nIñuk,1985-04-23\n,\n\nBo,1990-01-02'],
  [
    'other header spellings and columns',
    'DOB, x, Full Name\n1985-04-23, 1, Iñuk\n"Jan 2, 1990", 2, "Bo"',
  ],
  [
    'UTF-16 with tabs',
    Buffer.from('\uFEFFfull_name\tdob\r\nIñuk\t1985-04-23\r\nBo\t1990-01-02', 'utf16le'),
  ],
])('%s gives the same rows', async (_name, contents) => {
  expect(await readPeople(contents)).toEqual([
    ['Iñuk', '1985-04-23'],
    ['Bo', '1990-01-02'],
  ]);
});

test.each([
  [
    'full_name,dob\nBo,1/2/1990',
    'row 2, column dob: "1/2/1990" could have the month or the day first',
  ],
  ['full_name,dob\nAl,4/23/1985\nBo,23/4/1985', 'row 3, column dob'],
  ['full_name,dob\nBo,4/23/85', 'four-digit year'],
  ['full_name,born\nBo,1990-01-02', 'lacks these columns: dob'],
  ['full_name,dob,DOB\nBo,1990-01-02,1991-01-02', 'column dob appears more than once'],
  [
    'full_name,dob,adress\nBo,1990-01-02,Tok',
    '"adress" is not a known column. Rename it to address',
  ],
  ['dob,full_name\n1990-01-02,Lee, Bo', 'row 2: the row has 3 cells but the header has 2'],
  ['full_name,dob\n"Bo,1990-01-02', 'row 2: Quote Not Closed'],
  ['full_name,dob\n', 'no rows below the header'],
  [Buffer.from('full_name,dob\nIñuk,1985-04-23', 'latin1'), 'save the file as "CSV UTF-8"'],
])('a file that cannot be read safely names the cause (%#)', async (contents, expectedMessage) => {
  await expect(readPeople(contents)).rejects.toThrow(expectedMessage);
});

test('any text survives a round trip with any delimiter', async () => {
  const nameArbitrary = fc
    .string({ unit: fc.constantFrom(...'ab ,;|"\t\nŋ') })
    .map((text) => `a${text}z`);
  await fc.assert(
    fc.asyncProperty(
      fc.array(nameArbitrary, { minLength: 1 }),
      fc.constantFrom(',', ';', '\t', '|'),
      async (names, delimiter) => {
        const rows = names.map((name) => [name, '1985-04-23']);
        expect(await readPeople(stringify([['full_name', 'dob'], ...rows], { delimiter }))).toEqual(
          rows,
        );
      },
    ),
  );
});
