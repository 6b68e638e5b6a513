import type { MigrationDatabase } from '../createStrictTable';

export async function createListIndexes(database: MigrationDatabase) {
  await database.schema
    .createIndex('recordsByDate')
    .on('records')
    .columns(['direction', 'documentDate'])
    .execute();
}
