import { selectJsonValues } from '../../database/jsonRows';
import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { listAttachments } from '../attachments/attachmentReads';
import { deletePhotoFiles } from '../attachments/photoFiles';
import { getCurrentInstant } from '../dates/calendarDates';
import { markNumberDeleted } from '../numbering/retireNumbers';
import type { RegisterServices } from '../register/registerServices';
import { removeSuggestions, SUGGESTION_FIELDS } from '../suggestions/suggestionCounts';
import { getRecord } from './getRecord';
import { appendHistory } from './recordHistory';
import { buildUnlinkedEntry, listLinkedRecords } from './recordLinks';

/** History, links and attachment rows follow by cascade. The caller handles the number log and files. */
export async function deleteRecordRows(transaction: RegisterTransaction, recordIds: readonly string[]) {
  const deletedValues = await transaction
    .selectFrom('records')
    .select(SUGGESTION_FIELDS)
    .where('id', 'in', selectJsonValues(recordIds))
    .execute();
  await removeSuggestions(transaction, deletedValues);
  await transaction.deleteFrom('records').where('id', 'in', selectJsonValues(recordIds)).execute();
}

/** Removes the record's content, history and photos. Its number stays in the log and is never reused. */
export async function deleteRecord(services: RegisterServices, recordId: string) {
  const occurredAt = getCurrentInstant(services.clock);
  const deletedAttachments = await services.database.transaction().execute(async (transaction) => {
    const record = await getRecord(transaction, recordId);
    const attachments = await listAttachments(transaction, recordId);
    const linkedRecords = await listLinkedRecords(transaction, recordId);
    await appendHistory(
      transaction,
      linkedRecords.map((linkedRecord) => buildUnlinkedEntry(linkedRecord, record, occurredAt)),
    );
    await markNumberDeleted(transaction, recordId);
    await deleteRecordRows(transaction, [recordId]);
    return attachments;
  });
  await deletePhotoFiles(services, deletedAttachments);
}
