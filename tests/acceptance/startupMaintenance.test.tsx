import { screen, waitFor } from '@testing-library/react-native';

import { pickPhotos } from '../../src/domain/attachments/pendingPhotos';
import { openRecordDetail } from '../support/app/recordFormActions';
import { renderApp, restartApp } from '../support/app/renderApp';
import { findDialog, pressButton } from '../support/app/userActions';
import { createIncomingRecord } from '../support/recordBuilders';
import { createTestPhoto, listTemporaryFileNames, writeTestPhoto } from '../support/register/photoFixtures';
import { holdUntilCleanup } from '../support/testCleanup';
import { createTestServices, type TestServices } from '../support/testServices';

/** Files carry the host's time, and the cleanup deletes only those from before the launch. */
function advanceClockPastEveryFile(services: TestServices) {
  services.clock.setNow(new Date(Date.now() + 3_600_000).toISOString());
}

test('a photo taken while Android ended the app reaches its record, which opens', async () => {
  const services = await createTestServices();
  const record = await createIncomingRecord(services);
  const takePhoto = jest.spyOn(services.photoPicker, 'takePhoto').mockImplementation(holdUntilCleanup);
  await renderApp(services);
  await openRecordDetail(record);
  await pressButton('Add photo');
  await pressButton('Camera');
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());

  services.photoPicker.pendingPhotos.push(await createTestPhoto());
  advanceClockPastEveryFile(services);
  await restartApp(services);

  expect(await screen.findByText('Photos · 1 of 20')).toBeOnTheScreen();
});

test('a pending photo that cannot be saved is reported', async () => {
  const services = await createTestServices();
  await pickPhotos(services, { recordId: (await createIncomingRecord(services)).id, source: 'camera' });
  services.photoPicker.pendingPhotos.push(new Uint8Array([1, 2, 3]));

  await renderApp(services);

  expect(await findDialog()).toHaveTextContent(/Photo could not be saved/);
});

test('a launch deletes the temporary files of an earlier one', async () => {
  const services = await createTestServices();
  await writeTestPhoto(services);
  advanceClockPastEveryFile(services);

  await renderApp(services);

  await waitFor(async () => expect(await listTemporaryFileNames(services)).toEqual([]));
});
