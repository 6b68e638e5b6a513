import { listCategories } from '../../src/domain/categories/categories';
import { analyzeValues } from '../../src/domain/importing/analyzeValues';
import { importRecords } from '../../src/domain/importing/importRecords';
import { openSession } from '../../src/domain/importing/importSession';
import type { ImportSettings } from '../../src/domain/importing/importSettings';
import { planImport, type ImportPlan } from '../../src/domain/importing/planImport';
import { describeReport, type ReportKind } from '../../src/domain/importing/rowReports';
import { listRecordsOldestFirst } from '../../src/domain/lists/recordPages';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import { joinPath, TEMPORARY_DIRECTORY } from '../../src/services/files';
import type { TestFile } from './spreadsheetFiles';
import { createTestServices } from './testServices';

/** Reads the file as if the user had picked it, and accepts the suggested sheet, direction and columns. */
export async function openFile(services: RegisterServices, { name, bytes, encoding }: TestFile) {
  const path = joinPath(TEMPORARY_DIRECTORY, services.cryptography.createId());
  await services.files.writeBytes(path, bytes);
  return openSession(services, { path, name, byteCount: bytes.length }, { encoding });
}

/** The cells below the header of the suggested table. */
export async function readCells(file: TestFile) {
  const { table } = await openFile(await createTestServices(), file);
  return table.rows.map(({ cells }) => cells);
}

export async function planFile(
  services: RegisterServices,
  file: TestFile,
  changes: Partial<ImportSettings> = {},
) {
  const session = await openFile(services, file);
  const request = { ...session, settings: { ...session.settings, ...changes } };
  return planImport(services, { ...request, analysis: await analyzeValues(request) });
}

export async function importFile(
  services: RegisterServices,
  file: TestFile,
  changes?: Partial<ImportSettings>,
) {
  const plan = await planFile(services, file, changes);
  return { plan, result: await importRecords(services, plan) };
}

/** Oldest first, with the category's code and name, and without what a spreadsheet does not hold. */
export async function listRecordFields({ database }: RegisterServices) {
  const categories = await listCategories(database);
  const records = await listRecordsOldestFirst(database, { filter: {}, pageSize: 100_000 });
  return records.map(
    ({ id, registrationOrder, categoryId, createdAt, updatedAt, statusChangedAt, ...fields }) => {
      const category = categories.find((candidate) => candidate.id === categoryId);
      return { ...fields, categoryCode: category?.code, categoryName: category?.name };
    },
  );
}

/** One line a row, such as "4: It has no date." */
export function describeReports(
  { localization: { t } }: RegisterServices,
  plan: ImportPlan,
  kind: ReportKind,
) {
  return plan.reports[kind].map((report) => `${report.row.rowNumber}: ${describeReport(t, report)}`);
}
