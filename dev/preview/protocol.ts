import { parse, stringify } from 'devalue';
import type { QueryResult } from 'kysely';

import type { StoragePath } from '../../src/services/files';
import type { TypedFile } from '../../src/services/sharing';
import type { DeviceLocale } from '../../src/services/system';
import type { ExternalFile } from '../standIns/fakeSharing';

/** The services whose asynchronous methods the page forwards to the stand-in server. */
export type RemoteServiceName =
  | 'cryptography'
  | 'documentPicker'
  | 'files'
  | 'fileViewer'
  | 'imageConverter'
  | 'links'
  | 'notifications'
  | 'photoPicker'
  | 'printer'
  | 'shareSheet'
  | 'system';

/** What the page needs to answer the services' synchronous methods by itself. */
export interface Environment {
  appVersion: string;
  locale: DeviceLocale;
  /** ISO 8601, or null for the real clock. */
  fixedNow: string | null;
  /** Followed by a storage path, the file's absolute path. */
  systemPathPrefix: string;
  /** Followed by a storage path, the file's URL on the stand-in server. */
  fileUrlPrefix: string;
}

export interface Faults {
  isPermissionDenied: boolean;
  isDiskFull: boolean;
  isPrinterBroken: boolean;
}

export interface ServerFunctions {
  getEnvironment(): Environment;
  callService(serviceName: RemoteServiceName, methodName: string, parameters: unknown[]): Promise<unknown>;
  /** Resolves to an id for `readSavedFile`, or to null when the user cancels. */
  saveFile(file: TypedFile): Promise<number | null>;
  readSavedFile(savedFileId: number, destination: StoragePath): Promise<void>;
  /** Resolves to a connection id. */
  openConnection(path: StoragePath): Promise<number>;
  executeSql(
    connectionId: number,
    sql: string,
    parameters: readonly unknown[],
  ): Promise<QueryResult<unknown>>;
  closeConnection(connectionId: number): Promise<void>;
  setFaults(faults: Faults): void;
  eraseData(): Promise<void>;
}

export interface PageFunctions {
  openLink(url: string): void;
  chooseFile(): Promise<ExternalFile | null>;
  downloadFile(file: ExternalFile): void;
  showText(text: string): void;
}

/** birpc options for both ends. devalue carries bytes and bigints, which JSON does not. */
export const CHANNEL_OPTIONS = {
  // A call can wait for the user, and a screenshot scene can hold one forever.
  timeout: -1,
  serialize: (value: unknown) =>
    stringify(value, { Error: (error) => error instanceof Error && [error.message] }),
  deserialize: (text: unknown): unknown =>
    parse(String(text), { Error: ([message]: [string]) => new Error(message) }),
};
