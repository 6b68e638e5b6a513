import { utils, write, type CellObject, type WorkSheet } from '@e965/xlsx';
import Papa from 'papaparse';

import type { FileStore, StoragePath } from '../../services/files';
import { addFormulaGuard } from './formulaGuard';
import { convertDateToSerial, FIRST_SERIAL_DATE } from './serialDates';
import type { SpreadsheetFormat } from './spreadsheetFormats';

export interface OutputColumn {
  header: string;
  /** In characters. */
  width: number;
  /** The values are `YYYY-MM-DD` or empty. */
  isDate?: boolean;
}

interface SpreadsheetOutput {
  path: StoragePath;
  /** XLSX allows 31 characters. */
  sheetName: string;
  columns: OutputColumn[];
}

interface SpreadsheetWriter {
  appendRows(rows: string[][]): Promise<void>;
  /** The file is complete only after this. */
  finish(): Promise<void>;
}

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatCsvLines(rows: string[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows.map((row) => row.map(addFormulaGuard)))}\r\n`;
}

async function createCsvWriter(
  files: FileStore,
  { path, columns }: SpreadsheetOutput,
): Promise<SpreadsheetWriter> {
  const encoder = new TextEncoder();
  const headerLine = formatCsvLines([columns.map(({ header }) => header)]);
  await files.writeBytes(path, encoder.encode(BYTE_ORDER_MARK + headerLine));
  return {
    appendRows: (rows) => files.appendBytes(path, encoder.encode(formatCsvLines(rows))),
    finish: () => Promise.resolve(),
  };
}

/** A string cell is never evaluated, whatever it starts with. */
function createTextCell(text: string): CellObject {
  // XLSX decodes `_x0041_` as a character, and the library does not escape the literal.
  return { t: 's', v: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') };
}

function createCell(value: string, column: OutputColumn | undefined): CellObject {
  if (value === '') return { t: 'z' };
  if (!column?.isDate || value < FIRST_SERIAL_DATE) return createTextCell(value);
  return { t: 'n', v: convertDateToSerial(value), z: 'yyyy-mm-dd' };
}

function createXlsxWriter(files: FileStore, output: SpreadsheetOutput): SpreadsheetWriter {
  const { path, sheetName, columns } = output;
  const cellRows: CellObject[][] = [columns.map(({ header }) => createTextCell(header))];
  return {
    async appendRows(rows) {
      for (const row of rows) cellRows.push(row.map((value, index) => createCell(value, columns[index])));
    },
    async finish() {
      const range = utils.encode_range({ r: 0, c: 0 }, { r: cellRows.length - 1, c: columns.length - 1 });
      const worksheet: WorkSheet = {
        '!data': cellRows,
        '!ref': range,
        '!autofilter': { ref: range },
        // The margin leaves room for the filter button.
        '!cols': columns.map(({ header, width }) => ({ wch: Math.max(width, header.length + 4) })),
      };
      const workbook = utils.book_new();
      utils.book_append_sheet(workbook, worksheet, sheetName);
      const buffer: ArrayBuffer = write(workbook, { type: 'array', bookSST: true, compression: true });
      await files.writeBytes(path, new Uint8Array(buffer));
    },
  };
}

export async function createSpreadsheetWriter(
  files: FileStore,
  output: SpreadsheetOutput & { format: SpreadsheetFormat },
): Promise<SpreadsheetWriter> {
  return output.format === 'csv' ? createCsvWriter(files, output) : createXlsxWriter(files, output);
}
