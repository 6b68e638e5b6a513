import { sql } from 'kysely';

import { readPageSize } from '../../tests/support/exports/pdfInspection';
import { writeTestPhoto } from '../../tests/support/register/photoFixtures';
import {
  createTestAppServices,
  createTestServices,
  restartTestServices,
} from '../../tests/support/testServices';

test('keeps the database across a restart', async () => {
  const services = await createTestServices();
  await sql`create table notes as select 'kept' as text`.execute(services.database);

  const { database } = await restartTestServices(services);

  expect((await sql`select text from notes`.execute(database)).rows).toEqual([{ text: 'kept' }]);
});

test('enforces foreign keys', async () => {
  const { database } = await createTestServices();

  expect((await sql`pragma foreign_keys`.execute(database)).rows).toEqual([{ foreign_keys: 1 }]);
});

test('fails an SQL write while the disk is full', async () => {
  const { database, disk } = await createTestServices();
  disk.isFull = true;

  const write = database
    .transaction()
    .execute((transaction) => sql`create table notes (text)`.execute(transaction));

  await expect(write).rejects.toThrow('database or disk is full');
});

test('scales an image down to maxEdgeLength', async () => {
  const services = createTestAppServices();
  const source = await writeTestPhoto(services, { width: 400, height: 200 });

  const jpeg = await services.imageConverter.convertToJpeg(source, { maxEdgeLength: 100, quality: 0.8 });

  expect(jpeg).toMatchObject({ width: 100, height: 50 });
});

test('prints at the requested page size', async () => {
  const { printer, files } = createTestAppServices();

  const path = await printer.printToFile({
    html: '<!doctype html><p>Año</p>',
    pageWidth: 842,
    pageHeight: 595,
  });

  expect(readPageSize(await files.readBytes(path))).toEqual({ width: 842, height: 595 });
});
