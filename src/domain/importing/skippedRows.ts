import { hasValue, type SheetRow } from '../spreadsheets/sheet';
import type { DateColumns } from './analyzeDates';
import { isFooterLabel } from './cellMarkers';
import { listColumnsOfFields, type ImportRequest } from './importSettings';
import type { ImportTable } from './importTable';

export type SkipCause = 'aboveHeader' | 'repeatedHeader' | 'notRecord';

function hasSameValues(row: SheetRow, referenceRow: SheetRow): boolean {
  return row.cells.every((cell, columnIndex) => cell === (referenceRow.cells[columnIndex] ?? ''));
}

/** Registers that are laid out for printing repeat their title and header on each page. */
function isRepeatedHeader({ headerRows, titleRows }: ImportTable, row: SheetRow): boolean {
  return [...headerRows, ...titleRows].some((referenceRow) => hasSameValues(row, referenceRow));
}

/** Official forms number their columns under the header: 1, 2, 3 or (1), (2), (3). */
function isColumnNumbering({ cells }: SheetRow): boolean {
  return cells.filter(hasValue).every((value, index) => value.replace(/[()]/g, '') === String(index + 1));
}

/** True for a total, a sign-off line, or one text in the first column, such as a month's heading. */
function isHeadingOrFooter({ columns }: ImportTable, { cells }: SheetRow): boolean {
  const [firstValue = '', ...otherValues] = cells.filter(hasValue);
  const isAloneInFirstColumn = otherValues.length === 0 && cells.indexOf(firstValue) === columns[0]?.index;
  return isAloneInFirstColumn || isFooterLabel(firstValue);
}

/** Returns the function that tells why a row below the header is not a record, or null if it is one. */
export function createSkipCauseFinder(request: ImportRequest, dateColumns: DateColumns) {
  const { table } = request;
  const documentDateColumns = listColumnsOfFields(request, ['documentDate']);
  const contentColumns = listColumnsOfFields(request, ['title', 'organization']);

  return (row: SheetRow): SkipCause | null => {
    const hasDate = documentDateColumns.some(({ index }) =>
      dateColumns.get(index)?.readings.has(row.cells[index] ?? ''),
    );
    if (hasDate) return null;
    if (isRepeatedHeader(table, row)) return 'repeatedHeader';
    const hasContent = contentColumns.some(({ index }) => row.cells[index]);
    return !hasContent || isColumnNumbering(row) || isHeadingOrFooter(table, row) ? 'notRecord' : null;
  };
}
