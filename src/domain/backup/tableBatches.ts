import { sql, type QueryExecutorProvider, type RawBuilder } from 'kysely';

const BATCH_ROW_COUNT = 1000;

export interface TableLayout {
  /** `main`, or the name of an attached database. */
  schemaName: string;
  name: string;
  /** In declaration order. */
  columnNames: string[];
  /** The order in which the table stores its rows. */
  keyNames: string[];
}

interface TableBatch {
  table: TableLayout;
  /** A `select` of consecutive rows, with every column. */
  rows: RawBuilder<unknown>;
}

export function joinIdentifiers(names: string[]) {
  return sql.join(names.map((name) => sql.id(name)));
}

/** The ordinary tables, by name. A view or a virtual table could run code from the file, so none is listed. */
export async function listTables(
  database: QueryExecutorProvider,
  schemaName = 'main',
): Promise<TableLayout[]> {
  const { rows } = await sql<{ name: string; isWithoutRowid: number; columnsJson: string; keysJson: string }>`
    select tables.name, tables.wr as isWithoutRowid,
      json_group_array(columns.name order by columns.cid) as columnsJson,
      json_group_array(columns.name order by columns.pk) filter (where columns.pk > 0) as keysJson
    from pragma_table_list as tables, pragma_table_info(tables.name, tables.schema) as columns
    where tables.schema = ${schemaName} and tables.type = 'table' and tables.name not glob 'sqlite_*'
    group by tables.name order by tables.name`.execute(database);
  return rows.map(({ name, isWithoutRowid, columnsJson, keysJson }) => ({
    schemaName,
    name,
    columnNames: JSON.parse(columnsJson) as string[],
    keyNames: isWithoutRowid ? (JSON.parse(keysJson) as string[]) : ['rowid'],
  }));
}

async function listBatchesOfTable(
  database: QueryExecutorProvider,
  table: TableLayout,
): Promise<TableBatch[]> {
  const source = sql.id(table.schemaName, table.name);
  const keys = joinIdentifiers(table.keyNames);
  const keysWithAliases = sql.join(table.keyNames.map((name) => sql`${sql.id(name)} as ${sql.id(name)}`));
  const { rows: firstKeys } = await sql<Record<string, unknown>>`
    select ${keys}
    from (select ${keysWithAliases}, row_number() over (order by ${keys}) as rowNumber from ${source})
    where rowNumber % ${sql.lit(BATCH_ROW_COUNT)} = 1`.execute(database);
  return firstKeys.map((firstKey) => ({
    table,
    rows: sql`select ${joinIdentifiers(table.columnNames)} from ${source}
      where (${keys}) >= (${sql.join(table.keyNames.map((name) => firstKey[name]))})
      order by ${keys} limit ${sql.lit(BATCH_ROW_COUNT)}`,
  }));
}

/** Splits the tables' rows, in storage order, into batches that SQLite processes without JavaScript. */
export async function listTableBatches(database: QueryExecutorProvider, tables: TableLayout[]) {
  const batches: TableBatch[] = [];
  for (const table of tables) batches.push(...(await listBatchesOfTable(database, table)));
  return batches;
}
