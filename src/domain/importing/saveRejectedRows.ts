import { joinPath, TEMPORARY_DIRECTORY } from '../../services/files';
import { discardFiles } from '../cleanup/discardFiles';
import { toFileNameStem } from '../exports/fileNames';
import type { AppServices } from '../register/registerServices';
import { SPREADSHEET_MIME_TYPES, SPREADSHEET_ROW_LIMITS } from '../spreadsheets/spreadsheetFormats';
import { createSpreadsheetWriter } from '../spreadsheets/writeSpreadsheet';
import type { ImportRequest } from './importSettings';
import { processInBatches } from './processInBatches';
import { describeReport, type RowReport } from './rowReports';

const COLUMN_WIDTH = 24;
const PROBLEM_COLUMN_WIDTH = 70;

/**
 * Saves the rows as they were, with their causes in a last column that an import ignores.
 * Resolves to false when the user cancels the choice of a location.
 */
export async function saveRejectedRows(
  { cryptography, documentPicker, files, localization: { t } }: AppServices,
  { table, settings, reports, fileName }: ImportRequest & { reports: RowReport[]; fileName: string },
): Promise<boolean> {
  // A spreadsheet program that opens a CSV file turns 00417 into 417, so CSV serves only past the limit.
  const format = reports.length <= SPREADSHEET_ROW_LIMITS.xlsx ? 'xlsx' : 'csv';
  const stem = toFileNameStem(t('importing.rejectedFileName', { name: fileName.replace(/\.\w+$/, '') }));
  const directory = joinPath(TEMPORARY_DIRECTORY, cryptography.createId());
  const path = joinPath(directory, `${stem}.${format}`);
  const sourceColumns = table.columns.filter(({ headerMatch }) => headerMatch?.meaning !== 'importProblem');

  function buildCells(report: RowReport): string[] {
    const { rowNumber, cells } = report.row;
    const problem = t('importing.rowProblem', { rowNumber, cause: describeReport(t, report) });
    return [...sourceColumns.map(({ index }) => cells[index] ?? ''), problem];
  }

  try {
    const writer = await createSpreadsheetWriter(files, {
      format,
      path,
      sheetName: table.directionColumn
        ? t('spreadsheets.sheetName')
        : t(`common.directions.${settings.direction}`),
      columns: [
        ...sourceColumns.map(({ label }) => ({ header: label, width: COLUMN_WIDTH })),
        { header: t('spreadsheets.columns.importProblem'), width: PROBLEM_COLUMN_WIDTH },
      ],
    });
    await processInBatches(reports, {}, (batch) => writer.appendRows(batch.map(buildCells)));
    await writer.finish();
    return (await documentPicker.saveFile({ path, mimeType: SPREADSHEET_MIME_TYPES[format] })) !== null;
  } finally {
    await discardFiles(files, [directory]);
  }
}
