import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { listChangesSinceCreation } from '../../../tests/support/register/registerReads';
import { createTestServices } from '../../../tests/support/testServices';
import { changeRecordsInBulk, countBackwardChanges } from './bulkChanges';
import { getRecord } from './getRecord';
import { RECORD_STATUSES } from './record';
import { voidRecord } from './voidRecord';

async function createRecordOfEachStatus() {
  const services = await createTestServices();
  const records = await Promise.all(
    RECORD_STATUSES.map((status) => createIncomingRecord(services, { status })),
  );
  return { services, recordIds: records.map(({ id }) => id) };
}

test('writes the history of each changed record', async () => {
  const services = await createTestServices();
  const records = [await createIncomingRecord(services), await createIncomingRecord(services)];
  const recordIds = records.map(({ id }) => id);

  await changeRecordsInBulk(services, { recordIds, status: 'archived', archiveLocation: ' Box 4 ' });

  for (const record of records) {
    expect(await listChangesSinceCreation(services, record)).toMatchObject([
      { field: 'status', oldValue: 'pending', newValue: 'archived' },
      { field: 'archiveLocation', oldValue: '', newValue: 'Box 4' },
    ]);
  }
});

test('reports changed, unchanged and skipped records by the status rules', async () => {
  const { services, recordIds } = await createRecordOfEachStatus();
  const [pendingId, , completedId, archivedId] = recordIds;

  expect(await changeRecordsInBulk(services, { recordIds, status: 'in_progress' })).toMatchObject({
    changedIds: [pendingId, completedId],
    unchangedCount: 1,
    skipped: [{ id: archivedId, cause: 'tooFarBack' }],
  });
});

test('skips a voided record', async () => {
  const services = await createTestServices();
  const { id, registerNo, title } = await createIncomingRecord(services);
  await voidRecord(services, { recordId: id, reason: 'Entered twice' });

  expect(await changeRecordsInBulk(services, { recordIds: [id], archiveLocation: 'Box 4' })).toEqual({
    changedIds: [],
    unchangedCount: 0,
    skipped: [{ id, registerNo, title, cause: 'voided' }],
  });
});

test('keeps the location when only the status is set', async () => {
  const services = await createTestServices();
  const { id } = await createIncomingRecord(services, { archiveLocation: 'Box 4' });

  await changeRecordsInBulk(services, { recordIds: [id], status: 'archived' });

  expect((await getRecord(services.database, id)).archiveLocation).toBe('Box 4');
});

test('refuses a location past its limit', async () => {
  const { services, recordIds } = await createRecordOfEachStatus();

  const change = changeRecordsInBulk(services, { recordIds, archiveLocation: 'a'.repeat(121) });

  await expect(change).rejects.toThrow('Use at most 120');
});

test('counts only the records that would move back one step', async () => {
  const { services, recordIds } = await createRecordOfEachStatus();

  expect(await countBackwardChanges(services.database, { recordIds, status: 'in_progress' })).toBe(1);
});
