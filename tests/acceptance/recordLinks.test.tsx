import { screen, waitFor } from '@testing-library/react-native';

import { getRecord } from '../../src/domain/records/getRecord';
import type { RecordInput, RegisterRecord } from '../../src/domain/records/record';
import { linkRecords, listLinkedRecords } from '../../src/domain/records/recordLinks';
import { voidRecord } from '../../src/domain/records/voidRecord';
import { launchOnRecordDetail } from '../support/app/detailActions';
import { openRecordDetail, saveRecordForm, waitForRecordDetail } from '../support/app/recordFormActions';
import { renderApp } from '../support/app/renderApp';
import { answerDialog, fillField, findDialog, pressButton, queryDialog } from '../support/app/userActions';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { createTestServices, type TestServices } from '../support/testServices';

describe('Reply', () => {
  async function openReplyForm(letter: Partial<RecordInput> = {}) {
    const services = await createTestServices();
    const incoming = await createIncomingRecord(services, { title: 'Meter access', ...letter });
    await renderApp(services);
    await openRecordDetail(incoming);
    await pressButton('Reply');
    await screen.findByLabelText('Recipient');
    return { services, incoming };
  }

  async function saveReply(answer: string) {
    await pressButton('Save');
    await answerDialog(answer);
    await waitForRecordDetail();
  }

  test('opens an outgoing form that is filled from the incoming record', async () => {
    const { incoming } = await openReplyForm();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Re: Meter access');
    expect(screen.getByLabelText('Recipient')).toHaveDisplayValue(incoming.organization);
  });

  test('links the two records', async () => {
    const { services, incoming } = await openReplyForm();

    await saveReply('Keep open');

    const linkedRecords = await listLinkedRecords(services.database, incoming.id);
    expect(linkedRecords).toMatchObject([{ registerNo: 'OUT-2026-GEN-0001' }]);
  });

  test.each([
    ['Mark completed', 'completed'],
    ['Keep open', 'pending'],
  ])('"%s" leaves the incoming record %s', async (answer, expectedStatus) => {
    const { services, incoming } = await openReplyForm();

    await saveReply(answer);

    await waitFor(async () =>
      expect((await getRecord(services.database, incoming.id)).status).toBe(expectedStatus),
    );
  });

  test('does not offer to complete a record that is already completed', async () => {
    await openReplyForm({ status: 'completed' });

    await saveRecordForm();

    await screen.findByText('In reply to');
    await screen.findByRole('button', { name: /^IN-2026-GEN-0001/ });
    expect(queryDialog()).toBeNull();
  });
});

describe('linking existing records', () => {
  let services: TestServices;
  let record: RegisterRecord;
  let reply: RegisterRecord;

  beforeEach(async () => {
    services = await createTestServices();
    record = await createIncomingRecord(services);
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
