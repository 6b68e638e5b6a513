import { screen, waitFor } from '@testing-library/react-native';

import type { RegisterRecord } from '../../src/domain/records/record';
import { linkRecords, listLinkedRecords } from '../../src/domain/records/recordLinks';
import { updateRecord } from '../../src/domain/records/updateRecord';
import { voidRecord } from '../../src/domain/records/voidRecord';
import { chooseMenuAction, launchOnRecordDetail } from '../support/app/detailActions';
import {
  answerDialog,
  fillField,
  findDialog,
  pressButton,
  pressButtonTwice,
} from '../support/app/userActions';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { createTestServices, type TestServices } from '../support/testServices';

let services: TestServices;
let record: RegisterRecord;

beforeEach(async () => {
  services = await createTestServices();
  record = await createIncomingRecord(services, { handler: 'J. Rivera', deadline: '2026-03-10' });
});

describe('history', () => {
  test('a status change appears at once, with its old and new value and its time', async () => {
    await launchOnRecordDetail(services, record.id);
    services.clock.setNow('2026-03-18T14:05:00');

    await pressButton('Mark in progress');

    expect(
      await screen.findByLabelText('Status changed from “Pending” to “In progress”, 18 Mar 2026, 14:05'),
    ).toBeOnTheScreen();
  });

  test('the full history lists every entry, newest first', async () => {
    for (const handler of ['A', 'B', 'C'])
      await updateRecord(services, { recordId: record.id, input: { handler } });
    await launchOnRecordDetail(services, record.id);

    await pressButton('Full history, 4 entries');
    await screen.findByText(/History cannot be edited/);

    expect(screen.getAllByLabelText(/, 18 Mar 2026/).map((row) => row.props['aria-label'])).toEqual([
      expect.stringContaining('Handler changed from “B” to “C”'),
      expect.stringContaining('Handler changed from “A” to “B”'),
      expect.stringContaining('Handler changed from “J. Rivera” to “A”'),
      expect.stringContaining('Registered: IN-2026-GEN-0001'),
    ]);
  });
});

describe('voiding', () => {
  async function submitVoidReason(reason: string) {
    await fillField('Void reason', reason);
    await pressButton('Void record');
  }

  async function launchOnVoidedRecord() {
    await voidRecord(services, { recordId: record.id, reason: 'Entered twice' });
    await launchOnRecordDetail(services, record.id);
  }

  test('requires a reason', async () => {
    await launchOnRecordDetail(services, record.id);

    await chooseMenuAction('Void');
    await submitVoidReason('  ');

    expect(await screen.findByText('Enter the reason for voiding this record.')).toBeOnTheScreen();
  });

  test('succeeds on a double tap', async () => {
    await launchOnRecordDetail(services, record.id);
    await chooseMenuAction('Void');
    await fillField('Void reason', 'Entered twice');

    await pressButtonTwice('Void record');

    await waitFor(() => expect(screen.queryByLabelText('Void reason')).not.toBeOnTheScreen());
    expect(await screen.findByText('Reason: Entered twice')).toBeOnTheScreen();
  });

  test('strikes the record through and shows the reason', async () => {
    await launchOnRecordDetail(services, record.id);

    await chooseMenuAction('Void');
    await submitVoidReason('Entered twice');

    expect(await screen.findByText('Reason: Entered twice')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: record.title })).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  test('is offered by the confirmation of Delete', async () => {
    await launchOnRecordDetail(services, record.id);

    await chooseMenuAction('Delete');
    await answerDialog('Void instead');
    await submitVoidReason('Sent in error');

    expect(await screen.findByText('Reason: Sent in error')).toBeOnTheScreen();
  });

  test('keeps the reason when the write fails', async () => {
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
});

describe('links', () => {
  let reply: RegisterRecord;

  beforeEach(async () => {
    reply = await createOutgoingRecord(services, { title: 'Reply on road works' });
  });

  test('an existing record is found by search and linked', async () => {
    await createOutgoingRecord(services, { title: 'Budget request' });
    await launchOnRecordDetail(services, record.id);

    await pressButton('Link an outgoing record');
    await screen.findByRole('button', { name: /Budget request/ });
    await fillField('Search records', 'road');
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Budget request/ })).not.toBeOnTheScreen(),
    );
    await pressButton(/Reply on road works/);

    expect(await screen.findByRole('button', { name: 'Unlink OUT-2026-GEN-0001' })).toBeOnTheScreen();
  });

  test('a link shows on both records', async () => {
    await linkRecords(services, { recordId: record.id, otherRecordId: reply.id });
    await launchOnRecordDetail(services, record.id);

    await pressButton(/^OUT-2026-GEN-0001, Reply on road works/);

    await screen.findByRole('heading', { name: 'In reply to' });
    expect(await screen.findByRole('button', { name: /^IN-2026-GEN-0001, Notice/ })).toBeOnTheScreen();
  });

  test('unlinking removes the link after confirmation', async () => {
    await linkRecords(services, { recordId: record.id, otherRecordId: reply.id });
    await launchOnRecordDetail(services, record.id);

    await pressButton('Unlink OUT-2026-GEN-0001');
    await answerDialog('Unlink');

    await screen.findByLabelText(/^Record unlinked: OUT-2026-GEN-0001/);
    expect(await listLinkedRecords(services.database, reply.id)).toEqual([]);
  });

  test('linking a voided record is refused with the reason', async () => {
    await voidRecord(services, { recordId: reply.id, reason: 'Never sent' });
    await launchOnRecordDetail(services, record.id);

    await pressButton('Link an outgoing record');
    await pressButton(/Reply on road works/);

    expect(await findDialog()).toHaveTextContent(/OUT-2026-GEN-0001 is voided/);
  });
});
