import { selectJsonValues } from '../../database/jsonRows';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { getYear } from '../dates/calendarDates';
import { getNumberKey } from '../numbering/numberKey';
import { createTakenNumberError, findTakenNumbers } from '../numbering/takenNumbers';
import type { Direction, RegisterRecord } from '../records/record';
import type { DraftValues, RecordDraft } from './recordDraft';
import type { RowMessage } from './rowReports';

type RecordContent = Pick<RegisterRecord, 'documentDate' | 'organization' | 'title'>;

function getContentKey({ documentDate, organization, title }: RecordContent): string {
  return JSON.stringify([documentDate, organization, title]);
}

/** A plain serial can equal its year, so only a number with further digits counts as stating it. */
function appendYear({ registerNo, documentDate }: DraftValues): string {
  const year = String(getYear(documentDate));
  const statesYear = registerNo.includes(year) && /\d\D+\d/.test(registerNo);
  return statesYear ? registerNo : `${registerNo}/${year}`;
}

function describePresence(registerNo: string): RowMessage {
  return { code: 'importing.present', values: { registerNo } };
}

/**
 * Compares the valid drafts of one direction with the register and with each other. Pass all numbered
 * drafts before the unnumbered ones, so that a record is matched by one row only.
 */
export function createRegisterComparison(
  database: RegisterDatabase,
  { direction, appendsYear }: { direction: Direction; appendsYear: boolean },
) {
  const draftByNumberKey = new Map<string, RecordDraft>();
  const matchedRecordIds = new Set<string>();
  const loadedDates = new Set<string>();
  /** The numbers of the records that no row has matched yet, by content. */
  const unmatchedNumbers = new Map<string, string[]>();

  async function compareNumberedDrafts(drafts: RecordDraft[]) {
    // An earlier import of the same rows may have appended the year or not, so both forms are looked up.
    const listNumberForms = ({ values }: RecordDraft) => [
      ...new Set([values.registerNo, appendYear(values)]),
    ];
    const takenNumbers = await findTakenNumbers(database, direction, drafts.flatMap(listNumberForms));

    for (const draft of drafts) {
      const { values, problems } = draft;
      const sameRecord = listNumberForms(draft)
        .map((registerNo) => takenNumbers.get(getNumberKey(registerNo)))
        .find(
          (taken) =>
            taken?.state === 'assigned' &&
            taken.documentDate === values.documentDate &&
            taken.title === values.title,
        );
      if (appendsYear) values.registerNo = appendYear(values);
      const numberKey = sameRecord?.numberKey ?? getNumberKey(values.registerNo);
      const earlierDraft = draftByNumberKey.get(numberKey);
      const takenNumber = takenNumbers.get(numberKey);
      const otherDate = earlierDraft?.values.documentDate ?? takenNumber?.documentDate;
      draft.repeatsNumberOfOtherYear = Boolean(
        otherDate && getYear(otherDate) !== getYear(values.documentDate),
      );

      if (earlierDraft) {
        const messageValues = { registerNo: values.registerNo, rowNumber: earlierDraft.row.rowNumber };
        problems.push({ code: 'importing.problems.numberUsedByRow', values: messageValues });
      } else if (takenNumber && !sameRecord) {
        problems.push(createTakenNumberError(takenNumber));
      } else {
        draftByNumberKey.set(numberKey, draft);
        if (sameRecord) matchedRecordIds.add(sameRecord.recordId);
        draft.presence = sameRecord && describePresence(sameRecord.registerNo);
      }
    }
  }

  async function loadRecordsOfDates(dates: string[]) {
    const records = await database
      .selectFrom('records')
      .select(['id', 'registerNo', 'documentDate', 'organization', 'title'])
      .where('direction', '=', direction)
      .where('documentDate', 'in', selectJsonValues(dates))
      .orderBy('registrationOrder')
      .execute();
    for (const record of records.filter(({ id }) => !matchedRecordIds.has(id))) {
      const contentKey = getContentKey(record);
      const registerNos = unmatchedNumbers.get(contentKey) ?? [];
      registerNos.push(record.registerNo);
      unmatchedNumbers.set(contentKey, registerNos);
    }
    for (const date of dates) loadedDates.add(date);
  }

  /** Three equal rows against two such records add one. */
  async function compareUnnumberedDrafts(drafts: RecordDraft[]) {
    const dates = new Set(drafts.map(({ values }) => values.documentDate));
    await loadRecordsOfDates([...dates].filter((date) => !loadedDates.has(date)));
    for (const draft of drafts) {
      const registerNo = unmatchedNumbers.get(getContentKey(draft.values))?.shift();
      if (registerNo) draft.presence = describePresence(registerNo);
    }
  }

  return { compareNumberedDrafts, compareUnnumberedDrafts };
}
