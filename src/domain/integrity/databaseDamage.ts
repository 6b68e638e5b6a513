import { sql, type QueryExecutorProvider } from 'kysely';

/** True when the file's content caused the error, so that a retry would fail the same way. */
export function isDamagedDatabaseError(error: unknown): boolean {
  return /malformed|not a database|unsupported file format|no such (table|column)/i.test(String(error));
}

/** `quick_check` is `integrity_check` without the comparison of indexes with their tables. */
export async function passesCheck(
  database: QueryExecutorProvider,
  pragma: 'integrity_check' | 'quick_check',
) {
  try {
    const { rows } = await sql<Record<string, string>>`pragma main.${sql.raw(pragma)}(1)`.execute(database);
    return rows[0]?.[pragma] === 'ok';
  } catch (error) {
    if (isDamagedDatabaseError(error)) return false;
    throw error;
  }
}
