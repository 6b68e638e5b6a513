export interface Clock {
  getNow(): Date;
}

export interface Cryptography {
  createId(): string;
  /** Lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

export interface DeviceLocale {
  /** The user's languages as BCP 47 tags, most preferred first. */
  languageTags: string[];
  regionCode: string | null;
}

/** App links, from the system (a scanned label) and from tapped notifications. */
export interface Links {
  getInitialUrl(): Promise<string | null>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface System {
  appVersion: string;
  getLocale(): DeviceLocale;
  openAppSettings(): Promise<void>;
  playHaptic(): void;
  hideSplashScreen(): void;
  /** The screen stays on until every `lockId` is released. */
  acquireWakeLock(lockId: string): void;
  releaseWakeLock(lockId: string): void;
}
