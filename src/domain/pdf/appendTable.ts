import type { Translate } from '../../i18n/localization';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import { createSpacer, createTextBlock, stackBlocks, toPoints, type Block } from './blocks';
import { FONTS } from './fonts';
import type { PageFlow } from './pageFlow';
import type { TableRow, TableSection } from './table';
import { createColumnLayout, getTableFonts, layOutColumns } from './tableColumns';
import { countLines, createBodyRow, createHeaderRow, ROW_INSET, wrapCells } from './tableRows';
import type { CellLines, RowStyle } from './tableRows';

/** A record of up to this many lines stays on one page. A longer one starts only where this many fit. */
const UNBROKEN_LINE_COUNT = 14;

const ROWS_PER_BATCH = 250;

export const SECTION_GAP = 15;

/** One `<tr>`: a row's cells, its long text or its remark. */
interface RowPart {
  cellLines: CellLines;
  style: RowStyle;
}

export function createSectionHeading(heading: string, width: number): Block {
  return stackBlocks([createTextBlock(heading, { font: FONTS.heading, width }), createSpacer(4.5)]);
}

/** Writes one section as a separate `<table>` on each page, each with the heading and column headers. */
function createTableWriter(flow: PageFlow, section: TableSection, t: Translate) {
  const { width } = flow.size;
  const font = getTableFonts(section).regular;
  const { lineHeight } = font;
  const columns = layOutColumns(section, width);
  const spanningStyle = {
    columns: [createColumnLayout(width, font)],
    columnSpan: columns.length,
    lineHeight,
  };
  const labels = section.columns.map((column) => column.label);
  const columnsHtml = columns.map((column) => `<col style="width:${toPoints(column.width)}">`).join('');
  const tableStart = stackBlocks([
    ...(section.heading ? [createSectionHeading(section.heading, width)] : []),
    { html: `<table class="${font.className}">${columnsHtml}`, height: 0 },
    createHeaderRow(labels, columns),
  ]);
  let pageRows: Block[] = [];

  function flushRows() {
    if (pageRows.length === 0) return;
    flow.appendBlock(stackBlocks([tableStart, ...pageRows, { html: '</table>', height: 0 }]));
    pageRows = [];
  }

  function breakPage() {
    flushRows();
    flow.startPage();
  }

  function countFittingLines(rowCount: number, reservedHeight = 0) {
    const usedHeight = pageRows.reduce(
      (total, row) => total + row.height,
      tableStart.height + reservedHeight,
    );
    return Math.floor((flow.remainingHeight - usedHeight - rowCount * ROW_INSET) / lineHeight);
  }

  function createSpanningPart(text: string, className: string): RowPart {
    return { cellLines: wrapCells([text], spanningStyle.columns), style: { ...spanningStyle, className } };
  }

  /** At least the last line shares its page with `reservedHeight`. */
  function writePart({ cellLines, style }: RowPart, reservedHeight: number) {
    let remainingLines = cellLines;
    while (countLines(remainingLines) > countFittingLines(1, reservedHeight)) {
      const lineCount = Math.max(0, Math.min(countFittingLines(1), countLines(remainingLines) - 1));
      const fittingLines = remainingLines.map((lines) => lines.slice(0, lineCount));
      remainingLines = remainingLines.map((lines) => lines.slice(lineCount));
      if (lineCount > 0) pageRows.push(createBodyRow(fittingLines, style));
      breakPage();
      const marker = createSpanningPart(t('pdf.continuedRow'), 'remark muted joined');
      pageRows.push(createBodyRow(marker.cellLines, marker.style));
    }
    pageRows.push(createBodyRow(remainingLines, style));
  }

  function writeRow({ cells, longText, remark, isStruckThrough }: TableRow, reservedHeight: number) {
    const parts: RowPart[] = [
      {
        cellLines: wrapCells(cells, columns),
        style: { columns, lineHeight, className: isStruckThrough ? 'struck' : '' },
      },
    ];
    if (longText) parts.push(createSpanningPart(longText, isStruckThrough ? 'muted' : ''));
    if (remark) parts.push(createSpanningPart(remark, 'remark'));
    // No line is drawn between the parts of one row.
    for (const { style } of parts.slice(0, -1)) style.className += ' joined';

    const lineCount = parts.reduce((total, part) => total + countLines(part.cellLines), 0);
    if (countFittingLines(parts.length, reservedHeight) < Math.min(lineCount, UNBROKEN_LINE_COUNT))
      breakPage();
    for (const part of parts) writePart(part, part === parts.at(-1) ? reservedHeight : 0);
  }

  return { writeRow, flushRows };
}

interface TableOptions {
  t: Translate;
  control: JobControl;
  /** The height of what follows the table and should share a page with its last row. */
  closingHeight?: number;
}

export async function appendTable(
  flow: PageFlow,
  section: TableSection,
  { t, control, closingHeight = 0 }: TableOptions,
) {
  const { writeRow, flushRows } = createTableWriter(flow, section, t);
  flow.appendGap(SECTION_GAP);
  for (const [index, row] of section.rows.entries()) {
    writeRow(row, index === section.rows.length - 1 ? closingHeight : 0);
    if ((index + 1) % ROWS_PER_BATCH === 0) {
      await reportProgress(control, { completedCount: index + 1, totalCount: section.rows.length });
    }
  }
  flushRows();
}
