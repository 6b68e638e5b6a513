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
  /** Normalized notes and archive location. */
  extendedSearchText: string;
}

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
}

/** An outgoing record that answers an incoming one. */
export interface RecordLinkTable {
  incomingRecordId: string;
  outgoingRecordId: string;
}

export interface RecordTables {
  records: RecordTable;
  recordHistory: RecordHistoryTable;
  recordLinks: RecordLinkTable;
}
