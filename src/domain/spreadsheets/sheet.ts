export interface SheetRow {
  /** 1-based, as a spreadsheet program shows it. */
  rowNumber: number;
  /** Trimmed text. A date cell is `YYYY-MM-DD`. Trailing empty cells may be absent. */
  cells: string[];
  /** Each ditto mark that the row had, with the text that replaced it in `cells`. */
  dittoMarks?: { mark: string; text: string }[];
}

/** The rows of a worksheet or text file that hold at least one value. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** True when serial dates count from 1904 instead of 1900. */
  uses1904Dates: boolean;
}

export type DateSystem = Pick<Sheet, 'uses1904Dates'>;

export function hasValue(cell: string): boolean {
  return cell !== '';
}

/** True when each cell of `row` equals the one in the same column of `referenceRow`. */
export function hasSameValues(row: SheetRow, referenceRow: SheetRow): boolean {
  return row.cells.every((cell, columnIndex) => cell === (referenceRow.cells[columnIndex] ?? ''));
}

export function countValues({ cells }: SheetRow): number {
  return cells.filter(hasValue).length;
}
