import type { Direction } from './records';

export interface ExportFileTable {
  id: string;
  /** Relative to the register directory, in `exports/`. */
  filePath: string;
  title: string;
  format: 'pdf' | 'xlsx' | 'csv';
  /** Null for a file that no record filter selected, such as a sheet of labels. */
  direction: Direction | 'both' | null;
  /** Both dates are null for a file that no date range limits. */
  dateFrom: string | null;
  dateTo: string | null;
  recordCount: number;
  includesPhotos: 0 | 1;
  byteCount: number;
  createdAt: string;
}

export interface ExportTables {
  exportFiles: ExportFileTable;
}
