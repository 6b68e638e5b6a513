import { listRecordPage } from '../../src/domain/lists/recordPages';
import type { NewRecord } from '../../src/domain/records/insertRecords';
import type { RecordFilter } from '../../src/domain/records/recordFilter';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import { insertTestRecords } from './pdfFixtures';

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

/** Follows the cursor through every page. */
export async function listAllPages({ database }: RegisterServices, filter: RecordFilter, pageSize?: number) {
  let page = await listRecordPage(database, { filter, pageSize });
  const records = [...page.records];
  while (page.nextCursor) {
    page = await listRecordPage(database, { filter, pageSize, after: page.nextCursor });
    records.push(...page.records);
  }
  return records;
}

export async function listTitles(services: RegisterServices, filter: RecordFilter): Promise<string[]> {
  return (await listAllPages(services, filter)).map((record) => record.title);
}
