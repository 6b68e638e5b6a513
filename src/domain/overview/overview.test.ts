import { insertLetters } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import type { NewRecord } from '../records/insertRecords';
import { getOverview } from './overview';

async function getOverviewOf(records: Partial<NewRecord>[], today = '2026-03-18') {
  const services = await createTestServices();
  await insertLetters(services, records.length, (index) => ({ ...records[index] }));
  return getOverview(services.database, today);
}

test('counts a deadline as overdue from the day after it', async () => {
  const { overdue } = await getOverviewOf([{ deadline: '2026-03-17' }, { deadline: '2026-03-18' }]);

  expect(overdue.count).toBe(1);
});

test('counts deadlines from today to the seventh day as due soon', async () => {
  const deadlines = ['2026-03-17', '2026-03-18', '2026-03-25', '2026-03-26'];

  const { dueSoon } = await getOverviewOf(deadlines.map((deadline) => ({ deadline })));

  expect(dueSoon.count).toBe(2);
});

test('counts no completed, voided or outgoing record as open', async () => {
  const { open } = await getOverviewOf([
    { status: 'in_progress' },
    { status: 'completed' },
    { voidReason: 'Duplicate' },
    { direction: 'out' },
  ]);

  expect(open.count).toBe(1);
});

test('lists the busiest handler first, and records without a handler last', async () => {
  const handlers = ['', '', '', 'A. Chen', 'J. Rivera', 'J. Rivera'];

  const { workloads } = await getOverviewOf(handlers.map((handler) => ({ handler })));

  expect(workloads.map(({ handler, open }) => [handler, open.count])).toEqual([
    ['J. Rivera', 2],
    ['A. Chen', 1],
    ['', 3],
  ]);
});

test('counts the overdue records of each handler', async () => {
  const { workloads } = await getOverviewOf([
    { handler: 'A. Chen' },
    { handler: 'J. Rivera', deadline: '2026-03-10' },
  ]);

  expect(workloads.map(({ overdueCount }) => overdueCount)).toEqual([0, 1]);
});

test('counts each direction in each of the last six months, also on the 31st', async () => {
  const { months } = await getOverviewOf(
    [
      { documentDate: '2025-09-30' },
      { documentDate: '2025-10-01' },
      { documentDate: '2026-02-28', direction: 'out' },
    ],
    '2026-03-31',
  );

  expect(months.map(({ dateRange, counts }) => [dateRange.from, counts.in, counts.out])).toEqual([
    ['2025-10-01', 1, 0],
    ['2025-11-01', 0, 0],
    ['2025-12-01', 0, 0],
    ['2026-01-01', 0, 0],
    ['2026-02-01', 0, 1],
    ['2026-03-01', 0, 0],
  ]);
});
