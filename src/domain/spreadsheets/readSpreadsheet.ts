import type { FileStore } from '../../services/files';
import type { PickedFile } from '../../services/sharing';
import { DomainError } from '../errors/domainError';
import { yieldToEventLoop } from '../jobs/jobControl';
import { decodeTextFile } from './decodeTextFile';
import { detectSeparator, parseDelimitedText } from './parseDelimitedText';
import { parseMarkupWorkbook, parseXlsWorkbook, parseZippedWorkbook } from './parseWorkbook';
import { checkFileSize } from './readingLimits';
import type { Sheet } from './sheet';
import type { TextFormat } from './textFormat';

export interface Spreadsheet {
  sheets: Sheet[];
  /** Null for a workbook. */
  textFormat: TextFormat | null;
}

/** By the first four bytes, because the extension of a picked file is often wrong or absent. */
const WORKBOOK_PARSERS = new Map([
  ['504b0304', parseZippedWorkbook],
  ['d0cf11e0', parseXlsWorkbook],
]);
const PDF_SIGNATURE = '25504446';

async function readSignature(files: FileStore, file: PickedFile): Promise<string> {
  const bytes = await files.readByteRange(file.path, { offset: 0, byteCount: 4 });
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function readTextFile(
  files: FileStore,
  file: PickedFile,
  chosenFormat: Partial<TextFormat>,
): Promise<Spreadsheet> {
  checkFileSize('text', file.byteCount);
  const { text, encoding } = await decodeTextFile(files, file, chosenFormat.encoding);
  if (text.includes('\0')) throw new DomainError('spreadsheets.errors.unreadable');
  if (/^\s*<(\?xml|!doctype|html|head|meta|style|table)/i.test(text)) {
    checkFileSize('workbook', file.byteCount);
    return { sheets: parseMarkupWorkbook(text.trim()), textFormat: null };
  }
  const separatorName = chosenFormat.separatorName ?? detectSeparator(text);
  const rows = await parseDelimitedText(text, separatorName);
  return { sheets: [{ name: '', rows, uses1904Dates: false }], textFormat: { encoding, separatorName } };
}

/** `chosenFormat` applies to a text file. It replaces Unicode and the detected separator. */
export async function readSpreadsheet(
  files: FileStore,
  file: PickedFile,
  chosenFormat: Partial<TextFormat>,
): Promise<Spreadsheet> {
  const signature = await readSignature(files, file);
  if (signature === PDF_SIGNATURE) throw new DomainError('spreadsheets.errors.unreadable');
  const parseBytes = WORKBOOK_PARSERS.get(signature);
  if (!parseBytes) return readTextFile(files, file, chosenFormat);

  checkFileSize('workbook', file.byteCount);
  const bytes = await files.readBytes(file.path);
  // The screen draws its reading state before the parser blocks the UI.
  await yieldToEventLoop();
  return { sheets: parseBytes(bytes), textFormat: null };
}
