import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, restartApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/userActions';
import { decodeFirstLabel } from '../support/exports/pdfInspection';
import { createIncomingRecord } from '../support/recordBuilders';
import { createTestServices } from '../support/testServices';

test('the QR code on a printed label opens its record', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title: 'Lease renewal', notes: 'The original is in the safe' });
  await createIncomingRecord(services, { title: 'Road works' });
  await renderApp(services);
  await pressButton(/Lease renewal/);
  await pressButton('More actions');
  await pressButton('Print label');
  await screen.findByText('Your file is ready', {}, { timeout: 60_000 });
  await pressButton('Share');
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));

  services.links.initialUrl = await decodeFirstLabel(services.shareSheet.sharedFiles[0].bytes);
  await restartApp(services);

  expect(await screen.findByText('The original is in the safe')).toBeOnTheScreen();
});
