import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

import { readCsvRows } from './readCsv';

type Cell = string | number | { dateSerial: number };

const HEADER = ['Number', 'DOB'];
const LAYOUT = { requiredColumns: ['number', 'dob'], dateColumns: ['dob'] };
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const directory = await mkdtemp(path.join(tmpdir(), 'ptarmigan-workbook-'));
afterAll(() => rm(directory, { recursive: true }));

function buildCell(cell: Cell, reference: string) {
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return `<c r="${reference}" s="1"><v>${cell.dateSerial}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function buildSheet(rows: Cell[][]) {
  const rowElements = rows.map((cells, rowIndex) => {
    const elements = cells.map((cell, index) => buildCell(cell, `${'AB'[index]}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${elements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

function buildWorkbook(firstRows: Cell[][], secondRows: Cell[][] = []) {
  return zipSync({
    'xl/workbook.xml': strToU8(`<workbook xmlns:r="${RELATIONSHIPS}"><sheets>
      <sheet name="First" sheetId="1" r:id="first"/><sheet name="Second" sheetId="2" r:id="second"/>
    </sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>
      <Relationship Id="first" Type="${RELATIONSHIPS}/worksheet" Target="first.xml"/>
      <Relationship Id="second" Type="${RELATIONSHIPS}/worksheet" Target="second.xml"/>
      <Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>
    </Relationships>`),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ),
    'xl/first.xml': strToU8(buildSheet(firstRows)),
    'xl/second.xml': strToU8(buildSheet(secondRows)),
  });
}

async function readPeople(contents: Uint8Array | string, fileName = 'people.XLSX') {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, contents);
  const rows = await readCsvRows([filePath], LAYOUT);
  return rows.map((row) => [row.rowNumber, row.getText('number'), row.getDate('dob')]);
}

test('text, number and date cells are read under their row numbers', async () => {
  const rows = [['People'], [], HEADER, ['007', '4/23/1985'], [8, { dateSerial: 32_875 }]];

  expect(await readPeople(buildWorkbook(rows))).toEqual([
    [4, '007', '1985-04-23'],
    [5, '8', '1990-01-02'],
  ]);
});

test('a number of over 15 digits is read in the form that marks it as rounded', async () => {
  const workbook = buildWorkbook([HEADER, [1_234_567_890_123_450, '1985-04-23']]);
  expect(await readPeople(workbook)).toEqual([[2, '1.23456789012345e+15', '1985-04-23']]);
});

test('a sheet without the columns is skipped', async () => {
  const workbook = buildWorkbook([['Notes']], [HEADER, ['007', '1985-04-23']]);
  expect(await readPeople(workbook)).toEqual([[2, '007', '1985-04-23']]);
});

test('two sheets with the columns are refused', async () => {
  const rows = [HEADER, ['007', '1985-04-23']];
  await expect(readPeople(buildWorkbook(rows, rows))).rejects.toThrow('several sheets');
});

test.each([
  ['people.xlsx', 'not a readable workbook'],
  ['people.xls', 'save this .xls file as .xlsx'],
])('an unreadable %s names the cause', async (fileName, expectedMessage) => {
  await expect(readPeople('not a workbook', fileName)).rejects.toThrow(expectedMessage);
});
