/** One logged number. */
export interface EntryLine {
  kind: 'inUse' | 'voided' | 'deleted' | 'renumbered' | 'lost';
  key: string;
  /** Null for a number that does not fit the format. */
  serial: number | null;
  registerNo: string;
  replacementNo: string | null;
  assignedAt: string;
  /** Null when the record no longer exists. */
  record: { id: string; title: string; voidReason: string | null } | null;
}

/** Both ends are inclusive. */
export interface SerialRange {
  firstSerial: number;
  lastSerial: number;
}

/** A run of serials that its sequence never assigned. */
export interface GapLine extends SerialRange {
  /** `otherSequence`: numbering ran through these serials under another format. */
  kind: 'skipped' | 'otherSequence';
  key: string;
}

export type LogLine = EntryLine | GapLine;

export function isGapLine(line: LogLine): line is GapLine {
  return 'firstSerial' in line;
}

export function countSerials(line: LogLine): number {
  return isGapLine(line) ? line.lastSerial - line.firstSerial + 1 : 1;
}
