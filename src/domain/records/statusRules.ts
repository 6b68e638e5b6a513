import type { CalendarDate } from '../dates/calendarDates';
import { DomainError } from '../errors/domainError';
import { OPEN_STATUSES, RECORD_STATUSES, type RecordStatus, type RegisterRecord } from './record';

type StatusChangeKind = 'unchanged' | 'forward' | 'back' | 'refused';

/** A status moves forward by any number of steps, and back by one. A screen confirms a move back. */
export function classifyStatusChange(from: RecordStatus, to: RecordStatus): StatusChangeKind {
  const stepCount = RECORD_STATUSES.indexOf(to) - RECORD_STATUSES.indexOf(from);
  if (stepCount === 0) return 'unchanged';
  if (stepCount > 0) return 'forward';
  return stepCount === -1 ? 'back' : 'refused';
}

export function assertStatusChangeAllowed(from: RecordStatus, to: RecordStatus) {
  if (classifyStatusChange(from, to) === 'refused') throw new DomainError('records.errors.tooFarBack');
}

/** `status` is the status that the user has just chosen. */
export function needsArchivePrompt(record: Pick<RegisterRecord, 'status' | 'archiveLocation'>): boolean {
  return record.status === 'archived' && record.archiveLocation.trim() === '';
}

export function isVoided(record: Pick<RegisterRecord, 'voidReason'>): boolean {
  return record.voidReason !== null;
}

export function isOpen(record: Pick<RegisterRecord, 'status' | 'voidReason'>): boolean {
  return OPEN_STATUSES.includes(record.status) && !isVoided(record);
}

export function isOverdue(
  record: Pick<RegisterRecord, 'deadline' | 'status' | 'voidReason'>,
  today: CalendarDate,
): boolean {
  return record.deadline !== null && record.deadline < today && isOpen(record);
}
