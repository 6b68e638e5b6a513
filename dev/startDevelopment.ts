import { spawn } from 'node:child_process';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';
import { getStandInPort, METRO_PORT, PREVIEW_ORIGIN, PREVIEW_URL } from './preview/ports';
import { startStandInServer } from './preview/server/standInServer';
import { createWorkspaceDevice } from './preview/server/workspaceDevice';

/** One Metro serves index.ts to a phone's development build and dev/index.tsx to the browser preview. */
async function startDevelopment() {
  await startStandInServer({
    port: getStandInPort(METRO_PORT),
    allowedOrigin: PREVIEW_ORIGIN,
    createDevice: createWorkspaceDevice,
  });
  console.log(`\nBrowser preview: ${PREVIEW_URL}\n`);

  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--port', String(METRO_PORT)],
    {
      stdio: 'inherit',
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_FOLDER: 'dev/public' },
    },
  );
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => metro.kill(signal));
  }
}

void startDevelopment();
