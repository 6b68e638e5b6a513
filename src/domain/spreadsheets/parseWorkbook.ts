import { read, SSF, utils, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';

import { DomainError } from '../errors/domainError';
import { checkUnpackedSize } from './readingLimits';
import { convertSerialToDate } from './serialDates';
import { hasValue, type Sheet, type SheetRow } from './sheet';

type DateSystem = Pick<Sheet, 'uses1904Dates'>;

/** 9999-12-31 in the 1904 system. A serial below 1 is a time of day. */
const LAST_DATE_SERIAL = 2_957_003;
const MANIFEST_BYTE_LIMIT = 1_000_000;

/** The text that the cell shows, except that a date is ISO 8601 and a long number is not rounded. */
function getCellText(cell: CellObject | undefined, dateSystem: DateSystem): string {
  if (cell?.t === 'e') return utils.format_cell(cell);
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '').trim();
  if (cell.z === undefined || cell.z === 'General') return String(cell.v);
  const isDate = cell.v >= 1 && cell.v <= LAST_DATE_SERIAL && SSF.is_date(cell.z);
  return isDate ? convertSerialToDate(cell.v, dateSystem) : utils.format_cell(cell).trim();
}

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

function listSheets(workbook: WorkBook): Sheet[] {
  const uses1904Dates = Boolean(workbook.Workbook?.WBProps?.date1904);
  return workbook.SheetNames.map((name) => {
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

/** Parses XLS bytes, or the HTML or XML that some systems save under that extension. Blocks the UI. */
export function parseWorkbook(content: Uint8Array | string): Sheet[] {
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

/** Parses XLSX or ODS bytes, after checking the sizes that the archive's directory declares. */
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
  return parseWorkbook(bytes);
}
