import { hasSameValues, hasValue, type Sheet, type SheetRow } from '../spreadsheets/sheet';
import { isDittoMark, isFooterLabel } from './cellMarkers';
import { matchHeader } from './headerMeanings';
import type { HeaderMeaning } from './headerWordings';
import { containsDate, locateHeader } from './locateHeader';

const NO_BREAK_SPACES = /[\u00a0\u2007\u202f]/g;

/** Together, these occur in the app's exports only. */
const EXPORT_MEANINGS: HeaderMeaning[] = ['categoryName', 'voided', 'voidReason'];

function isAppExport(headers: string[]): boolean {
  const meanings = headers.map((header) => matchHeader(header)?.meaning);
  return EXPORT_MEANINGS.every((meaning) => meanings.includes(meaning));
}

function replaceNoBreakSpaces(row: SheetRow): SheetRow {
  if (row.cells.join('').search(NO_BREAK_SPACES) < 0) return row;
  return { ...row, cells: row.cells.map((cell) => cell.replace(NO_BREAK_SPACES, ' ')) };
}

/** A ditto mark looks past headings, subtotals and repeated headers. */
function canBeRecord(sheet: Sheet, row: SheetRow, leadingRows: SheetRow[]): boolean {
  const values = row.cells.filter(hasValue);
  const isFooter = isFooterLabel(values[0] ?? '') && !containsDate(sheet, row);
  if (values.length <= 1 || isFooter) return false;
  return !leadingRows.some((leadingRow) => hasSameValues(row, leadingRow));
}

/** Gives each ditto mark in `sheet.rows` the value of the record above it, which may be empty. */
function replaceDittoMarks(sheet: Sheet, leadingRows: SheetRow[]): SheetRow[] {
  let cellsAbove: string[] = [];
  return sheet.rows.map((row) => {
    const dittoMarks: SheetRow['dittoMarks'] = [];
    const cells = row.cells.map((cell, columnIndex) => {
      if (!hasValue(cell) || !isDittoMark(cell)) return cell;
      const text = cellsAbove[columnIndex] ?? '';
      if (text) dittoMarks.push({ mark: cell, text });
      return text;
    });
    if (canBeRecord(sheet, { ...row, cells }, leadingRows)) cellsAbove = cells;
    return { rowNumber: row.rowNumber, cells, dittoMarks };
  });
}

/** Replaces no-break spaces and ditto marks, except in an export of the app, whose values are literal. */
export function normalizeCells(sheet: Sheet): Sheet {
  const { rowIndex, rowCount, headers } = locateHeader(sheet);
  if (isAppExport(headers)) return sheet;
  const rows = sheet.rows.map(replaceNoBreakSpaces);
  const leadingRows = rows.slice(0, rowIndex + rowCount);
  const recordRows = replaceDittoMarks({ ...sheet, rows: rows.slice(leadingRows.length) }, leadingRows);
  return { ...sheet, rows: [...leadingRows, ...recordRows] };
}
