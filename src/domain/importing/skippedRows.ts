import { hasSameValues, hasValue, type SheetRow } from '../spreadsheets/sheet';
import type { DateColumns } from './analyzeDates';
import { isBlankValue, isFooterLabel } from './cellMarkers';
import type { ImportField } from './importFields';
import { listColumnsOfFields, type ImportRequest } from './importSettings';
import type { ImportTable } from './importTable';
import type { TableColumn } from './tableColumns';

export type SkipCause = 'aboveHeader' | 'repeatedHeader' | 'notRecord';

const REQUIRED_FIELDS: ImportField[] = ['documentDate', 'organization', 'title'];

/** A template fills these in its unused rows, with values or with formulas. */
const PREFILLED_FIELDS: ImportField[] = ['registerNo', 'status', 'category', 'deadline'];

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

/**
 * Returns the function that tells why a row below the header is not a record, or null if it may be one.
 * A doubtful row counts as a record, so that it is rejected with its cause and can be saved to fix.
 */
export function createSkipCauseFinder(request: ImportRequest, dateColumns: DateColumns) {
  const { table } = request;
  const documentDateColumns = listColumnsOfFields(request, ['documentDate']);
  const requiredColumns = listColumnsOfFields(request, REQUIRED_FIELDS);
  const prefilledColumns = listColumnsOfFields(request, PREFILLED_FIELDS);
  const textColumns = table.columns.filter(
    (column) => !prefilledColumns.includes(column) && column !== table.directionColumn,
  );

  return (row: SheetRow): SkipCause | null => {
    const getText = ({ index }: TableColumn) => row.cells[index] ?? '';
    const hasDate = documentDateColumns.some((column) =>
      dateColumns.get(column.index)?.readings.has(getText(column)),
    );
    if (hasDate) return null;
    if (isRepeatedHeader(table, row)) return 'repeatedHeader';
    if (isColumnNumbering(row)) return 'notRecord';

    const requiredValueCount = requiredColumns.filter((column) => !isBlankValue(getText(column))).length;
    if (requiredValueCount >= REQUIRED_FIELDS.length) return null;
    const hasContent = requiredValueCount > 0 || textColumns.some((column) => /\p{L}/u.test(getText(column)));
    return hasContent && !isHeadingOrFooter(table, row) ? null : 'notRecord';
  };
}
