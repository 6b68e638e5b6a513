import type { Selectable } from 'kysely';

import type { RecordTable } from '../../database/schema/records';
import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import { countRecords } from '../lists/selectRecords';
import { assignNumbers } from '../numbering/assignNumbers';
import { getNumberKey } from '../numbering/numberKey';
import { findTakenNumber, findTakenNumbers } from '../numbering/takenNumbers';
import { DIRECTIONS } from '../records/record';
import { buildSearchColumns, listFormerNumbers } from '../records/searchColumns';
import type { RegisterServices } from '../register/registerServices';
import type { Problem } from './problem';

const BATCH_SIZE = 250;

type RecordRow = Selectable<RecordTable>;

async function checkLogEntry(transaction: RegisterTransaction, record: RecordRow): Promise<Problem[]> {
  const { id: recordId, direction, registerNo } = record;
  // An earlier record of the batch may just have been logged with the same key.
  const logEntry = await findTakenNumber(transaction, direction, registerNo);
  if (logEntry) return [{ kind: 'conflictingNumber', recordId }];
  await assignNumbers(transaction, [{ ...record, recordId }], record.createdAt);
  return [{ kind: 'unloggedNumber' }];
}

async function checkNumberLog(transaction: RegisterTransaction, records: RecordRow[]): Promise<Problem[]> {
  const problems: Problem[] = [];
  for (const direction of DIRECTIONS) {
    const directionRecords = records.filter((record) => record.direction === direction);
    const registerNos = directionRecords.map(({ registerNo }) => registerNo);
    const logEntries = await findTakenNumbers(transaction, direction, registerNos);
    for (const record of directionRecords) {
      const logEntry = logEntries.get(getNumberKey(record.registerNo));
      const isLogged = logEntry?.recordId === record.id && logEntry.state === 'assigned';
      if (!isLogged) problems.push(...(await checkLogEntry(transaction, record)));
    }
  }
  return problems;
}

async function checkSearchColumns(
  transaction: RegisterTransaction,
  records: RecordRow[],
): Promise<Problem[]> {
  const problems: Problem[] = [];
  const formerNumbers = await listFormerNumbers(
    transaction,
    records.map(({ id }) => id),
  );
  for (const record of records) {
    const columns = buildSearchColumns(record, formerNumbers.get(record.id) ?? []);
    const columnNames = Object.keys(columns) as (keyof typeof columns)[];
    if (columnNames.every((name) => columns[name] === record[name])) continue;
    await transaction.updateTable('records').set(columns).where('id', '=', record.id).execute();
    problems.push({ kind: 'staleSearchText' });
  }
  return problems;
}

/** Reads and repairs in one transaction, so that a repair never overwrites a newer edit. */
async function checkBatch(transaction: RegisterTransaction, afterOrder: number) {
  const records = await transaction
    .selectFrom('records')
    .selectAll()
    .where('registrationOrder', '>', afterOrder)
    .orderBy('registrationOrder')
    .limit(BATCH_SIZE)
    .execute();
  const problems = [
    ...(await checkNumberLog(transaction, records)),
    ...(await checkSearchColumns(transaction, records)),
  ];
  return { problems, lastOrder: records.at(-1)?.registrationOrder };
}

/** Adds missing number log entries and rebuilds stale search text. */
export async function checkRecords({ database }: RegisterServices, control: JobControl): Promise<Problem[]> {
  const totalCount = await countRecords(database, {});
  const problems: Problem[] = [];
  let lastOrder: number | undefined = 0;
  for (let completedCount = 0; lastOrder !== undefined; completedCount += BATCH_SIZE) {
    await reportProgress(control, { completedCount: Math.min(completedCount, totalCount), totalCount });
    const afterOrder: number = lastOrder;
    const batch = await database.transaction().execute((transaction) => checkBatch(transaction, afterOrder));
    problems.push(...batch.problems);
    lastOrder = batch.lastOrder;
  }
  return problems;
}
