import { keepPreviousData } from '@tanstack/react-query';

import { changeRecordsInBulk } from '../domain/records/bulkChanges';
import { changeRecordStatus } from '../domain/records/changeRecordStatus';
import { deleteRecord } from '../domain/records/deleteRecord';
import { findDuplicateRecord, type DuplicateQuery } from '../domain/records/findDuplicateRecord';
import { findRecord } from '../domain/records/getRecord';
import { listRecordHistory } from '../domain/records/recordHistory';
import {
  linkRecords,
  listLinkedRecords,
  unlinkRecords,
  type RecordPair,
} from '../domain/records/recordLinks';
import { reinstateRecord, voidRecord } from '../domain/records/voidRecord';
import { useRecordMutation } from './useRecordMutation';
import { useRegisterQuery } from './useRegisterQuery';
import { useSingleSubmission } from './useSingleSubmission';

/** The data is null for an unknown record, and for a null `recordId`. */
export function useRecord(recordId: string | null) {
  return useRegisterQuery(['record', recordId], async ({ database }) =>
    recordId === null ? null : findRecord(database, recordId),
  );
}

export function useRecordHistory(recordId: string) {
  return useRegisterQuery(['recordHistory', recordId], ({ database }) =>
    listRecordHistory(database, recordId),
  );
}

export function useLinkedRecords(recordId: string) {
  return useRegisterQuery(['linkedRecords', recordId], ({ database }) =>
    listLinkedRecords(database, recordId),
  );
}

export function useDuplicateRecord(query: DuplicateQuery) {
  return useRegisterQuery(
    ['duplicateRecord', query],
    ({ database }) => findDuplicateRecord(database, query),
    {
      placeholderData: keepPreviousData,
    },
  );
}

export function useChangeRecordStatus() {
  return useRecordMutation(changeRecordStatus, ({ recordId }) => [recordId]);
}

export function useChangeRecordsInBulk() {
  return useRecordMutation(changeRecordsInBulk, (_input, { changedIds }) => changedIds);
}

export function useDeleteRecord() {
  return useRecordMutation(deleteRecord, (recordId) => [recordId]);
}

export function useVoidRecord() {
  return useSingleSubmission(useRecordMutation(voidRecord, ({ recordId }) => [recordId]));
}

export function useReinstateRecord() {
  return useRecordMutation(reinstateRecord, (recordId) => [recordId]);
}

function listPairIds({ recordId, otherRecordId }: RecordPair) {
  return [recordId, otherRecordId];
}

export function useLinkRecords() {
  return useSingleSubmission(useRecordMutation(linkRecords, listPairIds));
}

export function useUnlinkRecords() {
  return useRecordMutation(unlinkRecords, listPairIds);
}
