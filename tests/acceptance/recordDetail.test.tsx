import { screen, waitFor } from '@testing-library/react-native';

import { buildAppLink } from '../../src/domain/links/appLinks';
import { deleteRecord } from '../../src/domain/records/deleteRecord';
import { findRecord, getRecord } from '../../src/domain/records/getRecord';
import {
  chooseMenuAction,
  findCurrentStatus,
  launchOnRecordDetail,
  launchWithRecordLink,
} from '../support/app/detailActions';
import {
  fillRequiredFields,
  openNewRecordForm,
  openRecordDetail,
  saveRecordForm,
} from '../support/app/recordFormActions';
import { renderApp } from '../support/app/renderApp';
import { answerDialog, fillField, findDialog, pressButton, pressControl } from '../support/app/userActions';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { addTestPhotos, listPhotoFileNames } from '../support/register/photoFixtures';
import { createTestServices, type TestServices } from '../support/testServices';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function openIncomingRecord(overrides?: Parameters<typeof createIncomingRecord>[1]) {
  const record = await createIncomingRecord(services, overrides);
  await launchOnRecordDetail(services, record.id);
  return record;
}

describe('fields', () => {
  test('an incoming record shows every field', async () => {
    await openIncomingRecord({
      letterDate: '2026-02-27',
      externalDocNo: 'CC/12',
      handler: 'J. Rivera',
      deadline: '2026-03-25',
      notes: 'Two pages',
    });

    expect(await screen.findByText('From City Council · General')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Notice of road works' })).toBeOnTheScreen();
    for (const label of [
      'Deadline, 25 Mar 2026 · In 7 days',
      'Received, 2 Mar 2026',
      'Letter date, 27 Feb 2026',
      'Sender’s number, CC/12',
      'Handler, J. Rivera',
      'Archive location, Not set',
      'Notes, Two pages',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('an outgoing record shows its signer', async () => {
    const record = await createOutgoingRecord(services, { signer: 'L. Moreau' });

    await launchOnRecordDetail(services, record.id);

    expect(screen.getByLabelText('Signer, L. Moreau')).toBeOnTheScreen();
  });

  test('an overdue deadline says how late it is', async () => {
    await openIncomingRecord({ deadline: '2026-03-16' });

    expect(screen.getByLabelText('Deadline, 16 Mar 2026 · 2 days late')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('check 7: archiving without a location prompts for one and shows it', async () => {
    await openIncomingRecord({ status: 'completed' });

    await pressControl('radio', 'Archived');
    await fillField('Archive location', 'Room 2, box 14');
    await pressButton('Save');

    expect(await screen.findByLabelText('Archive location, Room 2, box 14')).toBeOnTheScreen();
    expect(await findCurrentStatus('Archived')).toBeOnTheScreen();
  });

  test('the archive prompt can be skipped', async () => {
    await openIncomingRecord({ status: 'completed' });

    await pressButton('Archive');
    await pressButton('Skip');

    expect(await findCurrentStatus('Archived')).toBeOnTheScreen();
  });

  test('the archive prompt suggests earlier locations', async () => {
    await createIncomingRecord(services, { archiveLocation: 'Cabinet B' });
    await openIncomingRecord({ status: 'completed' });

    await pressButton('Archive');
    await fillField('Archive location', 'cab');
    await pressButton(/Cabinet B/);
    await pressButton('Save');

    expect(await screen.findByLabelText('Archive location, Cabinet B')).toBeOnTheScreen();
  });

  test('a location that failed to save is still in the prompt', async () => {
    await openIncomingRecord({ status: 'completed' });
    services.disk.isFull = true;

    await pressButton('Archive');
    await fillField('Archive location', 'Box 14');
    await pressButton('Save');
    await answerDialog('Close');
    await pressButton('Archive');

    expect(await screen.findByLabelText('Archive location')).toHaveDisplayValue('Box 14');
  });

  test('a record that has a location is archived without a prompt', async () => {
    await openIncomingRecord({ archiveLocation: 'Box 3' });

    await pressControl('radio', 'Archived');

    expect(await findCurrentStatus('Archived')).toBeOnTheScreen();
  });

  test('the next action moves one step forward', async () => {
    await openIncomingRecord();

    await pressButton('Mark in progress');

    expect(await findCurrentStatus('In progress')).toBeOnTheScreen();
  });

  test('a status change plays one haptic', async () => {
    await openIncomingRecord();

    await pressButton('Mark in progress');

    await findCurrentStatus('In progress');
    expect(services.system.hapticCount).toBe(1);
  });

  test('one step back happens after confirmation', async () => {
    await openIncomingRecord({ status: 'completed' });

    await pressControl('radio', 'In progress');
    await answerDialog('Move back');

    expect(await findCurrentStatus('In progress')).toBeOnTheScreen();
  });

  test('a step back that is cancelled changes nothing', async () => {
    const record = await openIncomingRecord({ status: 'completed' });

    await pressControl('radio', 'In progress');
    await answerDialog('Cancel');

    expect(await getRecord(services.database, record.id)).toEqual(record);
  });

  test('two steps back are refused with the reason', async () => {
    await openIncomingRecord({ status: 'completed' });

    await pressControl('radio', 'Pending');

    expect(await findDialog()).toHaveTextContent(/one step at a time/);
  });
});

describe('deletion', () => {
  test('check 11: deleting removes the row and both photos, and the number is not reused', async () => {
    const record = await createIncomingRecord(services);
    await addTestPhotos(services, record.id, 2);
    await renderApp(services);
    await openRecordDetail(record);

    await chooseMenuAction('Delete');
    await answerDialog('Delete');

    await screen.findByText('No incoming documents yet');
    expect(await findRecord(services.database, record.id)).toBeNull();
    expect(await listPhotoFileNames(services)).toEqual([]);

    await openNewRecordForm('in');
    await fillRequiredFields('in');
    await saveRecordForm();

    expect(await screen.findByLabelText(/^Registered: IN-2026-GEN-0002/)).toBeOnTheScreen();
  });

  test('cancelling the confirmation keeps the record', async () => {
    const record = await openIncomingRecord();

    await chooseMenuAction('Delete');
    await answerDialog('Cancel');

    expect(await findRecord(services.database, record.id)).toEqual(record);
  });

  test('a failed deletion says why', async () => {
    await openIncomingRecord();
    services.disk.isFull = true;

    await chooseMenuAction('Delete');
    await answerDialog('Delete');

    await waitFor(async () => expect(await findDialog()).toHaveTextContent(/out of storage/));
  });
});

describe('app links', () => {
  test('a link opens its record in the running app', async () => {
    const record = await createOutgoingRecord(services);
    await renderApp(services);

    services.links.openUrl(buildAppLink({ screen: 'record', recordId: record.id }));

    expect(await screen.findByRole('heading', { name: record.title })).toBeOnTheScreen();
  });

  test('a link to an unknown record says so, and leads back to the Ledger', async () => {
    await launchWithRecordLink(services, services.cryptography.createId());

    await screen.findByRole('heading', { name: 'Record not found' });
    await pressButton('Go back');

    expect(await screen.findByText('No incoming documents yet')).toBeOnTheScreen();
  });

  test('a link to a deleted record names its number', async () => {
    const record = await createIncomingRecord(services);
    await deleteRecord(services, record.id);

    await launchWithRecordLink(services, record.id);

    expect(await screen.findByText(/^IN-2026-GEN-0001 is no longer in the register/)).toBeOnTheScreen();
  });
});

test.each(['Export PDF', 'Print label'] as const)(
  '%s creates a file named after the record',
  async (action) => {
    await openIncomingRecord();

    await chooseMenuAction(action);
    await pressButton('Share');

    await waitFor(() =>
      expect(services.shareSheet.sharedFiles).toMatchObject([
        { name: expect.stringContaining('IN-2026-GEN-0001') },
      ]),
    );
  },
);
