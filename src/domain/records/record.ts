import type { Selectable } from 'kysely';

import type { Direction, RecordStatus, RecordTable } from '../../database/schema/records';

export type { Direction, RecordStatus };

export const DIRECTIONS: readonly Direction[] = ['in', 'out'];

/** In workflow order. */
export const RECORD_STATUSES: readonly RecordStatus[] = ['pending', 'in_progress', 'completed', 'archived'];

export const OPEN_STATUSES: readonly RecordStatus[] = ['pending', 'in_progress'];

/** In code points. */
export const RECORD_LIMITS = {
  title: 200,
  organization: 120,
  externalDocNo: 60,
  handler: 80,
  signer: 80,
  archiveLocation: 120,
  notes: 2000,
  voidReason: 200,
} as const;

export type RegisterRecord = Omit<Selectable<RecordTable>, 'searchText' | 'extendedSearchText'>;

/** What the user enters. The fields of the other direction are empty or null. */
export type RecordInput = Pick<
  RegisterRecord,
  | 'direction'
  | 'categoryId'
  | 'title'
  | 'organization'
  | 'documentDate'
  | 'externalDocNo'
  | 'letterDate'
  | 'handler'
  | 'deadline'
  | 'signer'
  | 'status'
  | 'archiveLocation'
  | 'notes'
>;
