import { cpSync, existsSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { loadSharp } from '../../dev/standIns/loadSharp';
import { listAttachments } from '../../src/domain/attachments/attachmentReads';
import type { RegisterRecord } from '../../src/domain/records/record';
import { voidRecord } from '../../src/domain/records/voidRecord';
import { launchOnRecordDetail } from '../support/app/detailActions';
import { answerDialog, fillField, findDialog, pressButton } from '../support/app/userActions';
import { createIncomingRecord } from '../support/recordBuilders';
import {
  addTestPhoto,
  addTestPhotos,
  createTestPhoto,
  listPhotoFileNames,
  readImageMetadata,
} from '../support/register/photoFixtures';
import { holdUntilCleanup } from '../support/testCleanup';
import {
  createTestAppServices,
  createTestServices,
  restartTestServices,
  type TestServices,
} from '../support/testServices';

let services: TestServices;
let record: RegisterRecord;

beforeEach(async () => {
  services = await createTestServices();
  record = await createIncomingRecord(services);
});

async function addFromSource(source: 'Camera' | 'Photo library', photos: Uint8Array[]) {
  services.photoPicker.queuedPhotos.push(...photos);
  await pressButton('Add photo');
  await pressButton(source);
}

function findViewerImage(name: RegExp) {
  return screen.findByRole('img', { name });
}

async function openViewer(photoCount: number) {
  const attachments = await addTestPhotos(services, record.id, photoCount);
  await launchOnRecordDetail(services, record.id);
  await pressButton(/^Photo 1 of/);
  await findViewerImage(/^Photo 1 of/);
  return attachments;
}

describe('adding', () => {
  test('check 8: a denied camera is explained; once allowed, the photo is stored and can be a receipt', async () => {
    services.photoPicker.isPermissionDenied = true;
    await launchOnRecordDetail(services, record.id);

    await addFromSource('Camera', []);
    await screen.findByRole('heading', { name: 'Camera access is off' });
    await pressButton('Open Settings');
    await waitFor(() => expect(services.system.appSettingsOpenCount).toBe(1));

    services.photoPicker.isPermissionDenied = false;
    await addFromSource('Camera', [await createTestPhoto({ width: 4000, height: 3000 })]);
    await pressButton('Photo 1 of 1, Other');
    await pressButton('Receipt');
    await findViewerImage(/Receipt/);

    const [attachment] = await listAttachments(services.database, record.id);
    expect(attachment?.kind).toBe('receipt');
    expect(await readImageMetadata(services, attachment!.filePath)).toMatchObject({
      width: 2000,
      height: 1500,
    });
  });

  test('a denied camera offers the library instead', async () => {
    services.photoPicker.takePhoto = async () => ({ outcome: 'denied' });
    await launchOnRecordDetail(services, record.id);

    await addFromSource('Camera', [await createTestPhoto()]);
    await pressButton('Choose from library');

    expect(await screen.findByText('Photos · 1 of 20')).toBeOnTheScreen();
  });

  test('a denied library is explained in its own words', async () => {
    services.photoPicker.isPermissionDenied = true;
    await launchOnRecordDetail(services, record.id);

    await addFromSource('Photo library', []);

    expect(await screen.findByRole('heading', { name: 'Photo access is off' })).toBeOnTheScreen();
  });

  test('several library photos are added at once', async () => {
    await launchOnRecordDetail(services, record.id);

    await addFromSource('Photo library', [await createTestPhoto(), await createTestPhoto()]);

    expect(await screen.findByText('Photos · 2 of 20')).toBeOnTheScreen();
  });

  test('progress shows while photos are saved', async () => {
    jest.spyOn(services.imageConverter, 'convertToJpeg').mockImplementation(holdUntilCleanup);
    await launchOnRecordDetail(services, record.id);

    await addFromSource('Photo library', [await createTestPhoto(), await createTestPhoto()]);

    expect(await screen.findByRole('progressbar', { name: 'Saving 1 of 2' })).toBeOnTheScreen();
  });

  test('low storage shows "Photo could not be saved" with the cause', async () => {
    services.disk.availableByteCount = 0;
    await launchOnRecordDetail(services, record.id);

    await addFromSource('Camera', [await createTestPhoto()]);

    expect(await findDialog()).toHaveTextContent(/Photo could not be saved.*low on storage/);
  });

  test('an unreadable image is named by its position', async () => {
    await launchOnRecordDetail(services, record.id);

    await addFromSource('Photo library', [await createTestPhoto(), new Uint8Array([1, 2, 3])]);

    expect(await findDialog()).toHaveTextContent(/Photo could not be saved.*Photo 2 of 2 could not be read/);
  });

  test('a record with 20 photos says why it takes no more', async () => {
    await addTestPhotos(services, record.id, 20);

    await launchOnRecordDetail(services, record.id);

    await screen.findByText(/holds up to 20 photos/);
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });
});

describe('the strip', () => {
  async function findThumbnail() {
    return (await screen.findByRole('button', { name: /^Photo 1 of/ })).findByType(Image);
  }

  test('decodes the thumbnail, not the photo', async () => {
    const { thumbnailPath } = await addTestPhoto(services, record.id);

    await launchOnRecordDetail(services, record.id);

    expect((await findThumbnail()).props.source.uri).toContain(thumbnailPath);
  });

  test('shows a placeholder for a file that does not load', async () => {
    await addTestPhoto(services, record.id);
    await launchOnRecordDetail(services, record.id);

    fireEvent(await findThumbnail(), 'error');

    expect(await screen.findByText('Missing')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('photo rotation: a photo with EXIF orientation 6 is shown upright', async () => {
    const image = loadSharp()(await createTestPhoto({ width: 4000, height: 3000 }));
    await launchOnRecordDetail(services, record.id);

    await addFromSource('Camera', [await image.withMetadata({ orientation: 6 }).toBuffer()]);
    await pressButton(/^Photo 1 of/);

    const { style } = (await findViewerImage(/^Photo 1 of/)).props;
    expect(style.width / style.height).toBeCloseTo(1500 / 2000);
  });

  test('moved container: a photo still opens after the document directory moved', async () => {
    await addTestPhoto(services, record.id);
    services.sqlite.closeAllConnections();
    const movedDevice = createTestAppServices();
    const oldDirectory = services.disk.getSystemPath('documents/registers');
    cpSync(oldDirectory, movedDevice.disk.getSystemPath('documents/registers'), { recursive: true });
    rmSync(oldDirectory, { recursive: true });

    await launchOnRecordDetail(await restartTestServices(movedDevice), record.id);
    await pressButton(/^Photo 1 of/);

    const { source } = (await findViewerImage(/^Photo 1 of/)).props;
    expect(existsSync(fileURLToPath(source.uri))).toBe(true);
  });

  test('the next photo is reached without a gesture', async () => {
    await openViewer(2);

    await pressButton('Next photo');

    expect(await findViewerImage(/^Photo 2 of 2/)).toBeOnTheScreen();
  });

  test('a caption is saved', async () => {
    await openViewer(1);

    await pressButton('Add a caption');
    await fillField('Caption', 'Signed by the courier');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Edit caption: Signed by the courier' }),
    ).toBeOnTheScreen();
  });

  test('a caption over the limit shows its error', async () => {
    await openViewer(1);

    await pressButton('Add a caption');
    await fillField('Caption', 'a'.repeat(121));
    await pressButton('Save');

    expect(await screen.findByText('Use at most 120 characters. This has 121.')).toBeOnTheScreen();
  });

  test('deleting the last of two photos shows the first', async () => {
    const [firstPhoto] = await openViewer(2);

    await pressButton('Next photo');
    await findViewerImage(/^Photo 2 of 2/);
    await pressButton('Delete photo');
    await answerDialog('Delete');

    expect((await findViewerImage(/^Photo 1 of 1/)).props.source.uri).toContain(firstPhoto!.filePath);
  });

  test('deleting the only photo removes its files and returns to the record', async () => {
    await openViewer(1);

    await pressButton('Delete photo');
    await answerDialog('Delete');

    await screen.findByLabelText(/^Photo 1 removed/);
    expect(await listPhotoFileNames(services)).toEqual([]);
  });

  test('a file that does not load shows a placeholder', async () => {
    await openViewer(1);

    fireEvent(await findViewerImage(/^Photo 1 of/), 'error');

    expect(await screen.findByText('This photo’s file is missing')).toBeOnTheScreen();
  });

  test('the photo of a voided record cannot be changed', async () => {
    await addTestPhoto(services, record.id);
    await voidRecord(services, { recordId: record.id, reason: 'Entered twice' });
    await launchOnRecordDetail(services, record.id);

    await pressButton(/^Photo 1 of/);
    await findViewerImage(/^Photo 1 of/);

    expect(screen.queryByRole('button', { name: /Delete photo|Add a caption|Receipt/ })).toBeNull();
  });
});
