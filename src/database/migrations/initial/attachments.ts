import { sql } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

export async function createAttachmentTables(database: MigrationDatabase) {
  await createStrictTable(database, 'attachments')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('recordId', 'text', (column) => column.references('records.id').onDelete('cascade'))
    .addColumn('filePath', 'text', requireValue)
    .addColumn('thumbnailPath', 'text', requireValue)
    .addColumn('kind', 'text', (column) =>
      column.notNull().check(sql`kind in ('cover', 'receipt', 'archive_proof', 'other')`),
    )
    .addColumn('caption', 'text', requireValue)
    .addColumn('width', 'integer', requireValue)
    .addColumn('height', 'integer', requireValue)
    .addColumn('byteCount', 'integer', requireValue)
    .addColumn('sortIndex', 'integer', requireValue)
    .addColumn('createdAt', 'text', requireValue)
    .execute();
  await database.schema
    .createIndex('attachmentsByRecord')
    .on('attachments')
    .columns(['recordId', 'sortIndex'])
    .execute();

  await createStrictTable(database, 'pendingPhotoTarget')
    .addColumn('id', 'integer', (column) => column.primaryKey().check(sql`id = 1`))
    .addColumn('recordId', 'text', (column) => column.references('records.id').onDelete('cascade'))
    .execute();
}
