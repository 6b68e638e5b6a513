interface ColumnHeading {
  label: string;
  isBold?: boolean;
}

/** Takes a share of the width that the fitted columns leave. A table has at least one. */
interface FlexibleColumn extends ColumnHeading {
  weight: number;
}

/** As wide as its widest value, up to `maxWidth` points. Suits numbers and dates. */
interface FittedColumn extends ColumnHeading {
  maxWidth: number;
}

export type TableColumn = FlexibleColumn | FittedColumn;

export interface TableRow {
  /** Plain text, one value for each column. */
  cells: string[];
  isStruckThrough?: boolean;
  /** Printed across the table under the row, and never struck through. */
  remark?: string;
  /**
   * A value that is too long for its column, printed across the table under the row. It is never struck
   * through, which would make a paragraph of small print illegible.
   */
  longText?: string;
}

export interface TableSection {
  heading?: string;
  columns: TableColumn[];
  rows: TableRow[];
}
