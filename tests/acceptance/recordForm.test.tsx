import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import {
  openNewRecordForm,
  renderEditForm,
  renderFilledForm,
  saveRecordForm,
} from '../support/app/recordFormActions';
import { renderApp } from '../support/app/renderApp';
import { fillField, pickDate, pressButton, pressButtonTwice } from '../support/app/userActions';
import { listStoredRecords } from '../support/register/registerReads';
import { registerCleanup } from '../support/testCleanup';
import { createTestServices } from '../support/testServices';

/** The label of the input that the app last focused. React Native's mock records the calls. */
function getFocusedLabel(): string | undefined {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return (contexts.at(-1) as TextInput | undefined)?.props['aria-label'];
}

describe('saving', () => {
  test('stores every field of an incoming record', async () => {
    const services = await renderFilledForm('in');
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
    const services = await renderFilledForm('out');
    await fillField('Signer', 'M. Okafor');
    await pickDate('Issued', '2026-03-17');

    await saveRecordForm();

    expect(await listStoredRecords(services)).toMatchObject([
      { direction: 'out', organization: 'Water Board', signer: 'M. Okafor', documentDate: '2026-03-17' },
    ]);
  });

  test.each(['Save', 'Save and add another'])('a double tap on "%s" stores one record', async (name) => {
    const services = await renderFilledForm('in');

    await pressButtonTwice(name);

    await waitFor(() => expect(services.system.hapticCount).toBeGreaterThan(0));
    await waitFor(() => expect(screen.queryByDisplayValue('Meter replacement')).not.toBeOnTheScreen());
    expect(await listStoredRecords(services)).toHaveLength(1);
  });

  test('does not wait for reminders that are still being scheduled', async () => {
    const services = await createTestServices();
    const replaceSchedule = jest
      .spyOn(services.notifications, 'replaceSchedule')
      .mockReturnValue(new Promise((resolve) => registerCleanup(() => resolve())));
    await renderFilledForm('in', services);
    await waitFor(() => expect(replaceSchedule).toHaveBeenCalled());

    await saveRecordForm();

    expect(await listStoredRecords(services)).toHaveLength(1);
  });

  test('a failed write names its cause and keeps the text', async () => {
    const services = await renderFilledForm('in');
    services.disk.isFull = true;

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Meter replacement');
  });

  test('a second attempt after a failed write gets the first number', async () => {
    const services = await renderFilledForm('in');
    services.disk.isFull = true;
    await pressButton('Save');
    await screen.findByRole('alert');
    services.disk.isFull = false;

    await saveRecordForm();

    expect(await listStoredRecords(services)).toMatchObject([{ registerNo: 'IN-2026-GEN-0001' }]);
  });

  test('an edit returns to Detail, which shows the change', async () => {
    await renderEditForm();
    await fillField('Title', 'Corrected title');

    await saveRecordForm();

    expect(await screen.findByRole('heading', { name: 'Corrected title' })).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('check 5: a deadline before the received date shows a field error and saves nothing', async () => {
    const services = await renderFilledForm('in');
    await pickDate('Received', '2026-05-10');
    await pickDate('Deadline,', '2026-05-01');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(screen.getByRole('alert')).toHaveTextContent(
      'The deadline cannot be before the received date. Choose a later date.',
    );
    expect(await listStoredRecords(services)).toEqual([]);
  });

  test('the deadline error clears when the received date is corrected', async () => {
    await renderFilledForm('in');
    await pickDate('Deadline,', '2026-03-10');
    await screen.findByRole('alert');

    await pickDate('Received', '2026-03-09');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('each missing field gets its own error', async () => {
    await renderApp();
    await openNewRecordForm('in');

    await pressButton('Save');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the sender.')).toBeOnTheScreen();
  });

  test('the focus moves to the first invalid field', async () => {
    await renderFilledForm('in');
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
    await renderFilledForm('in');
    await fillField('Title', 'Meter');
    await screen.findByDisplayValue('Meter');
    await screen.findByText('IN-2026-GEN-0001');
    const notesProps = screen.getByLabelText('Notes').props;

    fireEvent.changeText(screen.getByLabelText('Title'), 'Meters');

    await screen.findByDisplayValue('Meters');
    expect(screen.getByLabelText('Notes').props.onFocus).toBe(notesProps.onFocus);
  });
});
