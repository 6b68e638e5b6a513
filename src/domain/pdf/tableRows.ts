import { renderLines, RULE_WIDTH, type Block } from './blocks';
import { FONTS } from './fonts';
import { CELL_PADDING, type ColumnLayout } from './tableColumns';
import { wrapText } from './wrapText';

/** The height of a table row besides its lines of text. */
export const ROW_INSET = 2 * CELL_PADDING + RULE_WIDTH;

/** The lines of each cell. */
export type CellLines = string[][];

export function countLines(cellLines: CellLines): number {
  return Math.max(...cellLines.map((lines) => lines.length));
}

export function wrapCells(cells: string[], columns: ColumnLayout[]): CellLines {
  return columns.map((column, index) => wrapText(cells[index] ?? '', column.textBox));
}

export function createHeaderRow(labels: string[], columns: ColumnLayout[]): Block {
  const font = FONTS.smallBold;
  const cellLines = columns.map(({ textBox }, index) => wrapText(labels[index] ?? '', { ...textBox, font }));
  const cellsHtml = cellLines.map((lines) => `<th>${renderLines(lines)}</th>`).join('');
  return {
    html: `<tr class="${font.className}">${cellsHtml}</tr>`,
    height: countLines(cellLines) * font.lineHeight + ROW_INSET,
  };
}

export interface RowStyle {
  columns: ColumnLayout[];
  lineHeight: number;
  className: string;
  /** For a row of one cell that is as wide as the table. */
  columnSpan?: number;
}

export function createBodyRow(cellLines: CellLines, style: RowStyle): Block {
  const spanAttribute = style.columnSpan ? ` colspan="${style.columnSpan}"` : '';
  const cellsHtml = cellLines.map((lines, index) => {
    const classAttribute = style.columns[index]?.textBox.font.isBold ? ' class="bold"' : '';
    return `<td dir="auto"${classAttribute}${spanAttribute}>${renderLines(lines)}</td>`;
  });
  return {
    html: `<tr class="${style.className}">${cellsHtml.join('')}</tr>`,
    height: countLines(cellLines) * style.lineHeight + ROW_INSET,
  };
}
