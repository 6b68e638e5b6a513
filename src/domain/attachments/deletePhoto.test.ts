import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { addTestPhoto, listPhotoFileNames } from '../../../tests/support/register/photoFixtures';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { listRecordHistory } from '../records/recordHistory';
import { voidRecord } from '../records/voidRecord';
import { listAttachments } from './attachmentReads';
import { deletePhoto } from './deletePhoto';
import { updatePhoto } from './updatePhoto';

let services: TestServices;
let recordId: string;
let attachmentId: string;

beforeEach(async () => {
  services = await createTestServices();
  recordId = (await createIncomingRecord(services)).id;
  attachmentId = (await addTestPhoto(services, recordId)).id;
});

test('removes the row, the photo and its thumbnail', async () => {
  await deletePhoto(services, attachmentId);

  expect(await listAttachments(services.database, recordId)).toEqual([]);
  expect(await listPhotoFileNames(services)).toEqual([]);
});

test('writes a history entry with the caption', async () => {
  await updatePhoto(services, { attachmentId, caption: 'Envelope' });

  await deletePhoto(services, attachmentId);

  expect((await listRecordHistory(services.database, recordId)).at(-1)).toMatchObject({
    kind: 'photo_removed',
    oldValue: 'Envelope',
  });
});

test('keeps the files when the row cannot be deleted', async () => {
  services.disk.isFull = true;

  await expect(deletePhoto(services, attachmentId)).rejects.toThrow('disk is full');

  expect(await listPhotoFileNames(services)).toHaveLength(2);
});

test('succeeds when a file cannot be deleted', async () => {
  services.files.deletePath = () => Promise.reject(new Error('EIO'));

  await deletePhoto(services, attachmentId);

  expect(await listAttachments(services.database, recordId)).toEqual([]);
});

test('refuses the photo of a voided record', async () => {
  await voidRecord(services, { recordId, reason: 'Entered twice' });

  await expect(deletePhoto(services, attachmentId)).rejects.toMatchObject({ code: 'records.errors.voided' });
});
