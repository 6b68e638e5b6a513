import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { deleteRecord } from '../records/deleteRecord';
import { updateRecord } from '../records/updateRecord';
import { listSuggestions } from './listSuggestions';

/** Registers one letter a minute. */
async function createRegisterWithSenders(organizations: string[]) {
  const services = await createTestServices();
  for (const [index, organization] of organizations.entries()) {
    services.clock.setNow(new Date(Date.UTC(2026, 2, 18, 9, index)).toISOString());
    await createIncomingRecord(services, { organization });
  }
  return services;
}

function listSenders({ database }: TestServices, text: string) {
  return listSuggestions(database, { field: 'organization', text });
}

test('suggests the five values last used before anything is typed', async () => {
  const services = await createRegisterWithSenders(['A', 'B', 'C', 'D', 'E', 'F', 'A']);

  expect(await listSenders(services, '')).toEqual(['A', 'F', 'E', 'D', 'C']);
});

test('ranks values that start with the text before values that contain it', async () => {
  const services = await createRegisterWithSenders([
    'Water Board',
    'Watson',
    'Stormwater Office',
    'Treasury',
  ]);

  expect(await listSenders(services, 'wat')).toEqual(['Watson', 'Water Board', 'Stormwater Office']);
});

test('ignores accents', async () => {
  const services = await createRegisterWithSenders(['Sở Tài chính']);

  expect(await listSenders(services, 'so tai')).toEqual(['Sở Tài chính']);
});

test('treats SQL wildcards as text', async () => {
  const services = await createRegisterWithSenders(['Water Board', '100% Paper']);

  expect(await listSenders(services, '%')).toEqual(['100% Paper']);
});

test('does not suggest what is already typed', async () => {
  const services = await createRegisterWithSenders(['Water Board']);

  expect(await listSenders(services, 'Water Board')).toEqual([]);
});

test('finds a value by its start after hundreds of newer values', async () => {
  const newerSenders = Array.from({ length: 210 }, (_, index) => `Sender ${index}`);
  const services = await createRegisterWithSenders(['Water Board', ...newerSenders]);

  expect(await listSenders(services, 'wat')).toEqual(['Water Board']);
});

test('keeps the values of different fields apart', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { organization: 'Water Board', handler: 'W. Chen' });

  expect(await listSuggestions(services.database, { field: 'handler', text: 'w' })).toEqual(['W. Chen']);
});

test('stops suggesting a typo once it is corrected', async () => {
  const services = await createTestServices();
  const { id } = await createIncomingRecord(services, { organization: 'Watre Board' });

  await updateRecord(services, { recordId: id, input: { organization: 'Water Board' } });

  expect(await listSenders(services, 'wat')).toEqual(['Water Board']);
});

test('keeps a value while another record holds it', async () => {
  const services = await createRegisterWithSenders(['Water Board']);
  const { id } = await createIncomingRecord(services, { organization: 'Water Board' });

  await deleteRecord(services, id);

  expect(await listSenders(services, 'wat')).toEqual(['Water Board']);
});
