import escapeHtml from 'escape-html';

import type { PrintJob } from '../../services/printer';
import { RULE_WIDTH, toPoints } from './blocks';
import { FONTS } from './fonts';
import type { Size } from './paper';
import { CELL_PADDING } from './tableColumns';

/** iOS runs scripts in the printed page. Values are escaped, and this policy is the second guard. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

const COLORS = { ink: '#171a21', muted: '#4e5461', accent: '#23429b', tint: '#e6ebf9', line: '#c4c7ce' };

/**
 * The body is exactly as wide as the paper. iOS prints a CSS pixel as 0.8 pt and Android as 0.75 pt,
 * but iOS shrinks a page that is too wide until it fits, which makes both scales equal. A page has no
 * height of its own, because a block as tall as the paper is followed by a blank page.
 */
function createStyleSheet(pageSize: Size): string {
  const fontRules = Object.values(FONTS).map(
    (font) =>
      `.${font.className} { font-size: ${font.size}pt; line-height: ${font.lineHeight}pt; font-weight: ${font.isBold ? 700 : 400} }`,
  );
  const rule = `${RULE_WIDTH}pt solid`;
  return `
    @page { margin: 0 }
    * { box-sizing: border-box }
    html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact }
    body { width: ${toPoints(pageSize.width)}; margin: 0; color: ${COLORS.ink}; font-family: Helvetica, Roboto, sans-serif }
    section + section { page-break-before: always }
    ${fontRules.join('\n')}
    .text, th, td { white-space: pre-wrap; overflow-wrap: break-word; text-align: left }
    .align-right { text-align: right }
    .bold { font-weight: 700 }
    .muted { color: ${COLORS.muted} }
    .accent { color: ${COLORS.accent} }
    .struck { color: ${COLORS.muted} }
    .text.struck, .struck td { text-decoration: line-through }
    .rule { border-top: ${rule} ${COLORS.muted} }
    .row { display: flex }
    table { width: 100%; table-layout: fixed; border-spacing: 0 }
    th, td { padding: ${CELL_PADDING}pt; vertical-align: top; border-bottom: ${rule} ${COLORS.line} }
    th { font-weight: inherit; vertical-align: bottom; background: ${COLORS.tint}; border-color: ${COLORS.accent} }
    .remark { font-style: italic }
    .remark:lang(zh) { font-style: normal }
    .joined td { border-color: transparent }
    .photo { display: flex; align-items: center; justify-content: center; border: ${rule} ${COLORS.line} }
    .label { display: flex; align-items: center }
    img, svg { display: block }
    svg { width: 100%; shape-rendering: crispEdges }
  `;
}

interface PrintableDocument {
  title: string;
  language: string;
  pageSize: Size;
  /** The HTML of each page, margins included. */
  pages: string[];
}

export function createPrintJob({ title, language, pageSize, pages }: PrintableDocument): PrintJob {
  const html = [
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<title>${escapeHtml(title)}</title><style>${createStyleSheet(pageSize)}</style></head><body>`,
    ...pages.map((page) => `<section>${page}</section>`),
    '</body></html>',
  ].join('');
  return { html, pageWidth: pageSize.width, pageHeight: pageSize.height };
}
