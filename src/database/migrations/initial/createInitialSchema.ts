import type { MigrationDatabase } from '../createStrictTable';
import { createAttachmentTables } from './attachments';
import { createBackupTables } from './backup';
import { createCategoryTables } from './categories';
import { createExportTables } from './exports';
import { createListIndexes } from './listIndexes';
import { createNumberingTables } from './numbering';
import { createRecordTables } from './records';
import { createSettingsTables } from './settings';

export async function createInitialSchema(database: MigrationDatabase) {
  await createCategoryTables(database);
  await createRecordTables(database);
  await createListIndexes(database);
  await createNumberingTables(database);
  await createAttachmentTables(database);
  await createExportTables(database);
  await createSettingsTables(database);
  await createBackupTables(database);
}
