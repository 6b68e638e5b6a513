import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { auditScreen } from './auditScreen';

type Name = string | RegExp;

/** System dialogs sit above every sheet, although an open sheet marks its siblings as hidden. */
const ABOVE_SHEETS = { includeHiddenElements: true };

function matchPrefix(prefix: string): RegExp {
  return new RegExp(`^${prefix.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
}

/**
 * `userEvent.press` holds for real time, which a slow machine stretches into a long press.
 * `fireEventAsync.press` waits for the handler, which may itself be waiting for a dialog's answer.
 */
async function pressElement(element: ReactTestInstance) {
  await act(async () => void fireEvent.press(element));
}

/** Waits for an enabled control with this role and accessible name, then presses it. */
export async function pressControl(role: string, name: Name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  auditScreen();
  await pressElement(control);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Presses twice in one `act` scope, so that the second press precedes the render that the first causes. */
export async function pressButtonTwice(name: Name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function openTab(name: 'Ledger' | 'Search' | 'Export' | 'Settings') {
  // React Navigation gives a tab the button role on iOS.
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** Focuses the field and replaces its text. The field keeps the focus. */
export async function fillField(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
}

/** Waits for an alert. Assert on it with `toHaveTextContent(/.../)`. */
export function findDialog() {
  return screen.findByTestId('dialog', ABOVE_SHEETS);
}

export function queryDialog() {
  return screen.queryByTestId('dialog', ABOVE_SHEETS);
}

/** Waits for an alert, then presses its button `name`. */
export async function answerDialog(name: Name) {
  await pressElement(within(await findDialog()).getByRole('button', { name, ...ABOVE_SHEETS }));
}

/** Presses the button whose name starts with `fieldLabel`, then picks `date` (`YYYY-MM-DD`). */
export async function pickDate(fieldLabel: Name, date: string) {
  await pressButton(typeof fieldLabel === 'string' ? matchPrefix(fieldLabel) : fieldLabel);
  const picker = within(await screen.findByTestId('date-picker', ABOVE_SHEETS));
  fireEvent.changeText(picker.getByLabelText('YYYY-MM-DD', ABOVE_SHEETS), date);
  await pressElement(picker.getByRole('button', { name: 'OK', ...ABOVE_SHEETS }));
}

/** Sends the app to the background or brings it back, through React Native's `AppState` mock. */
export function changeAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(([type], index) => {
    const subscription = results[index]?.value as { remove: jest.Mock };
    return type === 'change' && subscription.remove.mock.calls.length === 0;
  });
  AppState.currentState = status;
  act(() => activeCalls.forEach(([, listener]) => listener(status)));
}

/** Android's back button, or the event with which iOS reports a back swipe that it held back. */
export function goBackThroughSystem(elementOnScreen: Parameters<typeof fireEvent>[0]) {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(elementOnScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}
