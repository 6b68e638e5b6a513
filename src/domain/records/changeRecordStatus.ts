import type { RegisterServices } from '../register/registerServices';
import type { RecordStatus, RegisterRecord } from './record';
import { updateRecord } from './updateRecord';

interface StatusChange {
  recordId: string;
  status: RecordStatus;
  /** The answer to the archive prompt. Absent when there was no prompt, or the user skipped it. */
  archiveLocation?: string;
}

export function changeRecordStatus(
  services: RegisterServices,
  { recordId, status, archiveLocation }: StatusChange,
): Promise<RegisterRecord> {
  const input = archiveLocation === undefined ? { status } : { status, archiveLocation };
  return updateRecord(services, { recordId, input });
}
