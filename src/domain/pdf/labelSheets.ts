import { renderSVG } from 'uqr';

import type { Localization } from '../../i18n/localization';
import { buildAppLink } from '../links/appLinks';
import type { RegisterRecord } from '../records/record';
import { isVoided } from '../records/statusRules';
import {
  arrangeInRows,
  createLinesBlock,
  createSpacer,
  createTextBlock,
  stackBlocks,
  toPoints,
} from './blocks';
import type { Block, TextModifier } from './blocks';
import { FONTS } from './fonts';
import type { Paper, Size } from './paper';
import { estimateTextWidth } from './textWidth';
import { wrapText } from './wrapText';

interface SheetLayout {
  label: Size;
  columnGap: number;
  marginTop: number;
  marginLeft: number;
}

/** Avery L7163 (99.1 × 38.1 mm) and Avery 5162 (4 × 1⅓ in). Both have two columns of seven labels. */
const SHEET_LAYOUTS: Record<Paper, SheetLayout> = {
  a4: { label: { width: 280.9, height: 108 }, columnGap: 7.1, marginTop: 43, marginLeft: 13.1 },
  letter: { label: { width: 288, height: 96 }, columnGap: 13.5, marginTop: 60, marginLeft: 11.25 },
};

const COLUMN_COUNT = 2;

export const LABELS_PER_SHEET = 14;

const LABEL_PADDING = 7.5;

/** In modules. The QR standard asks for this much white around a code. */
const QUIET_ZONE_WIDTH = 4;

/** The number is always whole. A title that does not fit ends in an ellipsis. */
function createLabelText(
  { t, formatDate }: Localization,
  record: RegisterRecord,
  { width, height }: Size,
): Block {
  const modifiers: TextModifier[] = isVoided(record) ? ['struck'] : [];
  const numberFont =
    estimateTextWidth(record.registerNo, FONTS.heading) <= width ? FONTS.heading : FONTS.smallBold;
  const date = formatDate(record.documentDate);
  const dateLine = isVoided(record) ? `${date} · ${t('common.voided')}` : date;
  const heading = stackBlocks([
    createTextBlock(record.registerNo, { font: numberFont, width, modifiers }),
    createTextBlock(dateLine, { font: FONTS.body, width, modifiers: ['muted'] }),
    createSpacer(3),
  ]);
  const titleBox = { font: FONTS.body, width: width - estimateTextWidth('…', FONTS.body), modifiers };
  const lines = wrapText(record.title, titleBox);
  const lineCount = Math.max(0, Math.floor((height - heading.height) / FONTS.body.lineHeight));
  const visibleLines = lines
    .slice(0, lineCount)
    .map((line, index) => (index === lineCount - 1 && lines.length > lineCount ? `${line}…` : line));
  return stackBlocks([heading, createLinesBlock(visibleLines, titleBox)]);
}

function createLabel(localization: Localization, record: RegisterRecord, { width, height }: Size): Block {
  const link = buildAppLink({ screen: 'record', recordId: record.id });
  const code = renderSVG(link, { ecc: 'M', border: QUIET_ZONE_WIDTH, pixelSize: 1 });
  const textSize = { width: width - height - LABEL_PADDING, height: height - 2 * LABEL_PADDING };
  const text = createLabelText(localization, record, textSize);
  return {
    html: `<div class="label" style="height:${toPoints(height)}">
      <div style="width:${toPoints(height)}">${code}</div>
      <div style="width:${toPoints(textSize.width)}">${text.html}</div>
    </div>`,
    height,
  };
}

/** The HTML of one page. `records` holds at most `LABELS_PER_SHEET`. */
export function renderLabelSheet(
  localization: Localization,
  records: RegisterRecord[],
  paper: Paper,
): string {
  const { label, columnGap, marginTop, marginLeft } = SHEET_LAYOUTS[paper];
  const labels = records.map((record) => createLabel(localization, record, label));
  const rows = arrangeInRows(labels, { columnCount: COLUMN_COUNT, columnWidth: label.width, gap: columnGap });
  return `<div style="padding:${toPoints(marginTop)} 0 0 ${toPoints(marginLeft)}">${stackBlocks(rows).html}</div>`;
}
