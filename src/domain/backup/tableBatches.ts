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
  const { rows: tables } = await sql<{ name: string; isWithoutRowid: number }>`
    select name, wr as isWithoutRowid from pragma_table_list
    where schema = ${schemaName} and type = 'table' and name not glob 'sqlite_*'
    order by name`.execute(database);
  const layouts: TableLayout[] = [];
  for (const { name, isWithoutRowid } of tables) {
    const { rows: columns } = await sql<{ name: string; pk: number }>`
      select name, pk from pragma_table_info(${name}, ${schemaName}) order by cid`.execute(database);
    const keyColumns = columns.filter(({ pk }) => pk > 0).sort((left, right) => left.pk - right.pk);
    layouts.push({
      schemaName,
      name,
      columnNames: columns.map((column) => column.name),
      keyNames: isWithoutRowid ? keyColumns.map((column) => column.name) : ['rowid'],
    });
  }
  return layouts;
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
