import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';

import { DomainError } from '../errors/domainError';
import { getCellText } from './cellText';
import { countArchiveRows, countMarkupRows, countXlsRows } from './countWorkbookRows';
import { checkRowCountWithHeaders, checkUnpackedSize } from './readingLimits';
import { hasValue, type DateSystem, type Sheet, type SheetRow } from './sheet';

const MANIFEST_BYTE_LIMIT = 1_000_000;

/** A cell merged over several rows applies to each of them, but only the first row stores its value. */
function fillMergedCells(worksheet: WorkSheet, cellsByRowIndex: (string[] | undefined)[]) {
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const value = cellsByRowIndex[start.r]?.[start.c] ?? '';
    for (const cells of cellsByRowIndex.slice(start.r + 1, end.r + 1)) {
      if (!cells) continue;
      while (cells.length <= start.c) cells.push('');
      cells[start.c] = value;
    }
  }
}

function listRows(worksheet: WorkSheet, dateSystem: DateSystem): SheetRow[] {
  const cellObjects: (CellObject[] | undefined)[] = worksheet['!data'] ?? [];
  const cellsByRowIndex = cellObjects.map((row) => {
    const cells = Array.from(row ?? [], (cell) => getCellText(cell, dateSystem));
    return cells.some(hasValue) ? cells : undefined;
  });
  fillMergedCells(worksheet, cellsByRowIndex);
  return cellsByRowIndex.flatMap((cells, rowIndex) => (cells ? { rowNumber: rowIndex + 1, cells } : []));
}

/** Hidden sheets come last: they hold lookup lists and old copies more often than the register. */
function listSheetNames({ SheetNames: names, Workbook: properties }: WorkBook): string[] {
  const hiddenNames = names.filter((_, index) => properties?.Sheets?.[index]?.Hidden);
  return [...names.filter((name) => !hiddenNames.includes(name)), ...hiddenNames];
}

function listSheets(workbook: WorkBook): Sheet[] {
  const uses1904Dates = Boolean(workbook.Workbook?.WBProps?.date1904);
  return listSheetNames(workbook).map((name) => {
    const worksheet = workbook.Sheets[name];
    // The parser leaves out a sheet that it fails to parse.
    if (!worksheet) throw new DomainError('spreadsheets.errors.unreadable');
    return { name, uses1904Dates, rows: listRows(worksheet, { uses1904Dates }) };
  });
}

function convertParserErrors<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (cause) {
    const reason = /password|encrypt/i.test(String(cause)) ? 'passwordProtected' : 'unreadable';
    throw new DomainError(`spreadsheets.errors.${reason}`, {}, { cause });
  }
}

/** Blocks the UI, so each caller checks the limits first. */
function parseWorkbook(content: Uint8Array | string): Sheet[] {
  const workbook = convertParserErrors(() =>
    read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    }),
  );
  return listSheets(workbook);
}

export function parseXlsWorkbook(bytes: Uint8Array): Sheet[] {
  const rowCount = convertParserErrors(() => countXlsRows(bytes));
  checkRowCountWithHeaders('workbook', rowCount);
  return parseWorkbook(bytes);
}

/** Parses the HTML or XML that some systems save under the extension of XLS. */
export function parseMarkupWorkbook(markup: string): Sheet[] {
  checkRowCountWithHeaders('workbook', countMarkupRows(markup));
  return parseWorkbook(markup);
}

/** Parses XLSX or ODS bytes, after checking the declared unpacked size and the row count. */
export function parseZippedWorkbook(bytes: Uint8Array): Sheet[] {
  let unpackedByteCount = 0;
  const { 'META-INF/manifest.xml': odsManifest } = convertParserErrors(() =>
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        unpackedByteCount += originalSize;
        return name === 'META-INF/manifest.xml' && originalSize < MANIFEST_BYTE_LIMIT;
      },
    }),
  );
  checkUnpackedSize(unpackedByteCount);
  if (odsManifest && strFromU8(odsManifest).includes('encryption-data')) {
    throw new DomainError('spreadsheets.errors.passwordProtected');
  }
  for (const rowCount of countArchiveRows(bytes)) checkRowCountWithHeaders('workbook', rowCount);
  return parseWorkbook(bytes);
}
