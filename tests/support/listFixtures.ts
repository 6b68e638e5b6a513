import { getCurrentInstant } from '../../src/domain/dates/calendarDates';
import { insertRecords } from '../../src/domain/records/insertRecords';
import type { RecordInput } from '../../src/domain/records/record';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import { buildIncomingRecordInput, getDefaultCategoryId } from './recordBuilders';

/** Inserts "Letter 1" to "Letter N" in one transaction, incoming unless overridden. Returns their ids. */
export async function createNumberedRecords(
  services: RegisterServices,
  recordCount: number,
  getOverrides: (index: number) => Partial<RecordInput> = () => ({}),
): Promise<string[]> {
  const categoryId = await getDefaultCategoryId(services);
  const records = Array.from({ length: recordCount }, (_, index) => ({
    ...buildIncomingRecordInput({ categoryId, title: `Letter ${index + 1}`, ...getOverrides(index) }),
    id: services.cryptography.createId(),
  }));
  const options = { createdAt: getCurrentInstant(services.clock), historyKind: 'created' } as const;
  await services.database
    .transaction()
    .execute((transaction) => insertRecords(transaction, records, options));
  return records.map((record) => record.id);
}
