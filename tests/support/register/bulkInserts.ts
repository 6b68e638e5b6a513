import { getCurrentInstant } from '../../../src/domain/dates/calendarDates';
import { insertRecords, type NewRecord } from '../../../src/domain/records/insertRecords';
import type { RegisterServices } from '../../../src/domain/register/registerServices';
import { buildIncomingRecordInput, getDefaultCategoryId } from '../recordBuilders';

/** Inserts incoming records dated 2026-03-02, unless `getOverrides` says otherwise. */
export async function insertTestRecords(
  services: RegisterServices,
  recordCount: number,
  getOverrides: (index: number) => Partial<NewRecord> = () => ({}),
) {
  const categoryId = await getDefaultCategoryId(services);
  const records = Array.from({ length: recordCount }, (_, index) => ({
    ...buildIncomingRecordInput({ categoryId }),
    id: services.cryptography.createId(),
    ...getOverrides(index),
  }));
  const options = { createdAt: getCurrentInstant(services.clock), historyKind: 'created' } as const;
  return services.database
    .transaction()
    .execute((transaction) => insertRecords(transaction, records, options));
}

/** Inserts attachment rows whose files are missing. */
export async function insertPhotoRows(services: RegisterServices, recordIds: string[]) {
  const photos = recordIds.map((recordId, sortIndex) => {
    const id = services.cryptography.createId();
    const paths = { filePath: `photos/${id}.jpg`, thumbnailPath: `photos/${id}-thumbnail.jpg` };
    const createdAt = getCurrentInstant(services.clock);
    const properties = { kind: 'other', caption: '', width: 60, height: 80, byteCount: 1 } as const;
    return { id, recordId, sortIndex, createdAt, ...paths, ...properties };
  });
  await services.database.insertInto('attachments').values(photos).execute();
}

/** Inserts "Letter 1" to "Letter N", incoming and dated 2026-03-02 unless overridden. */
export function insertLetters(
  services: RegisterServices,
  recordCount: number,
  getOverrides: (index: number) => Partial<NewRecord> = () => ({}),
) {
  return insertTestRecords(services, recordCount, (index) => ({
    title: `Letter ${index + 1}`,
    ...getOverrides(index),
  }));
}
