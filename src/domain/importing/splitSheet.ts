import { countValues, hasValue, type Sheet, type SheetRow } from '../spreadsheets/sheet';
import { isBlankValue, isDittoMark, isFooterLabel } from './cellMarkers';
import { findDateParts } from './datePartHeaders';
import { containsDate, countMeanings, locateHeader, type HeaderLocation } from './locateHeader';
import { parseDateText } from './parseDateText';
import { scoreDirectionWords } from './scoreDirectionWords';
import { getWordingKey } from './wordings';

/** Two cells of a record can equal known headers by chance, as "Department" and "Request" do. */
const MINIMUM_COLUMN_COUNT = 3;

/** True for one text, or for captions such as "Office: Registry". A total belongs to the table above. */
function isTitleRow({ cells }: SheetRow): boolean {
  const values = cells.filter(hasValue);
  const isTitle = values.length === 1 || values.every((value) => /[:：]/.test(value));
  return isTitle && !values.some(isFooterLabel);
}

/** Rules out nearly every record without the cost of matching its cells. "2026年" can be a header. */
function containsNumber({ cells }: SheetRow): boolean {
  return /\d$/.test(cells.find(hasValue) ?? '') || cells.some((cell) => /^\d(?!\d+年$)/.test(cell));
}

/** The row at `rowIndex` can be the whole header, or either row of a header with two. */
function locateKnownHeader(sheet: Sheet, rowIndex: number): HeaderLocation | null {
  const startIndex = Math.max(rowIndex - 1, 0);
  const rows = sheet.rows.slice(startIndex, rowIndex + 2);
  const location = locateHeader({ ...sheet, rows });
  const splitDates = rows.flatMap(({ cells }) => findDateParts(cells));
  if (countMeanings(location.headers) + splitDates.length < MINIMUM_COLUMN_COUNT) return null;
  return { ...location, rowIndex: startIndex + location.rowIndex };
}

/** For unknown wordings: the row follows a title or an empty row, and has a word above a date. */
function hasHeaderLayout(sheet: Sheet, row: SheetRow, rowIndex: number): boolean {
  const rowAbove = sheet.rows[rowIndex - 1];
  const isSeparated = !rowAbove || rowAbove.rowNumber < row.rowNumber - 1 || isTitleRow(rowAbove);
  if (!isSeparated || row.cells.some((cell) => /\d/.test(cell))) return false;
  const cellsBelow = sheet.rows[rowIndex + 1]?.cells ?? [];
  return row.cells.some(
    (cell, index) =>
      !isBlankValue(cell) && !isDittoMark(cell) && parseDateText(cellsBelow[index] ?? '', sheet),
  );
}

/** The header that the row at `rowIndex` is part of, or null. */
function locateHeaderAt(sheet: Sheet, rowIndex: number): HeaderLocation | null {
  const row = sheet.rows[rowIndex];
  if (!row || containsNumber(row) || countValues(row) < MINIMUM_COLUMN_COUNT) return null;
  if (isTitleRow(row) || containsDate(sheet, row)) return null;
  const knownHeader = countMeanings(row.cells) > 0 && locateKnownHeader(sheet, rowIndex);
  if (knownHeader) return knownHeader;
  return hasHeaderLayout(sheet, row, rowIndex) ? { rowIndex, rowCount: 1, headers: row.cells } : null;
}

/** The index of the first title row directly above the header, or `headerIndex` without one. */
function findTitleIndex({ rows }: Sheet, headerIndex: number): number {
  for (let rowIndex = headerIndex; ; rowIndex -= 1) {
    const rowAbove = rows[rowIndex - 1];
    if (!rowAbove || !isTitleRow(rowAbove)) return rowIndex;
  }
}

/** Distinguishes a table without a recognized header from a block of titles. */
function containsTable(rows: SheetRow[]): boolean {
  const wideRows = rows.filter((row) => countValues(row) >= MINIMUM_COLUMN_COUNT && !isTitleRow(row));
  return wideRows.length >= 2 && wideRows.some(containsNumber);
}

/**
 * Returns one sheet for each table. A table starts at a header that differs from the one before it, or
 * whose title names another direction. A header that repeats on each printed page starts none.
 */
export function splitSheet(sheet: Sheet): Sheet[] {
  const startIndexes = [0];
  let current: { headerKey: string; directionSign: number } | undefined;

  for (let rowIndex = 0; rowIndex < sheet.rows.length; rowIndex += 1) {
    const header = locateHeaderAt(sheet, rowIndex);
    if (!header) continue;
    const startIndex = findTitleIndex(sheet, header.rowIndex);
    const titleCells = sheet.rows.slice(startIndex, header.rowIndex).flatMap(({ cells }) => cells);
    const directionSign = Math.sign(scoreDirectionWords(titleCells.join(' ')));
    const headerKey = header.headers.map(getWordingKey).join('|').replace(/\|+$/, '');
    const startsTable = current
      ? headerKey !== current.headerKey || (directionSign !== 0 && directionSign !== current.directionSign)
      : containsTable(sheet.rows.slice(0, startIndex));
    if (startsTable) startIndexes.push(startIndex);
    if (startsTable || !current) current = { headerKey, directionSign };
    // Skips the row below the header too, which holds a record or the header's own subheaders.
    rowIndex = Math.max(rowIndex, header.rowIndex + header.rowCount);
  }

  return startIndexes.map((startIndex, tableIndex) => ({
    ...sheet,
    rows: sheet.rows.slice(startIndex, startIndexes[tableIndex + 1]),
  }));
}
