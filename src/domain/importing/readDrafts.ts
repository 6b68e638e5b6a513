import type { Translate } from '../../i18n/localization';
import type { JobControl } from '../jobs/jobControl';
import { getNumberKey } from '../numbering/numberKey';
import type { SheetRow } from '../spreadsheets/sheet';
import type { ValueAnalysis } from './analyzeValues';
import type { ImportRequest } from './importSettings';
import { processInBatches } from './processInBatches';
import type { DraftValues, RecordDraft } from './recordDraft';
import { createRowReader } from './rowReader';
import type { RowReport } from './rowReports';
import { createSkipCauseFinder, type SkipCause } from './skippedRows';
import { matchDirection } from './valueWordings';

const RECIPIENT_SEPARATOR = '; ';

/** Equal for the rows of one outgoing number that differ in the recipient alone. */
function getLetterKey(values: DraftValues): string {
  return JSON.stringify({ ...values, registerNo: getNumberKey(values.registerNo), organization: '' });
}

function addRecipient(letter: RecordDraft, { row, values: { organization } }: RecordDraft) {
  const recipients = [...letter.values.organization.split(RECIPIENT_SEPARATOR), organization];
  letter.values.organization = [...new Set(recipients)].filter(Boolean).join(RECIPIENT_SEPARATOR);
  letter.mergedRows.push(row);
}

/** Divides the rows into drafts of records, which may have problems, and rows that are not records. */
export async function readDrafts(
  t: Translate,
  request: ImportRequest & { analysis: ValueAnalysis },
  control: JobControl,
): Promise<{ drafts: RecordDraft[]; skippedRows: RowReport[]; missingDateCount: number }> {
  const { table, settings } = request;
  const context = { ...request, defaultVoidReason: t('importing.placeholders.voidReason') };
  const rowReaders = { in: createRowReader(context, 'in'), out: createRowReader(context, 'out') };
  const findSkipCause = createSkipCauseFinder(request, request.analysis.dateColumns);
  const drafts: RecordDraft[] = [];
  const skippedRows: RowReport[] = [];
  const letterByKey = new Map<string, RecordDraft>();
  let missingDateCount = 0;

  function readDraft(row: SheetRow): RecordDraft {
    if (!table.directionColumn) return rowReaders[settings.direction](row);
    const text = row.cells[table.directionColumn.index] ?? '';
    const direction = matchDirection(text);
    const draft = rowReaders[direction ?? settings.direction](row);
    if (!direction) draft.problems = [{ code: 'importing.problems.unknownDirection', values: { text } }];
    return draft;
  }

  function addDraft(draft: RecordDraft) {
    const { values, problems } = draft;
    if (values.direction === 'out' && values.registerNo !== '' && problems.length === 0) {
      const letterKey = getLetterKey(values);
      const letter = letterByKey.get(letterKey);
      if (letter) return addRecipient(letter, draft);
      letterByKey.set(letterKey, draft);
    }
    drafts.push(draft);
  }

  function skipRow(row: SheetRow, cause: SkipCause) {
    skippedRows.push({ row, messages: [{ code: `importing.skipped.${cause}` }] });
  }

  function fillMissingDate({ values, adjustments, problems }: RecordDraft) {
    const draftAbove = drafts.at(-1);
    missingDateCount += 1;
    if (settings.usesDateAbove && draftAbove?.values.documentDate) {
      values.documentDate = draftAbove.values.documentDate;
      adjustments.push({
        code: 'importing.adjustments.dateAbove',
        values: { rowNumber: draftAbove.row.rowNumber },
      });
    } else {
      problems.push({ code: 'importing.problems.missingDate' });
    }
  }

  function addRow(row: SheetRow) {
    const skipCause = findSkipCause(row);
    if (skipCause) return skipRow(row, skipCause);
    const draft = readDraft(row);
    if (!draft.hasDateText) fillMissingDate(draft);
    addDraft(draft);
  }

  for (const row of table.titleRows) skipRow(row, 'aboveHeader');
  await processInBatches(table.rows, control, (rows) => rows.forEach(addRow));
  return { drafts, skippedRows, missingDateCount };
}
