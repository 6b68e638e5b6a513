import { insertLetters } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import { listSelectableIds } from './recordSelection';

test('selects up to 2,000 records, whether or not a list has loaded them', async () => {
  const services = await createTestServices();
  await insertLetters(services, 2000);

  expect(await listSelectableIds(services.database, {})).toHaveLength(2000);
});

test('refuses more than 2,000 records rather than selecting some of them', async () => {
  const services = await createTestServices();
  await insertLetters(services, 2001);

  await expect(listSelectableIds(services.database, {})).rejects.toMatchObject({
    code: 'ledger.selection.tooMany',
  });
});
