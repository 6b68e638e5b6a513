import { CFB } from '@e965/xlsx';
import { strFromU8, Unzip, UnzipInflate } from 'fflate';

// These counts take a fraction of the time of parsing, so that a workbook past the row limit is refused
// before the parser blocks the UI. They are lower bounds: a row that two chunks share may be missed.

/** The closing tag of a row, and of a cell value that is not empty, in XLSX, ODS, SpreadsheetML and HTML. */
const ROW_END = /<\/(?:row|table:table-row|tr)>/i;
const VALUE_END = /[^>;\s]<\/(?:v|t|text:p|data|td)>/i;

const SHEET_ENTRY_NAME = /^(xl\/worksheets\/[^/]+|content)\.xml$/;
const CHUNK_BYTE_COUNT = 64 * 1024;

/** Rows that hold only formatting do not count: a template can have a million of them. */
export function countMarkupRows(markup: string): number {
  const completeRows = markup.split(ROW_END).slice(0, -1);
  return completeRows.filter((row) => VALUE_END.test(row)).length;
}

/** Unpacks the sheets of an XLSX or ODS archive in chunks, and yields the running count after each. */
export function* countArchiveRows(bytes: Uint8Array): Generator<number> {
  let rowCount = 0;
  const archive = new Unzip((entry) => {
    if (!SHEET_ENTRY_NAME.test(entry.name)) return;
    entry.ondata = (error, chunk) => {
      // The parser reports a damaged entry. Latin-1 decodes fastest, and the tags are ASCII.
      if (!error) rowCount += countMarkupRows(strFromU8(chunk, true));
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    archive.push(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
    yield rowCount;
  }
}

/** LabelSst, Label, Number, RK and MulRk. The data of each starts with the cell's row index. */
const XLS_VALUE_RECORD_TYPES = [0x00fd, 0x0204, 0x0203, 0x027e, 0x00bd];
const XLS_ENCRYPTION_RECORD_TYPE = 0x002f;

/** An XLS stream is a sequence of records: a 16-bit type, a 16-bit data length, then the data. */
export function countXlsRows(bytes: Uint8Array): number {
  const stream = CFB.find(CFB.read(bytes, { type: 'array' }), '/Workbook');
  const view = new DataView(new Uint8Array(stream?.content ?? []).buffer);
  let rowCount = 0;
  let previousRowIndex = -1;
  for (let offset = 0; offset + 6 <= view.byteLength; offset += 4 + view.getUint16(offset + 2, true)) {
    const recordType = view.getUint16(offset, true);
    if (recordType === XLS_ENCRYPTION_RECORD_TYPE) break;
    if (!XLS_VALUE_RECORD_TYPES.includes(recordType)) continue;
    const rowIndex = view.getUint16(offset + 4, true);
    if (rowIndex !== previousRowIndex) rowCount += 1;
    previousRowIndex = rowIndex;
  }
  return rowCount;
}
