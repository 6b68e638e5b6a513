import type { JobControl } from '../jobs/jobControl';
import type { SheetRow } from '../spreadsheets/sheet';
import { analyzeDates, type DateAnalysis } from './analyzeDates';
import { isBlankValue } from './cellMarkers';
import { listColumnsOfFields, type ImportRequest, type ImportSettings } from './importSettings';
import { processInBatches } from './processInBatches';
import { createSkipCauseFinder } from './skippedRows';
import { matchStatus } from './valueWordings';
import { getWordingKey } from './wordings';

export interface StatusQuestion {
  wordingKey: string;
  word: string;
  rowCount: number;
}

/** What must be known of whole columns before one row can be read, and what only the user can tell. */
export interface ValueAnalysis extends DateAnalysis {
  statusQuestions: StatusQuestion[];
}

export async function analyzeValues(
  request: ImportRequest,
  control: JobControl = {},
): Promise<ValueAnalysis> {
  const dateAnalysis = await analyzeDates(request, control);
  const findSkipCause = createSkipCauseFinder(request, dateAnalysis.dateColumns);
  const statusColumns = listColumnsOfFields(request, ['status']);
  const questionByKey = new Map<string, StatusQuestion>();

  function collectUnknownStatuses(row: SheetRow) {
    for (const column of statusColumns) {
      const word = row.cells[column.index] ?? '';
      if (isBlankValue(word) || matchStatus(word) || findSkipCause(row)) continue;
      const wordingKey = getWordingKey(word);
      const question = questionByKey.get(wordingKey) ?? { wordingKey, word, rowCount: 0 };
      question.rowCount += 1;
      questionByKey.set(wordingKey, question);
    }
  }

  await processInBatches(request.table.rows, control, (rows) => rows.forEach(collectUnknownStatuses));
  const statusQuestions = [...questionByKey.values()].sort((left, right) => right.rowCount - left.rowCount);
  return { ...dateAnalysis, statusQuestions };
}

export function countOpenQuestions(analysis: ValueAnalysis, settings: ImportSettings): number {
  return (
    analysis.dateQuestions.filter(({ column }) => !settings.dateOrders[column.index]).length +
    analysis.statusQuestions.filter(({ wordingKey }) => !settings.statusAnswers.has(wordingKey)).length
  );
}
