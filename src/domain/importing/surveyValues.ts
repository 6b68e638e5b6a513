import type { JobControl } from '../jobs/jobControl';
import type { SheetRow } from '../spreadsheets/sheet';
import {
  findDecidedOrder,
  listOrderChoices,
  listPossibleOrders,
  type ColumnReadings,
  type DateOrderChoice,
} from './dateOrders';
import { DATE_FIELDS } from './importFields';
import { listColumnsOfFields, type ImportRequest, type ImportSettings } from './importSettings';
import type { TableColumn } from './importTable';
import { DATE_ORDERS, parseDateText, type DateOrder } from './parseDateText';
import { processInBatches } from './processInBatches';
import { isRepeatedHeader } from './skippedRows';
import { isBlankValue, matchStatus } from './valueWordings';
import { getWordingKey } from './wordings';

interface DateColumn {
  column: TableColumn;
  readings: ColumnReadings;
}

export interface DateQuestion {
  column: TableColumn;
  choices: DateOrderChoice[];
}

export interface StatusQuestion {
  wordingKey: string;
  word: string;
  rowCount: number;
}

/** What must be known of whole columns before one row can be read, and what only the user can tell. */
export interface ValueSurvey {
  /** By column index. The order is null for a column that has a question. */
  dateColumns: Map<number, { readings: ColumnReadings; order: DateOrder | null }>;
  dateQuestions: DateQuestion[];
  statusQuestions: StatusQuestion[];
}

/** A column that its own dates leave open follows the other date columns, if those agree. */
function decideDateOrders(dateColumns: DateColumn[]): ValueSurvey['dateColumns'] {
  const ordersByColumn = dateColumns.map(({ readings }) => listPossibleOrders(readings));
  const sharedOrders = DATE_ORDERS.filter((order) =>
    ordersByColumn.every((orders) => orders.includes(order)),
  );
  return new Map(
    dateColumns.map(({ column, readings }, index) => {
      const order =
        findDecidedOrder(readings, ordersByColumn[index] ?? []) ?? findDecidedOrder(readings, sharedOrders);
      return [column.index, { readings, order }];
    }),
  );
}

export async function surveyValues(request: ImportRequest, control: JobControl = {}): Promise<ValueSurvey> {
  const { table } = request;
  const statusColumns = listColumnsOfFields(request, ['status']);
  const dateColumns = listColumnsOfFields(request, DATE_FIELDS).map((column): DateColumn => ({
    column,
    readings: new Map(),
  }));
  const statusQuestionByKey = new Map<string, StatusQuestion>();

  function collectDates({ cells }: SheetRow) {
    for (const { column, readings } of dateColumns) {
      const text = cells[column.index];
      if (!text || readings.has(text)) continue;
      const reading = parseDateText(text, table);
      if (reading && DATE_ORDERS.some((order) => reading[order])) readings.set(text, reading);
    }
  }

  function collectUnknownStatuses(row: SheetRow) {
    for (const column of statusColumns) {
      const word = row.cells[column.index] ?? '';
      if (isBlankValue(word) || matchStatus(word) || isRepeatedHeader(table, row)) continue;
      const wordingKey = getWordingKey(word);
      const question = statusQuestionByKey.get(wordingKey) ?? { wordingKey, word, rowCount: 0 };
      question.rowCount += 1;
      statusQuestionByKey.set(wordingKey, question);
    }
  }

  await processInBatches(table.rows, control, (rows) => {
    rows.forEach(collectDates);
    rows.forEach(collectUnknownStatuses);
  });

  const decidedColumns = decideDateOrders(dateColumns);
  return {
    dateColumns: decidedColumns,
    dateQuestions: dateColumns
      .filter(({ column }) => !decidedColumns.get(column.index)?.order)
      .map(({ column, readings }) => ({ column, choices: listOrderChoices(readings) })),
    statusQuestions: [...statusQuestionByKey.values()].sort((left, right) => right.rowCount - left.rowCount),
  };
}

export function countOpenQuestions(survey: ValueSurvey, settings: ImportSettings): number {
  return (
    survey.dateQuestions.filter(({ column }) => !settings.dateOrders[column.index]).length +
    survey.statusQuestions.filter(({ wordingKey }) => !settings.statusAnswers.has(wordingKey)).length
  );
}
