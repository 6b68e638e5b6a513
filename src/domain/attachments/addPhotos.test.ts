import { loadSharp } from '../../../dev/standIns/loadSharp';
import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import {
  addTestPhoto,
  addTestPhotos,
  createTestPhoto,
  listPhotoFileNames,
  listTemporaryFileNames,
  readImageMetadata,
  writeTestPhoto,
  writeTestPhotos,
} from '../../../tests/support/register/photoFixtures';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { joinPath, TEMPORARY_DIRECTORY } from '../../services/files';
import { JobCancelledError } from '../jobs/jobControl';
import { listRecordHistory } from '../records/recordHistory';
import { voidRecord } from '../records/voidRecord';
import { addPhotos } from './addPhotos';
import { listAttachments } from './attachmentReads';

const SOURCE_PATH = joinPath(TEMPORARY_DIRECTORY, 'source.jpg');

let services: TestServices;
let recordId: string;

beforeEach(async () => {
  services = await createTestServices();
  recordId = (await createIncomingRecord(services)).id;
});

async function addPhotoFromBytes(bytes: Uint8Array) {
  await services.files.writeBytes(SOURCE_PATH, bytes);
  const [attachment] = await addPhotos(services, { recordId, sourcePaths: [SOURCE_PATH] });
  return attachment!;
}

async function expectRecordUnchanged() {
  expect(await listAttachments(services.database, recordId)).toEqual([]);
  expect(await listRecordHistory(services.database, recordId)).toMatchObject([{ kind: 'created' }]);
  expect(await listPhotoFileNames(services)).toEqual([]);
  expect(await listTemporaryFileNames(services)).toEqual([]);
}

describe('the stored files', () => {
  test('photo rotation: 4000 × 3000 with EXIF orientation 6 becomes an upright 1500 × 2000', async () => {
    const image = loadSharp()(await createTestPhoto({ width: 4000, height: 3000 }));

    const attachment = await addPhotoFromBytes(await image.withMetadata({ orientation: 6 }).toBuffer());

    const uprightSize = { width: 1500, height: 2000 };
    expect(attachment).toMatchObject(uprightSize);
    expect(await readImageMetadata(services, attachment.filePath)).toMatchObject(uprightSize);
  });

  test('a small photo is not enlarged', async () => {
    const attachment = await addPhotoFromBytes(await createTestPhoto({ width: 640, height: 480 }));

    expect(attachment).toMatchObject({ width: 640, height: 480 });
  });

  test('the photo carries no metadata', async () => {
    const image = loadSharp()(await createTestPhoto()).withExif({ IFD3: { GPSLatitudeRef: 'N' } });

    const attachment = await addPhotoFromBytes(await image.toBuffer());

    expect((await readImageMetadata(services, attachment.filePath)).exif).toBeUndefined();
  });

  test('the thumbnail is 360 px on its long edge', async () => {
    const attachment = await addPhotoFromBytes(await createTestPhoto({ width: 1500, height: 2000 }));

    const thumbnail = await readImageMetadata(services, attachment.thumbnailPath);

    expect(thumbnail).toMatchObject({ width: 270, height: 360 });
  });

  test('the picked copies are deleted', async () => {
    await addTestPhotos(services, recordId, 2);

    expect(await listTemporaryFileNames(services)).toEqual([]);
  });
});

test('photos are listed in the order added', async () => {
  const addedPhotos = [
    ...(await addTestPhotos(services, recordId, 4)),
    ...(await addTestPhotos(services, recordId, 3)),
  ];

  expect(await listAttachments(services.database, recordId)).toEqual(addedPhotos);
});

test('each added photo has a history entry', async () => {
  await addTestPhotos(services, recordId, 2);

  const entries = await listRecordHistory(services.database, recordId);

  expect(entries.map((entry) => entry.kind)).toEqual(['created', 'photo_added', 'photo_added']);
});

test('progress is reported before each photo', async () => {
  const onProgress = jest.fn();

  await addPhotos(services, { recordId, sourcePaths: await writeTestPhotos(services, 2) }, { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [{ completedCount: 0, totalCount: 2 }],
    [{ completedCount: 1, totalCount: 2 }],
  ]);
});

describe('the limit of 20', () => {
  test('refuses the 21st photo', async () => {
    await addTestPhotos(services, recordId, 20);

    await expect(addTestPhoto(services, recordId)).rejects.toMatchObject({
      code: 'photos.errors.limitReached',
    });
  });

  test('refuses a selection that does not fit, and says how many would', async () => {
    await addTestPhotos(services, recordId, 18);

    await expect(addTestPhotos(services, recordId, 3)).rejects.toMatchObject({
      code: 'photos.errors.tooMany',
      values: { count: 2 },
    });
  });

  test('holds for two concurrent additions', async () => {
    await Promise.allSettled([addTestPhotos(services, recordId, 11), addTestPhotos(services, recordId, 11)]);

    expect(await listAttachments(services.database, recordId)).toHaveLength(11);
    expect(await listPhotoFileNames(services)).toHaveLength(22);
  });
});

describe('a failure leaves the record unchanged and no file behind', () => {
  test('when the second image is unreadable', async () => {
    await services.files.writeBytes(SOURCE_PATH, new TextEncoder().encode('not an image'));
    const sourcePaths = [await writeTestPhoto(services), SOURCE_PATH];

    await expect(addPhotos(services, { recordId, sourcePaths })).rejects.toMatchObject({
      code: 'photos.errors.unreadable',
      values: { position: 2, count: 2 },
    });

    await expectRecordUnchanged();
  });

  test('when storage is low', async () => {
    services.disk.availableByteCount = 1_000_000;

    await expect(addTestPhoto(services, recordId)).rejects.toMatchObject({
      code: 'photos.errors.storageFull',
    });

    await expectRecordUnchanged();
  });

  test('when the disk fills up after the free-space check', async () => {
    const sourcePaths = await writeTestPhotos(services, 2);
    const onProgress = ({ completedCount }: { completedCount: number }) => {
      services.disk.isFull = completedCount === 1;
    };

    await expect(addPhotos(services, { recordId, sourcePaths }, { onProgress })).rejects.toMatchObject({
      code: 'photos.errors.storageFull',
    });

    await expectRecordUnchanged();
  });

  test('when the thumbnail cannot be moved into the register', async () => {
    const { moveFile } = services.files;
    services.files.moveFile = (source, destination) =>
      destination.includes('thumbnail') ? Promise.reject(new Error('EIO')) : moveFile(source, destination);

    await expect(addTestPhoto(services, recordId)).rejects.toThrow('EIO');

    await expectRecordUnchanged();
  });

  test('when the job is cancelled during the last conversion', async () => {
    const abortController = new AbortController();
    const { convertToJpeg } = services.imageConverter;
    services.imageConverter.convertToJpeg = (source, options) => {
      abortController.abort();
      return convertToJpeg(source, options);
    };
    const input = { recordId, sourcePaths: await writeTestPhotos(services, 1) };

    await expect(addPhotos(services, input, { signal: abortController.signal })).rejects.toThrow(
      JobCancelledError,
    );

    await expectRecordUnchanged();
  });

  test('when the rows cannot be written', async () => {
    jest.spyOn(services.database, 'transaction').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });

    await expect(addTestPhotos(services, recordId, 2)).rejects.toThrow('disk I/O error');

    await expectRecordUnchanged();
  });
});

test('an unknown amount of free space does not prevent saving', async () => {
  services.disk.availableByteCount = null;

  expect(await addTestPhotos(services, recordId, 1)).toHaveLength(1);
});

test('a voided record takes no photo', async () => {
  await voidRecord(services, { recordId, reason: 'Entered twice' });

  await expect(addTestPhoto(services, recordId)).rejects.toMatchObject({ code: 'records.errors.voided' });
});
