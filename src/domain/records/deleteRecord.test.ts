import { sql } from 'kysely';

import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { writeTestPhoto } from '../../../tests/support/register/photoFixtures';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { joinPath } from '../../services/files';
import { addPhotos } from '../attachments/addPhotos';
import { deleteRecord } from './deleteRecord';
import { updateRecord } from './updateRecord';

async function serializeAllTables({ database }: TestServices): Promise<string> {
  const tables = await sql<{ name: string }>`select name from sqlite_schema where type = 'table'`.execute(
    database,
  );
  const contents = tables.rows.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(database));
  return JSON.stringify(await Promise.all(contents));
}

test('leaves none of the content in any table, former values included', async () => {
  const services = await createTestServices();
  const { id } = await createIncomingRecord(services, { title: 'secret', organization: 'secret sender' });
  await updateRecord(services, { recordId: id, input: { title: 'Rent', handler: 'secret handler' } });

  await deleteRecord(services, id);

  expect(await serializeAllTables(services)).not.toContain('secret');
});

test('deletes the photo files', async () => {
  const services = await createTestServices();
  const { id } = await createIncomingRecord(services);
  await addPhotos(services, { recordId: id, sourcePaths: [await writeTestPhoto(services)] });

  await deleteRecord(services, id);

  expect(await services.files.listNames(joinPath(services.registerDirectory, 'photos'))).toEqual([]);
});

test('refuses a record that does not exist', async () => {
  await expect(deleteRecord(await createTestServices(), 'unknown')).rejects.toThrow('notFound');
});
