import { sql } from 'kysely';

import { getSchemaVersion, migrateDatabase } from '../../database/migrateDatabase';
import { closeDatabase, openDatabase } from '../../database/openDatabase';
import type { RegisterDatabase, RegisterSchema } from '../../database/schema/registerSchema';
import { ensureDefaultCategory } from '../categories/ensureDefaultCategory';
import { findLiveRegisterDirectory, getDatabasePath } from './registerDirectories';
import type { AppServices, RegisterServices } from './registerServices';

/** Holds the search index of 100,000 records. SQLite's default of 2 MB would reread it for every search. */
const PAGE_CACHE_KIBIBYTES = 20_000;

/**
 * With SQLite's defaults, a power failure just after a commit can undo it, and its number would be issued
 * again: the deletion of the journal is not synced, and `fsync` on iOS does not flush the drive's cache.
 */
async function enableDurableCommits(database: RegisterDatabase) {
  await sql`pragma synchronous = extra`.execute(database);
  await sql`pragma fullfsync = on`.execute(database);
}

export interface OpenedRegister {
  services: RegisterServices;
  /** True when this call created the database. */
  isNew: boolean;
}

/** Opens and migrates the live register. A failure leaves its files in place and no connection open. */
export async function openRegister(appServices: AppServices): Promise<OpenedRegister> {
  const registerDirectory = await findLiveRegisterDirectory(appServices.files);
  const database = await openDatabase<RegisterSchema>(appServices.sqlite, getDatabasePath(registerDirectory));
  try {
    const isNew = (await getSchemaVersion(database)) === 0;
    await enableDurableCommits(database);
    await migrateDatabase(database);
    await sql`pragma cache_size = ${sql.lit(-PAGE_CACHE_KIBIBYTES)}`.execute(database);
    const services = { ...appServices, database, registerDirectory };
    await ensureDefaultCategory(services);
    return { services, isNew };
  } catch (error) {
    await closeDatabase(database);
    throw error;
  }
}
