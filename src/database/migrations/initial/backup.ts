import { sql } from 'kysely';

import { createStrictTable, type MigrationDatabase } from '../createStrictTable';

export async function createBackupTables(database: MigrationDatabase) {
  await createStrictTable(database, 'backupState')
    .addColumn('id', 'integer', (column) => column.primaryKey().check(sql`id = 1`))
    .addColumn('lastBackupAt', 'text')
    .execute();
  await sql`insert into backupState (id) values (1)`.execute(database);
}
