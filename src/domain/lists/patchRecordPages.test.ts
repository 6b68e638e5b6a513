import { patchRecordPages } from './patchRecordPages';
import type { RecordListItem, RecordPage } from './recordPages';

function buildRecord(id: string, documentDate: string, registrationOrder = 1) {
  return { id, documentDate, registrationOrder } as RecordListItem;
}

const [april, march, february] = [
  buildRecord('april', '2026-04-01'),
  buildRecord('march', '2026-03-01'),
  buildRecord('february', '2026-02-01'),
];

const PARTLY_LOADED_PAGES: RecordPage[] = [
  { records: [april, march], nextCursor: march },
  { records: [february], nextCursor: february },
];

function listIdsAfterWrite(record: RecordListItem, pages = PARTLY_LOADED_PAGES) {
  const patchedPages = patchRecordPages(pages, { changedIds: [record.id], currentRecords: [record] });
  return patchedPages.map((page) => page.records.map(({ id }) => id));
}

test('keeps a changed record that is the cursor of its page on that page', () => {
  expect(listIdsAfterWrite({ ...march })).toEqual([['april', 'march'], ['february']]);
});

test('moves a record whose date changed to its new page', () => {
  expect(listIdsAfterWrite(buildRecord('april', '2026-02-15'))).toEqual([['march'], ['april', 'february']]);
});

test('puts a new record above the earlier ones of its date', () => {
  expect(listIdsAfterWrite(buildRecord('new', '2026-04-01', 2))).toEqual([
    ['new', 'april', 'march'],
    ['february'],
  ]);
});

test('leaves a record past the last cursor to the next page', () => {
  expect(listIdsAfterWrite(buildRecord('old', '2025-01-01'))).toEqual([['april', 'march'], ['february']]);
});

test('appends an old record when the last page is loaded', () => {
  const pages = [{ records: [april], nextCursor: null }];

  expect(listIdsAfterWrite(buildRecord('old', '2025-01-01'), pages)).toEqual([['april', 'old']]);
});

test('removes a record that no longer matches, and keeps the cursor', () => {
  const [firstPage] = patchRecordPages(PARTLY_LOADED_PAGES, { changedIds: ['march'], currentRecords: [] });

  expect(firstPage).toEqual({ records: [april], nextCursor: march });
});
