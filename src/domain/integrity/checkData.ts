import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { FileAgeLimit } from '../cleanup/findUnreferencedFiles';
import type { JobControl } from '../jobs/jobControl';
import { limitProgress } from '../jobs/limitProgress';
import { listRecordsById } from '../records/getRecord';
import type { RegisterRecord } from '../records/record';
import type { RegisterServices } from '../register/registerServices';
import { checkReferences, checkStructure } from './checkDatabase';
import { checkExports, checkPhotos, checkUnreferencedFiles } from './checkFiles';
import { checkRecords } from './checkRecords';
import { checkSuggestions } from './checkSuggestions';
import { IS_REPAIRED_BY_KIND, type Problem, type ProblemKind } from './problem';

const LISTED_RECORD_LIMIT = 20;

/** The problems of one kind. */
export interface Finding {
  kind: ProblemKind;
  count: number;
  isRepaired: boolean;
  /** The first of the affected records. */
  records: RegisterRecord[];
  unlistedRecordCount: number;
}

async function groupProblems(database: RegisterDatabase, problems: Problem[]): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const kind of Object.keys(IS_REPAIRED_BY_KIND) as ProblemKind[]) {
    const problemsOfKind = problems.filter((problem) => problem.kind === kind);
    if (problemsOfKind.length === 0) continue;
    const recordIds = [...new Set(problemsOfKind.flatMap(({ recordId }) => recordId ?? []))];
    const listedIds = recordIds.slice(0, LISTED_RECORD_LIMIT);
    findings.push({
      kind,
      count: problemsOfKind.length,
      isRepaired: IS_REPAIRED_BY_KIND[kind],
      records: listedIds.length > 0 ? await listRecordsById(database, listedIds) : [],
      unlistedRecordCount: recordIds.length - listedIds.length,
    });
  }
  return findings;
}

/** Repairs what can be derived from the remaining data, and reports the rest. Empty means clean. */
export async function checkData(
  services: RegisterServices,
  ageLimit: FileAgeLimit,
  control: JobControl = {},
): Promise<Finding[]> {
  const { database } = services;
  const structureProblems = await checkStructure(database);
  // A damaged table can hide rows, and their photos would then be deleted as unreferenced.
  if (structureProblems.some(({ kind }) => kind === 'damagedDatabase')) {
    return groupProblems(database, structureProblems);
  }
  return groupProblems(database, [
    ...structureProblems,
    ...(await checkReferences(database)),
    ...(await checkRecords(services, limitProgress(control, { from: 10, to: 70 }))),
    ...(await checkSuggestions(database, limitProgress(control, { from: 70, to: 80 }))),
    ...(await checkPhotos(services, limitProgress(control, { from: 80, to: 95 }))),
    ...(await checkExports(services)),
    ...(await checkUnreferencedFiles(services, ageLimit)),
  ]);
}
