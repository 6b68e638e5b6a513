import { screen, waitFor } from '@testing-library/react-native';

import { listFeedback } from '../../src/domain/feedback/feedback';
import { getSettings } from '../../src/domain/settings/settings';
import { renderApp } from '../support/app/renderApp';
import { openSettingsScreen } from '../support/app/settingsActions';
import { fillField, openTab, pressButton, pressButtonTwice, pressControl } from '../support/app/userActions';

describe('feedback', () => {
  // Any use of a network API fails the test: see setUpEveryTest.ts.
  test('check 12: Send saves the entry and opens the share sheet with its text', async () => {
    const services = await openSettingsScreen('Feedback');

    await fillField('Your feedback', 'Please add a dark PDF');
    await pressButton('Send');

    await waitFor(() => expect(services.shareSheet.sharedTexts).toEqual(['Please add a dark PDF']));
    expect(await listFeedback(services.database)).toMatchObject([
      { text: 'Please add a dark PDF', rating: null },
    ]);
  });

  test('a double tap on Send saves one entry', async () => {
    const services = await openSettingsScreen('Feedback');
    await fillField('Your feedback', 'Quick');

    await pressButtonTwice('Send');

    await waitFor(() => expect(services.shareSheet.sharedTexts).toEqual(['Quick']));
    expect(await listFeedback(services.database)).toHaveLength(1);
  });

  test('shares the rating with the text', async () => {
    const services = await openSettingsScreen('Feedback');

    await fillField('Your feedback', 'Quick');
    await pressControl('radio', '4 of 5 stars');
    await pressButton('Send');

    await waitFor(() => expect(services.shareSheet.sharedTexts).toEqual(['Quick\n\nRating: 4 of 5']));
  });

  test('lists a saved entry under earlier feedback', async () => {
    await openSettingsScreen('Feedback');

    await fillField('Your feedback', 'Quick');
    await pressButton('Send');

    expect(await screen.findByText('Earlier feedback')).toBeOnTheScreen();
    expect(screen.getByText('Quick')).toBeOnTheScreen();
  });

  test('refuses empty text', async () => {
    const services = await openSettingsScreen('Feedback');

    await fillField('Your feedback', '   ');
    await pressButton('Send');

    expect(await screen.findByText('Write your feedback first.')).toBeOnTheScreen();
    expect(await listFeedback(services.database)).toEqual([]);
  });

  test('keeps the text when the write fails', async () => {
    const services = await openSettingsScreen('Feedback');
    await fillField('Your feedback', 'Quick');
    services.disk.isFull = true;

    await pressButton('Send');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue('Quick');
  });
});

describe('default handler', () => {
  test('shows the saved, trimmed name in Settings', async () => {
    await openSettingsScreen('Default handler');

    await fillField('Handler', '  J. Rivera ');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Default handler, J. Rivera' })).toBeOnTheScreen();
  });

  test('counts an emoji as one character', async () => {
    const services = await openSettingsScreen('Default handler');

    await fillField('Handler', '📮'.repeat(80));
    await pressButton('Save');

    await waitFor(async () =>
      expect((await getSettings(services.database)).defaultHandler).toBe('📮'.repeat(80)),
    );
  });

  test('refuses a name past the limit instead of cutting it', async () => {
    const services = await openSettingsScreen('Default handler');

    await fillField('Handler', 'x'.repeat(81));
    await pressButton('Save');

    expect(await screen.findByText('Use at most 80 characters. This has 81.')).toBeOnTheScreen();
    expect((await getSettings(services.database)).defaultHandler).toBe('');
  });
});

describe('about', () => {
  test('says that the data is local and that uninstalling removes it', async () => {
    await openSettingsScreen('About');

    expect(await screen.findByText('Stored on this phone only')).toBeOnTheScreen();
    expect(screen.getByText('Uninstalling removes everything')).toBeOnTheScreen();
  });

  test('shows the storage that photos use', async () => {
    const services = await renderApp();
    await services.files.writeBytes(
      `${services.registerDirectory}/photos/large.jpg`,
      new Uint8Array(1_500_000),
    );

    await openTab('Settings');
    await pressButton('About');

    expect(await screen.findByText('1.5 MB')).toBeOnTheScreen();
  });
});
