import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { createTestServices } from '../../../tests/support/testServices';

test('the database refuses to update a history entry', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services);

  const update = services.database.updateTable('recordHistory').set({ newValue: 'altered' }).execute();

  await expect(update).rejects.toMatchObject({ message: expect.stringContaining('cannot be updated') });
});

test('the database refuses to delete the history of an existing record', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services);

  const deletion = services.database.deleteFrom('recordHistory').execute();

  await expect(deletion).rejects.toMatchObject({ message: expect.stringContaining('cannot be deleted') });
});
