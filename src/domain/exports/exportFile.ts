import type { ExportFileTable } from '../../database/schema/exports';
import { SPREADSHEET_MIME_TYPES } from '../spreadsheets/spreadsheetFormats';

export type ExportFile = ExportFileTable;

export type ExportFormat = ExportFile['format'];

export const EXPORT_FORMATS: readonly ExportFormat[] = ['pdf', 'xlsx', 'csv'];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  ...SPREADSHEET_MIME_TYPES,
};

export const EXPORTS_DIRECTORY_NAME = 'exports';
