import { insertJsonRows } from '../../database/jsonRows';
import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { assignNumbers } from '../numbering/assignNumbers';
import { addSuggestions } from '../suggestions/suggestionCounts';
import { toRecordInput, type RecordInput, type RegisterRecord } from './record';
import { appendHistory, type NewHistoryEntry } from './recordHistory';
import { buildSearchColumns } from './searchColumns';

export interface NewRecord extends RecordInput {
  id: string;
  /** Absent for an automatic number. */
  manualNumber?: string;
  voidReason?: string | null;
}

interface InsertOptions {
  createdAt: string;
  historyKind: 'created' | 'imported';
}

function buildRecordRow(
  record: NewRecord,
  { registerNo, createdAt }: { registerNo: string; createdAt: string },
) {
  const row = {
    ...toRecordInput(record),
    id: record.id,
    registerNo,
    voidReason: record.voidReason ?? null,
    createdAt,
    updatedAt: createdAt,
    statusChangedAt: createdAt,
  };
  return Object.assign(row, buildSearchColumns(row, []));
}

/** A record that is imported as voided gets that entry too, which keeps its reason after a reinstatement. */
function buildFirstEntries(
  { id: recordId, createdAt: occurredAt, registerNo, voidReason }: ReturnType<typeof buildRecordRow>,
  kind: InsertOptions['historyKind'],
): NewHistoryEntry[] {
  const firstEntry = { recordId, occurredAt, kind, newValue: registerNo };
  if (voidReason === null) return [firstEntry];
  return [firstEntry, { recordId, occurredAt, kind: 'voided', newValue: voidReason }];
}

/**
 * Numbers and stores records that `createRecordSchema` has already parsed, in array order.
 * The statement count does not depend on the record count.
 */
export async function insertRecords(
  transaction: RegisterTransaction,
  newRecords: readonly NewRecord[],
  { createdAt, historyKind }: InsertOptions,
): Promise<Pick<RegisterRecord, 'id' | 'registerNo'>[]> {
  const numberRequests = newRecords.map(({ id, direction, documentDate, categoryId, manualNumber }) => ({
    recordId: id,
    direction,
    documentDate,
    categoryId,
    registerNo: manualNumber,
  }));
  const registerNos = await assignNumbers(transaction, numberRequests, createdAt);
  const rows = newRecords.map((record, index) =>
    buildRecordRow(record, { registerNo: registerNos[index] as string, createdAt }),
  );

  await insertJsonRows(transaction, 'records', rows);
  await appendHistory(
    transaction,
    rows.flatMap((row) => buildFirstEntries(row, historyKind)),
  );
  await addSuggestions(transaction, rows, createdAt);
  return rows.map(({ id, registerNo }) => ({ id, registerNo }));
}
