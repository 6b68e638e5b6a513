import { renderLines, RULE_WIDTH, type Block } from './blocks';
import { FONTS } from './fonts';
import type { TableRow } from './table';
import { CELL_PADDING, type ColumnLayout } from './tableColumns';
import { wrapText } from './wrapText';

/** The height of a table row besides its lines of text. */
export const ROW_INSET = 2 * CELL_PADDING + RULE_WIDTH;

/** The lines of each cell. */
export type CellLines = string[][];

export function countLines(cellLines: CellLines): number {
  return Math.max(...cellLines.map((lines) => lines.length));
}

export function wrapCells({ cells }: TableRow, columns: ColumnLayout[]): CellLines {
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

interface RowStyle {
  columns: ColumnLayout[];
  lineHeight: number;
  isStruckThrough?: boolean;
}

export function createBodyRow(
  cellLines: CellLines,
  { columns, lineHeight, isStruckThrough }: RowStyle,
): Block {
  const cellsHtml = cellLines.map((lines, index) => {
    const classAttribute = columns[index]?.textBox.font.isBold ? ' class="bold"' : '';
    return `<td dir="auto"${classAttribute}>${renderLines(lines)}</td>`;
  });
  return {
    html: `<tr${isStruckThrough ? ' class="struck"' : ''}>${cellsHtml.join('')}</tr>`,
    height: countLines(cellLines) * lineHeight + ROW_INSET,
  };
}

export function createRemarkRow(remark: string, columns: ColumnLayout[]): Block {
  const font = FONTS.small;
  const width = columns.reduce((total, column) => total + column.textBox.width, 0);
  // Line breaks become spaces, so that a remark is always far shorter than a page.
  const lines = wrapText(remark.replace(/\s+/g, ' '), { font, width });
  return {
    html: `<tr class="remark ${font.className}"><td colspan="${columns.length}">${renderLines(lines)}</td></tr>`,
    height: lines.length * font.lineHeight + ROW_INSET,
  };
}
