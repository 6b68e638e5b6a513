import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { insertLetters } from '../../../tests/support/register/bulkInserts';
import { listChangesSinceCreation } from '../../../tests/support/register/registerReads';
import { createTestServices } from '../../../tests/support/testServices';
import { changeRecordStatus } from './changeRecordStatus';
import { getRecord } from './getRecord';
import { updateRecord } from './updateRecord';
import { reinstateRecord, voidRecord } from './voidRecord';

async function createVoidedRecord() {
  const services = await createTestServices();
  const record = await createIncomingRecord(services);
  await voidRecord(services, { recordId: record.id, reason: 'Entered twice' });
  return { services, record };
}

test('a voided record keeps its number and content', async () => {
  const { services, record } = await createVoidedRecord();

  expect(await getRecord(services.database, record.id)).toEqual({ ...record, voidReason: 'Entered twice' });
});

test('voiding needs a reason', async () => {
  const services = await createTestServices();
  const { id } = await createIncomingRecord(services);

  await expect(voidRecord(services, { recordId: id, reason: ' ' })).rejects.toThrow('Enter the reason');
});

test('a voided record cannot be edited', async () => {
  const { services, record } = await createVoidedRecord();

  const update = updateRecord(services, { recordId: record.id, input: { title: 'Rent' } });

  await expect(update).rejects.toThrow('records.errors.voided');
});

test('a reinstated record can change again', async () => {
  const { services, record } = await createVoidedRecord();
  await reinstateRecord(services, record.id);

  const changedRecord = await changeRecordStatus(services, { recordId: record.id, status: 'completed' });

  expect(changedRecord).toMatchObject({ status: 'completed', voidReason: null });
});

test('the history shows both the voiding and the reinstatement', async () => {
  const { services, record } = await createVoidedRecord();

  await reinstateRecord(services, record.id);

  expect(await listChangesSinceCreation(services, record)).toMatchObject([
    { kind: 'voided', newValue: 'Entered twice' },
    { kind: 'reinstated', oldValue: 'Entered twice' },
  ]);
});

test('reinstating a record that is not voided writes no history', async () => {
  const services = await createTestServices();
  const record = await createIncomingRecord(services);

  await reinstateRecord(services, record.id);

  expect(await listChangesSinceCreation(services, record)).toEqual([]);
});

test('a record that is inserted as voided has the reason in its history', async () => {
  const services = await createTestServices();
  await insertLetters(services, 1, () => ({ id: 'imported-record', voidReason: 'Anulado' }));

  expect(await listChangesSinceCreation(services, { id: 'imported-record' })).toMatchObject([
    { kind: 'voided', newValue: 'Anulado' },
  ]);
});
