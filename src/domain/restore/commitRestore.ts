import { sql } from 'kysely';

import type { RegisterDatabase, RegisterTransaction } from '../../database/schema/registerSchema';
import type { StoragePath } from '../../services/files';
import { isDamagedDatabaseError } from '../integrity/databaseDamage';
import { mergeNumberLogs } from '../numbering/mergeNumberLogs';
import {
  getRegisterDirectory,
  listGenerations,
  promoteStagingDirectory,
} from '../register/registerDirectories';
import { findRegisterSummary, readRegister, type RestoreServices } from './readRegister';
import { runWithStagedDatabase } from './stagedRestore';

/** Keeps the entries that precede a damaged page. */
async function mergeUndamagedEntries(source: RegisterDatabase, target: RegisterTransaction) {
  try {
    await mergeNumberLogs({ source, target });
  } catch (error) {
    if (!isDamagedDatabaseError(error)) throw error;
  }
}

/** Skips a database that cannot be read, but never one whose merge a retry could complete. */
async function mergeReadableLog(services: RestoreServices, directory: StoragePath, staged: RegisterDatabase) {
  try {
    await readRegister(services, directory, (source) =>
      staged.transaction().execute((target) => mergeUndamagedEntries(source, target)),
    );
  } catch (error) {
    if (await findRegisterSummary(services, directory)) throw error;
  }
}

/** Older generations count too: when the live one is unreadable, they are the only record of issued numbers. */
async function mergeIssuedNumbers(services: RestoreServices, staged: RegisterDatabase) {
  for (const generation of await listGenerations(services.files)) {
    await mergeReadableLog(services, getRegisterDirectory(generation), staged);
  }
  await staged.updateTable('backupState').set({ needsNumberConfirmation: 1 }).execute();
}

async function setLiveAccess({ database }: RestoreServices, access: 'readOnly' | 'readWrite') {
  if (database) await sql`pragma query_only = ${sql.lit(access === 'readOnly' ? 1 : 0)}`.execute(database);
}

/**
 * Makes the staged restore the live register, with one rename. The open connection stays read-only
 * afterwards, because a write to it would be lost and its number unmerged: reopen the register.
 */
export async function commitRestore(services: RestoreServices) {
  await setLiveAccess(services, 'readOnly');
  try {
    await runWithStagedDatabase(services, (staged) => mergeIssuedNumbers(services, staged));
    await promoteStagingDirectory(services.files);
  } catch (error) {
    await setLiveAccess(services, 'readWrite');
    throw error;
  }
}
