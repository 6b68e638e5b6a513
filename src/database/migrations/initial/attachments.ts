import { sql } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

export async function createAttachmentTables(database: MigrationDatabase) {
  await createStrictTable(database, 'attachments')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('recordId', 'text', (column) => column.notNull().references('records.id').onDelete('cascade'))
    .addColumn('filePath', 'text', requireValue)
    .addColumn('thumbnailPath', 'text', requireValue)
    .addColumn('kind', 'text', (column) =>
      column.notNull().check(sql`kind in ('cover', 'receipt', 'archive_proof', 'other')`),
    )
    .addColumn('caption', 'text', requireValue)
    .addColumn('width', 'integer', requireValue)
    .addColumn('height', 'integer', requireValue)
    .addColumn('byteCount', 'integer', requireValue)
    .addColumn('createdAt', 'text', requireValue)
    .execute();
  await database.schema.createIndex('attachmentsByRecord').on('attachments').column('recordId').execute();
}
