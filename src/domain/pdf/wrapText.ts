import type { Font } from './fonts';
import { estimateTextWidth } from './textWidth';

export interface TextBox {
  font: Font;
  width: number;
}

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

const SPACE_RUN = /[\p{Cc} ]+/gu;

/**
 * A line may end after each match: a Chinese date, an ideograph with its punctuation, or a word with
 * its separator.
 */
const WORD =
  /(?:\d+年\d+月\d+日|[\u3040-\u9fff])[\u3001\u3002\u3099\u309a\uff01\uff09\uff0c\uff1a\uff1b\uff1f]* ?|[^ /\u3040-\u9fff-]+[/-]? ?|[/-] ?/g;

/** A flag, or a character with its marks and joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.){0,8}/gu;

function wrapParagraph(paragraph: string, { font, width }: TextBox): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function breakLineUnlessFitting(segmentWidth: number) {
    if (line === '' || lineWidth + segmentWidth <= width) return;
    lines.push(line.trimEnd());
    line = '';
    lineWidth = 0;
  }

  function appendSegment(segment: string, segmentWidth: number) {
    line += segment;
    lineWidth += segmentWidth;
  }

  function appendLongWord(word: string) {
    for (const grapheme of word.match(GRAPHEME) ?? []) {
      const graphemeWidth = estimateTextWidth(grapheme, font);
      breakLineUnlessFitting(graphemeWidth);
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

/** Breaks `text` into at least one line, each of which fits `box.width`. Only white space is dropped. */
export function wrapText(text: string, box: TextBox): string[] {
  return text.split(LINE_BREAK).flatMap((line) => {
    const paragraph = line.replace(SPACE_RUN, ' ').trim();
    return estimateTextWidth(paragraph, box.font) <= box.width ? [paragraph] : wrapParagraph(paragraph, box);
  });
}
