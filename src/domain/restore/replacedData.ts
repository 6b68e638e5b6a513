import type { RegisterSummary } from '../backup/registerSummary';
import {
  deleteGeneration,
  getDatabasePath,
  getRegisterDirectory,
  listGenerations,
} from '../register/registerDirectories';
import type { AppServices } from '../register/registerServices';
import { findRegisterSummary } from './readRegister';

/** A generation that a restore replaced. */
export interface ReplacedData {
  generation: number;
  /** The last write to its database. */
  savedAt: string;
  byteCount: number;
  /** Null when its database cannot be read. */
  summary: RegisterSummary | null;
}

async function describeGeneration(services: AppServices, generation: number): Promise<ReplacedData> {
  const directory = getRegisterDirectory(generation);
  const directoryInfo = await services.files.getInfo(directory);
  const databaseInfo = await services.files.getInfo(getDatabasePath(directory));
  return {
    generation,
    savedAt: new Date((databaseInfo ?? directoryInfo)?.modifiedAtMs ?? 0).toISOString(),
    byteCount: directoryInfo?.byteCount ?? 0,
    summary: await findRegisterSummary(services, directory),
  };
}

/** Most recently replaced first. */
export async function listReplacedData(services: AppServices): Promise<ReplacedData[]> {
  const [, ...replacedGenerations] = await listGenerations(services.files);
  return Promise.all(replacedGenerations.map((generation) => describeGeneration(services, generation)));
}

export async function discardReplacedData({ files }: AppServices, { generation }: ReplacedData) {
  const [, ...replacedGenerations] = await listGenerations(files);
  if (replacedGenerations.includes(generation)) await deleteGeneration(files, generation);
}
