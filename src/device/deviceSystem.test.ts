import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales, type Locale } from 'expo-localization';

import { deviceCryptography, deviceSystem } from './deviceSystem';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array<ArrayBuffer>) => crypto.subtle.digest(algorithm, bytes),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setLocales(locales: Pick<Locale, 'languageTag' | 'regionCode'>[]) {
  jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);
}

test('writes a SHA-256 as lowercase hexadecimal with its leading zeros', async () => {
  const hash = await deviceCryptography.computeSha256(new TextEncoder().encode('abc'));

  expect(hash).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

test('lists the languages in order, with the region of the first', () => {
  setLocales([
    { languageTag: 'es-MX', regionCode: 'US' },
    { languageTag: 'en-GB', regionCode: 'GB' },
  ]);

  expect(deviceSystem.getLocale()).toEqual({ languageTags: ['es-MX', 'en-GB'], regionCode: 'US' });
});

test('drops the regional preferences from a language tag', () => {
  setLocales([{ languageTag: 'zh-Hans-CN-u-ca-chinese-fw-mon', regionCode: 'CN' }]);

  expect(deviceSystem.getLocale().languageTags).toEqual(['zh-Hans-CN']);
});

test('reports the version of the installed build', () => {
  expect(deviceSystem.appVersion).toBe('1.2.3');
});

test('acquires and releases a wake lock under the same tag', () => {
  deviceSystem.acquireWakeLock('backup');
  deviceSystem.releaseWakeLock('backup');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('backup');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('backup');
});
