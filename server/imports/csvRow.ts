import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { parseDateText, type DateOrder } from '@ptarmigan/domain/dates/parseDateText';
import type { LRUCache } from 'lru-cache';
import * as v from 'valibot';

import { OperatorError } from '../operatorError';
import { normalizeKey } from './inputFile';

const BOOLEAN_SPELLINGS = {
  yes: true,
  no: false,
  y: true,
  n: false,
  true: true,
  false: false,
  1: true,
  0: false,
};

export interface CsvFile {
  path: string;
  columnIndexes: Map<string, number>;
  /** Null if no date in the file shows whether the month or the day comes first. */
  dateOrder: DateOrder | null;
  /** Dates repeat from row to row, and are slow to parse. */
  datesByText: LRUCache<string, CalendarDate>;
}

/** One data row. Each getter throws an error that names the file, row, column and cause. */
export class CsvRow {
  constructor(
    readonly file: CsvFile,
    /** As a spreadsheet numbers it: from 1, counting the title, header and empty rows. */
    readonly rowNumber: number,
    private readonly cells: string[],
  ) {}

  createError(column: string, cause: string): OperatorError {
    const location = `${this.file.path}, row ${this.rowNumber}, column ${column}`;
    return new OperatorError(`${location}: ${cause.replace(/\.$/, '')}.`);
  }

  hasColumn(column: string): boolean {
    return this.file.columnIndexes.has(column);
  }

  isBlank(column: string): boolean {
    return this.getOptionalText(column) === null;
  }

  /** The trimmed cell, or null if it is blank or the file has no such column. */
  getOptionalText(column: string): string | null {
    const index = this.file.columnIndexes.get(column);
    const text = index === undefined ? undefined : this.cells[index]?.trim();
    if (!text) return null;
    if (/[\0\uFFFD]/.test(text)) {
      throw this.createError(column, 'the text is not UTF-8; save the file as "CSV UTF-8"');
    }
    return text;
  }

  getText(column: string): string {
    const text = this.getOptionalText(column);
    if (text === null) throw this.createError(column, 'the cell is empty');
    return text;
  }

  /** A spreadsheet saves each letter that its encoding lacks, such as "ġ", as a question mark. */
  assertNoLostLetters(column: string): void {
    const text = this.getOptionalText(column);
    if (!text?.includes('?')) return;
    const cause = `"${text}" has a question mark in place of a letter`;
    throw this.createError(column, `${cause}; restore it, and save the file as "CSV UTF-8"`);
  }

  parseCell<Value>(column: string, schema: v.GenericSchema<unknown, Value>): Value {
    const text = this.getText(column);
    const result = v.safeParse(schema, text);
    if (result.success) return result.output;
    throw this.createError(column, `"${text}" is invalid. ${result.issues[0].message}`);
  }

  /** Looks the cell up in `valuesBySpelling`, ignoring case, spaces and punctuation. */
  getChoice<Value>(column: string, valuesBySpelling: Record<string, Value>): Value {
    const text = this.getText(column);
    const key = normalizeKey(text);
    for (const [spelling, value] of Object.entries(valuesBySpelling)) {
      if (normalizeKey(spelling) === key) return value;
    }
    const choices = Object.keys(valuesBySpelling).join(', ');
    throw this.createError(column, `"${text}" is not one of: ${choices}`);
  }

  getBoolean(column: string): boolean {
    return this.getChoice(column, BOOLEAN_SPELLINGS);
  }

  /** A number with a decimal point or comma and no thousands separator. */
  getDecimal(column: string): number {
    const text = this.getText(column);
    const normalizedText = text.replace('\u2212', '-').replace(',', '.');
    if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(normalizedText)) {
      throw this.createError(column, `"${text}" is not a number`);
    }
    return Number(normalizedText);
  }

  getDate(column: string): CalendarDate {
    const text = this.getText(column);
    const date = this.file.datesByText.get(text) ?? this.parseDate(column, text);
    this.file.datesByText.set(text, date);
    return date;
  }

  private parseDate(column: string, text: string): CalendarDate {
    const { dateOrder } = this.file;
    const date = parseDateText(text, dateOrder ?? 'monthFirst');
    if (date === null) {
      const cause = `"${text}" is not a date with a four-digit year, in the order of the other rows`;
      throw this.createError(column, `${cause}; write it as YYYY-MM-DD`);
    }
    if (dateOrder === null && date !== text && date !== parseDateText(text, 'dayFirst')) {
      const cause = `"${text}" could have the month or the day first`;
      throw this.createError(column, `${cause}; write it as YYYY-MM-DD`);
    }
    return date;
  }
}
