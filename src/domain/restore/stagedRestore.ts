import { migrateDatabase } from '../../database/migrateDatabase';
import { runWithDatabase } from '../../database/runWithDatabase';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { summarizeRegister, type RegisterSummary } from '../backup/registerSummary';
import { discardFiles } from '../cleanup/discardFiles';
import { getDatabasePath, STAGING_DIRECTORY } from '../register/registerDirectories';
import type { AppServices } from '../register/registerServices';

/** A complete, verified register in the staging directory. Nothing live has changed yet. */
export interface StagedRestore {
  /** When its data was last current. */
  savedAt: string;
  summary: RegisterSummary;
}

export function discardStagedRestore({ files }: AppServices) {
  return discardFiles(files, [STAGING_DIRECTORY]);
}

export function runWithStagedDatabase<Result>(
  { sqlite }: AppServices,
  operation: (staged: RegisterDatabase) => Promise<Result>,
) {
  return runWithDatabase(sqlite, getDatabasePath(STAGING_DIRECTORY), operation);
}

/** Runs `fillDirectory` on an empty staging directory and migrates the result. A failure leaves no directory. */
export async function stageRestore(
  services: AppServices,
  fillDirectory: () => Promise<{ savedAt: string }>,
): Promise<StagedRestore> {
  await services.files.deletePath(STAGING_DIRECTORY);
  try {
    await services.files.createDirectory(STAGING_DIRECTORY);
    const { savedAt } = await fillDirectory();
    return await runWithStagedDatabase(services, async (staged) => {
      await migrateDatabase(staged);
      return { savedAt, summary: await summarizeRegister(staged) };
    });
  } catch (error) {
    await discardStagedRestore(services);
    throw error;
  }
}
