import { nativeApplicationVersion } from 'expo-application';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { Cryptography, System } from '../services/system';

export const deviceCryptography: Cryptography = {
  createId: () => randomUUID(),
  async computeSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};

/** Android appends its regional preferences, such as a calendar, and the register's dates are Gregorian. */
function removeUnicodeExtension(languageTag: string): string {
  return languageTag.replace(/-u-.*/, '');
}

export const deviceSystem: System = {
  appVersion: nativeApplicationVersion ?? '',
  getLocale() {
    const locales = getLocales();
    return {
      languageTags: locales.map(({ languageTag }) => removeUnicodeExtension(languageTag)),
      regionCode: locales[0].regionCode,
    };
  },
  openAppSettings: () => Linking.openSettings(),
  // A device that cannot vibrate is no reason to fail the save that asked for it.
  playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  hideSplashScreen: () => hide(),
  // Both reject on Android while there is no activity, and so no window to keep on.
  acquireWakeLock: (lockId) => void activateKeepAwakeAsync(lockId).catch(() => undefined),
  releaseWakeLock: (lockId) => void deactivateKeepAwake(lockId).catch(() => undefined),
};
