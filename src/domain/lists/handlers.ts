import type { RegisterDatabase } from '../../database/schema/registerSchema';

/** The distinct handlers of incoming records, in alphabetical order, without the empty one. */
export async function listHandlers(database: RegisterDatabase): Promise<string[]> {
  const rows = await database
    .selectFrom('records')
    .select('handler')
    .where('handler', '>', '')
    .groupBy('handler')
    .orderBy('handler', (order) => order.collate('nocase'))
    .execute();
  return rows.map((row) => row.handler);
}
