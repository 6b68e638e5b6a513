import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** A debug build keeps these: it reaches Metro over the network and draws its errors in an overlay. */
const DEBUG_ONLY_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

const RELEASE_MANIFEST = [
  '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
  ...DEBUG_ONLY_PERMISSIONS.map(
    (name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`,
  ),
  '</manifest>',
  '',
].join('\n');

/** Gradle gives a build type's manifest priority over the main one and over those of all libraries. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const releaseDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      mkdirSync(releaseDirectory, { recursive: true });
      writeFileSync(join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

export default withOfflineRelease;
