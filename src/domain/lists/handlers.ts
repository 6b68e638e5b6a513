import type { RegisterDatabase } from '../../database/schema/registerSchema';

/** The distinct handlers, sorted without regard to case and accents. `suggestions` has one row for each. */
export async function listHandlers(database: RegisterDatabase): Promise<string[]> {
  const rows = await database
    .selectFrom('suggestions')
    .select('value')
    .where('field', '=', 'handler')
    .orderBy('searchKey')
    .orderBy('value')
    .execute();
  return rows.map((row) => row.value);
}
