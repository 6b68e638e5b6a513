export interface ExportFileTable {
  id: string;
  /** Relative to the register directory, in `exports/`. */
  filePath: string;
  title: string;
  format: 'pdf' | 'xlsx' | 'csv';
  recordCount: number;
  byteCount: number;
  createdAt: string;
}

export interface ExportTables {
  exportFiles: ExportFileTable;
}
