import { hasValue, type SheetRow } from '../spreadsheets/sheet';
import type { ImportTable } from './importTable';
import { isFooterLabel } from './valueWordings';

function hasSameValues(row: SheetRow, modelRow: SheetRow): boolean {
  return row.cells.every((cell, columnIndex) => cell === (modelRow.cells[columnIndex] ?? ''));
}

/** Registers that are laid out for printing repeat their title and header on each page. */
export function isRepeatedHeader({ headerRows, titleRows }: ImportTable, row: SheetRow): boolean {
  const repeats = (modelRow: SheetRow) => hasSameValues(row, modelRow);
  return headerRows.some(repeats) || titleRows.some(repeats);
}

/** True for a total, a sign-off line, or one text in the first column, such as a month's heading. */
export function isHeadingOrFooter({ columns }: ImportTable, { cells }: SheetRow): boolean {
  const [firstValue = '', ...otherValues] = cells.filter(hasValue);
  const isAloneInFirstColumn = otherValues.length === 0 && cells.indexOf(firstValue) === columns[0]?.index;
  return isAloneInFirstColumn || isFooterLabel(firstValue);
}
