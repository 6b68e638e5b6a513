import { insertLetters } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import { extendSelection } from './recordSelection';

test('selects up to 2,000 records, whether or not a list has loaded them', async () => {
  const services = await createTestServices();
  await insertLetters(services, 2000);

  const selectedIds = await extendSelection(services.database, { selectedIds: new Set(), filter: {} });

  expect(selectedIds.size).toBe(2000);
});

test('refuses more than 2,000 records rather than selecting some of them', async () => {
  const services = await createTestServices();
  await insertLetters(services, 2001);

  await expect(
    extendSelection(services.database, { selectedIds: new Set(), filter: {} }),
  ).rejects.toMatchObject({
    code: 'ledger.selection.tooMany',
  });
});

test('counts the records that are selected already', async () => {
  const services = await createTestServices();
  await insertLetters(services, 2000);

  const extension = extendSelection(services.database, { selectedIds: new Set(['another-id']), filter: {} });

  await expect(extension).rejects.toMatchObject({ code: 'ledger.selection.tooMany' });
});
