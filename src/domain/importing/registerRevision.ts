import { sql } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';

/**
 * A value that changes when a record is added, changed or deleted. An app link can open other screens
 * above the Import screen, so the register may change between a preview, its import and its undo.
 */
export async function getRegisterRevision(database: RegisterDatabase): Promise<string> {
  const { rows } = await sql`select
    (select count(*) from numberLog) as numberCount,
    (select count(*) from records) as recordCount,
    (select max(id) from recordHistory) as lastHistoryId`.execute(database);
  return JSON.stringify(rows);
}
