export type SpreadsheetFormat = 'xlsx' | 'csv';

/**
 * Records in one export or import. A workbook is parsed and written in one synchronous call, which
 * blocks the UI; text is processed in chunks. XLS and ODS have the limit of XLSX.
 */
export const SPREADSHEET_ROW_LIMITS = { xlsx: 20_000, csv: 100_000 } as const;

export const SPREADSHEET_MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;
