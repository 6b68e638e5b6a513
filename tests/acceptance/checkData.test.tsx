import { screen } from '@testing-library/react-native';

import { joinPath } from '../../src/services/files';
import { openSettingsScreen } from '../support/app/settingsActions';
import { pressButton } from '../support/app/userActions';
import { seedSmallRegister } from '../support/register/backupFixtures';
import { createSeededServices } from '../support/register/backupScenarios';
import { createTestServices, type TestServices } from '../support/testServices';

async function runCheck(services: TestServices) {
  await openSettingsScreen('Check data', services);
  await pressButton('Start check');
}

test('reports an intact register', async () => {
  await runCheck(await createSeededServices());

  expect(await screen.findByText('No problems found')).toBeOnTheScreen();
});

test('says what it repaired', async () => {
  const services = await createSeededServices();
  await services.database.updateTable('records').set({ searchText: '' }).execute();

  await runCheck(services);

  expect(await screen.findByText('Search was out of date for 3 records')).toBeOnTheScreen();
});

test('links to the record whose photo is missing', async () => {
  const services = await createTestServices();
  const { attachments } = await seedSmallRegister(services);
  await services.files.deletePath(joinPath(services.registerDirectory, attachments[0].filePath));
  await runCheck(services);

  await pressButton('Fire safety inspection, IN-2026-GEN-0001');

  expect(await screen.findByRole('heading', { name: 'Fire safety inspection' })).toBeOnTheScreen();
});
