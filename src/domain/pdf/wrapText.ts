import type { Font } from './fonts';
import { estimateTextWidth } from './textWidth';

export interface TextBox {
  font: Font;
  width: number;
}

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

const SPACE_RUN = /[\p{Cc} ]+/gu;

const IDEOGRAPHS = '\u3040-\u9fff';
const OPENING_MARKS = '‘“〈《「『【〔（';
const CLOSING_MARKS = '’”〉》」』】〕）、。！，：；？…\u3099\u309a';

/** A line may end after each match. */
const WORD = new RegExp(
  [
    // A Chinese date or an ideograph, with its punctuation.
    `[${OPENING_MARKS}]*(?:\\d+年\\d+月\\d+日|[${IDEOGRAPHS}])[${CLOSING_MARKS}]* ?`,
    // A word with its separator.
    `[${OPENING_MARKS}]*[^ /${IDEOGRAPHS}${OPENING_MARKS}-]+[/-]? ?`,
    `[${OPENING_MARKS}/-] ?`,
  ].join('|'),
  'g',
);

/** A word of a language. A hyphen in a number, a code or an address would read as a part of it. */
const HYPHENATABLE_WORD = /^\p{Lu}?\p{Ll}+[.,:;]?$/u;

/** A flag, or a character with its marks and joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.){0,8}/gu;

function wrapParagraph(paragraph: string, { font, width }: TextBox): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function breakLineUnlessFitting(segmentWidth: number, hyphen = '') {
    if (line === '' || lineWidth + segmentWidth <= width) return;
    lines.push(line.trimEnd() + hyphen);
    line = '';
    lineWidth = 0;
  }

  function appendSegment(segment: string, segmentWidth: number) {
    line += segment;
    lineWidth += segmentWidth;
  }

  function appendLongWord(word: string) {
    const hyphen = HYPHENATABLE_WORD.test(word) ? '-' : '';
    for (const grapheme of word.match(GRAPHEME) ?? []) {
      const graphemeWidth = estimateTextWidth(grapheme, font);
      breakLineUnlessFitting(graphemeWidth + estimateTextWidth(hyphen, font), hyphen);
      appendSegment(grapheme, graphemeWidth);
    }
  }

  for (const match of paragraph.match(WORD) ?? []) {
    const word = match.trimEnd();
    const wordWidth = estimateTextWidth(word, font);
    breakLineUnlessFitting(wordWidth);
    if (wordWidth <= width) appendSegment(word, wordWidth);
    else appendLongWord(word);
    const trailingSpace = match.slice(word.length);
    appendSegment(trailingSpace, estimateTextWidth(trailingSpace, font));
  }
  return [...lines, line.trimEnd()];
}

/** Breaks `text` into at least one line, each of which fits `box.width`. Only white space is dropped, and only hyphens are added. */
export function wrapText(text: string, box: TextBox): string[] {
  return text.split(LINE_BREAK).flatMap((line) => {
    const paragraph = line.replace(SPACE_RUN, ' ').trim();
    return estimateTextWidth(paragraph, box.font) <= box.width ? [paragraph] : wrapParagraph(paragraph, box);
  });
}
