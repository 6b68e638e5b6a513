import type { PickedFile } from '../../services/sharing';
import { DomainError } from '../errors/domainError';
import type { AppServices } from '../register/registerServices';
import { checkRowCount } from '../spreadsheets/readingLimits';
import { readSpreadsheet } from '../spreadsheets/readSpreadsheet';
import type { TextFormat } from '../spreadsheets/textFormat';
import { listImportTables, type ImportTable } from './importTable';

export interface ImportSource {
  file: PickedFile;
  /** Null for a workbook. */
  textFormat: TextFormat | null;
  /** The tables that have rows below a header, in the file's order. */
  tables: ImportTable[];
  /** The first of the tables that look most like a register. */
  suggestedTable: ImportTable;
}

/** A sheet with three known headers is a register; one with fewer may be a cover page or a legend. */
function scoreTable({ columns }: ImportTable): number {
  return Math.min(columns.filter(({ headerMatch }) => headerMatch?.isExact).length, 3);
}

/** Reads a picked file and finds the tables in each sheet. It leaves the file for the caller to delete. */
export async function readImportSource(
  { files, localization: { t } }: AppServices,
  { file, chosenFormat = {} }: { file: PickedFile; chosenFormat?: Partial<TextFormat> },
): Promise<ImportSource> {
  const { sheets, textFormat } = await readSpreadsheet(files, file, chosenFormat);
  const tables = sheets.flatMap((sheet) => listImportTables(t, sheet));
  const rowCount = tables.reduce((total, { rows }) => total + rows.length, 0);
  checkRowCount(textFormat ? 'text' : 'workbook', rowCount);

  const bestScore = Math.max(...tables.map(scoreTable));
  const suggestedTable = tables.find((table) => scoreTable(table) === bestScore);
  if (!suggestedTable) throw new DomainError('spreadsheets.errors.empty');
  return { file, textFormat, tables, suggestedTable };
}
