import { insertLetters } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import { listArchiveLocationPage } from './archiveLocations';

async function createRegisterWithLocations(locations: string[]) {
  const services = await createTestServices();
  await insertLetters(services, locations.length, (index) => ({ archiveLocation: locations[index] }));
  return services.database;
}

test('counts the records of each location', async () => {
  const database = await createRegisterWithLocations(['Box 1', 'Box 2', 'Box 1']);

  expect((await listArchiveLocationPage(database, 0)).locations).toEqual([
    { name: 'Box 1', recordCount: 2 },
    { name: 'Box 2', recordCount: 1 },
  ]);
});

test('leaves out records without a location', async () => {
  const database = await createRegisterWithLocations(['']);

  expect((await listArchiveLocationPage(database, 0)).locations).toEqual([]);
});

test('sorts by name, and trailing numbers by value', async () => {
  const database = await createRegisterWithLocations(['Cabinet', 'Box 10', 'attic', 'Box 2']);

  const { locations } = await listArchiveLocationPage(database, 0);

  expect(locations.map(({ name }) => name)).toEqual(['attic', 'Box 2', 'Box 10', 'Cabinet']);
});

test('sorts an accented letter with its base letter', async () => {
  const database = await createRegisterWithLocations(['Sótano', 'Ático', 'Caja']);

  const { locations } = await listArchiveLocationPage(database, 0);

  expect(locations.map(({ name }) => name)).toEqual(['Ático', 'Caja', 'Sótano']);
});

test('continues on a second page after 100 locations', async () => {
  const database = await createRegisterWithLocations(
    Array.from({ length: 101 }, (_, index) => `Box ${index + 1}`),
  );
  const { nextOffset } = await listArchiveLocationPage(database, 0);

  const secondPage = await listArchiveLocationPage(database, nextOffset ?? 0);

  expect(secondPage).toEqual({ locations: [{ name: 'Box 101', recordCount: 1 }], nextOffset: null });
});
