import type { Kysely, Transaction } from 'kysely';

import type { AttachmentTables } from './attachments';
import type { BackupTables } from './backup';
import type { CategoryTables } from './categories';
import type { ExportTables } from './exports';
import type { NumberingTables } from './numbering';
import type { RecordTables } from './records';
import type { SettingsTables } from './settings';

export interface RegisterSchema
  extends
    AttachmentTables,
    BackupTables,
    CategoryTables,
    ExportTables,
    NumberingTables,
    RecordTables,
    SettingsTables {}

/** The connection, or a transaction on it. */
export type RegisterDatabase = Kysely<RegisterSchema>;

/** The parameter type of a function that must not run outside a transaction. */
export type RegisterTransaction = Transaction<RegisterSchema>;
