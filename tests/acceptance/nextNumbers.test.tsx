import { screen } from '@testing-library/react-native';

import { openSettingsScreen } from '../support/app/settingsActions';
import { answerDialog, fillField, pressButton } from '../support/app/userActions';
import { createIncomingRecord } from '../support/recordBuilders';
import { createTestServices } from '../support/testServices';

async function submitNextSerial(currentNo: string, nextSerial: string) {
  await pressButton(new RegExp(`^${currentNo}, next number`));
  await fillField('Next serial', nextSerial);
  await pressButton('Save');
}

function findNextNumber(registerNo: string) {
  return screen.findByRole('button', { name: new RegExp(`^${registerNo}, next number`) });
}

async function openAfterMistypedOverride() {
  const services = await createTestServices();
  await createIncomingRecord(services, { manualNumber: 'IN-2026-GEN-4120' });
  return openSettingsScreen('Next numbers', services);
}

test('an office can start at 412', async () => {
  const services = await openSettingsScreen('Next numbers');

  await submitNextSerial('IN-2026-GEN-0001', '412');
  await findNextNumber('IN-2026-GEN-0412');

  expect((await createIncomingRecord(services)).registerNo).toBe('IN-2026-GEN-0412');
});

test('a next number is lowered after a confirmation', async () => {
  await openAfterMistypedOverride();

  await submitNextSerial('IN-2026-GEN-4121', '412');
  await answerDialog('Lower number');

  expect(await findNextNumber('IN-2026-GEN-0412')).toBeOnTheScreen();
});

test('a cancelled confirmation keeps the next number', async () => {
  const services = await openAfterMistypedOverride();

  await submitNextSerial('IN-2026-GEN-4121', '412');
  await answerDialog('Cancel');

  expect((await createIncomingRecord(services)).registerNo).toBe('IN-2026-GEN-4121');
});

test('text that is no serial gets an error under its field', async () => {
  await openSettingsScreen('Next numbers');

  await submitNextSerial('IN-2026-GEN-0001', '4e2');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter a whole number/);
});

test('sequences of earlier years appear on request', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { documentDate: '2025-12-30' });
  await openSettingsScreen('Next numbers', services);

  await pressButton('Show earlier years');

  expect(await findNextNumber('IN-2025-GEN-0002')).toBeOnTheScreen();
});
