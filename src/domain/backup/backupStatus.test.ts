import { sql } from 'kysely';

import { addTestExport } from '../../../tests/support/exports/exportFixtures';
import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { addTestPhoto } from '../../../tests/support/register/photoFixtures';
import { createTestServices } from '../../../tests/support/testServices';
import { deletePhoto } from '../attachments/deletePhoto';
import { updatePhoto } from '../attachments/updatePhoto';
import { createCategory, updateCategory } from '../categories/categories';
import { saveFeedback } from '../feedback/feedback';
import { setNextSerial } from '../numbering/nextNumbers';
import { changeRecordStatus } from '../records/changeRecordStatus';
import { deleteRecord } from '../records/deleteRecord';
import { linkRecords } from '../records/recordLinks';
import { updateRecord } from '../records/updateRecord';
import { voidRecord } from '../records/voidRecord';
import { saveTextSetting } from '../settings/settings';
import { getBackupStatus, getChangeCounts, recordBackup } from './backupStatus';

async function createBackedUpRegister() {
  const services = await createTestServices();
  const { id: recordId, categoryId } = await createIncomingRecord(services);
  const { id: otherRecordId } = await createOutgoingRecord(services);
  const { id: attachmentId } = await addTestPhoto(services, recordId);
  const createdAt = '2026-03-01T09:00:00.000Z';
  await recordBackup(services.database, { createdAt, ...(await getChangeCounts(services.database)) });
  return { services, recordId, otherRecordId, categoryId, attachmentId };
}

type Action = (register: Awaited<ReturnType<typeof createBackedUpRegister>>) => Promise<unknown>;

describe('change count', () => {
  test('is zero on a new install', async () => {
    const { database } = await createTestServices();

    expect(await getBackupStatus(database)).toMatchObject({ changeCount: 0, firstChangeAt: null });
  });

  const sequence = { direction: 'in', sequenceYear: 2026, sequenceCategoryCode: 'GEN' } as const;
  test.each<[string, Action]>([
    ['a new record', ({ services }) => createIncomingRecord(services)],
    [
      'an edit',
      ({ services, recordId }) => updateRecord(services, { recordId, input: { title: 'A', notes: 'B' } }),
    ],
    [
      'a status change',
      ({ services, recordId }) => changeRecordStatus(services, { recordId, status: 'completed' }),
    ],
    ['voiding', ({ services, recordId }) => voidRecord(services, { recordId, reason: 'Duplicate' })],
    ['a deletion', ({ services, otherRecordId }) => deleteRecord(services, otherRecordId)],
    ['a link', ({ services, recordId, otherRecordId }) => linkRecords(services, { recordId, otherRecordId })],
    ['a new photo', ({ services, recordId }) => addTestPhoto(services, recordId)],
    ['a caption', ({ services, attachmentId }) => updatePhoto(services, { attachmentId, caption: 'Cover' })],
    ['a deleted photo', ({ services, attachmentId }) => deletePhoto(services, attachmentId)],
    ['a new category', ({ services }) => createCategory(services, { code: 'FIN', name: 'Finance' })],
    [
      'a renamed category',
      ({ services, categoryId }) => updateCategory(services, { categoryId, name: 'Other', isActive: true }),
    ],
    ['a next number', ({ services }) => setNextSerial(services, { sequence, nextSerial: 412 })],
    ['a setting', ({ services }) => saveTextSetting(services, { name: 'officeName', value: 'Town hall' })],
    ['feedback', ({ services }) => saveFeedback(services, { text: 'Useful', rating: null })],
  ])('counts %s once', async (_, runAction) => {
    const register = await createBackedUpRegister();

    await runAction(register);

    const status = await getBackupStatus(register.services.database);
    expect(status).toMatchObject({ changeCount: 1, firstChangeAt: expect.any(String) });
  });

  test.each<[string, Action]>([
    ['an export', ({ services }) => addTestExport(services)],
    ['the photo of a draft', ({ services }) => addTestPhoto(services, null)],
  ])('ignores %s', async (_, runAction) => {
    const register = await createBackedUpRegister();

    await runAction(register);

    expect(await getBackupStatus(register.services.database)).toMatchObject({ changeCount: 0 });
  });

  test('has a trigger on every table that is neither derived nor transient', async () => {
    const { database } = await createTestServices();

    const { rows } = await sql<{ name: string }>`
      select name from sqlite_schema where type = 'table'
      except select tbl_name from sqlite_schema where type = 'trigger' and name glob 'count_*'`.execute(
      database,
    );

    expect(rows.map(({ name }) => name)).toEqual([
      'backupState',
      'draft',
      'exportFiles',
      'numberLog',
      'pendingPhotoTarget',
      'recordHistory',
      'suggestions',
    ]);
  });
});
