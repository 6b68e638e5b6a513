import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { getCurrentInstant } from '../dates/calendarDates';
import type { RegisterServices } from '../register/registerServices';
import { parseInput } from '../validation/textSchemas';
import { getEditableRecord, getRecord } from './getRecord';
import type { RegisterRecord } from './record';
import { appendHistory } from './recordHistory';
import { createVoidReasonSchema } from './recordSchema';
import { isVoided } from './statusRules';

async function writeVoidReason(
  transaction: RegisterTransaction,
  record: RegisterRecord,
  { voidReason, updatedAt }: Pick<RegisterRecord, 'voidReason' | 'updatedAt'>,
) {
  await transaction
    .updateTable('records')
    .set({ voidReason, updatedAt })
    .where('id', '=', record.id)
    .execute();
  await appendHistory(transaction, [
    {
      recordId: record.id,
      occurredAt: updatedAt,
      kind: voidReason === null ? 'reinstated' : 'voided',
      oldValue: record.voidReason,
      newValue: voidReason,
    },
  ]);
}

/** The record keeps its number and content, and is read-only until it is reinstated. */
export async function voidRecord(
  { database, clock, localization }: RegisterServices,
  input: { recordId: string; reason: string },
) {
  const { reason } = parseInput(createVoidReasonSchema(localization.t), input);
  await database.transaction().execute(async (transaction) => {
    const record = await getEditableRecord(transaction, input.recordId);
    await writeVoidReason(transaction, record, { voidReason: reason, updatedAt: getCurrentInstant(clock) });
  });
}

export async function reinstateRecord({ database, clock }: RegisterServices, recordId: string) {
  await database.transaction().execute(async (transaction) => {
    const record = await getRecord(transaction, recordId);
    if (!isVoided(record)) return;
    await writeVoidReason(transaction, record, { voidReason: null, updatedAt: getCurrentInstant(clock) });
  });
}
