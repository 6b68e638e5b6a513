import { readFileSync } from 'node:fs';

import { utils, write, type BookType, type WorkBook, type WorkSheet } from '@e965/xlsx';

import type { TextEncoding } from '../../src/domain/spreadsheets/textFormat';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
  /** The user's answer for a file that is not Unicode. */
  encoding?: TextEncoding;
}

export function readSampleFile(name: string): TestFile {
  const bytes = new Uint8Array(readFileSync(`tests/fixtures/spreadsheets/${name}`));
  return { name, bytes, encoding: name.includes('windows-1252') ? 'windows-1252' : undefined };
}

/** UTF-8 without a byte order mark. */
export function buildTextFile(lines: string[], name = 'register.csv'): TestFile {
  return { name, bytes: new Uint8Array(Buffer.from(lines.join('\n'))) };
}

/** A value is text, a number, or a cell object such as `{ t: 'n', v: 7, z: '0000' }`. */
export function buildWorksheet(rows: unknown[][], mergedRanges: string[] = []): WorkSheet {
  return { ...utils.aoa_to_sheet(rows), '!merges': mergedRanges.map(utils.decode_range) };
}

interface WorkbookOptions {
  bookType?: BookType;
  uses1904Dates?: boolean;
  hiddenSheetName?: string;
}

export function buildWorkbookFile(
  sheets: Record<string, WorkSheet>,
  { bookType = 'xlsx', uses1904Dates = false, hiddenSheetName }: WorkbookOptions = {},
): TestFile {
  const workbook: WorkBook = {
    SheetNames: Object.keys(sheets),
    Sheets: sheets,
    Workbook: {
      WBProps: { date1904: uses1904Dates },
      Sheets: Object.keys(sheets).map((name) => ({ Hidden: name === hiddenSheetName ? 1 : 0 })),
    },
  };
  const bytes = new Uint8Array(write(workbook, { type: 'buffer', bookType, bookSST: true }));
  return { name: `register.${bookType}`, bytes };
}

/** Unnumbered incoming rows with distinct titles. */
export function buildLetterRows(rowCount: number): string[][] {
  const rows = Array.from({ length: rowCount }, (_, index) => [
    '2026-03-02',
    'Water Board',
    `Letter ${index + 1}`,
  ]);
  return [['Received', 'From', 'Subject'], ...rows];
}

export function buildLetterFile(rowCount: number): TestFile {
  return buildTextFile(buildLetterRows(rowCount).map((row) => row.join(',')));
}
