import { sql, type Insertable } from 'kysely';

import type { RegisterDatabase, RegisterSchema } from './schema/registerSchema';

/*
 * These pass a whole batch as one JSON parameter. Kysely's `values()` builds a node for each cell,
 * which is slow without a JIT, and SQLite limits the number of parameters in a statement.
 */

/** The right-hand side of an `in` comparison. */
export function selectJsonValues(values: readonly string[]) {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}

/** A `select` that yields the given properties of each row, in array order. */
export function selectJsonRows<Row extends object>(
  rows: readonly Row[],
  columns: readonly (keyof Row & string)[],
) {
  const cells = columns.map((column) => sql`value ->> ${sql.lit(column)}`);
  return sql`select ${sql.join(cells)} from json_each(${JSON.stringify(rows)})`;
}

/** Inserts `rows` in array order. The properties of the first row name the columns. */
export async function insertJsonRows<TableName extends keyof RegisterSchema>(
  database: RegisterDatabase,
  tableName: TableName,
  rows: readonly Insertable<RegisterSchema[TableName]>[],
) {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow) as (keyof typeof firstRow & string)[];
  await sql`insert into ${sql.table(tableName)} (${sql.join(columns.map((column) => sql.id(column)))})
    ${selectJsonRows(rows, columns)}`.execute(database);
}
