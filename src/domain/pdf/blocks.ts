import escapeHtml from 'escape-html';

import { wrapText, type TextBox } from './wrapText';

/** HTML whose height is known before printing. Its text is already escaped and broken into lines. */
export interface Block {
  html: string;
  height: number;
}

export const RULE_WIDTH = 0.75;

export type TextModifier = 'muted' | 'accent' | 'align-right' | 'struck';

interface TextOptions extends TextBox {
  modifiers?: TextModifier[];
}

export function toPoints(length: number): string {
  return `${length.toFixed(2)}pt`;
}

export function renderLines(lines: string[]): string {
  return escapeHtml(lines.join('\n'));
}

export function createLinesBlock(lines: string[], { font, modifiers = [] }: TextOptions): Block {
  const className = ['text', font.className, ...modifiers].join(' ');
  return {
    html: `<div class="${className}" dir="auto">${renderLines(lines)}</div>`,
    height: lines.length * font.lineHeight,
  };
}

/** Line breaks become spaces, because a block cannot continue on the next page as a table cell can. */
export function createTextBlock(text: string, options: TextOptions): Block {
  return createLinesBlock(text === '' ? [] : wrapText(text.replace(/\s+/g, ' '), options), options);
}

export function createSpacer(height: number): Block {
  return { html: `<div style="height:${toPoints(height)}"></div>`, height };
}

export function createRule(): Block {
  return { html: '<div class="rule"></div>', height: RULE_WIDTH };
}

export function stackBlocks(blocks: Block[]): Block {
  return {
    html: blocks.map((block) => block.html).join(''),
    height: blocks.reduce((total, block) => total + block.height, 0),
  };
}

interface Grid {
  columnCount: number;
  columnWidth: number;
  gap: number;
}

export function createGrid({ width, columnCount, gap }: Omit<Grid, 'columnWidth'> & { width: number }): Grid {
  return { columnCount, columnWidth: (width - gap * (columnCount - 1)) / columnCount, gap };
}

/** Places `cells` side by side, each at its own width. */
export function createRow(cells: { block: Block; width: number }[], gap: number): Block {
  const cellsHtml = cells.map(
    ({ block, width }, index) =>
      `<div style="width:${toPoints(width)};margin-left:${toPoints(index === 0 ? 0 : gap)}">${block.html}</div>`,
  );
  return {
    html: `<div class="row">${cellsHtml.join('')}</div>`,
    height: Math.max(...cells.map(({ block }) => block.height)),
  };
}

/** Places `cells` left to right, and returns one block for each row of the grid. */
export function arrangeInRows(cells: Block[], { columnCount, columnWidth, gap }: Grid): Block[] {
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => {
    const rowCells = cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return createRow(
      rowCells.map((block) => ({ block, width: columnWidth })),
      gap,
    );
  });
}
