import { fireEvent, render, screen } from '@testing-library/react-native';

import { createLocalization } from '../i18n/localization';
import { LocalizationContext } from '../i18n/useLocalization';
import { SearchField } from './SearchField';

const onSearch = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  onSearch.mockClear();
  render(
    <LocalizationContext value={createLocalization({ languageTags: ['en-GB'], regionCode: 'GB' })}>
      <SearchField onSearch={onSearch} />
    </LocalizationContext>,
  );
});

afterEach(() => jest.useRealTimers());

function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search records'), text);
}

test('searches once, 250 ms after the last keystroke', () => {
  typeText('wa');
  jest.advanceTimersByTime(249);
  typeText('water');
  jest.advanceTimersByTime(249);
  expect(onSearch).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);

  expect(onSearch.mock.calls).toEqual([['water']]);
});

test('the return key searches at once', () => {
  typeText('water');

  fireEvent(screen.getByLabelText('Search records'), 'submitEditing');

  expect(onSearch.mock.calls).toEqual([['water']]);
});

test('clearing the field cancels the pending search', () => {
  typeText('water');

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  jest.advanceTimersByTime(250);

  expect(onSearch.mock.calls).toEqual([['']]);
});
