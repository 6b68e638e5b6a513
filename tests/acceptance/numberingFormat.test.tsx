import { fireEvent, screen } from '@testing-library/react-native';

import { openSettingsScreen, toggleSwitch } from '../support/app/settingsActions';
import { fillField, findDialog, pressButton, pressControl } from '../support/app/userActions';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { createAdmCategory } from '../support/register/numberingSetup';
import { createTestServices } from '../support/testServices';

function findPreview(registerNo: string) {
  return screen.findByLabelText(`Preview, ${registerNo}`);
}

async function saveFormat() {
  await pressButton('Save');
  await screen.findByText('Numbering format saved');
}

test('a typed format numbers the next record of its direction', async () => {
  const services = await openSettingsScreen('Numbering format');

  await pressControl('radio', 'Outgoing');
  await pressButton('1/2026/GEN');
  await fillField('Pattern', '{SERIAL}/{YEAR}/QĐ-UBND');
  await saveFormat();

  expect((await createOutgoingRecord(services)).registerNo).toBe('1/2026/QĐ-UBND');
  expect((await createIncomingRecord(services)).registerNo).toBe('IN-2026-GEN-0001');
});

test('a preset gives 001/ADM/III/2026', async () => {
  const services = await createTestServices();
  const categoryId = await createAdmCategory(services);
  await openSettingsScreen('Numbering format', services);

  await pressButton('001/GEN/III/2026');
  await saveFormat();

  expect((await createIncomingRecord(services, { categoryId })).registerNo).toBe('001/ADM/III/2026');
});

test('the shared sequence switch makes categories count together', async () => {
  const services = await createTestServices();
  const categoryId = await createAdmCategory(services);
  await openSettingsScreen('Numbering format', services);

  await toggleSwitch('One sequence for all categories');
  await saveFormat();

  await createIncomingRecord(services);
  expect((await createIncomingRecord(services, { categoryId })).registerNo).toBe('IN-2026-ADM-0002');
});

describe('the preview', () => {
  test('shows a tapped token at the end', async () => {
    await openSettingsScreen('Numbering format');

    await pressButton('Insert Roman month');

    expect(await findPreview('IN-2026-GEN-0001-III')).toBeOnTheScreen();
  });

  test('shows a tapped token at the caret', async () => {
    await openSettingsScreen('Numbering format');
    const field = await screen.findByLabelText('Pattern');
    fireEvent(field, 'focus');
    fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 6, end: 6 } } });

    await pressButton('Insert Month');

    expect(await findPreview('IN-2026-03-GEN-0001')).toBeOnTheScreen();
  });

  test('follows the separator', async () => {
    await openSettingsScreen('Numbering format');

    await pressButton('Separator, Hyphen');
    await pressControl('radio', 'Slash');

    expect(await findPreview('IN/2026/GEN/0001')).toBeOnTheScreen();
  });

  test('follows the serial digits', async () => {
    await openSettingsScreen('Numbering format');

    await pressButton('More digits');

    expect(await findPreview('IN-2026-GEN-00001')).toBeOnTheScreen();
  });

  test('follows the prefix switch', async () => {
    await openSettingsScreen('Numbering format');

    await toggleSwitch('Start with IN');

    expect(await findPreview('2026-GEN-0001')).toBeOnTheScreen();
  });
});

test('an error names an unknown token', async () => {
  await openSettingsScreen('Numbering format');

  await fillField('Pattern', '{DAY}-{SERIAL}');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^\{DAY\} is not a known part/);
});

test('Save returns to the direction whose pattern is invalid', async () => {
  await openSettingsScreen('Numbering format');
  await fillField('Pattern', '{YEAR}');
  await pressControl('radio', 'Outgoing');
  await findPreview('OUT-2026-GEN-0001');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Add \{SERIAL\}/);
});

test('a failed save says why and keeps the pattern', async () => {
  const services = await openSettingsScreen('Numbering format');
  await fillField('Pattern', '{SERIAL}');
  services.disk.isFull = true;

  await pressButton('Save');

  expect(await findDialog()).toHaveTextContent(/out of storage/);
  expect(screen.getByLabelText('Pattern', { includeHiddenElements: true })).toHaveDisplayValue('{SERIAL}');
});
