import { addPhotos } from '../../src/domain/attachments/addPhotos';
import { deletePhoto } from '../../src/domain/attachments/deletePhoto';
import { createBackup } from '../../src/domain/backup/createBackup';
import { saveBackup } from '../../src/domain/backup/saveBackup';
import { exportLedgerPdf } from '../../src/domain/pdf/exportLedgerPdf';
import { deleteRecord } from '../../src/domain/records/deleteRecord';
import { updateRecord } from '../../src/domain/records/updateRecord';
import { exportSpreadsheet } from '../../src/domain/spreadsheets/exportSpreadsheet';
import { createIncomingRecord } from '../support/recordBuilders';
import { seedSmallRegister } from '../support/register/backupFixtures';
import { writeTestPhoto } from '../support/register/photoFixtures';
import type { TestServices } from '../support/testServices';
import { expectAtomicUnderFaults, FAULT_MODES } from './faultScenario';

// A backup has over a hundred operations, and each one costs a backup and a restart.
jest.setTimeout(600_000);

type Seed = Awaited<ReturnType<typeof seedSmallRegister>>;

const ACTIONS: Record<string, (services: TestServices, seed: Seed) => Promise<unknown>> = {
  'saving a new record': (services) => createIncomingRecord(services),
  'saving a renumbered record': (services, { record }) =>
    updateRecord(services, {
      recordId: record.id,
      input: { title: 'Edited' },
      numberChange: { kind: 'renumber' },
    }),
  'deleting a record with photos': (services, { record }) => deleteRecord(services, record.id),
  'adding photos': async (services, { record }) =>
    addPhotos(services, {
      recordId: record.id,
      sourcePaths: [await writeTestPhoto(services), await writeTestPhoto(services)],
    }),
  'deleting a photo': (services, { attachments }) => deletePhoto(services, attachments[0].id),
  'exporting a PDF': (services) => exportLedgerPdf(services, { filter: {}, includesPhotos: true }),
  'exporting a spreadsheet': (services) =>
    exportSpreadsheet(services, { filter: {}, format: 'csv', title: 'All' }),
  'backing up': async (services) => saveBackup(services, await createBackup(services)),
};

describe.each(FAULT_MODES)('when $name', (mode) => {
  test.each(Object.entries(ACTIONS))('%s is all or nothing', async (_, runAction) => {
    await expectAtomicUnderFaults(async (template) => {
      const seed = await seedSmallRegister(template);
      return (services) => runAction(services, seed);
    }, mode);
  });
});
