import { fireEvent, screen } from '@testing-library/react-native';

import { createCategory, updateCategory } from '../../src/domain/categories/categories';
import { updateSettings } from '../../src/domain/settings/settings';
import {
  openEditForm,
  openNewRecordForm,
  renderEditForm,
  renderFilledForm,
  saveRecordForm,
  waitForRecordDetail,
} from '../support/app/recordFormActions';
import { renderApp } from '../support/app/renderApp';
import {
  answerDialog,
  fillField,
  findDialog,
  goBackThroughSystem,
  pressButton,
  pressControl,
} from '../support/app/userActions';
import { createIncomingRecord } from '../support/recordBuilders';
import { listStoredRecords } from '../support/register/registerReads';
import { createTestServices } from '../support/testServices';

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
    const { services } = await renderEditForm({ status: 'completed' });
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
    fireEvent.changeText(await screen.findByPlaceholderText(/box 14/), 'Box 9');
    fireEvent(screen.getByPlaceholderText(/box 14/), 'submitEditing');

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
    await renderFilledForm('in');

    await pressButton('Cancel');
    expect(await findDialog()).toHaveTextContent(/Discard changes\?/);
    await answerDialog('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Meter replacement');
  });

  test('the system’s back action asks before it discards a changed form', async () => {
    await renderFilledForm('in');

    goBackThroughSystem(screen.getByLabelText('Title'));

    expect(await findDialog()).toHaveTextContent(/Discard changes\?/);
  });

  test('a discarded edit leaves the record as it was', async () => {
    const { services, record } = await renderEditForm();
    await fillField('Title', 'Unintended title');

    await pressButton('Cancel');
    await answerDialog('Discard');

    await waitForRecordDetail();
    expect(await listStoredRecords(services)).toMatchObject([record]);
  });
});
