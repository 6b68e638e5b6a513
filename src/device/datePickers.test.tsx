import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createLocalization } from '../i18n/localization';
import { LocalizationContext } from '../i18n/useLocalization';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const PICKED_INSTANT = new Date(2026, 4, 1, 12);

function buildProps() {
  return { title: 'Deadline', initialDate: '2026-03-18', onSelect: jest.fn(), onDismiss: jest.fn() };
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

  test('opens once, at local noon of the initial date', () => {
    render(<AndroidDatePicker {...buildProps()} />);

    screen.rerender(<AndroidDatePicker {...buildProps()} />);

    expect(open.mock.calls).toEqual([[expect.objectContaining({ value: new Date(2026, 2, 18, 12) })]]);
  });

  test('reports the picked day as a calendar date', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    open.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_INSTANT);

    expect(props.onSelect).toHaveBeenCalledWith('2026-05-01');
  });

  test('reports a dialog that fails to open as dismissed', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    open.mock.lastCall?.[0].onError?.(new Error('No activity'));

    expect(props.onDismiss).toHaveBeenCalled();
  });

  test('closes the dialog when it unmounts', () => {
    render(<AndroidDatePicker {...buildProps()} />).unmount();

    expect(dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  function renderAndPickDate() {
    const props = buildProps();
    render(
      <LocalizationContext value={createLocalization({ languageTags: ['en-GB'], regionCode: 'GB' })}>
        <IosDatePicker {...props} />
      </LocalizationContext>,
    );
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, PICKED_INSTANT);
    return props;
  }

  test('reports the picked day on Done', () => {
    const { onSelect } = renderAndPickDate();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([['2026-05-01']]);
  });

  test('reports no date when dismissed', () => {
    const { onSelect, onDismiss } = renderAndPickDate();

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(onDismiss).toHaveBeenCalled();
    expect(onSelect).not.toHaveBeenCalled();
  });
});
