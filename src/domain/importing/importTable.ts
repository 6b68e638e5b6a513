import { utils } from '@e965/xlsx';

import type { Translate } from '../../i18n/localization';
import { hasValue, type Sheet, type SheetRow } from '../spreadsheets/sheet';
import { matchHeader, type HeaderMatch } from './headerMeanings';
import { locateHeader } from './locateHeader';
import { matchDirection } from './valueWordings';

export interface TableColumn {
  /** The index of its cell in a row. */
  index: number;
  /** The header, or the column's letter where it has none. */
  label: string;
  headerMatch: HeaderMatch | null;
  /** Its first distinct values. Empty when the column is. */
  sampleValues: string[];
}

/** A sheet, divided at its header. */
export interface ImportTable extends Sheet {
  titleRows: SheetRow[];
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

/** The values decide, because "Type" and "Dirección" have other meanings too. */
function isDirectionColumn({ headerMatch, sampleValues }: TableColumn): boolean {
  return headerMatch?.meaning === 'direction' && matchesMostValues(sampleValues, matchDirection);
}

export function createImportTable(t: Translate, sheet: Sheet): ImportTable {
  const { rowIndex, rowCount, headers } = locateHeader(sheet);
  const rows = sheet.rows.slice(rowIndex + rowCount);
  const columns = listColumns(t, headers, rows);
  return {
    ...sheet,
    titleRows: sheet.rows.slice(0, rowIndex),
    headerRows: sheet.rows.slice(rowIndex, rowIndex + rowCount),
    rows,
    columns,
    directionColumn: columns.find(isDirectionColumn),
  };
}
