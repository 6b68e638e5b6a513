import { DomainError } from '../errors/domainError';
import { SPREADSHEET_ROW_LIMITS } from './spreadsheetFormats';

export type FileKind = 'workbook' | 'text';

const BYTES_PER_MEGABYTE = 1_000_000;

/** These bound the memory of an import, which holds every row at once. */
const READING_LIMITS = {
  workbook: { byteCount: 20 * BYTES_PER_MEGABYTE, rowCount: SPREADSHEET_ROW_LIMITS.xlsx },
  text: { byteCount: 50 * BYTES_PER_MEGABYTE, rowCount: SPREADSHEET_ROW_LIMITS.csv },
  unpackedByteCount: 60 * BYTES_PER_MEGABYTE,
} as const;

/** Title and header rows do not count toward the row limit. */
const HEADER_ROW_ALLOWANCE = 100;

export function checkFileSize(fileKind: FileKind, byteCount: number) {
  const limit = READING_LIMITS[fileKind].byteCount;
  if (byteCount > limit) {
    throw new DomainError('spreadsheets.errors.fileTooLarge', { limit: limit / BYTES_PER_MEGABYTE });
  }
}

export function checkUnpackedSize(byteCount: number) {
  const limit = READING_LIMITS.unpackedByteCount;
  if (byteCount > limit) {
    throw new DomainError('spreadsheets.errors.unpackedTooLarge', { limit: limit / BYTES_PER_MEGABYTE });
  }
}

export function checkRowCount(fileKind: FileKind, rowCount: number) {
  const limit = READING_LIMITS[fileKind].rowCount;
  if (rowCount > limit) throw new DomainError(`spreadsheets.errors.tooManyRows.${fileKind}`, { limit });
}

/** For a count that is taken before the header is located. `checkRowCount` follows with the exact one. */
export function checkRowCountWithHeaders(fileKind: FileKind, rowCount: number) {
  checkRowCount(fileKind, rowCount - HEADER_ROW_ALLOWANCE);
}
