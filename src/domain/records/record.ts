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

const RECORD_INPUT_FIELDS = [
  'direction',
  'categoryId',
  'title',
  'organization',
  'documentDate',
  'externalDocNo',
  'letterDate',
  'handler',
  'deadline',
  'signer',
  'status',
  'archiveLocation',
  'notes',
] as const;

/** Every column except those derived for search. */
export const RECORD_COLUMNS = [
  ...RECORD_INPUT_FIELDS,
  'registrationOrder',
  'id',
  'registerNo',
  'voidReason',
  'createdAt',
  'updatedAt',
  'statusChangedAt',
] as const;

export type RegisterRecord = Pick<Selectable<RecordTable>, (typeof RECORD_COLUMNS)[number]>;

/** What the user enters. The fields of the other direction are empty or null. */
export type RecordInput = Pick<RegisterRecord, (typeof RECORD_INPUT_FIELDS)[number]>;

/** Drops every property that is not a field of `RecordInput`. */
export function toRecordInput(record: RecordInput): RecordInput {
  return {
    direction: record.direction,
    categoryId: record.categoryId,
    title: record.title,
    organization: record.organization,
    documentDate: record.documentDate,
    externalDocNo: record.externalDocNo,
    letterDate: record.letterDate,
    handler: record.handler,
    deadline: record.deadline,
    signer: record.signer,
    status: record.status,
    archiveLocation: record.archiveLocation,
    notes: record.notes,
  };
}

export function createEmptyRecordInput(
  requiredFields: Pick<RecordInput, 'direction' | 'categoryId' | 'documentDate'>,
): RecordInput {
  return {
    title: '',
    organization: '',
    externalDocNo: '',
    letterDate: null,
    handler: '',
    deadline: null,
    signer: '',
    status: 'pending',
    archiveLocation: '',
    notes: '',
    ...requiredFields,
  };
}
