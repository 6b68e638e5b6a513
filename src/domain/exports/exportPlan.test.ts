import { insertPhotoRows, insertTestRecords } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import { addDays } from '../dates/calendarDates';
import { findRegisterDateRange, planExport, type ExportRequest } from './exportPlan';

const REQUEST: ExportRequest = {
  filter: { dateRange: { from: '2026-01-01', to: '2026-12-31' } },
  format: 'pdf',
  includesPhotos: true,
};

test('counts only the photos of the matching records', async () => {
  const services = await createTestServices();
  const [matching, other] = await insertTestRecords(services, 2, (index) => ({
    documentDate: `${2026 + index}-03-02`,
  }));
  await insertPhotoRows(services, [matching.id, matching.id, other.id]);

  expect(await planExport(services.database, REQUEST)).toEqual({
    outcome: 'ready',
    recordCount: 1,
    photoCount: 2,
  });
});

test('accepts exactly 2,000 records', async () => {
  const services = await createTestServices();
  await insertTestRecords(services, 2000);

  expect(await planExport(services.database, REQUEST)).toMatchObject({ outcome: 'ready' });
});

test('offers the whole days that fit when there are too many records', async () => {
  const services = await createTestServices();
  await insertTestRecords(services, 2400, (index) => ({
    direction: index % 2 === 0 ? 'in' : 'out',
    documentDate: addDays('2026-03-01', Math.floor(index / 300)),
  }));

  expect(await planExport(services.database, REQUEST)).toMatchObject({
    outcome: 'tooManyRecords',
    fittingRange: { from: '2026-01-01', to: '2026-03-06' },
  });
});

test('offers no range when one day has too many records', async () => {
  const services = await createTestServices();
  await insertTestRecords(services, 2001);

  expect(await planExport(services.database, REQUEST)).toMatchObject({ fittingRange: null });
});

test('applies the limit of the format', async () => {
  const services = await createTestServices();
  await insertTestRecords(services, 2001);

  expect(await planExport(services.database, { ...REQUEST, format: 'xlsx' })).toMatchObject({
    outcome: 'ready',
  });
});

test('refuses an appendix of more than 300 photos', async () => {
  const services = await createTestServices();
  const records = await insertTestRecords(services, 301);
  await insertPhotoRows(
    services,
    records.map((record) => record.id),
  );

  expect(await planExport(services.database, REQUEST)).toEqual({
    outcome: 'tooManyPhotos',
    photoCount: 301,
    limit: 300,
  });
});

test('the range of the register spans both directions', async () => {
  const services = await createTestServices();
  const records = [
    { direction: 'out', documentDate: '2019-05-01' },
    { direction: 'in', documentDate: '2026-03-02' },
  ] as const;
  await insertTestRecords(services, 2, (index) => records[index]);

  expect(await findRegisterDateRange(services.database)).toEqual({ from: '2019-05-01', to: '2026-03-02' });
});
