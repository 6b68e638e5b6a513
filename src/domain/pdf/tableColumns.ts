import { FONTS, type Font } from './fonts';
import type { TableColumn, TableSection } from './table';
import { estimateTextWidth } from './textWidth';
import type { TextBox } from './wrapText';

/** On each side of a cell's text. */
export const CELL_PADDING = 3;

/** The padding, and one point for the engines' rounding of column widths to whole pixels. */
const CELL_INSET = 2 * CELL_PADDING + 1;

/** A table with more columns than this is set in the small font. */
const MAX_BODY_FONT_COLUMN_COUNT = 6;

export interface ColumnLayout {
  width: number;
  textBox: TextBox;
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

function getWeight(column: TableColumn): number {
  return 'weight' in column ? column.weight : 0;
}

export function createColumnLayout(width: number, font: Font): ColumnLayout {
  return { width, textBox: { font, width: width - CELL_INSET } };
}

/** Every column is at least as wide as the longest word of its label, unless the table is too narrow. */
export function layOutColumns(section: TableSection, tableWidth: number): ColumnLayout[] {
  const { columns, rows } = section;
  const fonts = getTableFonts(section);
  const getFont = (column: TableColumn) => (column.isBold ? fonts.bold : fonts.regular);

  const baseWidths = columns.map((column, index) => {
    const labelWidth = getWidestWidth(column.label.split(' '), FONTS.smallBold) + CELL_INSET;
    if ('weight' in column) return labelWidth;
    const values = rows.map((row) => row.cells[index] ?? '');
    const valueWidth = getWidestWidth(values, getFont(column)) + CELL_INSET;
    return Math.max(labelWidth, Math.min(valueWidth, column.maxWidth));
  });
  const totalBaseWidth = baseWidths.reduce((total, width) => total + width, 0);
  const freeWidth = Math.max(0, tableWidth - totalBaseWidth);
  const scale = Math.min(1, tableWidth / totalBaseWidth);
  const totalWeight = columns.reduce((total, column) => total + getWeight(column), 0);

  return columns.map((column, index) => {
    const width = (baseWidths[index] ?? 0) * scale + (freeWidth * getWeight(column)) / totalWeight;
    return createColumnLayout(width, getFont(column));
  });
}
