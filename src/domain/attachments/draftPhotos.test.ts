import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import {
  addTestPhoto,
  addTestPhotos,
  listPhotoFileNames,
} from '../../../tests/support/register/photoFixtures';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { discardDraft } from '../drafts/drafts';
import { listRecordHistory } from '../records/recordHistory';
import { listAttachments } from './attachmentReads';
import { attachDraftPhotos } from './draftPhotos';

let services: TestServices;
let recordId: string;

beforeEach(async () => {
  services = await createTestServices();
  recordId = (await createIncomingRecord(services)).id;
});

function attachToRecord() {
  return services.database
    .transaction()
    .execute((transaction) =>
      attachDraftPhotos(transaction, { recordId, occurredAt: '2026-03-18T10:00:00Z' }),
    );
}

test('attaching moves the photos from the draft to the record', async () => {
  const draftPhotos = await addTestPhotos(services, null, 2);

  await attachToRecord();

  expect(await listAttachments(services.database, null)).toEqual([]);
  expect(await listAttachments(services.database, recordId)).toEqual(
    draftPhotos.map((photo) => ({ ...photo, recordId })),
  );
});

test('attaching writes a history entry for each photo', async () => {
  await addTestPhotos(services, null, 2);

  await attachToRecord();

  const entries = await listRecordHistory(services.database, recordId);
  expect(entries.map((entry) => entry.kind)).toEqual(['created', 'photo_added', 'photo_added']);
});

test('discarding deletes the photos of the draft and no others', async () => {
  const recordPhoto = await addTestPhoto(services, recordId);
  await addTestPhoto(services, null);

  await discardDraft(services);

  expect(await listAttachments(services.database, null)).toEqual([]);
  expect(await listPhotoFileNames(services)).toEqual([
    expect.stringContaining(recordPhoto.id),
    expect.stringContaining(recordPhoto.id),
  ]);
});
