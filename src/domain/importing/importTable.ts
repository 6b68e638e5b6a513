import type { Translate } from '../../i18n/localization';
import type { Sheet, SheetRow } from '../spreadsheets/sheet';
import { findTitleYear } from './findTitleYear';
import { joinDateParts } from './joinDateParts';
import { locateHeader } from './locateHeader';
import { normalizeCells } from './normalizeCells';
import { splitSheet } from './splitSheet';
import { isDirectionColumn, listColumns, type TableColumn } from './tableColumns';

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

function createImportTable(t: Translate, sheet: Sheet): Omit<ImportTable, 'sharesSheet'> {
  const { rowIndex, rowCount, headers } = locateHeader(sheet);
  const titleRows = sheet.rows.slice(0, rowIndex);
  const rows = sheet.rows.slice(rowIndex + rowCount);
  const columns = listColumns(t, headers, rows);
  return {
    ...sheet,
    titleRows,
    titleYear: findTitleYear(sheet, titleRows),
    headerRows: sheet.rows.slice(rowIndex, rowIndex + rowCount),
    rows,
    columns,
    directionColumn: columns.find(isDirectionColumn),
  };
}

/** The tables of `sheet` that have rows below their header, from top to bottom. */
export function listImportTables(t: Translate, sheet: Sheet): ImportTable[] {
  const sections = splitSheet(sheet).map(normalizeCells).map(joinDateParts);
  return sections
    .map((section) => ({ ...createImportTable(t, section), sharesSheet: sections.length > 1 }))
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
