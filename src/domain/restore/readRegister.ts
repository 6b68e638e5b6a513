import { runWithDatabase } from '../../database/runWithDatabase';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { StoragePath } from '../../services/files';
import { summarizeRegister, type RegisterSummary } from '../backup/registerSummary';
import { getDatabasePath } from '../register/registerDirectories';
import type { AppServices, RegisterServices } from '../register/registerServices';

/** A restore also runs from the start-up error screen, where no register is open. */
export type RestoreServices = AppServices & Partial<Pick<RegisterServices, 'database' | 'registerDirectory'>>;

/**
 * Runs `read` on the database in `directory`, or resolves to null when there is none. The open
 * register is read through its own connection, because a second one would lock its writes out.
 */
export async function readRegister<Result>(
  services: RestoreServices,
  directory: StoragePath,
  read: (database: RegisterDatabase) => Promise<Result>,
): Promise<Result | null> {
  if (services.database && directory === services.registerDirectory) return read(services.database);
  const databasePath = getDatabasePath(directory);
  if (!(await services.files.getInfo(databasePath))) return null;
  return runWithDatabase(services.sqlite, databasePath, read);
}

/** Resolves to null when the database is missing or cannot be read. */
export function findRegisterSummary(
  services: RestoreServices,
  directory: StoragePath,
): Promise<RegisterSummary | null> {
  return readRegister(services, directory, summarizeRegister).catch(() => null);
}
