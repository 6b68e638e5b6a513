import { screen, waitFor } from '@testing-library/react-native';

import { listAttachments } from '../../src/domain/attachments/attachmentReads';
import { findDraft } from '../../src/domain/drafts/drafts';
import {
  addCameraPhoto,
  openNewRecordForm,
  renderEditForm,
  renderFilledForm,
  saveRecordForm,
} from '../support/app/recordFormActions';
import { renderApp, restartApp } from '../support/app/renderApp';
import { answerDialog, fillField, findDialog, pressButton } from '../support/app/userActions';
import { createTestPhoto, listPhotoFileNames } from '../support/register/photoFixtures';
import { listStoredRecords } from '../support/register/registerReads';
import { holdUntilCleanup } from '../support/testCleanup';
import type { TestServices } from '../support/testServices';

function waitForDraft({ database }: TestServices, values: object) {
  return waitFor(async () => expect(await findDraft(database)).toMatchObject({ values }));
}

function waitForNoDraft({ database }: TestServices) {
  return waitFor(async () => expect(await findDraft(database)).toBeNull());
}

async function openHalfFilledForm() {
  const services = await renderFilledForm('in');
  await waitForDraft(services, { organization: 'Water Board' });
  return services;
}

describe('after the process is killed', () => {
  test('a half-filled form comes back with its text', async () => {
    await restartApp(await openHalfFilledForm());

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Meter replacement');
    expect(screen.getByLabelText('Sender')).toHaveDisplayValue('Water Board');
  });

  test('the form saves the photos that it had', async () => {
    const killedServices = await openHalfFilledForm();
    await addCameraPhoto(killedServices);
    const services = await restartApp(killedServices);

    await saveRecordForm();

    const [record] = await listStoredRecords(services);
    expect(await listAttachments(services.database, record.id)).toHaveLength(1);
    expect(await listPhotoFileNames(services)).toHaveLength(2);
  });

  test('a form that waited for the camera comes back with its text and the photo', async () => {
    const services = await renderApp();
    const takePhoto = jest.spyOn(services.photoPicker, 'takePhoto').mockImplementation(holdUntilCleanup);
    await openNewRecordForm('in');
    await fillField('Title', 'Meter replacement');
    await pressButton('Add photo');
    await pressButton('Camera');
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
    services.photoPicker.pendingPhotos.push(await createTestPhoto());

    await restartApp(services);

    expect(await screen.findByText('Photos · 1 of 20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Meter replacement');
  });

  test('the restored form still asks before it is discarded', async () => {
    await restartApp(await openHalfFilledForm());

    await pressButton('Cancel');

    expect(await findDialog()).toHaveTextContent(/Discard changes\?/);
  });

  test('a restored edit changes its record instead of adding one', async () => {
    const { services: killedServices, record } = await renderEditForm();
    await fillField('Title', 'Corrected title');
    await waitForDraft(killedServices, { title: 'Corrected title' });
    const services = await restartApp(killedServices);

    await saveRecordForm();

    expect(await listStoredRecords(services)).toMatchObject([{ id: record.id, title: 'Corrected title' }]);
  });
});

describe('no draft remains', () => {
  test('after a save', async () => {
    const services = await openHalfFilledForm();

    await saveRecordForm();

    expect(await findDraft(services.database)).toBeNull();
  });

  test('after a discard, and none of its photo files', async () => {
    const services = await openHalfFilledForm();
    await addCameraPhoto(services);

    await pressButton('Cancel');
    await answerDialog('Discard');

    await waitForNoDraft(services);
    expect(await listPhotoFileNames(services)).toEqual([]);
  });

  test('after the text is erased and the form is closed', async () => {
    const services = await openHalfFilledForm();
    await fillField('Title', '');
    await fillField('Sender', '');

    await pressButton('Cancel');

    await waitForNoDraft(services);
  });
});
