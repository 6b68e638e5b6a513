import { fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from '../testServices';
import { renderApp } from './renderApp';
import { openTab, pressButton } from './userActions';

/** Launches the app and opens the screen whose row in Settings starts with `title`. */
export async function openSettingsScreen(title: string, services?: TestServices) {
  const appServices = await renderApp(services);
  await openTab('Settings');
  await pressButton(new RegExp(`^${title}`));
  return appServices;
}

export async function toggleSwitch(name: string) {
  const control = await screen.findByRole('switch', { name, disabled: false });
  // The native component names its state `value` on iOS and `on` on Android.
  fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
}
