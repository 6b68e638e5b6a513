import { screen, waitFor } from '@testing-library/react-native';

import type { RegisterRecord } from '../../src/domain/records/record';
import { voidRecord } from '../../src/domain/records/voidRecord';
import { chooseMenuAction, launchOnRecordDetail } from '../support/app/detailActions';
import { answerDialog, fillField, pressButton, pressButtonTwice } from '../support/app/userActions';
import { createIncomingRecord } from '../support/recordBuilders';
import { createTestServices, type TestServices } from '../support/testServices';

let services: TestServices;
let record: RegisterRecord;

beforeEach(async () => {
  services = await createTestServices();
  record = await createIncomingRecord(services, { handler: 'J. Rivera', deadline: '2026-03-10' });
});

async function submitVoidReason(reason: string) {
  await fillField('Void reason', reason);
  await pressButton('Void record');
}

async function launchOnVoidedRecord() {
  await voidRecord(services, { recordId: record.id, reason: 'Entered twice' });
  await launchOnRecordDetail(services, record.id);
}

test('voiding requires a reason', async () => {
  await launchOnRecordDetail(services, record.id);

  await chooseMenuAction('Void');
  await submitVoidReason('  ');

  expect(await screen.findByText('Enter the reason for voiding this record.')).toBeOnTheScreen();
});

test('voiding succeeds on a double tap', async () => {
  await launchOnRecordDetail(services, record.id);
  await chooseMenuAction('Void');
  await fillField('Void reason', 'Entered twice');

  await pressButtonTwice('Void record');

  await waitFor(() => expect(screen.queryByLabelText('Void reason')).not.toBeOnTheScreen());
  expect(await screen.findByText('Reason: Entered twice')).toBeOnTheScreen();
});

test('voiding strikes the record through and shows the reason', async () => {
  await launchOnRecordDetail(services, record.id);

  await chooseMenuAction('Void');
  await submitVoidReason('Entered twice');

  expect(await screen.findByText('Reason: Entered twice')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: record.title })).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('voiding is offered by the confirmation of Delete', async () => {
  await launchOnRecordDetail(services, record.id);

  await chooseMenuAction('Delete');
  await answerDialog('Void instead');
  await submitVoidReason('Sent in error');

  expect(await screen.findByText('Reason: Sent in error')).toBeOnTheScreen();
});

test('voiding keeps the reason when the write fails', async () => {
  await launchOnRecordDetail(services, record.id);
  services.disk.isFull = true;

  await chooseMenuAction('Void');
  await submitVoidReason('Entered twice');

  await screen.findByText(/out of storage/);
  expect(screen.getByLabelText('Void reason')).toHaveDisplayValue('Entered twice');
});

test('a voided record is read-only', async () => {
  await launchOnVoidedRecord();
  await screen.findByLabelText(/^Voided: Entered twice/);

  expect(screen.queryByRole('button', { name: /^(Edit|Add photo|Reply|Mark |Link an)/ })).toBeNull();
  expect(screen.getByRole('radio', { name: 'Completed' })).toBeDisabled();
});

test('a voided record is not overdue', async () => {
  await launchOnVoidedRecord();

  expect(screen.queryByText('Overdue')).toBeNull();
  expect(screen.getByLabelText('Deadline, 10 Mar 2026')).toBeOnTheScreen();
});

test('after reinstating, the history shows both steps', async () => {
  await launchOnVoidedRecord();

  await pressButton('Reinstate');
  await answerDialog('Reinstate');

  expect(await screen.findByLabelText(/^Reinstated, /)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Voided: Entered twice/)).toBeOnTheScreen();
});
