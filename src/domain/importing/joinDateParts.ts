import { countValues, hasValue, type Sheet, type SheetRow } from '../spreadsheets/sheet';
import { findDateParts, type DateParts } from './datePartHeaders';
import { SEARCHED_ROW_COUNT } from './locateHeader';

function listColumnIndexes({ yearIndex, monthIndex, dayIndex }: DateParts): number[] {
  return [yearIndex ?? [], monthIndex, dayIndex].flat().sort((left, right) => left - right);
}

/** "3月" and "3.0" give "3". */
function getPartValue({ cells }: SheetRow, columnIndex: number | undefined): string {
  return (cells[columnIndex ?? -1] ?? '').replace(/^(\d+)([年月日号]|\.0)$/, '$1');
}

/** False for a "Day" column that holds weekdays or whole dates. */
function containsDayNumbers(rows: SheetRow[], { dayIndex }: DateParts): boolean {
  return rows.slice(0, SEARCHED_ROW_COUNT).some((row) => /^\d\d?$/.test(getPartValue(row, dayIndex)));
}

/** The cell above the parts, such as "Received" or "2026年". Empty when the row above is a title. */
function getGroupHeader(rowAbove: SheetRow | undefined, columnIndex: number): string {
  const text = rowAbove?.cells[columnIndex] ?? '';
  return rowAbove && countValues(rowAbove) > 1 && !/[:：]/.test(text) ? text : '';
}

function joinColumns(rows: SheetRow[], partsRow: SheetRow, parts: DateParts): SheetRow[] {
  const columnIndexes = listColumnIndexes(parts);
  const [firstIndex = 0] = columnIndexes;
  const partsRowIndex = rows.findIndex(({ rowNumber }) => rowNumber === partsRow.rowNumber);
  const groupHeader = getGroupHeader(rows[partsRowIndex - 1], firstIndex);
  const groupYear = /^(\d{2,4})\s*年?$/.exec(groupHeader)?.[1] ?? '';
  const header = groupHeader === '' || groupYear ? parts.header : groupHeader;
  const headerCells = [partsRow.cells[firstIndex], groupHeader].filter(Boolean);

  function getJoinedText(row: SheetRow): string {
    const month = getPartValue(row, parts.monthIndex);
    const day = getPartValue(row, parts.dayIndex);
    if (headerCells.includes(row.cells[firstIndex]) && !/\d/.test(day)) return header;
    if (!month || !day) return columnIndexes.flatMap((index) => row.cells[index] || []).join(' ');
    return parts.formatDate({ year: getPartValue(row, parts.yearIndex) || groupYear, month, day });
  }

  function joinCells(row: SheetRow): SheetRow {
    const cells = Array.from({ length: Math.max(row.cells.length, firstIndex + 1) }, (_, index) =>
      columnIndexes.includes(index) ? '' : (row.cells[index] ?? ''),
    );
    cells[firstIndex] = getJoinedText(row);
    return { ...row, cells };
  }

  const startIndex = groupHeader ? partsRowIndex - 1 : partsRowIndex;
  return rows.map((row, rowIndex) => (rowIndex < startIndex ? row : joinCells(row)));
}

/** True when `row` has no value that the row above lacks. */
function isRedundant(row: SheetRow | undefined, rowAbove: SheetRow | undefined): boolean {
  return row?.cells.every((cell, index) => !hasValue(cell) || cell === rowAbove?.cells[index]) ?? false;
}

/** Replaces each set of year, month and day columns with one date column, at the first one's index. */
export function joinDateParts(sheet: Sheet): Sheet {
  const searchedRows = sheet.rows.slice(0, SEARCHED_ROW_COUNT);
  const partsRowIndex = searchedRows.findIndex(({ cells }) => findDateParts(cells).length > 0);
  const partsRow = sheet.rows[partsRowIndex];
  if (!partsRow) return sheet;

  let { rows } = sheet;
  for (const parts of findDateParts(partsRow.cells)) {
    if (containsDayNumbers(rows.slice(partsRowIndex + 1), parts)) rows = joinColumns(rows, partsRow, parts);
  }
  const dropsPartsRow = isRedundant(rows[partsRowIndex], rows[partsRowIndex - 1]);
  return { ...sheet, rows: dropsPartsRow ? rows.filter((_, index) => index !== partsRowIndex) : rows };
}
