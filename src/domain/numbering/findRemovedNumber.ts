import type { RegisterDatabase } from '../../database/schema/registerSchema';

export interface RemovedNumber {
  registerNo: string;
  state: 'deleted' | 'lost';
}

/** The last number of a record that no longer exists. Null for an id that this register never held. */
export async function findRemovedNumber(
  database: RegisterDatabase,
  recordId: string,
): Promise<RemovedNumber | null> {
  const entry = await database
    .selectFrom('numberLog')
    .select(['registerNo', 'state'])
    .where('recordId', '=', recordId)
    .where('state', 'in', ['deleted', 'lost'])
    // A restore can lose a later number of a record that it keeps. Only a deletion then removes the record.
    .orderBy((builder) => builder('state', '=', 'deleted'), 'desc')
    .orderBy('assignedAt', 'desc')
    .$narrowType<Pick<RemovedNumber, 'state'>>()
    .executeTakeFirst();
  return entry ?? null;
}
