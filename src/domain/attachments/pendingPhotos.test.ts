import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import {
  addTestPhotos,
  createTestPhoto,
  listTemporaryFileNames,
} from '../../../tests/support/register/photoFixtures';
import {
  createTestServices,
  restartTestServices,
  type TestServices,
} from '../../../tests/support/testServices';
import { listAttachments } from './attachmentReads';
import { pickPhotos, recoverPendingPhotos } from './pendingPhotos';

let services: TestServices;
let recordId: string;

beforeEach(async () => {
  services = await createTestServices();
  recordId = (await createIncomingRecord(services)).id;
});

/** The camera never returns to the first process, and delivers its photo to the next one. */
async function restartWhileCameraIsOpen(targetRecordId: string | null) {
  await new Promise<void>((resolve) => {
    services.photoPicker.takePhoto = () => new Promise(() => resolve());
    void pickPhotos(services, { recordId: targetRecordId, source: 'camera' });
  });
  services = await restartTestServices(services);
  services.photoPicker.pendingPhotos.push(await createTestPhoto());
}

test('a photo taken while the process ended reaches its record', async () => {
  await restartWhileCameraIsOpen(recordId);

  await recoverPendingPhotos(services);

  expect(await listAttachments(services.database, recordId)).toHaveLength(1);
});

test('a photo taken from the form reaches the draft, not the record photographed earlier', async () => {
  await pickPhotos(services, { recordId, source: 'camera' });
  await restartWhileCameraIsOpen(null);

  expect(await recoverPendingPhotos(services)).toEqual({ recordId: null, photoCount: 1 });
});

test('an ordinary launch recovers nothing', async () => {
  await pickPhotos(services, { recordId, source: 'camera' });

  expect(await recoverPendingPhotos(await restartTestServices(services))).toBeNull();
});

test('a pending photo without a target is deleted', async () => {
  services.photoPicker.pendingPhotos.push(await createTestPhoto());

  await recoverPendingPhotos(services);

  expect(await listTemporaryFileNames(services)).toEqual([]);
});

test('the library offers only as many photos as fit', async () => {
  await addTestPhotos(services, recordId, 17);
  const pickFromLibrary = jest.spyOn(services.photoPicker, 'pickFromLibrary');

  await pickPhotos(services, { recordId, source: 'library' });

  expect(pickFromLibrary).toHaveBeenCalledWith({ selectionLimit: 3 });
});

test('the library does not open for a record with 20 photos', async () => {
  await addTestPhotos(services, recordId, 20);

  await expect(pickPhotos(services, { recordId, source: 'library' })).rejects.toMatchObject({
    code: 'photos.errors.limitReached',
  });
});
