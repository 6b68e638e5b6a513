import { sql, type QueryExecutorProvider } from 'kysely';

import type { RegisterSchema } from '../../database/schema/registerSchema';

/** True when the file's content caused the error, so that a retry would fail the same way. */
export function isDamagedDatabaseError(error: unknown): boolean {
  return /malformed|not a database|unsupported file format|no such (table|column)/i.test(String(error));
}

/**
 * `quick_check` is `integrity_check` without the comparison of indexes with their tables. `tableName`
 * limits either to one table and its indexes.
 */
export async function passesCheck(
  database: QueryExecutorProvider,
  pragma: 'integrity_check' | 'quick_check',
  tableName?: keyof RegisterSchema,
) {
  // A number is the most problems to report.
  const argument = sql.lit(tableName ?? 1);
  try {
    const { rows } = await sql<Record<string, string>>`pragma main.${sql.raw(pragma)}(${argument})`.execute(
      database,
    );
    return rows[0]?.[pragma] === 'ok';
  } catch (error) {
    if (isDamagedDatabaseError(error)) return false;
    throw error;
  }
}
