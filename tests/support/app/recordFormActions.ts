import { screen } from '@testing-library/react-native';

import type { Direction, RecordInput, RegisterRecord } from '../../../src/domain/records/record';
import { createIncomingRecord } from '../recordBuilders';
import { createTestPhoto } from '../register/photoFixtures';
import { createTestServices, type TestServices } from '../testServices';
import { renderApp } from './renderApp';
import { fillField, pressButton, pressControl } from './userActions';

/** From the Ledger. */
export async function openNewRecordForm(direction: Direction) {
  if (direction === 'out') await pressControl('radio', 'Outgoing');
  await pressButton(direction === 'in' ? 'New incoming record' : 'New outgoing record');
  await screen.findByLabelText('Title');
}

/** From the Ledger. */
export async function openRecordDetail({ direction, registerNo }: RegisterRecord) {
  if (direction === 'out') await pressControl('radio', 'Outgoing');
  await pressButton(new RegExp(registerNo));
}

/** From the Ledger. */
export async function openEditForm(record: RegisterRecord) {
  await openRecordDetail(record);
  await pressButton('Edit');
  await screen.findByLabelText('Title');
}

export async function fillRequiredFields(direction: Direction) {
  await fillField('Title', 'Meter replacement');
  await fillField(direction === 'in' ? 'Sender' : 'Recipient', 'Water Board');
}

/** Record detail is the only screen with this button. */
export function waitForRecordDetail() {
  return screen.findByRole('button', { name: 'More actions' });
}

export async function saveRecordForm() {
  await pressButton('Save');
  await waitForRecordDetail();
}

/** Takes the open form's first photo and waits until it is in the strip. */
export async function addCameraPhoto(services: TestServices) {
  services.photoPicker.queuedPhotos.push(await createTestPhoto());
  await pressButton('Add photo');
  await pressButton('Camera');
  await screen.findByText('Photos · 1 of 20');
}

/** Launches the app and opens a new form whose required fields are filled. */
export async function renderFilledForm(direction: Direction, seededServices?: TestServices) {
  const services = await renderApp(seededServices);
  await openNewRecordForm(direction);
  await fillRequiredFields(direction);
  return services;
}

/** Launches the app with one incoming record and opens its form. */
export async function renderEditForm(overrides: Partial<RecordInput> = {}) {
  const services = await createTestServices();
  const record = await createIncomingRecord(services, overrides);
  await renderApp(services);
  await openEditForm(record);
  return { services, record };
}
