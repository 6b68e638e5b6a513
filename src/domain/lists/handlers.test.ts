import { insertLetters } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import { listHandlers } from './handlers';

async function createRegisterWithHandlers(handlers: string[]) {
  const services = await createTestServices();
  await insertLetters(services, handlers.length, (index) => ({ handler: handlers[index] }));
  return services.database;
}

test('lists each handler once', async () => {
  const database = await createRegisterWithHandlers(['Rivera', 'Rivera']);

  expect(await listHandlers(database)).toEqual(['Rivera']);
});

test('omits the empty handler', async () => {
  const database = await createRegisterWithHandlers(['']);

  expect(await listHandlers(database)).toEqual([]);
});

test('sorts without regard to case and accents', async () => {
  const database = await createRegisterWithHandlers(['Zhang', 'Đặng', 'de Vries', 'Álvarez']);

  expect(await listHandlers(database)).toEqual(['Álvarez', 'Đặng', 'de Vries', 'Zhang']);
});
