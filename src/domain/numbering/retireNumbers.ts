import { insertJsonRows, selectJsonValues } from '../../database/jsonRows';
import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { assignNumbers, type NumberRequest } from './assignNumbers';
import type { SerialCounter } from './counters';
import { getNumberKey } from './numberKey';

function updateAssignedEntries(transaction: RegisterTransaction, recordId: string) {
  return transaction
    .updateTable('numberLog')
    .where('recordId', '=', recordId)
    .where('state', '=', 'assigned');
}

/** Assigns a new number to a record and returns it. Its old number stays taken. */
export async function replaceNumber(
  transaction: RegisterTransaction,
  request: NumberRequest,
  assignedAt: string,
): Promise<string> {
  const [replacementNo] = await assignNumbers(transaction, [request], assignedAt);
  if (replacementNo === undefined) throw new Error(`No number was assigned to record ${request.recordId}`);
  await updateAssignedEntries(transaction, request.recordId)
    .where('numberKey', '!=', getNumberKey(replacementNo))
    .set({ state: 'renumbered', replacementNo })
    .execute();
  return replacementNo;
}

/** The number stays taken. */
export async function markNumberDeleted(transaction: RegisterTransaction, recordId: string) {
  await updateAssignedEntries(transaction, recordId).set({ state: 'deleted' }).execute();
}

/**
 * Undoes an import, which is the only way for a number to leave the log. `counters` is the result of
 * `listCounters` from before the import.
 */
export async function freeNumbers(
  transaction: RegisterTransaction,
  { recordIds, counters }: { recordIds: readonly string[]; counters: readonly SerialCounter[] },
) {
  await transaction.deleteFrom('numberLog').where('recordId', 'in', selectJsonValues(recordIds)).execute();
  await transaction.deleteFrom('serialCounters').execute();
  await insertJsonRows(transaction, 'serialCounters', counters);
}
