import { sql } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { passesCheck } from './databaseDamage';
import type { Problem } from './problem';

/** Rebuilds the indexes when only they are damaged. Damaged tables are never written to. */
export async function checkStructure(database: RegisterDatabase): Promise<Problem[]> {
  if (await passesCheck(database, 'integrity_check')) return [];
  if (!(await passesCheck(database, 'quick_check'))) return [{ kind: 'damagedDatabase' }];
  await sql`reindex`.execute(database);
  return [{ kind: (await passesCheck(database, 'integrity_check')) ? 'damagedIndex' : 'damagedDatabase' }];
}

export async function checkReferences(database: RegisterDatabase): Promise<Problem[]> {
  const { rows } = await sql`pragma foreign_key_check`.execute(database);
  return rows.map(() => ({ kind: 'brokenReference' }));
}
