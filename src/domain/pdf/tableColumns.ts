import { FONTS, type Font } from './fonts';
import type { TableSection } from './table';
import { estimateTextWidth } from './textWidth';
import type { TextBox } from './wrapText';

/** On each side of a cell's text. */
export const CELL_PADDING = 3;

/** The padding, and one point for the engines' rounding of column widths to whole pixels. */
const CELL_INSET = 2 * CELL_PADDING + 1;

/** A table with more columns than this is set in the small font. */
const MAX_BODY_FONT_COLUMN_COUNT = 5;

export interface ColumnLayout {
  width: number;
  textBox: TextBox;
}

interface SizedColumn {
  font: Font;
  minWidth: number;
  /** 0 for a fitted column. */
  weight: number;
}

export function getTableFonts({ columns }: TableSection): { regular: Font; bold: Font } {
  return columns.length > MAX_BODY_FONT_COLUMN_COUNT
    ? { regular: FONTS.small, bold: FONTS.smallBold }
    : { regular: FONTS.body, bold: FONTS.bodyBold };
}

function getWidestWidth(texts: string[], font: Font): number {
  const widths = [...new Set(texts)].map((text) => estimateTextWidth(text, font));
  return Math.ceil(widths.reduce((widest, width) => Math.max(widest, width), 0));
}

export function createColumnLayout(width: number, font: Font): ColumnLayout {
  return { width, textBox: { font, width: width - CELL_INSET } };
}

/** Shares `tableWidth` by weight. A column whose share is under its minimum keeps the minimum. */
function distributeWidth(columns: SizedColumn[], tableWidth: number): Map<SizedColumn, number> {
  const totalMinWidth = columns.reduce((total, column) => total + column.minWidth, 0);
  const scale = Math.min(1, tableWidth / totalMinWidth);
  let remainingWidth = tableWidth;
  let remainingWeight = columns.reduce((total, column) => total + column.weight, 0);
  const widthByColumn = new Map<SizedColumn, number>();
  // The columns that may need more than their share come first, so that the others share the rest.
  const sortedColumns = [...columns].sort(
    (left, right) => left.weight / left.minWidth - right.weight / right.minWidth,
  );
  for (const column of sortedColumns) {
    const width = Math.max(column.minWidth * scale, (remainingWidth * column.weight) / remainingWeight);
    widthByColumn.set(column, width);
    remainingWidth -= width;
    remainingWeight -= column.weight;
  }
  return widthByColumn;
}

/** Every column is at least as wide as the longest word of its label, unless the table is too narrow. */
export function layOutColumns(section: TableSection, tableWidth: number): ColumnLayout[] {
  const { columns, rows } = section;
  const fonts = getTableFonts(section);
  const sizedColumns = columns.map<SizedColumn>((column, index) => {
    const font = column.isBold ? fonts.bold : fonts.regular;
    const labelWidth = getWidestWidth(column.label.split(' '), FONTS.smallBold) + CELL_INSET;
    if ('weight' in column) return { font, minWidth: labelWidth, weight: column.weight };
    const values = rows.map((row) => row.cells[index] ?? '');
    const valueWidth = getWidestWidth(values, font) + CELL_INSET;
    return { font, minWidth: Math.max(labelWidth, Math.min(valueWidth, column.maxWidth)), weight: 0 };
  });
  const widthByColumn = distributeWidth(sizedColumns, tableWidth);
  return sizedColumns.map((column) => createColumnLayout(widthByColumn.get(column) ?? 0, column.font));
}
