import { getCurrentInstant } from '../dates/calendarDates';
import { deleteDraftContent } from '../drafts/drafts';
import { replaceNumber } from '../numbering/retireNumbers';
import type { RegisterServices } from '../register/registerServices';
import { parseInput } from '../validation/textSchemas';
import { getEditableRecord, getRecord } from './getRecord';
import type { RecordInput, RegisterRecord } from './record';
import { createRecordSchema } from './recordSchema';
import { assertStatusChangeAllowed } from './statusRules';
import { writeRecordChanges } from './writeRecordChanges';

export type NumberChange = { kind: 'renumber' } | { kind: 'manual'; registerNo: string };

export interface UpdateRecordInput {
  recordId: string;
  /** An absent field keeps its value. The direction never changes. */
  input: Partial<RecordInput>;
  /** Without it the number stays, whatever happens to the date and the category. */
  numberChange?: NumberChange;
  /** Deletes the form's draft in the same transaction. */
  consumesDraft?: true;
}

export function updateRecord(
  { database, clock, localization }: RegisterServices,
  { recordId, input, numberChange, consumesDraft }: UpdateRecordInput,
): Promise<RegisterRecord> {
  const occurredAt = getCurrentInstant(clock);

  return database.transaction().execute(async (transaction) => {
    const record = await getEditableRecord(transaction, recordId);
    const { direction } = record;
    const fields = parseInput(createRecordSchema(localization.t), { ...record, ...input, direction });
    assertStatusChangeAllowed(record.status, fields.status);

    let { registerNo } = record;
    const manualNumber = numberChange?.kind === 'manual' ? numberChange.registerNo.trim() : undefined;
    if (numberChange && manualNumber !== registerNo) {
      const { documentDate, categoryId } = fields;
      const request = { recordId, direction, documentDate, categoryId, registerNo: manualNumber };
      registerNo = await replaceNumber(transaction, request, occurredAt);
    }

    await writeRecordChanges(transaction, [{ record, values: { ...fields, registerNo } }], occurredAt);
    if (consumesDraft) await deleteDraftContent(transaction);
    return getRecord(transaction, recordId);
  });
}
