import fc from 'fast-check';
import { sql } from 'kysely';

import { getDefaultCategoryId } from '../../../tests/support/recordBuilders';
import { insertLetters } from '../../../tests/support/register/bulkInserts';
import { listAllPages } from '../../../tests/support/register/registerReads';
import { createTestServices } from '../../../tests/support/testServices';
import { createCategory } from '../categories/categories';
import { RECORD_STATUSES, type RegisterRecord } from '../records/record';
import { createOverdueFilter, type RecordFilter } from '../records/recordFilter';
import { isOpen } from '../records/statusRules';
import { countRecords, selectRecords } from './selectRecords';

function isWithin(date: string | null, { from = '', to }: { from?: string; to: string }) {
  return date !== null && date >= from && date <= to;
}

function matchesNaively(record: RegisterRecord, filter: RecordFilter): boolean {
  const equalFields = ['direction', 'categoryId', 'handler', 'archiveLocation'] as const;
  return [
    equalFields.every((field) => filter[field] === undefined || filter[field] === record[field]),
    !filter.statuses || filter.statuses.includes(record.status),
    !filter.dateRange || isWithin(record.documentDate, filter.dateRange),
    !filter.isOpen || isOpen(record),
    !filter.dueRange || (isOpen(record) && isWithin(record.deadline, filter.dueRange)),
    !filter.recordIds || filter.recordIds.includes(record.id),
  ].every(Boolean);
}

test('every combination of filters pages and counts exactly the matching records', async () => {
  const services = await createTestServices();
  const { id: financeId } = await createCategory(services, { code: 'FIN', name: 'Finance' });
  const direction = fc.constantFrom('in', 'out');
  const categoryId = fc.constantFrom(financeId, await getDefaultCategoryId(services));
  const handler = fc.constantFrom('', 'J. Rivera');
  const archiveLocation = fc.constantFrom('', 'Box 1');
  const fields = fc.record({
    ...{ direction, categoryId, handler, archiveLocation },
    status: fc.constantFrom(...RECORD_STATUSES),
    documentDate: fc.constantFrom('2026-01-31', '2026-02-01', '2026-02-28', '2026-03-01'),
    deadline: fc.constantFrom(null, '2026-03-17', '2026-03-18', '2026-03-19'),
    voidReason: fc.constantFrom(null, null, null, 'Duplicate'),
  });
  const samples = fc.sample(fields, { seed: 2, numRuns: 200 });
  await insertLetters(services, samples.length, (index) => ({ ...samples[index] }));
  const allRecords = await services.database
    .selectFrom('records')
    .selectAll()
    .orderBy('documentDate', 'desc')
    .orderBy('registrationOrder', 'desc')
    .execute();

  const filterParts = fc.oneof(
    fc.record({ direction }),
    fc.record({ categoryId }),
    fc.record({ handler }),
    fc.record({ archiveLocation }),
    fc.record({ statuses: fc.subarray([...RECORD_STATUSES]) }),
    fc.record({ recordIds: fc.subarray(allRecords.map(({ id }) => id)) }),
    fc.constantFrom<RecordFilter>(
      { isOpen: true },
      { dateRange: { from: '2026-02-01', to: '2026-02-28' } },
      { dueRange: { from: '2026-03-18', to: '2026-03-18' } },
      createOverdueFilter('2026-03-18'),
    ),
  );
  const property = fc.asyncProperty(fc.array(filterParts, { maxLength: 4 }), async (parts) => {
    const filter = Object.assign({}, ...parts) as RecordFilter;
    const expectedIds = allRecords.filter((record) => matchesNaively(record, filter)).map(({ id }) => id);
    expect((await listAllPages(services, filter, 20)).map(({ id }) => id)).toEqual(expectedIds);
    expect(await countRecords(services.database, filter)).toBe(expectedIds.length);
  });

  await fc.assert(property, { seed: 3, numRuns: 150 });
});

test.each<[string, RecordFilter, string]>([
  ['no filter', {}, 'recordsByStatus (direction=? AND status=? AND categoryId=?)'],
  [
    'a category',
    { direction: 'in', categoryId: 'id' },
    'recordsByStatus (direction=? AND status=? AND categoryId=?)',
  ],
  ['open records', { isOpen: true }, 'recordsByStatus (direction=? AND status=? AND categoryId=?)'],
  [
    'a handler',
    { handler: 'A' },
    'recordsByHandler (handler=? AND direction=? AND status=? AND categoryId=?)',
  ],
  [
    'overdue records',
    { ...createOverdueFilter('2026-03-18'), handler: 'A' },
    'openRecordsWithDeadline (direction=? AND status=? AND categoryId=?)',
  ],
  ['a location', { archiveLocation: 'Box 1' }, 'recordsByLocation (archiveLocation=?)'],
  ['a search', { direction: 'in', search: { words: ['water'], isExtended: false } }, 'recordsBySearchText'],
  ['a search with notes', { search: { words: ['water'], isExtended: true } }, 'recordsByExtendedSearchText'],
])('the query for %s reads one covering index', async (_name, filter, expectedAccess) => {
  const { database } = await createTestServices();
  const query = selectRecords(database, filter)
    .select('registrationOrder')
    .orderBy('documentDate', 'desc')
    .orderBy('registrationOrder', 'desc');

  // Kysely parenthesizes an embedded query.
  const { rows } = await sql<{ detail: string }>`explain query plan select * from ${query.limit(50)}`.execute(
    database,
  );

  expect(rows.map((row) => row.detail).join('\n')).toContain(
    `records USING COVERING INDEX ${expectedAccess}`,
  );
});
