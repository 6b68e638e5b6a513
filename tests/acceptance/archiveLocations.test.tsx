import { waitFor } from '@testing-library/react-native';

import { listRowTitles, renderLetters } from '../support/app/listActions';
import { openTab, pressButton } from '../support/app/userActions';
import { stubPrinter } from '../support/exports/exportFixtures';

test('an archive location shows its count and opens its records', async () => {
  await renderLetters([
    { archiveLocation: 'Box 7' },
    { archiveLocation: 'Box 8' },
    { archiveLocation: 'Box 7', direction: 'out' },
  ]);
  await openTab('Search');
  await pressButton('Browse by archive location');

  await pressButton('Box 7, 2 records');

  await waitFor(() => expect(listRowTitles()).toEqual(['Letter 3', 'Letter 1']));
});

test('a box list is created and shared as a PDF', async () => {
  const services = await renderLetters([{ archiveLocation: 'Box 7' }]);
  stubPrinter(services);
  await pressButton('Overview');
  await pressButton('Browse by archive location');
  await pressButton('Box 7, 1 record');

  await pressButton('Create box list PDF');
  await pressButton('Share');

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/^Box.list.+7.*\.pdf$/) },
    ]),
  );
});
