import { renderAsync, screen, waitFor } from '@testing-library/react-native';

import { createOnScreenDialogs } from '../../../dev/standIns/onScreenDialogs';
import { App } from '../../../src/App';
import { registerCleanup } from '../testCleanup';
import {
  createTestServices,
  restartTestServices,
  type TestAppServices,
  type TestServices,
} from '../testServices';
import { auditScreen } from './auditScreen';

/** With a cold Jest cache, the first launch transforms React Native and most of the app. */
const LAUNCH_TIMEOUT_MS = 240_000;

/**
 * The app does real asynchronous work that no `act` scope can enclose, so it runs on React's own
 * scheduler, as on a phone, and tests wait for what they expect with `findBy` and `waitFor`.
 */
function disableActEnvironment() {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  registerCleanup(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true }));
}

/** Launches the app on the storage of `services`, and resolves once the splash screen is hidden. */
export async function launchApp(services: TestAppServices) {
  const { dialogs, DialogHost } = createOnScreenDialogs();
  disableActEnvironment();
  services.system.isSplashScreenVisible = true;
  const { toJSON, unmountAsync } = await renderAsync(
    <>
      <App services={{ ...services, dialogs }} />
      <DialogHost />
    </>,
  );
  registerCleanup(unmountAsync);
  registerCleanup(() => {
    const isMounted = toJSON() !== null;
    if (isMounted) auditScreen();
  });
  await waitFor(() => expect(services.system.isSplashScreenVisible).toBe(false), {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/**
 * Launches the app on `services`, or on a new register. The app opens a connection of its own, so it
 * does not refresh after a write through `services.database`: seed first.
 */
export async function renderApp(services?: TestServices): Promise<TestServices> {
  const testServices = services ?? (await createTestServices());
  await launchApp(testServices);
  return testServices;
}

/** Ends the app as the system does, with no chance to save anything, and launches it again. */
export async function restartApp(services: TestAppServices): Promise<TestServices> {
  services.sqlite.closeAllConnections();
  await screen.unmountAsync();
  return renderApp(await restartTestServices(services));
}
