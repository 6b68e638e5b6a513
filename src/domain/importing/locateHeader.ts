import { countValues, type Sheet, type SheetRow } from '../spreadsheets/sheet';
import { matchHeader } from './headerMeanings';
import { parseDateText } from './parseDateText';

export interface HeaderLocation {
  /** The index, in the sheet's rows, of the first header row. */
  rowIndex: number;
  /** 0 for a sheet without a header, 2 for group headers above column headers. */
  rowCount: number;
  headers: string[];
}

export const SEARCHED_ROW_COUNT = 40;
const MINIMUM_MEANING_COUNT = 2;

export function countMeanings(headers: string[]): number {
  const matches = headers.map(matchHeader);
  return new Set(matches.flatMap((match) => (match?.isExact ? match.meaning : []))).size;
}

export function containsDate(sheet: Sheet, { cells }: SheetRow): boolean {
  return cells.some((cell) => parseDateText(cell, sheet) !== null);
}

/** Prefers both texts ("Received Date"), then the column's own ("From"), then its group's. */
function joinHeader(groupHeader: string, columnHeader: string): string {
  if (groupHeader === columnHeader) return columnHeader;
  const separator = /[\u4e00-\u9fff]$/.test(groupHeader) ? '' : ' ';
  const joinedHeader = `${groupHeader}${separator}${columnHeader}`.trim();
  return [joinedHeader, columnHeader].find((header) => matchHeader(header)?.isExact) ?? joinedHeader;
}

/** A group header is stored in the first of the columns that it spans. */
function joinHeaderRows(groupRow: SheetRow, columnRow: SheetRow): string[] {
  const columnCount = Math.max(groupRow.cells.length, columnRow.cells.length);
  let groupHeader = '';
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const columnHeader = columnRow.cells[columnIndex] ?? '';
    groupHeader = groupRow.cells[columnIndex] || (columnHeader && groupHeader);
    return joinHeader(groupHeader, columnHeader);
  });
}

function listCandidates(sheet: Sheet): HeaderLocation[] {
  const rows = sheet.rows.slice(0, SEARCHED_ROW_COUNT);
  const canBeHeader = rows.map((row) => countValues(row) >= 2 && !containsDate(sheet, row));
  const singleRows = rows.flatMap((row, rowIndex) =>
    canBeHeader[rowIndex] ? { rowIndex, rowCount: 1, headers: row.cells } : [],
  );
  const rowPairs = rows.flatMap((row, rowIndex) => {
    const nextRow = rows[rowIndex + 1];
    if (!nextRow || !canBeHeader[rowIndex] || !canBeHeader[rowIndex + 1]) return [];
    return { rowIndex, rowCount: 2, headers: joinHeaderRows(row, nextRow) };
  });
  return [...singleRows, ...rowPairs];
}

/** For headers in another language: the first row that is about as full as the fullest. */
function locateUnknownHeader(sheet: Sheet): HeaderLocation {
  const valueCounts = sheet.rows.slice(0, SEARCHED_ROW_COUNT).map(countValues);
  const rowIndex = valueCounts.findIndex((valueCount) => valueCount > Math.max(...valueCounts) / 2);
  const row = sheet.rows[rowIndex];
  // A cell that starts with a digit may be a date in a language that `parseDateText` does not read.
  const isRecord = row && (containsDate(sheet, row) || row.cells.some((cell) => /^\d/.test(cell)));
  if (!row || isRecord) return { rowIndex: 0, rowCount: 0, headers: [] };
  return { rowIndex, rowCount: 1, headers: row.cells };
}

/** The header is the row, or pair of rows, with the most known wordings. A tie goes to the first row. */
export function locateHeader(sheet: Sheet): HeaderLocation {
  let bestLocation: HeaderLocation | undefined;
  let bestMeaningCount = MINIMUM_MEANING_COUNT - 1;
  for (const location of listCandidates(sheet)) {
    const meaningCount = countMeanings(location.headers);
    if (meaningCount > bestMeaningCount) {
      bestLocation = location;
      bestMeaningCount = meaningCount;
    }
  }
  return bestLocation ?? locateUnknownHeader(sheet);
}
