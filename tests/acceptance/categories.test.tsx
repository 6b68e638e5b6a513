import { screen } from '@testing-library/react-native';

import { updateCategory } from '../../src/domain/categories/categories';
import { openSettingsScreen, toggleSwitch } from '../support/app/settingsActions';
import { fillField, findDialog, pressButton, pressButtonTwice } from '../support/app/userActions';
import { createAdmCategory } from '../support/register/numberingSetup';
import { createTestServices } from '../support/testServices';

async function submitNewCategory(code: string, name: string) {
  await pressButton('Add category');
  await fillField('Code', code);
  await fillField('Name', name);
  await pressButton('Save');
}

function findCategoryRow(name: string) {
  return screen.findByRole('button', { name });
}

test('an added category appears in the list', async () => {
  await openSettingsScreen('Categories');

  await submitNewCategory('fin', 'Finance');

  expect(await findCategoryRow('FIN · Finance')).toBeOnTheScreen();
});

test('a double tap on Save does not report the new code as taken', async () => {
  await openSettingsScreen('Categories');
  await pressButton('Add category');
  await fillField('Code', 'FIN');
  await fillField('Name', 'Finance');

  await pressButtonTwice('Save');

  expect(await findCategoryRow('FIN · Finance')).toBeOnTheScreen();
  expect(screen.queryByText(/is already the code/)).not.toBeOnTheScreen();
});

test('a code that is taken gets an error that names its category', async () => {
  await openSettingsScreen('Categories');

  await submitNewCategory('GEN', 'Genealogy');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^GEN is already the code of “General”/);
});

test('a failed save says why and keeps the text', async () => {
  const services = await openSettingsScreen('Categories');
  services.disk.isFull = true;

  await submitNewCategory('FIN', 'Finance');

  expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Finance');
});

test('closing the sheet with typed text asks first', async () => {
  await openSettingsScreen('Categories');
  await pressButton('Add category');
  await fillField('Name', 'Finance');

  await pressButton('Dismiss');

  expect(await findDialog()).toHaveTextContent(/Discard changes\?/);
});

test('a category can be renamed', async () => {
  await openSettingsScreen('Categories');

  await pressButton('GEN · General');
  await fillField('Name', 'Correspondence');
  await pressButton('Save');

  expect(await findCategoryRow('GEN · Correspondence')).toBeOnTheScreen();
});

test('a category can be deactivated', async () => {
  const services = await createTestServices();
  await createAdmCategory(services);
  await openSettingsScreen('Categories', services);

  await pressButton('ADM · Administration');
  await toggleSwitch('Active');
  await pressButton('Save');

  expect(await findCategoryRow('ADM · Administration, deactivated')).toBeOnTheScreen();
});

test('a category can be reactivated', async () => {
  const services = await createTestServices();
  const categoryId = await createAdmCategory(services);
  await updateCategory(services, { categoryId, name: 'Administration', isActive: false });
  await openSettingsScreen('Categories', services);

  await pressButton('ADM · Administration, deactivated');
  await toggleSwitch('Active');
  await pressButton('Save');

  expect(await findCategoryRow('ADM · Administration')).toBeOnTheScreen();
});

test('the last active category cannot be deactivated, and says why', async () => {
  await openSettingsScreen('Categories');

  await pressButton('GEN · General');

  // The native switch has the property `disabled` on iOS and `enabled` on Android.
  const { props } = await screen.findByRole('switch', { name: 'Active' });
  expect(props.disabled ?? props.enabled === false).toBe(true);
  expect(screen.getByText(/^The last active category cannot be deactivated/)).toBeOnTheScreen();
});
