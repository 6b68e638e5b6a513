import { sql } from 'kysely';

import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { createTestServices } from '../../../tests/support/testServices';
import { describeError } from '../errors/domainError';
import { getSettings } from '../settings/settings';
import { deleteRecord } from './deleteRecord';
import { listRecordHistory } from './recordHistory';

test('writes the number to the history', async () => {
  const services = await createTestServices();

  const record = await createIncomingRecord(services);

  expect(await listRecordHistory(services.database, record.id)).toMatchObject([
    { kind: 'created', newValue: 'IN-2026-GEN-0001', occurredAt: record.createdAt },
  ]);
});

test('remembers the category for the next form', async () => {
  const services = await createTestServices();

  const record = await createIncomingRecord(services);

  expect((await getSettings(services.database)).lastCategoryId).toBe(record.categoryId);
});

test.each(['true', '007', '1e3', '{"a": [1]}', `'); drop table records; --`, 'a\\"b\n📎 预算'])(
  'stores the title %j as text',
  async (title) => {
    const record = await createIncomingRecord(await createTestServices(), { title });

    expect(record.title).toBe(title);
  },
);

test('refuses invalid input and names the cause', async () => {
  const services = await createTestServices();

  const error = await createIncomingRecord(services, { title: '' }).catch((reason: unknown) => reason);

  expect(describeError(services.localization.t, error)).toBe('Enter a title.');
});

test('uses no number when the history cannot be written', async () => {
  const services = await createTestServices();
  await sql`create trigger failHistory before insert on recordHistory
    begin select raise(abort, 'injected failure'); end`.execute(services.database);
  await expect(createIncomingRecord(services)).rejects.toMatchObject({ message: 'injected failure' });
  await sql`drop trigger failHistory`.execute(services.database);

  const record = await createIncomingRecord(services);

  expect(record.registerNo).toBe('IN-2026-GEN-0001');
});

test('gives concurrent saves consecutive numbers', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { manualNumber: 'IN-2026-GEN-0007' });

  const records = await Promise.all([createIncomingRecord(services), createIncomingRecord(services)]);

  expect(records.map(({ registerNo }) => registerNo)).toEqual(['IN-2026-GEN-0008', 'IN-2026-GEN-0009']);
});

describe('after number 0003 was deleted', () => {
  async function createRegisterWithDeletedNumber() {
    const services = await createTestServices();
    await createOutgoingRecord(services);
    await createOutgoingRecord(services);
    await deleteRecord(services, (await createOutgoingRecord(services)).id);
    return services;
  }

  test('the next record gets 0004', async () => {
    const record = await createOutgoingRecord(await createRegisterWithDeletedNumber());

    expect(record.registerNo).toBe('OUT-2026-GEN-0004');
  });

  test('an override to 0003 is refused as the number of a deleted record', async () => {
    const services = await createRegisterWithDeletedNumber();

    const error = await createOutgoingRecord(services, { manualNumber: 'OUT-2026-GEN-0003' }).catch(
      (reason: unknown) => reason,
    );

    expect(describeError(services.localization.t, error)).toMatch(/deleted/);
  });
});
