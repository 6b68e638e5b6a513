export const PATTERN_TOKENS = ['SERIAL', 'YEAR', 'YY', 'CAT', 'MONTH', 'MONTH_ROMAN'] as const;

export type PatternToken = (typeof PATTERN_TOKENS)[number];

export type PatternPart = { token: PatternToken } | { literal: string };

/** The capture group makes `split` keep the placeholders. */
const PLACEHOLDER_REGEX = /(\{[^{}]*\})/;

export function toPlaceholder(token: PatternToken): string {
  return `{${token}}`;
}

export function hasToken(pattern: string, token: PatternToken): boolean {
  return pattern.includes(toPlaceholder(token));
}

/** An unknown placeholder is returned as a literal. */
export function splitPattern(pattern: string): PatternPart[] {
  return pattern
    .split(PLACEHOLDER_REGEX)
    .filter((text) => text !== '')
    .map((text) => {
      const token = PATTERN_TOKENS.find((candidate) => toPlaceholder(candidate) === text);
      return token ? { token } : { literal: text };
    });
}

/** The first text in braces, closed or not, that is no token. */
export function findUnknownToken(pattern: string): string | undefined {
  return splitPattern(pattern)
    .flatMap((part) => ('literal' in part ? (part.literal.match(/\{[^{}]*\}|\{\w*|\w*\}/g) ?? []) : []))
    .at(0);
}

/** Replaces `from` wherever it alone stands between two tokens. Other literal text is kept. */
export function replaceSeparator(pattern: string, { from, to }: { from: string; to: string }): string {
  return pattern.split(`}${from}{`).join(`}${to}{`);
}

interface TokenInsertion {
  token: PatternToken;
  separator: string;
  /** The UTF-16 index of the caret. */
  index: number;
}

/** Inserts the token, with the separator on each side that touches another token. */
export function insertToken(pattern: string, { token, separator, index }: TokenInsertion) {
  // A caret inside a token counts as being after it.
  const splitIndex = index + (/^\w*\}/.exec(pattern.slice(index))?.[0].length ?? 0);
  const textBefore = pattern.slice(0, splitIndex);
  const textAfter = pattern.slice(splitIndex);
  const head = textBefore + (textBefore.endsWith('}') ? separator : '') + toPlaceholder(token);
  const tail = (textAfter.startsWith('{') ? separator : '') + textAfter;
  return { pattern: head + tail, caretIndex: head.length };
}
