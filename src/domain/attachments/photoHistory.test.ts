import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { addTestPhoto } from '../../../tests/support/register/photoFixtures';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { listRecordHistory } from '../records/recordHistory';
import { deletePhoto } from './deletePhoto';
import { updatePhoto } from './updatePhoto';

async function createRecordWithTwoPhotos() {
  const services = await createTestServices();
  const { id: recordId } = await createIncomingRecord(services);
  const firstPhoto = await addTestPhoto(services, recordId);
  const secondPhoto = await addTestPhoto(services, recordId);
  return { services, recordId, firstPhotoId: firstPhoto.id, secondPhotoId: secondPhoto.id };
}

async function getLastEntry({ database }: TestServices, recordId: string) {
  return (await listRecordHistory(database, recordId)).at(-1);
}

test('an addition has the position of its photo', async () => {
  const { services, recordId } = await createRecordWithTwoPhotos();

  expect(await getLastEntry(services, recordId)).toMatchObject({ kind: 'photo_added', photoPosition: 2 });
});

test('a change has the position of its photo', async () => {
  const { services, recordId, secondPhotoId } = await createRecordWithTwoPhotos();

  await updatePhoto(services, { attachmentId: secondPhotoId, kind: 'cover' });

  expect(await getLastEntry(services, recordId)).toMatchObject({ field: 'photoKind', photoPosition: 2 });
});

test('a removal has the position that its photo had', async () => {
  const { services, recordId, secondPhotoId } = await createRecordWithTwoPhotos();

  await deletePhoto(services, secondPhotoId);

  expect(await getLastEntry(services, recordId)).toMatchObject({ kind: 'photo_removed', photoPosition: 2 });
});

test('a position does not count removed photos', async () => {
  const { services, recordId, firstPhotoId, secondPhotoId } = await createRecordWithTwoPhotos();
  await deletePhoto(services, firstPhotoId);

  await updatePhoto(services, { attachmentId: secondPhotoId, caption: 'Envelope' });

  expect(await getLastEntry(services, recordId)).toMatchObject({ field: 'photoCaption', photoPosition: 1 });
});
