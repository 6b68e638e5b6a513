import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

/** A migration sees no table types: they describe the latest version, and a migration never changes. */
export type MigrationDatabase = Pick<Kysely<unknown>, 'schema' | 'getExecutor'>;

export function createStrictTable(database: MigrationDatabase, tableName: string) {
  return database.schema.createTable(tableName).modifyEnd(sql`STRICT`);
}

export function requireValue(column: ColumnDefinitionBuilder) {
  return column.notNull();
}
