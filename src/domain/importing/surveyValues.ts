import type { JobControl } from '../jobs/jobControl';
import type { SheetRow } from '../spreadsheets/sheet';
import { listColumnsOfFields, type ImportRequest, type ImportSettings } from './importSettings';
import { processInBatches } from './processInBatches';
import { createSkipCauseFinder } from './skippedRows';
import { surveyDates, type DateSurvey } from './surveyDates';
import { isBlankValue, matchStatus } from './valueWordings';
import { getWordingKey } from './wordings';

export type { DateQuestion } from './surveyDates';

export interface StatusQuestion {
  wordingKey: string;
  word: string;
  rowCount: number;
}

/** What must be known of whole columns before one row can be read, and what only the user can tell. */
export interface ValueSurvey extends DateSurvey {
  statusQuestions: StatusQuestion[];
}

export async function surveyValues(request: ImportRequest, control: JobControl = {}): Promise<ValueSurvey> {
  const dateSurvey = await surveyDates(request, control);
  const findSkipCause = createSkipCauseFinder(request, dateSurvey.dateColumns);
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
  return { ...dateSurvey, statusQuestions };
}

export function countOpenQuestions(survey: ValueSurvey, settings: ImportSettings): number {
  return (
    survey.dateQuestions.filter(({ column }) => !settings.dateOrders[column.index]).length +
    survey.statusQuestions.filter(({ wordingKey }) => !settings.statusAnswers.has(wordingKey)).length
  );
}
