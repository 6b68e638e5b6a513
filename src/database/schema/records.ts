import type { Generated } from 'kysely';

export type Direction = 'in' | 'out';
export type RecordStatus = 'pending' | 'in_progress' | 'completed' | 'archived';

export interface RecordTable {
  /** The row id. It breaks ties between records of one date. */
  registrationOrder: Generated<number>;
  id: string;
  direction: Direction;
  registerNo: string;
  categoryId: string;
  title: string;
  /** The sender of an incoming record, the recipient of an outgoing one. */
  organization: string;
  /** The received date of an incoming record, the issue date of an outgoing one. */
  documentDate: string;
  /** Incoming only: the sender's own number. */
  externalDocNo: string;
  /** Incoming only: the date printed on the letter. */
  letterDate: string | null;
  /** Incoming only. */
  handler: string;
  /** Incoming only. */
  deadline: string | null;
  /** Outgoing only. */
  signer: string;
  status: RecordStatus;
  archiveLocation: string;
  notes: string;
  /** Null unless the record is voided. */
  voidReason: string | null;
  createdAt: string;
  updatedAt: string;
  statusChangedAt: string;
  /** Normalized title, numbers (former ones too), organization, handler and signer. */
  searchText: string;
  /** The parts of the Bloom filter of `searchText`. */
  signature0: number;
  signature1: number;
  signature2: number;
  signature3: number;
  /** Normalized notes and archive location. */
  extendedSearchText: string;
  /** Normalized sender and sender's number, for the duplicate warning. Null without a sender's number. */
  senderReferenceKey: string | null;
}

/** Append only: triggers refuse an update, and a delete while the record exists. */
export interface RecordHistoryTable {
  id: Generated<number>;
  recordId: string;
  occurredAt: string;
  kind:
    | 'created'
    | 'imported'
    | 'field_changed'
    | 'photo_added'
    | 'photo_removed'
    | 'voided'
    | 'reinstated'
    | 'linked'
    | 'unlinked';
  /** For `field_changed`, the name of the record's field. Status and number changes are field changes. */
  field: string | null;
  oldValue: string | null;
  newValue: string | null;
  /** For a change to a photo, its 1-based position among the record's photos at that time. */
  photoPosition: number | null;
}

/** An outgoing record that answers an incoming one. */
export interface RecordLinkTable {
  incomingRecordId: string;
  outgoingRecordId: string;
}

export type SuggestionField = 'organization' | 'handler' | 'signer' | 'archiveLocation';

/** Each distinct value of a field with suggestions. The lists of handlers and archive locations read it too. */
export interface SuggestionTable {
  field: SuggestionField;
  value: string;
  /** Normalized `value`. */
  searchKey: string;
  recordCount: number;
  lastUsedAt: string;
}

/** The record form's unsaved content: at most one row, whose id is 1. Its photos are attachments without a record. */
export interface DraftTable {
  id: number;
  /** JSON. */
  content: string;
}

export interface RecordTables {
  draft: DraftTable;
  suggestions: SuggestionTable;
  records: RecordTable;
  recordHistory: RecordHistoryTable;
  recordLinks: RecordLinkTable;
}
