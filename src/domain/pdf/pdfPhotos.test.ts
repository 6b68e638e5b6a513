import { createTemporaryPath } from '../../../dev/standIns/disk';
import { loadSharp } from '../../../dev/standIns/loadSharp';
import { printLedger, stubPrinter } from '../../../tests/support/exports/exportFixtures';
import {
  listPdfImages,
  readExportFile,
  readPageTexts,
  readPdfText,
} from '../../../tests/support/exports/pdfInspection';
import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { insertPhotoRows, insertTestRecords } from '../../../tests/support/register/bulkInserts';
import {
  addTestPhoto,
  addTestPhotos,
  createTestPhoto,
  listTemporaryFileNames,
  writeTestPhoto,
} from '../../../tests/support/register/photoFixtures';
import { createTestServices } from '../../../tests/support/testServices';
import { joinPath } from '../../services/files';
import { addPhotos } from '../attachments/addPhotos';
import { updatePhoto } from '../attachments/updatePhoto';
import type { RegisterServices } from '../register/registerServices';
import { exportRecordPdf } from './exportRecordPdf';
import { APPENDIX_PHOTO_LIMIT } from './pdfLimits';

async function printRecord(services: RegisterServices, recordId: string) {
  return readExportFile(services, await exportRecordPdf(services, { recordId }));
}

describe.each([
  {
    document: 'the appendix',
    print: (services) => printLedger(services, { includesPhotos: true }),
    height: 360,
  },
  { document: 'the record PDF', print: printRecord, height: 1600 },
])('$document', ({ print, height }) => {
  test('embeds both photos of a record', async () => {
    const services = await createTestServices();
    const { id: recordId } = await createIncomingRecord(services);
    const sourcePaths = [
      await writeTestPhoto(services, { width: 50 }),
      await writeTestPhoto(services, { width: 70 }),
    ];
    await addPhotos(services, { recordId, sourcePaths });

    expect(listPdfImages(await print(services, recordId))).toMatchObject([{ width: 50 }, { width: 70 }]);
  });

  test('shows a 4000 × 3000 photo with EXIF orientation 6 upright', async () => {
    const services = await createTestServices();
    const { id: recordId } = await createIncomingRecord(services);
    const photo = loadSharp()(await createTestPhoto({ width: 4000, height: 3000 })).withMetadata({
      orientation: 6,
    });
    const sourcePath = createTemporaryPath('jpg');
    await services.files.writeBytes(sourcePath, await photo.toBuffer());
    await addPhotos(services, { recordId, sourcePaths: [sourcePath] });

    expect(listPdfImages(await print(services, recordId))).toMatchObject([{ width: height * 0.75, height }]);
  });

  test('names the record, kind and caption of a photo', async () => {
    const services = await createTestServices();
    const { id: recordId } = await createIncomingRecord(services);
    const photo = await addTestPhoto(services, recordId);
    await updatePhoto(services, { attachmentId: photo.id, kind: 'receipt', caption: '<Signed>' });

    expect(readPageTexts(await print(services, recordId)).at(-1)).toMatch(
      /IN-2026-GEN-0001 .*Receipt <Signed>/,
    );
  });

  test('prints a placeholder for a missing file', async () => {
    const services = await createTestServices();
    const { id: recordId } = await createIncomingRecord(services);
    await insertPhotoRows(services, [recordId]);

    expect(readPdfText(await print(services, recordId))).toContain('Photo missing');
  });

  test('prints a placeholder for a file that a power failure left empty', async () => {
    const services = await createTestServices();
    const { id: recordId } = await createIncomingRecord(services);
    const { filePath, thumbnailPath } = await addTestPhoto(services, recordId);
    for (const path of [filePath, thumbnailPath]) {
      await services.files.writeBytes(joinPath(services.registerDirectory, path), new Uint8Array());
    }

    expect(readPdfText(await print(services, recordId))).toContain('Photo missing');
  });
});

test('the appendix of 120 records starts on a new page, after every row', async () => {
  const services = await createTestServices();
  const records = await insertTestRecords(services, 120);
  for (const record of records.slice(0, 40)) await addTestPhotos(services, record.id, 1);

  const pages = readPageTexts(await printLedger(services, { includesPhotos: true }));

  const listNumbers = (heading: string) =>
    pages
      .filter((page) => page.includes(heading))
      .join(' ')
      .match(/IN-2026-GEN-\d+/g);
  const registerNos = records.map((record) => record.registerNo);
  expect(listNumbers('Register number')).toEqual(registerNos);
  expect(listNumbers('Photo appendix')).toEqual(registerNos.slice(0, 40));
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});

test('the ledger has no appendix unless it is asked for', async () => {
  const services = await createTestServices();
  await addTestPhoto(services, (await createIncomingRecord(services)).id);

  expect(listPdfImages(await printLedger(services))).toEqual([]);
});

test('an appendix past the photo limit is refused before printing', async () => {
  const services = await createTestServices();
  const printToFile = stubPrinter(services);
  const records = await insertTestRecords(services, APPENDIX_PHOTO_LIMIT + 1);
  await insertPhotoRows(
    services,
    records.map((record) => record.id),
  );

  await expect(printLedger(services, { includesPhotos: true })).rejects.toMatchObject({
    code: 'pdf.errors.tooManyPhotos',
  });
  expect(printToFile).not.toHaveBeenCalled();
});

test('the record PDF deletes its reduced copies of the photos', async () => {
  const services = await createTestServices();
  stubPrinter(services);
  const { id: recordId } = await createIncomingRecord(services);
  await addTestPhotos(services, recordId, 2);

  await exportRecordPdf(services, { recordId });

  expect(await listTemporaryFileNames(services)).toEqual([]);
});
