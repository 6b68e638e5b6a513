import type { PickedFile } from '../../services/sharing';
import type { JobControl } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';
import type { TextFormat } from '../spreadsheets/textFormat';
import { countOpenQuestions, analyzeValues, type ValueAnalysis } from './analyzeValues';
import type { ImportResult } from './importRecords';
import { suggestImportSettings, type ImportRequest } from './importSettings';
import { readImportSource, type ImportSource } from './importSource';
import type { ImportTable } from './importTable';
import { planImport, type ImportPlan } from './planImport';

export type ImportStep =
  | { name: 'sheet' }
  | { name: 'columns' }
  | { name: 'questions'; analysis: ValueAnalysis }
  | { name: 'preview'; analysis: ValueAnalysis; plan: ImportPlan }
  | { name: 'result'; plan: ImportPlan; result: ImportResult };

/** The state of the Import screen once a file is read. Each function here returns the next state. */
export interface ImportSession extends ImportRequest {
  source: ImportSource;
  step: ImportStep;
  importedTables: ImportTable[];
}

export async function openSession(
  services: RegisterServices,
  file: PickedFile,
  chosenFormat?: Partial<TextFormat>,
): Promise<ImportSession> {
  const source = await readImportSource(services, { file, chosenFormat });
  return selectTable({ source, importedTables: [] }, source.suggestedTable);
}

export function selectTable(
  { source, importedTables }: Pick<ImportSession, 'source' | 'importedTables'>,
  table: ImportTable,
): ImportSession {
  const settings = suggestImportSettings(table, source.file.name);
  return { source, importedTables, table, settings, step: { name: 'sheet' } };
}

/** Moves on to a sheet that is neither imported nor the current one. Null when there is none. */
export function selectNextTable({
  source,
  table,
  step,
  importedTables,
}: ImportSession): ImportSession | null {
  const finishedTables = [...importedTables, table];
  const nextTable = source.tables.find((candidate) => !finishedTables.includes(candidate));
  if (!nextTable) return null;
  return selectTable(
    { source, importedTables: step.name === 'result' ? finishedTables : importedTables },
    nextTable,
  );
}

function hasQuestions({ dateQuestions, statusQuestions }: ValueAnalysis): boolean {
  return dateQuestions.length + statusQuestions.length > 0;
}

/** Goes to the preview, or to the questions that stand before it. */
export async function reviewSession(
  services: RegisterServices,
  session: ImportSession,
  control: JobControl,
): Promise<ImportSession> {
  const analysis = await analyzeValues(session, { signal: control.signal });
  const requiresQuestions =
    session.step.name === 'columns'
      ? hasQuestions(analysis)
      : countOpenQuestions(analysis, session.settings) > 0;
  if (requiresQuestions) return { ...session, step: { name: 'questions', analysis } };
  const plan = await planImport(services, { ...session, analysis }, control);
  return { ...session, step: { name: 'preview', analysis, plan } };
}

function getHeaderKey({ columns }: ImportTable): string {
  return JSON.stringify(columns.map(({ index, label }) => [index, label]));
}

/** Keeps the settings and the step when the headers read as before, and starts over when they do not. */
export async function changeTextFormat(
  services: RegisterServices,
  { session, chosenFormat }: { session: ImportSession; chosenFormat: Partial<TextFormat> },
  control: JobControl,
): Promise<ImportSession> {
  const source = await readImportSource(services, { file: session.source.file, chosenFormat });
  const firstRowNumber = session.table.rows[0]?.rowNumber;
  const table =
    source.tables.find(({ rows }) => rows[0]?.rowNumber === firstRowNumber) ?? source.suggestedTable;
  if (getHeaderKey(table) !== getHeaderKey(session.table)) return selectTable({ ...session, source }, table);
  const nextSession = { ...session, source, table };
  return session.step.name === 'preview' ? reviewSession(services, nextSession, control) : nextSession;
}

/** Null returns to the choice of a file. */
export function goToPreviousStep(session: ImportSession): ImportSession | null {
  const { step } = session;
  if (step.name === 'sheet') return null;
  if (step.name === 'columns') return { ...session, step: { name: 'sheet' } };
  if (step.name === 'preview' && hasQuestions(step.analysis)) {
    return { ...session, step: { name: 'questions', analysis: step.analysis } };
  }
  return { ...session, step: { name: 'columns' } };
}
