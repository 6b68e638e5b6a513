import type { PrintJob } from '../../services/printer';
import { getCurrentInstant } from '../dates/calendarDates';
import type { RegisterServices } from '../register/registerServices';
import { getSettings } from '../settings/settings';
import {
  arrangeInRows,
  createGrid,
  createRow,
  createRule,
  createSpacer,
  createTextBlock,
  stackBlocks,
  toPoints,
} from './blocks';
import type { Block } from './blocks';
import { FONTS } from './fonts';
import { PageFlow } from './pageFlow';
import { getPageSize, getRegionPaper, type Orientation } from './paper';
import { PAGE_LIMIT } from './pdfLimits';
import { createPrintJob } from './printJob';
import { estimateTextWidth } from './textWidth';

/**
 * A landscape report is bound along its top edge and a portrait one along its left. The bottom margin
 * also takes the extra lines of a font that is wider than estimated.
 */
const MARGINS = {
  landscape: { top: 42, right: 24, bottom: 27, left: 24 },
  portrait: { top: 36, right: 42, bottom: 30, left: 54 },
};

const COLUMN_GAP = 12;

/** Keeps one or two facts near the left margin. */
const MIN_FACT_COLUMN_COUNT = 3;

/** A document whose pages carry the office name, the title, the creation time and the page number. */
export interface Report {
  flow: PageFlow;
  toPrintJob: () => PrintJob;
}

export interface Fact {
  label: string;
  value: string;
}

/** `rightText` takes the width that it needs, up to half, and `leftText` the rest. */
function createRunningLine(leftText: string, rightText: string, width: number): Block {
  const font = FONTS.small;
  const rightWidth = Math.min(Math.ceil(estimateTextWidth(rightText, font)), width / 2);
  const leftWidth = width - COLUMN_GAP - rightWidth;
  const left = createTextBlock(leftText, { font, width: leftWidth, modifiers: ['muted'] });
  const right = createTextBlock(rightText, { font, width: rightWidth, modifiers: ['muted', 'align-right'] });
  return createRow(
    [
      { block: left, width: leftWidth },
      { block: right, width: rightWidth },
    ],
    COLUMN_GAP,
  );
}

export async function createReport(
  { clock, database, localization }: RegisterServices,
  { title, orientation }: { title: string; orientation: Orientation },
): Promise<Report> {
  const { t, formatInstant, language, regionCode } = localization;
  const { officeName } = await getSettings(database);
  const pageSize = getPageSize(getRegionPaper(regionCode), orientation);
  const margins = MARGINS[orientation];
  const width = pageSize.width - margins.left - margins.right;
  const creationText = t('pdf.created', { time: formatInstant(getCurrentInstant(clock)) });

  const header = stackBlocks([
    createRunningLine(officeName || t('common.appName'), title, width),
    createSpacer(3),
    createRule(),
    createSpacer(12),
  ]);
  const createFooter = (pageNumber: number, pageCount: number) =>
    stackBlocks([
      createSpacer(6),
      createRunningLine(creationText, t('pdf.pageNumber', { pageNumber, pageCount }), width),
    ]);
  const frameHeight =
    margins.top + header.height + createFooter(PAGE_LIMIT, PAGE_LIMIT).height + margins.bottom;
  const flow = new PageFlow({ width, height: pageSize.height - frameHeight });

  function renderPage(content: Block, pageIndex: number) {
    const padding = [margins.top, margins.right, 0, margins.left].map(toPoints).join(' ');
    const contentHtml = `<div style="min-height:${toPoints(flow.size.height)}">${content.html}</div>`;
    const footer = createFooter(pageIndex + 1, flow.pages.length);
    return `<div style="padding:${padding}">${header.html}${contentHtml}${footer.html}</div>`;
  }

  return {
    flow,
    toPrintJob: () => createPrintJob({ title, language, pageSize, pages: flow.pages.map(renderPage) }),
  };
}

/** Labelled values, side by side. */
export function appendFacts({ flow }: Report, facts: Fact[]) {
  const columnCount = Math.max(MIN_FACT_COLUMN_COUNT, facts.length);
  const grid = createGrid({ width: flow.size.width, columnCount, gap: COLUMN_GAP });
  const cells = facts.map(({ label, value }) =>
    stackBlocks([
      createTextBlock(label, { font: FONTS.small, width: grid.columnWidth, modifiers: ['muted'] }),
      createSpacer(1.5),
      createTextBlock(value, { font: FONTS.body, width: grid.columnWidth }),
    ]),
  );
  flow.appendGap(9);
  flow.appendBlock(stackBlocks(arrangeInRows(cells, grid)));
}

export function appendTitle({ flow }: Report, title: string) {
  flow.appendBlock(
    createTextBlock(title, { font: FONTS.title, width: flow.size.width, modifiers: ['accent'] }),
  );
}
