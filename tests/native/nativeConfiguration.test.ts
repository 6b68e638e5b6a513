import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/expoCli';
import { dependencies } from '../../package.json';
import { NATIVE_STRINGS } from '../../plugins/nativeStrings';
import { typography } from '../../src/ui/tokens';

// The tokens read only the platform's name.
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src/ui/colors.ts'];
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const INFO_PLIST = 'ios/DocRegister/Info.plist';

let projectDirectory: string;

function runNodeScript(...parameters: string[]): string {
  const env = { ...EXPO_ENVIRONMENT, CI: '1', NODE_ENV: 'development' } as const;
  return execFileSync(process.execPath, parameters, {
    cwd: projectDirectory,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function resolveLinkedModules(platform: 'android' | 'apple') {
  const output = runNodeScript(
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    platform,
    '--json',
  );
  return (JSON.parse(output) as { modules: { packageName: string; appDelegateSubscribers?: string[] }[] })
    .modules;
}

function readProjectFile(relativePath: string): string {
  return readFileSync(join(projectDirectory, relativePath), 'utf8');
}

function listLibraryManifests(): string[] {
  const packageNames = [
    ...Object.keys(dependencies),
    ...resolveLinkedModules('android').map((module) => module.packageName),
  ];
  return packageNames
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(projectDirectory, path)));
}

/** What the manifest merger keeps: every permission that a manifest declares and none removes. */
function listMergedPermissions(manifestPaths: string[]): string[] {
  const elements = manifestPaths.flatMap(
    (path) => readProjectFile(path).match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = (element: string) =>
    /android:name="(?:android\.permission\.)?([^"]*)"/.exec(element)?.[1] ?? '';
  const removedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

// Prebuild generates the native projects from the configuration. It needs no native SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'register-prebuild-'));
  for (const path of PROJECT_FILES) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runNodeScript(EXPO_CLI_PATH, 'prebuild', '--no-install');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('a release build has no network, microphone or overlay permission', () => {
    expect(listMergedPermissions([RELEASE_MANIFEST, MAIN_MANIFEST, ...listLibraryManifests()])).toEqual([
      'CAMERA',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('a debug build can reach Metro', () => {
    expect(listMergedPermissions([MAIN_MANIFEST])).toContain('INTERNET');
  });

  test.each([
    ['firebase-messaging', 'c2dm.permission.RECEIVE'],
    ['ShortcutBadger', 'launcher.permission.WRITE_SETTINGS'],
    ['installreferrer', 'BIND_GET_INSTALL_REFERRER_SERVICE'],
  ])('the permission that %s adds, %s, is removed', (_libraryName, permissionName) => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain(`${permissionName}" tools:node="remove"`);
  });

  test('expo-image-picker writes into the directory that devicePhotoPicker recovers photos from', () => {
    const sourceDirectory = 'node_modules/expo-image-picker/android/src/main/java/expo/modules/imagepicker';

    expect(readProjectFile(`${sourceDirectory}/ImagePickerConstants.kt`)).toContain(
      'CACHE_DIR_NAME = "ImagePicker"',
    );
  });

  test('cloud backup is off', () => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test('the app opens its links', () => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain('<data android:scheme="docregister"/>');
  });

  test('the launcher icon has a monochrome layer', () => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });

  test.each(Object.entries(typography))('the font of text variant %s is embedded', (_variant, font) => {
    const resourceName = font.fontFamily.toLowerCase().replaceAll(' ', '_');

    expect(readProjectFile(`android/app/src/main/res/font/xml_${resourceName}.xml`)).toContain(
      `fontWeight="${font.fontWeight}"`,
    );
  });
});

describe('iOS', () => {
  test('there is no entitlement, so neither push nor iCloud', () => {
    expect(readProjectFile('ios/DocRegister/DocRegister.entitlements')).not.toContain('<key>');
  });

  test('the backup exclusion runs at launch', () => {
    const subscribers = resolveLinkedModules('apple').flatMap((module) => module.appDelegateSubscribers);

    expect(subscribers).toContain('BackupExclusionSubscriber');
  });

  test.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes', 'UIFileSharingEnabled'])(
    'Info.plist has no %s',
    (key) => {
      expect(readProjectFile(INFO_PLIST)).not.toContain(key);
    },
  );

  test('the app opens its links', () => {
    expect(readProjectFile(INFO_PLIST)).toContain('<string>docregister</string>');
  });

  test.each(Object.entries(NATIVE_STRINGS))(
    'the camera prompt states its purpose in %s',
    (languageTag, strings) => {
      expect(readProjectFile(`ios/DocRegister/Supporting/${languageTag}.lproj/InfoPlist.strings`)).toContain(
        strings.cameraPurpose,
      );
    },
  );
});

test('no update, analytics or crash service is installed', () => {
  const packageNames = readdirSync('node_modules');

  expect(
    packageNames.filter((name) =>
      /^expo-(updates|insights|observe)$|sentry|firebase|bugsnag|analytics/.test(name),
    ),
  ).toEqual([]);
});
