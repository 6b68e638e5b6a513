import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { renumberRecord } from '../../../tests/support/register/numberingSetup';
import { createTestServices } from '../../../tests/support/testServices';
import { deleteRecord } from '../records/deleteRecord';
import { findRemovedNumber } from './findRemovedNumber';

test('names the last number of a record that was renumbered and then deleted', async () => {
  const services = await createTestServices();
  const { id } = await createIncomingRecord(services);
  await renumberRecord(services, id);
  await deleteRecord(services, id);

  expect(await findRemovedNumber(services.database, id)).toEqual({
    registerNo: 'IN-2026-GEN-0002',
    state: 'deleted',
  });
});

test('calls a record deleted although a restore lost a later number of it', async () => {
  const services = await createTestServices();
  const { database } = services;
  const { id } = await createIncomingRecord(services, { manualNumber: 'A' });
  const entry = await database.selectFrom('numberLog').selectAll().executeTakeFirstOrThrow();
  await database
    .insertInto('numberLog')
    .values({ ...entry, numberKey: 'B', registerNo: 'B', state: 'lost', assignedAt: '2026-04-01T00:00:00Z' })
    .execute();

  await deleteRecord(services, id);

  expect(await findRemovedNumber(database, id)).toEqual({ registerNo: 'A', state: 'deleted' });
});
