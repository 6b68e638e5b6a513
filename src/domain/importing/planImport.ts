import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { JobControl } from '../jobs/jobControl';
import { limitProgress } from '../jobs/limitProgress';
import type { RegisterServices } from '../register/registerServices';
import { countOpenQuestions, type ValueAnalysis } from './analyzeValues';
import { isBlankValue } from './cellMarkers';
import { createDraftValidator } from './draftValidator';
import { listColumnsOfFields, listImportedDirections, type ImportRequest } from './importSettings';
import { planRecords, type RecordPlan } from './planRecords';
import { processInBatches } from './processInBatches';
import { readDrafts } from './readDrafts';
import { reportDraftRows, type RecordDraft } from './recordDraft';
import { createRegisterComparison } from './registerComparison';
import { getRegisterRevision } from './registerRevision';
import type { RowReport, RowReports } from './rowReports';

/** What an import would do. Planning writes nothing. */
export interface ImportPlan extends RecordPlan {
  reports: RowReports;
  /** Each decides whether the preview offers the setting that resolves it. */
  missingOrganizationCount: number;
  missingTitleCount: number;
  missingDateCount: number;
  hasNumbersThatRestart: boolean;
  usesDefaultStatus: boolean;
  /** The import refuses to run when the register has changed since. */
  registerRevision: string;
}

async function compareWithRegister(
  database: RegisterDatabase,
  { request, drafts }: { request: ImportRequest; drafts: RecordDraft[] },
  control: JobControl,
) {
  const { appendsYear } = request.settings;
  const comparisons = listImportedDirections(request).map((direction) => ({
    direction,
    ...createRegisterComparison(database, { direction, appendsYear }),
  }));
  const isNumbered = ({ values }: RecordDraft) => values.registerNo !== '';
  const validDrafts = drafts.filter(({ problems }) => problems.length === 0);
  const orderedDrafts = [
    ...validDrafts.filter(isNumbered),
    ...validDrafts.filter((draft) => !isNumbered(draft)),
  ];

  await processInBatches(orderedDrafts, control, async (batch) => {
    for (const { direction, compareNumberedDrafts, compareUnnumberedDrafts } of comparisons) {
      const draftsOfDirection = batch.filter(({ values }) => values.direction === direction);
      await compareNumberedDrafts(draftsOfDirection.filter(isNumbered));
      await compareUnnumberedDrafts(draftsOfDirection.filter((draft) => !isNumbered(draft)));
    }
  });
}

function isAdded({ problems, presence }: RecordDraft): boolean {
  return problems.length === 0 && !presence;
}

function reportAdjustments({ row, mergedRows, adjustments }: RecordDraft): RowReport[] {
  const mergeReports = mergedRows.map((mergedRow): RowReport => ({
    row: mergedRow,
    messages: [{ code: 'importing.adjustments.merged', values: { rowNumber: row.rowNumber } }],
  }));
  return adjustments.length > 0 ? [{ row, messages: adjustments }, ...mergeReports] : mergeReports;
}

function buildReports(drafts: RecordDraft[], skippedRows: RowReport[]): RowReports {
  return {
    rejected: drafts.flatMap((draft) =>
      draft.problems.length > 0 ? reportDraftRows(draft, draft.problems) : [],
    ),
    adjusted: drafts.filter(isAdded).flatMap(reportAdjustments),
    present: drafts.flatMap((draft) => (draft.presence ? reportDraftRows(draft, [draft.presence]) : [])),
    skipped: skippedRows,
  };
}

function hasRowWithoutStatus(request: ImportRequest, drafts: RecordDraft[]): boolean {
  const statusColumns = listColumnsOfFields(request, ['status']);
  return drafts.some(({ row }) => statusColumns.every(({ index }) => isBlankValue(row.cells[index] ?? '')));
}

/** `request.settings` must answer every question of `request.analysis`. */
export async function planImport(
  { database, localization: { t } }: RegisterServices,
  request: ImportRequest & { analysis: ValueAnalysis },
  control: JobControl = {},
): Promise<ImportPlan> {
  const { settings, analysis } = request;
  if (countOpenQuestions(analysis, settings) > 0) {
    throw new Error('request.settings lacks an answer to a question in request.analysis');
  }
  const registerRevision = await getRegisterRevision(database);

  const { drafts, skippedRows, missingDateCount } = await readDrafts(
    t,
    request,
    limitProgress(control, { from: 0, to: 35 }),
  );
  const missingOrganizationCount = drafts.filter(({ values }) => values.organization === '').length;
  const missingTitleCount = drafts.filter(({ values }) => values.title === '').length;

  const validateDraft = createDraftValidator(t, settings);
  await processInBatches(drafts, limitProgress(control, { from: 35, to: 65 }), (batch) =>
    batch.forEach(validateDraft),
  );
  await compareWithRegister(database, { request, drafts }, limitProgress(control, { from: 65, to: 90 }));

  const addedDrafts = drafts.filter(isAdded);
  const { defaultCategoryCode } = settings;
  return {
    ...(await planRecords(
      database,
      { drafts: addedDrafts, defaultCategoryCode },
      limitProgress(control, { from: 90, to: 100 }),
    )),
    reports: buildReports(drafts, skippedRows),
    missingOrganizationCount,
    missingTitleCount,
    missingDateCount,
    hasNumbersThatRestart: settings.appendsYear || drafts.some((draft) => draft.repeatsNumberOfOtherYear),
    usesDefaultStatus: hasRowWithoutStatus(request, addedDrafts),
    registerRevision,
  };
}
