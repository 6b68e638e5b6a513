import { screen, waitFor } from '@testing-library/react-native';

import { listAttachments } from '../../src/domain/attachments/attachmentReads';
import { createCategory } from '../../src/domain/categories/categories';
import type { RecordInput } from '../../src/domain/records/record';
import {
  addCameraPhoto,
  fillRequiredFields,
  openNewRecordForm,
  renderFilledForm,
  saveRecordForm,
  waitForRecordDetail,
} from '../support/app/recordFormActions';
import { renderApp } from '../support/app/renderApp';
import { fillField, pickDate, pressButton, pressControl } from '../support/app/userActions';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { listStoredRecords } from '../support/register/registerReads';
import { createTestServices } from '../support/testServices';

async function openFormAfterLetter(letter: Partial<RecordInput>) {
  const services = await createTestServices();
  const record = await createIncomingRecord(services, letter);
  await renderApp(services);
  await openNewRecordForm('in');
  return { services, record };
}

async function saveAndAddAnother() {
  await pressButton('Save and add another');
  await screen.findByText('Saved: Meter replacement');
}

describe('Save and add another', () => {
  test('shows the assigned number above an empty form with the next one', async () => {
    await renderFilledForm('in');

    await saveAndAddAnother();

    expect(screen.getByText('IN-2026-GEN-0001')).toHaveStyle({ fontSize: 24 });
    expect(await screen.findByText('IN-2026-GEN-0002')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('keeps the date, the category and the handler', async () => {
    const services = await createTestServices();
    await createCategory(services, { code: 'LEG', name: 'Legal' });
    await renderFilledForm('in', services);
    await pickDate('Received', '2026-03-16');
    await pressButton(/^Category/);
    await pressControl('radio', 'LEG · Legal');
    await fillField('Handler', 'A. Chen');

    await saveAndAddAnother();

    expect(await screen.findByRole('button', { name: 'Category, LEG · Legal' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Received, 16 Mar 2026' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Handler')).toHaveDisplayValue('A. Chen');
  });

  test('takes a further letter from a known sender in 4 taps', async () => {
    const services = await renderFilledForm('in');
    await saveAndAddAnother();

    // Each step is one tap: `fillField` taps its field, then types.
    const taps = [
      () => fillField('Title', 'Water quality report'),
      () => fillField('Sender', 'wa'),
      () => pressButton('Use Water Board'),
      () => pressButton('Save and add another'),
    ];

    for (const tap of taps) await tap();

    await screen.findByText('Saved: Water quality report');
    expect((await listStoredRecords(services))[1]).toMatchObject({ organization: 'Water Board' });
  });
});

describe('suggestions', () => {
  test.each([
    ['Sender', 'organization'],
    ['Handler', 'handler'],
    ['Archive location', 'archiveLocation'],
  ])('fill "%s" with a value from an earlier record', async (label, field) => {
    await openFormAfterLetter({ [field]: 'North Office' });

    await fillField(label, 'nor');
    await pressButton('Use North Office');

    await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue('North Office'));
  });

  test('offer earlier signers before anything is typed', async () => {
    const services = await createTestServices();
    await createOutgoingRecord(services, { signer: 'M. Okafor' });
    await renderApp(services);
    await openNewRecordForm('out');

    await fillField('Signer', '');

    expect(await screen.findByRole('button', { name: 'Use M. Okafor' })).toBeOnTheScreen();
  });
});

describe('deadline shortcuts', () => {
  test.each([
    ['1 week', '9 Mar 2026'],
    ['2 weeks', '16 Mar 2026'],
    ['30 days', '1 Apr 2026'],
  ])('"%s" counts from the received date', async (period, expectedDate) => {
    await renderApp();
    await openNewRecordForm('in');
    await pickDate('Received', '2026-03-02');

    await pressButton(`Deadline in ${period}`);

    expect(await screen.findByRole('button', { name: `Deadline, ${expectedDate}` })).toBeOnTheScreen();
  });

  test('"None" removes the deadline', async () => {
    const services = await renderFilledForm('in');
    await pressButton('Deadline in 1 week');

    await pressButton('No deadline');
    await saveRecordForm();

    expect(await listStoredRecords(services)).toMatchObject([{ deadline: null }]);
  });
});

test('the letter date reaches the detail screen', async () => {
  await renderFilledForm('in');
  await pickDate('Letter date', '2026-03-11');

  await saveRecordForm();

  expect(screen.getByText('11 Mar 2026')).toBeOnTheScreen();
});

describe('a photo taken in the form', () => {
  async function openFormWithPhoto() {
    const services = await renderFilledForm('in');
    await addCameraPhoto(services);
    return services;
  }

  test('belongs to the record after the first save', async () => {
    const services = await openFormWithPhoto();

    await saveRecordForm();

    const [record] = await listStoredRecords(services);
    expect(await listAttachments(services.database, record.id)).toHaveLength(1);
  });

  test('is not carried into the next form', async () => {
    await openFormWithPhoto();

    await saveAndAddAnother();

    expect(screen.getByRole('heading', { name: 'Photos' })).toBeOnTheScreen();
  });
});

describe('a letter whose sender and sender’s number are already registered', () => {
  async function enterDuplicateLetter() {
    const opened = await openFormAfterLetter({ organization: 'Water Board', externalDocNo: 'WB/114' });
    await fillRequiredFields('in');
    await fillField('Sender’s number', 'wb/114');
    await screen.findByText('Already registered');
    return opened;
  }

  test('gets a warning that links to the earlier record', async () => {
    const { record } = await enterDuplicateLetter();

    await pressControl('link', `Open ${record.registerNo}`);

    await waitForRecordDetail();
    expect(screen.getByText(record.title)).toBeOnTheScreen();
  });

  test('can still be saved', async () => {
    const { services } = await enterDuplicateLetter();

    await saveRecordForm();

    expect(await listStoredRecords(services)).toHaveLength(2);
  });

  test('keeps its form when the user tries to edit the earlier record', async () => {
    const { record } = await enterDuplicateLetter();
    await pressControl('link', `Open ${record.registerNo}`);

    await pressButton('Edit');
    await pressButton('Back to that form');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Meter replacement');
  });
});
