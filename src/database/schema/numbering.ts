import type { Direction } from './records';

export interface NumberFormatTable {
  direction: Direction;
  pattern: string;
  separator: string;
  serialPadding: number;
  hasDirectionPrefix: 0 | 1;
  sharesSequence: 0 | 1;
}

export interface SerialCounterTable {
  direction: Direction;
  /** 0 for a sequence that does not restart each year. */
  sequenceYear: number;
  /** Empty for a sequence that all categories share. */
  sequenceCategoryCode: string;
  lastSerial: number;
  /** The years and the space-separated category codes of the records that the sequence has served. */
  earliestYear: number;
  latestYear: number;
  categoryCodes: string;
  /** Orders the writes to all counters: the higher revision is the later write. */
  revision: number;
}

/** One row for every number ever assigned. It holds none of the record's content. */
export interface NumberLogTable {
  direction: Direction;
  /** `registerNo` without differences of case and Unicode form. */
  numberKey: string;
  registerNo: string;
  /** The year and category code that the number contains, or else those of its record. */
  year: number;
  categoryCode: string;
  /** The three sequence columns are null for a number that does not fit the format. */
  sequenceYear: number | null;
  sequenceCategoryCode: string | null;
  serial: number | null;
  /** Not a foreign key: the entry outlives its record. */
  recordId: string;
  state: 'assigned' | 'deleted' | 'renumbered' | 'lost';
  /** The number that replaced a renumbered one. */
  replacementNo: string | null;
  assignedAt: string;
}

export interface NumberingTables {
  numberFormats: NumberFormatTable;
  serialCounters: SerialCounterTable;
  numberLog: NumberLogTable;
}
