import { SSF, utils, type CellObject } from '@e965/xlsx';

import { convertSerialToDate } from './serialDates';
import type { DateSystem } from './sheet';

/** 9999-12-31 in the 1904 system. A serial below 1 is a time of day. */
const LAST_DATE_SERIAL = 2_957_003;

/** `#N/A`, which a lookup formula gives when it has no value. */
const NOT_AVAILABLE_ERROR = 0x2a;

/** A spreadsheet program shows 15 significant digits, so that 0.1 + 0.2 is 0.3. */
function formatGeneralNumber(value: number): string {
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));
}

/** The text that the cell shows, except that a date is ISO 8601 and a long number is not rounded. */
export function getCellText(cell: CellObject | undefined, dateSystem: DateSystem): string {
  if (cell?.t === 'e') return cell.v === NOT_AVAILABLE_ERROR ? '' : utils.format_cell(cell);
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '').trim();
  if (cell.z === undefined || cell.z === 'General') return formatGeneralNumber(cell.v);
  // A formula that refers to an empty date cell gives 0.
  if (cell.v === 0 && SSF.is_date(cell.z)) return '';
  const isDate = cell.v >= 1 && cell.v <= LAST_DATE_SERIAL && SSF.is_date(cell.z);
  return isDate ? convertSerialToDate(cell.v, dateSystem) : utils.format_cell(cell).trim();
}
