import Papa from 'papaparse';

import { DomainError } from '../errors/domainError';
import { yieldToEventLoop } from '../jobs/jobControl';
import { removeFormulaGuard } from './formulaGuard';
import { normalizeQuotes } from './normalizeQuotes';
import { checkRowCountWithHeaders } from './readingLimits';
import { hasValue, type SheetRow } from './sheet';
import { SEPARATOR_NAMES, SEPARATORS, type SeparatorName } from './textFormat';

const CHUNK_CHARACTER_COUNT = 128 * 1024;

export function detectSeparator(text: string): SeparatorName {
  // The parser judges by the first ten lines, so title lines without any separator are left out.
  const sample = text.slice(0, CHUNK_CHARACTER_COUNT).replace(/^[^,;\t|]*\n/, '');
  const { meta } = Papa.parse(sample, {
    delimitersToGuess: Object.values(SEPARATORS),
    skipEmptyLines: true,
    preview: 1,
  });
  return SEPARATOR_NAMES.find((name) => SEPARATORS[name] === meta.delimiter) ?? 'comma';
}

/** Yields to the UI after each chunk, and stops at the chunk that passes the row limit. */
export function parseDelimitedText(text: string, separatorName: SeparatorName): Promise<SheetRow[]> {
  const separator = SEPARATORS[separatorName];
  const rows: SheetRow[] = [];
  let parsedRowCount = 0;

  async function addChunk({ data, errors }: Papa.ParseResult<string[]>) {
    // An error past `data` belongs to a row that the chunk cut in two. The next chunk parses it again.
    const errorRowIndex = errors.find(({ row }) => row !== undefined && row < data.length)?.row;
    if (errorRowIndex !== undefined) {
      const rowNumber = parsedRowCount + errorRowIndex + 1;
      throw new DomainError('spreadsheets.errors.unbalancedQuote', { rowNumber });
    }
    for (const values of data) {
      parsedRowCount += 1;
      const cells = values.map((value) => removeFormulaGuard(value.trim()));
      if (cells.some(hasValue)) rows.push({ rowNumber: parsedRowCount, cells });
    }
    checkRowCountWithHeaders('text', rows.length);
    await yieldToEventLoop();
  }

  return new Promise((resolve, reject) => {
    // The parser takes one line ending for the whole text, and files that were joined have several.
    Papa.parse<string[]>(normalizeQuotes(text.replace(/\r\n?/g, '\n'), separator), {
      delimiter: separator,
      newline: '\n',
      chunkSize: CHUNK_CHARACTER_COUNT,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        addChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}
