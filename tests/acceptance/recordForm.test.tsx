import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { createCategory, updateCategory } from '../../src/domain/categories/categories';
import { updateSettings } from '../../src/domain/settings/settings';
import { createIncomingRecord } from '../support/recordBuilders';
import {
  fillRequiredFields,
  listStoredRecords,
  openEditForm,
  openNewRecordForm,
  saveRecordForm,
  waitForRecordDetail,
} from '../support/recordFormActions';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';
import {
  answerDialog,
  fillField,
  findDialog,
  pickDate,
  pressButton,
  pressControl,
} from '../support/userActions';

async function openFilledIncomingForm() {
  const services = await renderApp();
  await openNewRecordForm('in');
  await fillRequiredFields('in');
  return services;
}

/** The label of the input that the app last focused. React Native's mock records the calls. */
function getFocusedLabel(): string | undefined {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return (contexts.at(-1) as TextInput | undefined)?.props['aria-label'];
}

/** Android's back button, or the event with which iOS reports a back swipe that it held back. */
function goBackThroughSystem() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else
    fireEvent(screen.getByLabelText('Title'), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

describe('saving', () => {
  test('stores every field of an incoming record', async () => {
    const services = await openFilledIncomingForm();
    await fillField('Sender’s number', ' WB/26/114 ');
    await pickDate('Letter date', '2026-03-16');
    await pickDate('Deadline,', '2026-04-02');
    await fillField('Handler', 'J. Rivera');
    await fillField('Archive location', 'Box 4');
    await fillField('Notes', 'Two copies 📎');

    await saveRecordForm();

    expect(await listStoredRecords(services)).toMatchObject([
      {
        title: 'Meter replacement',
        organization: 'Water Board',
        externalDocNo: 'WB/26/114',
        documentDate: '2026-03-18',
        letterDate: '2026-03-16',
        deadline: '2026-04-02',
        handler: 'J. Rivera',
        archiveLocation: 'Box 4',
        notes: 'Two copies 📎',
      },
    ]);
  });

  test('stores the fields of an outgoing record', async () => {
    const services = await renderApp();
    await openNewRecordForm('out');
    await fillRequiredFields('out');
    await fillField('Signer', 'M. Okafor');
    await pickDate('Issued', '2026-03-17');

    await saveRecordForm();

    expect(await listStoredRecords(services)).toMatchObject([
      { direction: 'out', organization: 'Water Board', signer: 'M. Okafor', documentDate: '2026-03-17' },
    ]);
  });

  test.each(['Save', 'Save and add another'])('a double tap on "%s" stores one record', async (name) => {
    const services = await openFilledIncomingForm();
    const button = screen.getByRole('button', { name });

    // One `act` scope, so that the second tap arrives before the first has disabled the button.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitFor(() => expect(services.system.hapticCount).toBeGreaterThan(0));
    await waitFor(() => expect(screen.queryByDisplayValue('Meter replacement')).toBeNull());
    expect(await listStoredRecords(services)).toHaveLength(1);
  });

  test('a failed write names its cause and keeps the text', async () => {
    const services = await openFilledIncomingForm();
    services.disk.isFull = true;

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Meter replacement');
  });

  test('a second attempt after a failed write gets the first number', async () => {
    const services = await openFilledIncomingForm();
    services.disk.isFull = true;
    await pressButton('Save');
    await screen.findByRole('alert');
    services.disk.isFull = false;

    await saveRecordForm();

    expect(await listStoredRecords(services)).toMatchObject([{ registerNo: 'IN-2026-GEN-0001' }]);
  });

  test('an edit returns to Detail, which shows the change', async () => {
    const services = await createTestServices();
    const record = await createIncomingRecord(services);
    await renderApp(services);
    await openEditForm(record);
    await fillField('Title', 'Corrected title');

    await saveRecordForm();

    expect(await screen.findByRole('heading', { name: 'Corrected title' })).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('check 5: a deadline before the received date shows a field error and saves nothing', async () => {
    const services = await openFilledIncomingForm();
    await pickDate('Received', '2026-05-10');
    await pickDate('Deadline,', '2026-05-01');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(screen.getByRole('alert')).toHaveTextContent('The deadline can’t be before the received date.');
    expect(await listStoredRecords(services)).toEqual([]);
  });

  test('the deadline error clears when the received date is corrected', async () => {
    await openFilledIncomingForm();
    await pickDate('Deadline,', '2026-03-10');
    await screen.findByRole('alert');

    await pickDate('Received', '2026-03-09');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  test('each missing field gets its own error', async () => {
    await renderApp();
    await openNewRecordForm('in');

    await pressButton('Save');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the sender.')).toBeOnTheScreen();
  });

  test('the focus moves to the first invalid field', async () => {
    await openFilledIncomingForm();
    await fillField('Notes', 'a'.repeat(2001));
    await fillField('Handler', 'a'.repeat(81));

    await pressButton('Save');

    await waitFor(() => expect(getFocusedLabel()).toBe('Handler'));
  });
});

describe('typing', () => {
  test.each([
    ['in', ['Title', 'Sender', 'Sender’s number', 'Handler', 'Archive location', 'Notes']],
    ['out', ['Title', 'Recipient', 'Signer', 'Archive location', 'Notes']],
  ] as const)('the return key visits the %s fields from top to bottom', async (direction, labels) => {
    await renderApp();
    await openNewRecordForm(direction);

    for (const [index, label] of labels.slice(0, -1).entries()) {
      fireEvent(screen.getByLabelText(label), 'submitEditing');
      await waitFor(() => expect(getFocusedLabel()).toBe(labels[index + 1]));
    }
  });

  test('a keystroke does not render the other fields again', async () => {
    await openFilledIncomingForm();
    await fillField('Title', 'Meter');
    await screen.findByDisplayValue('Meter');
    await screen.findByText('IN-2026-GEN-0001');
    const notesProps = screen.getByLabelText('Notes').props;

    fireEvent.changeText(screen.getByLabelText('Title'), 'Meters');

    await screen.findByDisplayValue('Meters');
    expect(screen.getByLabelText('Notes').props.onFocus).toBe(notesProps.onFocus);
  });
});

describe('defaults', () => {
  test('a new incoming record has the default handler', async () => {
    const services = await createTestServices();
    await updateSettings(services.database, { defaultHandler: 'J. Rivera' });
    await renderApp(services);

    await openNewRecordForm('in');

    expect(screen.getByLabelText('Handler')).toHaveDisplayValue('J. Rivera');
  });

  test('a new record has the category last used', async () => {
    const services = await createTestServices();
    const { id } = await createCategory(services, { code: 'LEG', name: 'Legal' });
    await createIncomingRecord(services, { categoryId: id });
    await renderApp(services);

    await openNewRecordForm('in');

    expect(await screen.findByRole('button', { name: 'Category, LEG · Legal' })).toBeOnTheScreen();
  });

  describe('after the category last used was deactivated', () => {
    async function renderWithInactiveCategory() {
      const services = await createTestServices();
      const { id } = await createCategory(services, { code: 'ADM', name: 'Administration' });
      const record = await createIncomingRecord(services, { categoryId: id });
      await updateCategory(services, { categoryId: id, name: 'Administration', isActive: false });
      await renderApp(services);
      return record;
    }

    test('a new form does not offer it', async () => {
      await renderWithInactiveCategory();
      await openNewRecordForm('in');

      await pressButton('Category, GEN · General');

      expect(await screen.findAllByRole('radio')).toHaveLength(1);
    });

    test('the form of its record keeps it', async () => {
      await openEditForm(await renderWithInactiveCategory());

      expect(await screen.findByRole('button', { name: 'Category, ADM · Administration' })).toBeOnTheScreen();
    });
  });
});

describe('the status field', () => {
  async function openStatusSheetOfCompletedRecord() {
    const services = await createTestServices();
    const record = await createIncomingRecord(services, { status: 'completed' });
    await renderApp(services);
    await openEditForm(record);
    await pressButton('Status, Completed');
    return services;
  }

  test('does not offer two steps back', async () => {
    await openStatusSheetOfCompletedRecord();

    expect(await screen.findByRole('radio', { name: 'Pending' })).toBeDisabled();
  });

  test('moves one step back after a confirmation', async () => {
    const services = await openStatusSheetOfCompletedRecord();

    await pressControl('radio', 'In progress');
    await answerDialog('Move back');
    await screen.findByRole('button', { name: 'Status, In progress' });
    await saveRecordForm();

    expect(await listStoredRecords(services)).toMatchObject([{ status: 'in_progress' }]);
  });

  test('asks for a location when it is set to archived', async () => {
    await openStatusSheetOfCompletedRecord();

    await pressControl('radio', 'Archived');
    fireEvent.changeText(await screen.findByPlaceholderText('Room 2, shelf B, box 14'), 'Box 9');
    fireEvent(screen.getByPlaceholderText('Room 2, shelf B, box 14'), 'submitEditing');

    await screen.findByRole('button', { name: 'Status, Archived' });
    expect(screen.getByLabelText('Archive location')).toHaveDisplayValue('Box 9');
  });
});

describe('cancelling', () => {
  test('an unchanged form closes without a question', async () => {
    await renderApp();
    await openNewRecordForm('in');

    await pressButton('Cancel');

    expect(await screen.findByText('No incoming documents yet')).toBeOnTheScreen();
  });

  test('a changed form stays open after "Keep editing"', async () => {
    await openFilledIncomingForm();

    await pressButton('Cancel');
    expect(await findDialog()).toHaveTextContent(/Discard changes\?/);
    await answerDialog('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Meter replacement');
  });

  test('the system’s back action asks before it discards a changed form', async () => {
    await openFilledIncomingForm();

    goBackThroughSystem();

    expect(await findDialog()).toHaveTextContent(/Discard changes\?/);
  });

  test('a discarded edit leaves the record as it was', async () => {
    const services = await createTestServices();
    const record = await createIncomingRecord(services);
    await renderApp(services);
    await openEditForm(record);
    await fillField('Title', 'Unintended title');

    await pressButton('Cancel');
    await answerDialog('Discard');

    await waitForRecordDetail();
    expect(await listStoredRecords(services)).toMatchObject([record]);
  });
});
