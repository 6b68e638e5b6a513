import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { addTestPhoto } from '../../../tests/support/register/photoFixtures';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { listRecordHistory } from '../records/recordHistory';
import { voidRecord } from '../records/voidRecord';
import { listAttachments } from './attachmentReads';
import { updatePhoto } from './updatePhoto';

let services: TestServices;
let recordId: string;
let attachmentId: string;

beforeEach(async () => {
  services = await createTestServices();
  recordId = (await createIncomingRecord(services)).id;
  attachmentId = (await addTestPhoto(services, recordId)).id;
});

test('the caption is trimmed', async () => {
  await updatePhoto(services, { attachmentId, caption: '  Envelope ' });

  expect(await listAttachments(services.database, recordId)).toMatchObject([{ caption: 'Envelope' }]);
});

test('setting the caption keeps the kind', async () => {
  await updatePhoto(services, { attachmentId, kind: 'receipt' });

  await updatePhoto(services, { attachmentId, caption: 'Signed by the courier' });

  expect(await listAttachments(services.database, recordId)).toMatchObject([
    { kind: 'receipt', caption: 'Signed by the courier' },
  ]);
});

test('a caption of 120 emoji is within the limit', async () => {
  const caption = '📄'.repeat(120);

  await updatePhoto(services, { attachmentId, caption });

  expect(await listAttachments(services.database, recordId)).toMatchObject([{ caption }]);
});

test('a caption of 121 characters is refused', async () => {
  await expect(updatePhoto(services, { attachmentId, caption: 'a'.repeat(121) })).rejects.toThrow(
    'Use at most 120 characters',
  );
});

test('only the changed field has a history entry, with its old and new value', async () => {
  await updatePhoto(services, { attachmentId, kind: 'cover', caption: '' });

  expect((await listRecordHistory(services.database, recordId)).slice(2)).toMatchObject([
    { kind: 'field_changed', field: 'photoKind', oldValue: 'other', newValue: 'cover' },
  ]);
});

test('the photo of a voided record cannot be changed', async () => {
  await voidRecord(services, { recordId, reason: 'Entered twice' });

  await expect(updatePhoto(services, { attachmentId, kind: 'cover' })).rejects.toMatchObject({
    code: 'records.errors.voided',
  });
});
