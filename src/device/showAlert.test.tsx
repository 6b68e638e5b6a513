import { Alert, AppState, Platform } from 'react-native';

import { showAlert } from './showAlert';

beforeEach(() => {
  AppState.currentState = 'active';
});

function openAlert() {
  const alert = jest.spyOn(Alert, 'alert').mockClear();
  const answer = showAlert({
    title: 'Delete this record?',
    message: 'Its number stays used.',
    actions: [
      { id: 'void', label: 'Void' },
      { id: 'delete', label: 'Delete', isDestructive: true },
    ],
    cancelLabel: 'Cancel',
  });
  const [, , buttons = [], options] = alert.mock.calls[0] ?? [];
  return {
    answer,
    buttons,
    options,
    findButton: (label: string) => buttons.find(({ text }) => text === label),
  };
}

test('resolves to the id of the pressed action', async () => {
  const { answer, findButton } = openAlert();

  findButton('Delete')?.onPress?.();

  expect(await answer).toBe('delete');
});

test('resolves to null on Cancel', async () => {
  const { answer, findButton } = openAlert();

  findButton('Cancel')?.onPress?.();

  expect(await answer).toBeNull();
});

test('resolves to null when Android back dismisses it', async () => {
  const { answer, options } = openAlert();

  options?.onDismiss?.();

  expect(await answer).toBeNull();
});

test('marks a destructive action', () => {
  expect(openAlert().findButton('Delete')?.style).toBe('destructive');
});

test('gives the first action the primary position of the platform', () => {
  expect(openAlert().buttons.map(({ text }) => text)).toEqual(
    Platform.select({ ios: ['Cancel', 'Void', 'Delete'], android: ['Cancel', 'Delete', 'Void'] }),
  );
});

describe('while the app is in the background', () => {
  beforeEach(() => {
    AppState.currentState = 'background';
  });

  test('shows nothing', () => {
    openAlert();

    expect(Alert.alert).not.toHaveBeenCalled();
  });

  test('shows the alert when the app returns', () => {
    openAlert();
    const [, onStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];

    onStateChange?.('active');

    expect(Alert.alert).toHaveBeenCalledTimes(1);
  });
});
