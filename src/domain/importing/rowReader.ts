import type { CalendarDate } from '../dates/calendarDates';
import type { Direction } from '../records/record';
import type { SheetRow } from '../spreadsheets/sheet';
import type { ValueAnalysis } from './analyzeValues';
import { isBlankValue } from './cellMarkers';
import { isField, type ImportField } from './importFields';
import type { ImportRequest } from './importSettings';
import { parseDateText, parseDateWithoutYear } from './parseDateText';
import { appendNote, type DraftValues, type RecordDraft } from './recordDraft';
import type { RowMessage } from './rowReports';
import type { TableColumn } from './tableColumns';
import { matchAnswer, matchStatus } from './valueWordings';
import { getWordingKey } from './wordings';

interface ReadingContext extends ImportRequest {
  analysis: ValueAnalysis;
  /** For a row that is marked as void and gives no reason. */
  defaultVoidReason: string;
}

type DateField = 'documentDate' | 'letterDate' | 'deadline';

function describeDittoMarks({ dittoMarks = [] }: SheetRow): RowMessage[] {
  return dittoMarks.map((values) => ({ code: 'importing.adjustments.dittoMark', values }));
}

/** Returns the function that turns a row into a draft of a record in `direction`. */
export function createRowReader(context: ReadingContext, direction: Direction) {
  const { table, settings, analysis, defaultVoidReason } = context;
  const targets = settings.columnTargets[direction];
  const notesColumns = table.columns.filter(({ index }) => targets[index] === 'appendToNotes');
  const columnByField: Partial<Record<ImportField, TableColumn>> = {};
  for (const column of table.columns) {
    const target = targets[column.index];
    if (target && isField(target)) columnByField[target] = column;
  }

  function getText({ cells }: SheetRow, field: ImportField): string {
    const column = columnByField[field];
    return (column && cells[column.index]) ?? '';
  }

  function getTextUnlessBlank(row: SheetRow, field: ImportField): string {
    const text = getText(row, field);
    return isBlankValue(text) ? '' : text;
  }

  function readDateInTitleYear(draft: RecordDraft, values: { label: string; text: string }) {
    const { titleYear: year } = table;
    const date = year && parseDateWithoutYear(values.text, year);
    if (!date) {
      draft.problems.push({ code: 'importing.problems.unreadableDate', values });
      return null;
    }
    draft.adjustments.push({ code: 'importing.adjustments.titleYear', values: { ...values, year } });
    return date;
  }

  /** An optional date that is free text, such as "ASAP", moves to the notes. */
  function readDate(draft: RecordDraft, field: DateField): CalendarDate | null {
    const column = columnByField[field];
    const text = getTextUnlessBlank(draft.row, field);
    if (!column || text === '') return null;
    const { readings, order } = analysis.dateColumns.get(column.index) ?? {};
    const reading = readings?.get(text) ?? parseDateText(text, table);
    const chosenOrder = order ?? settings.dateOrders[column.index];
    const date = reading && chosenOrder ? reading[chosenOrder] : null;
    if (date) return date;

    const values = { label: column.label, text };
    if (!reading && field === 'documentDate') return readDateInTitleYear(draft, values);
    if (reading) {
      draft.problems.push({ code: 'importing.problems.impossibleDate', values });
    } else {
      appendNote(draft.values, values);
      draft.adjustments.push({ code: 'importing.adjustments.dateMovedToNotes', values });
    }
    return null;
  }

  function readStatus({ row, values }: RecordDraft) {
    const word = getTextUnlessBlank(row, 'status');
    const status = word && (matchStatus(word) ?? settings.statusAnswers.get(getWordingKey(word)));
    if (status === 'voided') values.voidReason ||= word;
    else if (status) values.status = status;
  }

  function readVoidMark({ row, values, problems }: RecordDraft) {
    const text = getTextUnlessBlank(row, 'voided');
    if (text === '') return;
    const answer = matchStatus(text) === 'voided' ? 'yes' : matchAnswer(text);
    if (answer === 'yes') values.voidReason = getText(row, 'voidReason') || defaultVoidReason;
    else if (!answer || values.voidReason)
      problems.push({ code: 'importing.problems.unclearVoid', values: { text } });
  }

  return (row: SheetRow): RecordDraft => {
    const values: DraftValues = {
      direction,
      registerNo: getTextUnlessBlank(row, 'registerNo'),
      documentDate: '',
      organization: getText(row, 'organization'),
      title: getText(row, 'title'),
      externalDocNo: getText(row, 'externalDocNo'),
      letterDate: null,
      handler: getText(row, 'handler'),
      deadline: null,
      signer: getText(row, 'signer'),
      status: settings.defaultStatus,
      category: getText(row, 'category'),
      categoryName: getText(row, 'categoryName'),
      archiveLocation: getText(row, 'archiveLocation'),
      notes: getText(row, 'notes'),
      voidReason: getTextUnlessBlank(row, 'voidReason'),
    };
    const hasDateText = getTextUnlessBlank(row, 'documentDate') !== '';
    const adjustments = describeDittoMarks(row);
    const draft: RecordDraft = { row, mergedRows: [], values, hasDateText, adjustments, problems: [] };
    if (hasDateText) values.documentDate = readDate(draft, 'documentDate') ?? '';
    values.letterDate = readDate(draft, 'letterDate');
    values.deadline = readDate(draft, 'deadline');
    readStatus(draft);
    readVoidMark(draft);
    for (const { index, label } of notesColumns) {
      const text = row.cells[index];
      if (text) appendNote(values, { label, text });
    }
    return draft;
  };
}
