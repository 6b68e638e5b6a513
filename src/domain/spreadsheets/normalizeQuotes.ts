import Papa from 'papaparse';

/** A quoted cell, which may lack its closing quote. Matching it whole keeps the text inside it unchanged. */
const QUOTED_CELL = '"[^"]*(?:""[^"]*)*"?';

function buildPatterns(separator: string) {
  const padding = `[^\\S\\n${separator}]*`;
  const cellStart = `(^|[\\n${separator}])${padding}`;
  const cellEnd = `${padding}(?:[\\n${separator}]|$)`;
  const bareQuote = `"(?=${cellEnd})`;
  return {
    paddedCell: new RegExp(`${cellStart}(${QUOTED_CELL})${padding}`, 'g'),
    bareQuoteOrQuotedCell: new RegExp(`${cellStart}(?:${bareQuote}|(${QUOTED_CELL}))${padding}`, 'g'),
  };
}

/** The rows whose length differs from the header's. Infinity when `text` is not valid CSV. */
function countIrregularRows(text: string, separator: string): number {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: separator, skipEmptyLines: true });
  if (errors.length > 0) return Infinity;
  const headerLength = data.find((cells) => cells.length > 1)?.length;
  return data.filter((cells) => cells.length !== headerLength).length;
}

/**
 * Corrects two habits of hand-written files. The parser recognizes a quote only directly after a separator,
 * so the spaces in `a, "b, c"` are removed. A bare quote, as in `a,",c`, is a ditto mark and is escaped,
 * because it would open a cell that takes in the following rows. `text` must have `\n` line endings.
 */
export function normalizeQuotes(text: string, separator: string): string {
  const { paddedCell, bareQuoteOrQuotedCell } = buildPatterns(separator);
  let hasBareQuote = false;
  const escapedText = text.replace(bareQuoteOrQuotedCell, (_, cellStart: string, quotedCell?: string) => {
    hasBareQuote ||= quotedCell === undefined;
    return cellStart + (quotedCell ?? '""""');
  });
  if (!hasBareQuote) return escapedText;

  // `a,",",b` is two ditto marks, or a cell that holds a comma. The reading with more regular rows wins.
  const unescapedText = text.replace(paddedCell, '$1$2');
  const isStandard =
    countIrregularRows(unescapedText, separator) < countIrregularRows(escapedText, separator);
  return isStandard ? unescapedText : escapedText;
}
