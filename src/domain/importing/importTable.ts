import { utils } from '@e965/xlsx';

import type { Translate } from '../../i18n/localization';
import { hasValue, type Sheet, type SheetRow } from '../spreadsheets/sheet';
import { matchHeader, type HeaderMatch } from './headerMeanings';
import { joinDateParts } from './joinDateParts';
import { countValues, locateHeader } from './locateHeader';
import { parseDateText } from './parseDateText';
import { splitSheet } from './splitSheet';
import { isBlankValue, matchDirection } from './valueWordings';

export interface TableColumn {
  /** The index of its cell in a row. */
  index: number;
  /** The header, or the column's letter where it has none. */
  label: string;
  headerMatch: HeaderMatch | null;
  /** Its first distinct values. Empty when the column is. */
  sampleValues: string[];
}

/** A sheet, or one of its tables, divided at its header. */
export interface ImportTable extends Sheet {
  /** True when the sheet holds other tables too. */
  sharesSheet: boolean;
  titleRows: SheetRow[];
  /** Set when the sheet's name, its title rows and its year headings state exactly one year. */
  titleYear: string | undefined;
  headerRows: SheetRow[];
  /** The rows below the header. */
  rows: SheetRow[];
  /** Every column that has a header or a value. */
  columns: TableColumn[];
  /** Set when each row states whether it is incoming or outgoing. */
  directionColumn: TableColumn | undefined;
}

const SAMPLE_VALUE_COUNT = 20;

function collectSampleValues(rows: SheetRow[]): (string[] | undefined)[] {
  const samplesByColumn: (string[] | undefined)[] = [];
  for (const { cells } of rows) {
    cells.forEach((cell, columnIndex) => {
      if (!hasValue(cell)) return;
      const samples = (samplesByColumn[columnIndex] ??= []);
      if (samples.length < SAMPLE_VALUE_COUNT && !samples.includes(cell)) samples.push(cell);
    });
  }
  return samplesByColumn;
}

function listColumns(t: Translate, headers: string[], rows: SheetRow[]): TableColumn[] {
  const samplesByColumn = collectSampleValues(rows);
  const columnIndexes = Array.from(Array(Math.max(headers.length, samplesByColumn.length)).keys());
  return columnIndexes
    .filter((index) => headers[index] || samplesByColumn[index])
    .map((index) => ({
      index,
      label:
        headers[index]?.replace(/\s+/g, ' ') ||
        t('importing.columns.unnamed', { letter: utils.encode_col(index) }),
      headerMatch: matchHeader(headers[index] ?? ''),
      sampleValues: samplesByColumn[index] ?? [],
    }));
}

/** True when `matches` holds for at least half of the values. The rest may be typing errors. */
export function matchesMostValues(values: string[], matches: (value: string) => unknown): boolean {
  return values.length > 0 && values.filter(matches).length >= values.length / 2;
}

/** Digits alone, such as 45001, are more often a number than a date that lost its format. */
export function holdsWrittenDates(sheet: Sheet, { sampleValues }: TableColumn): boolean {
  const values = sampleValues.filter((value) => !isBlankValue(value));
  return matchesMostValues(values, (value) => /\D/.test(value) && parseDateText(value, sheet));
}

/** The values decide, because "Type" and "Dirección" have other meanings too. */
function isDirectionColumn({ headerMatch, sampleValues }: TableColumn): boolean {
  return headerMatch?.meaning === 'direction' && matchesMostValues(sampleValues, matchDirection);
}

/** True for a heading between records, such as "2026" or "2026年1月". */
function isYearHeading(sheet: Sheet, row: SheetRow): boolean {
  const text = row.cells.find(hasValue) ?? '';
  return /^(19|20)\d\d\b/.test(text) && countValues(row) === 1 && !parseDateText(text, sheet);
}

/** "2024/25" states two years. */
function findTitleYear(sheetName: string, titleRows: SheetRow[]): string | undefined {
  const title = [sheetName, ...titleRows.flatMap(({ cells }) => cells)].join(' ');
  const years = new Set(title.match(/\b(19|20)\d\d([-–/]\d+)?\b/g));
  const [year] = years;
  return years.size === 1 && year?.length === 4 ? year : undefined;
}

function createImportTable(t: Translate, sheet: Sheet): Omit<ImportTable, 'sharesSheet'> {
  const { rowIndex, rowCount, headers } = locateHeader(sheet);
  const titleRows = sheet.rows.slice(0, rowIndex);
  const rows = sheet.rows.slice(rowIndex + rowCount);
  const columns = listColumns(t, headers, rows);
  const yearHeadings = rows.filter((row) => isYearHeading(sheet, row));
  return {
    ...sheet,
    titleRows,
    titleYear: findTitleYear(sheet.name, [...titleRows, ...yearHeadings]),
    headerRows: sheet.rows.slice(rowIndex, rowIndex + rowCount),
    rows,
    columns,
    directionColumn: columns.find(isDirectionColumn),
  };
}

/** The tables of `sheet` that have rows below their header, from top to bottom. */
export function listImportTables(t: Translate, sheet: Sheet): ImportTable[] {
  const sections = splitSheet(sheet);
  return sections
    .map((section) => ({ ...createImportTable(t, joinDateParts(section)), sharesSheet: sections.length > 1 }))
    .filter(({ rows }) => rows.length > 0);
}

/** The sheet's name, with the table's row numbers where the sheet has several. Empty for a plain text file. */
export function getTableLabel(t: Translate, { name, rows, headerRows, sharesSheet }: ImportTable): string {
  if (!sharesSheet) return name;
  const rowRange = t('importing.sheet.rowRange', {
    firstRowNumber: (headerRows[0] ?? rows[0])?.rowNumber ?? 0,
    lastRowNumber: rows.at(-1)?.rowNumber ?? 0,
  });
  return [name, rowRange].filter(Boolean).join(' · ');
}
