import { countValues, hasSameValues, hasValue, type Sheet, type SheetRow } from '../spreadsheets/sheet';
import { isDittoMark, isFooterLabel } from './cellMarkers';
import { matchHeader } from './headerMeanings';
import type { HeaderMeaning } from './headerWordings';
import { locateHeader } from './locateHeader';

const NO_BREAK_SPACES = /[\u00a0\u2007\u202f]/g;

/** Together, these occur in the app's exports only. */
const EXPORT_MEANINGS: HeaderMeaning[] = ['categoryName', 'voided', 'voidReason'];

function isAppExport(headers: string[]): boolean {
  const meanings = headers.map((header) => matchHeader(header)?.meaning);
  return EXPORT_MEANINGS.every((meaning) => meanings.includes(meaning));
}

function replaceNoBreakSpaces(row: SheetRow): SheetRow {
  return { ...row, cells: row.cells.map((cell) => cell.replace(NO_BREAK_SPACES, ' ')) };
}

/** Returns the function that gives each ditto mark the last value of its column. Call it in row order. */
function createDittoResolver(leadingRows: SheetRow[]) {
  const lastValues: string[] = [];

  /** A ditto mark looks past headings, repeated headers and subtotals. */
  function isRecord(row: SheetRow): boolean {
    if (countValues(row) === 1 || isFooterLabel(row.cells.find(hasValue) ?? '')) return false;
    return !leadingRows.some((leadingRow) => hasSameValues(row, leadingRow));
  }

  return (row: SheetRow): SheetRow => {
    const dittoMarks: SheetRow['dittoMarks'] = [];
    const cells = row.cells.map((cell, columnIndex) => {
      if (!isDittoMark(cell)) return cell;
      const text = lastValues[columnIndex] ?? '';
      if (text) dittoMarks.push({ mark: cell, text });
      return text;
    });
    if (isRecord(row)) cells.forEach((cell, index) => (lastValues[index] = cell || lastValues[index] || ''));
    return { ...row, cells, dittoMarks };
  };
}

/** Replaces no-break spaces and ditto marks, except in an export of the app, whose values are literal. */
export function normalizeCells(sheet: Sheet): Sheet {
  const { rowIndex, rowCount, headers } = locateHeader(sheet);
  if (isAppExport(headers)) return sheet;
  const rows = sheet.rows.map(replaceNoBreakSpaces);
  const leadingRows = rows.slice(0, rowIndex + rowCount);
  const recordRows = rows.slice(leadingRows.length).map(createDittoResolver(leadingRows));
  return { ...sheet, rows: [...leadingRows, ...recordRows] };
}
