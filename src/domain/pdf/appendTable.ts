import type { Translate } from '../../i18n/localization';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import { createSpacer, createTextBlock, stackBlocks, toPoints, type Block } from './blocks';
import { FONTS } from './fonts';
import type { PageFlow } from './pageFlow';
import type { TableRow, TableSection } from './table';
import { getTableFonts, layOutColumns } from './tableColumns';
import {
  countLines,
  createBodyRow,
  createHeaderRow,
  createRemarkRow,
  ROW_INSET,
  wrapCells,
} from './tableRows';

/** A row of up to this many lines stays on one page. A longer row starts only where this many fit. */
const UNBROKEN_LINE_COUNT = 14;

const ROWS_PER_BATCH = 250;

export const SECTION_GAP = 15;

export function createSectionHeading(heading: string, width: number): Block {
  return stackBlocks([createTextBlock(heading, { font: FONTS.heading, width }), createSpacer(4.5)]);
}

/** Writes one section as a separate `<table>` on each page, each with the heading and column headers. */
function createTableWriter(flow: PageFlow, section: TableSection, t: Translate) {
  const columns = layOutColumns(section, flow.size.width);
  const { className, lineHeight } = getTableFonts(section).regular;
  const columnsHtml = columns.map((column) => `<col style="width:${toPoints(column.width)}">`).join('');
  const tableStart = stackBlocks([
    ...(section.heading ? [createSectionHeading(section.heading, flow.size.width)] : []),
    { html: `<table class="${className}">${columnsHtml}`, height: 0 },
    createHeaderRow(
      section.columns.map((column) => column.label),
      columns,
    ),
  ]);
  let pendingRows: Block[] = [];

  function flushRows() {
    if (pendingRows.length === 0) return;
    flow.appendBlock(stackBlocks([tableStart, ...pendingRows, { html: '</table>', height: 0 }]));
    pendingRows = [];
  }

  function breakPage() {
    flushRows();
    flow.startPage();
  }

  function countFittingLines(reservedHeight: number) {
    const usedHeight = pendingRows.reduce((total, row) => total + row.height, tableStart.height);
    return Math.floor((flow.remainingHeight - usedHeight - reservedHeight - ROW_INSET) / lineHeight);
  }

  function writeRow(row: TableRow) {
    const rowStyle = { columns, lineHeight, isStruckThrough: row.isStruckThrough };
    const remark = row.remark ? createRemarkRow(row.remark, columns) : stackBlocks([]);
    let cellLines = wrapCells(row, columns);
    if (countFittingLines(remark.height) < Math.min(countLines(cellLines), UNBROKEN_LINE_COUNT)) breakPage();
    while (countLines(cellLines) > countFittingLines(remark.height)) {
      const lineCount = Math.max(1, countFittingLines(remark.height));
      const firstLines = cellLines.map((lines) => lines.slice(0, lineCount));
      cellLines = cellLines.map((lines) => lines.slice(lineCount));
      pendingRows.push(createBodyRow(firstLines, rowStyle));
      breakPage();
      pendingRows.push(createRemarkRow(t('pdf.continuedRow'), columns));
    }
    pendingRows.push(createBodyRow(cellLines, rowStyle), remark);
  }

  return { writeRow, flushRows };
}

export async function appendTable(
  flow: PageFlow,
  section: TableSection,
  { t, control }: { t: Translate; control: JobControl },
) {
  const { writeRow, flushRows } = createTableWriter(flow, section, t);
  flow.appendGap(SECTION_GAP);
  for (const [index, row] of section.rows.entries()) {
    writeRow(row);
    if ((index + 1) % ROWS_PER_BATCH === 0) {
      await reportProgress(control, { completedCount: index + 1, totalCount: section.rows.length });
    }
  }
  flushRows();
}
