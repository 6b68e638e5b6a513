import type { RecordInput } from '../records/record';
import type { SheetRow } from '../spreadsheets/sheet';
import type { RowMessage, RowReport } from './rowReports';

export interface DraftValues extends Omit<RecordInput, 'categoryId'> {
  /** Empty for a row that gets an automatic number. */
  registerNo: string;
  /** The text of the category column: a code, a name, both, or nothing. */
  category: string;
  categoryName: string;
  /** Empty unless the record is voided. */
  voidReason: string;
}

/** A record on its way from a row to the register. */
export interface RecordDraft {
  row: SheetRow;
  /** The further rows of a letter to several recipients. */
  mergedRows: SheetRow[];
  values: DraftValues;
  /** Tells an empty date cell from one that holds no valid date. */
  hasDateText: boolean;
  adjustments: RowMessage[];
  /** Any problem keeps the draft out of the register. */
  problems: RowMessage[];
  /** Set when the register already holds this record. */
  presence?: RowMessage;
  /** True when a row or record of another year has its number. */
  repeatsNumberOfOtherYear?: boolean;
}

export function appendNote(values: DraftValues, { label, text }: { label: string; text: string }) {
  values.notes = `${values.notes}\n${label}: ${text}`.trimStart();
}

export function reportDraftRows({ row, mergedRows }: RecordDraft, messages: RowMessage[]): RowReport[] {
  return [row, ...mergedRows].map((reportedRow) => ({ row: reportedRow, messages }));
}
