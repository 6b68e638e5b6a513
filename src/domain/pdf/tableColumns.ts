import { FONTS, type Font } from './fonts';
import type { TableColumn, TableSection } from './table';
import { estimateTextWidth } from './textWidth';
import type { TextBox } from './wrapText';

/** On each side of a cell's text. */
export const CELL_PADDING = 3;

/** Absorbs the engines' rounding of column widths to whole pixels. */
const ROUNDING_ALLOWANCE = 1;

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
  return [...new Set(texts)].reduce((widest, text) => Math.max(widest, estimateTextWidth(text, font)), 0);
}

export function layOutColumns(section: TableSection, tableWidth: number): ColumnLayout[] {
  const { columns, rows } = section;
  const fonts = getTableFonts(section);
  const getFont = (column: TableColumn) => (column.isBold ? fonts.bold : fonts.regular);
  const cellInset = 2 * CELL_PADDING + ROUNDING_ALLOWANCE;

  const fittedWidths = columns.map((column, index) => {
    if ('weight' in column) return 0;
    const values = rows.map((row) => row.cells[index] ?? '');
    const labelWidth = getWidestWidth(column.label.split(' '), FONTS.smallBold);
    const textWidth = Math.max(labelWidth, getWidestWidth(values, getFont(column)));
    return Math.min(column.maxWidth, Math.ceil(textWidth) + cellInset);
  });
  const freeWidth = fittedWidths.reduce((remainder, width) => remainder - width, tableWidth);
  const totalWeight = columns.reduce((total, column) => total + ('weight' in column ? column.weight : 0), 0);

  return columns.map((column, index) => {
    const width = 'weight' in column ? (freeWidth * column.weight) / totalWeight : (fittedWidths[index] ?? 0);
    return { width, textBox: { font: getFont(column), width: width - cellInset } };
  });
}
