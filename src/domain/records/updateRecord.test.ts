import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { listChangesSinceCreation } from '../../../tests/support/register/registerReads';
import { createTestServices } from '../../../tests/support/testServices';
import { createCategory } from '../categories/categories';
import { selectRecords } from '../lists/selectRecords';
import { parseSearchWords } from '../search/searchQuery';
import { changeRecordStatus } from './changeRecordStatus';
import { updateRecord } from './updateRecord';

test('writes each changed field to the history with its old and new value', async () => {
  const services = await createTestServices();
  const record = await createIncomingRecord(services, { title: 'Lease', deadline: '2026-03-09' });

  await updateRecord(services, { recordId: record.id, input: { ...record, title: 'Rent', deadline: null } });

  expect(await listChangesSinceCreation(services, record)).toMatchObject([
    { kind: 'field_changed', field: 'title', oldValue: 'Lease', newValue: 'Rent' },
    { kind: 'field_changed', field: 'deadline', oldValue: '2026-03-09', newValue: null },
  ]);
});

test('names a category in the history by its code', async () => {
  const services = await createTestServices();
  const category = await createCategory(services, { code: 'ADM', name: 'Administration' });
  const record = await createIncomingRecord(services);

  await updateRecord(services, { recordId: record.id, input: { categoryId: category.id } });

  expect(await listChangesSinceCreation(services, record)).toMatchObject([
    { field: 'categoryId', oldValue: 'GEN', newValue: 'ADM' },
  ]);
});

test('leaves the record untouched when no value differs', async () => {
  const services = await createTestServices();
  const record = await createIncomingRecord(services);
  services.clock.setNow('2026-04-01T09:00');

  expect(await updateRecord(services, { recordId: record.id, input: record })).toEqual(record);
});

test('checks a new date against the stored deadline', async () => {
  const services = await createTestServices();
  const record = await createIncomingRecord(services, { deadline: '2026-03-09' });

  const update = updateRecord(services, { recordId: record.id, input: { documentDate: '2026-03-10' } });

  await expect(update).rejects.toThrow('deadline cannot be before');
});

describe('the number', () => {
  test('stays when the year changes', async () => {
    const services = await createTestServices();
    const { id } = await createIncomingRecord(services);

    const record = await updateRecord(services, { recordId: id, input: { documentDate: '2025-12-30' } });

    expect(record.registerNo).toBe('IN-2026-GEN-0001');
  });

  test('is renumbered in the sequence of the new date, with a history entry', async () => {
    const services = await createTestServices();
    const record = await createIncomingRecord(services);

    await updateRecord(services, {
      recordId: record.id,
      input: { documentDate: '2025-12-30' },
      numberChange: { kind: 'renumber' },
    });

    expect(await listChangesSinceCreation(services, record)).toContainEqual(
      expect.objectContaining({
        field: 'registerNo',
        oldValue: record.registerNo,
        newValue: 'IN-2025-GEN-0001',
      }),
    );
  });

  test('is overridden with a history entry', async () => {
    const services = await createTestServices();
    const record = await createOutgoingRecord(services);
    const numberChange = { kind: 'manual', registerNo: ' 15/BIS ' } as const;

    await updateRecord(services, { recordId: record.id, input: {}, numberChange });

    expect(await listChangesSinceCreation(services, record)).toMatchObject([
      { field: 'registerNo', oldValue: 'OUT-2026-GEN-0001', newValue: '15/BIS' },
    ]);
  });

  test('is not a duplicate of itself in an override', async () => {
    const services = await createTestServices();
    const record = await createOutgoingRecord(services);
    const numberChange = { kind: 'manual', registerNo: record.registerNo } as const;

    expect(await updateRecord(services, { recordId: record.id, input: {}, numberChange })).toEqual(record);
  });

  test('that a record had before stays searchable after a later edit', async () => {
    const services = await createTestServices();
    const { id, registerNo } = await createIncomingRecord(services);
    await updateRecord(services, { recordId: id, input: {}, numberChange: { kind: 'renumber' } });
    await updateRecord(services, { recordId: id, input: { title: 'Rent' } });

    const search = { words: parseSearchWords(registerNo), isExtended: false };

    expect(await selectRecords(services.database, { search }).select('id').execute()).toEqual([{ id }]);
  });
});

describe('the status', () => {
  test('changes with a history entry', async () => {
    const services = await createTestServices();
    const record = await createIncomingRecord(services);

    await changeRecordStatus(services, { recordId: record.id, status: 'archived', archiveLocation: 'Box 4' });

    expect(await listChangesSinceCreation(services, record)).toMatchObject([
      { field: 'status', oldValue: 'pending', newValue: 'archived' },
      { field: 'archiveLocation', oldValue: '', newValue: 'Box 4' },
    ]);
  });

  test('cannot move back two steps', async () => {
    const services = await createTestServices();
    const { id } = await createIncomingRecord(services, { status: 'completed' });

    await expect(changeRecordStatus(services, { recordId: id, status: 'pending' })).rejects.toThrow(
      'tooFarBack',
    );
  });

  test('sets statusChangedAt when it changes', async () => {
    const services = await createTestServices();
    const { id } = await createIncomingRecord(services);
    services.clock.setNow('2026-04-01T09:00');

    const record = await changeRecordStatus(services, { recordId: id, status: 'in_progress' });

    expect(record.statusChangedAt).toBe('2026-04-01T09:00:00.000Z');
  });

  test('keeps statusChangedAt when another field changes', async () => {
    const services = await createTestServices();
    const { id, statusChangedAt } = await createIncomingRecord(services);
    services.clock.setNow('2026-04-01T09:00');

    const record = await updateRecord(services, { recordId: id, input: { title: 'Rent' } });

    expect(record).toMatchObject({ statusChangedAt, updatedAt: '2026-04-01T09:00:00.000Z' });
  });
});
