export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** The project uses no Expo account or service, so the CLI has nothing to contact. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
