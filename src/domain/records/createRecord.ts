import { attachDraftPhotos } from '../attachments/draftPhotos';
import { getCurrentInstant } from '../dates/calendarDates';
import { deleteDraftContent } from '../drafts/drafts';
import type { RegisterServices } from '../register/registerServices';
import { updateSettings } from '../settings/settings';
import { parseInput } from '../validation/textSchemas';
import { getRecord } from './getRecord';
import { insertRecords } from './insertRecords';
import type { RecordInput, RegisterRecord } from './record';
import { insertLink } from './recordLinks';
import { createRecordSchema } from './recordSchema';

export interface CreateRecordInput extends RecordInput {
  /** Absent for an automatic number. */
  manualNumber?: string;
  /** The incoming record that this outgoing one answers. */
  replyToRecordId?: string;
  /**
   * Gives the draft's photos to the record and deletes the draft in the same transaction, so that
   * a crash cannot leave a draft of a record that is already registered.
   */
  consumesDraft?: true;
}

export async function createRecord(
  { database, clock, cryptography, localization }: RegisterServices,
  { manualNumber, replyToRecordId, consumesDraft, ...input }: CreateRecordInput,
): Promise<RegisterRecord> {
  const fields = parseInput(createRecordSchema(localization.t), input);
  const recordId = cryptography.createId();
  const occurredAt = getCurrentInstant(clock);

  return database.transaction().execute(async (transaction) => {
    await insertRecords(transaction, [{ ...fields, id: recordId, manualNumber }], {
      createdAt: occurredAt,
      historyKind: 'created',
    });
    await updateSettings(transaction, { lastCategoryId: fields.categoryId });
    if (replyToRecordId) {
      await insertLink(transaction, { recordId, otherRecordId: replyToRecordId }, occurredAt);
    }
    if (consumesDraft) {
      await attachDraftPhotos(transaction, { recordId, occurredAt });
      await deleteDraftContent(transaction);
    }
    return getRecord(transaction, recordId);
  });
}
