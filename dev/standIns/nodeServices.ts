import { createHash, randomUUID } from 'node:crypto';

import type { AppServices } from '../../src/domain/register/registerServices';
import { createLocalization } from '../../src/i18n/localization';
import type { Dialogs } from '../../src/services/dialogs';
import type { Cryptography } from '../../src/services/system';
import { createBetterSqliteEngine } from './betterSqlite';
import { createChromiumPrinter } from './chromiumPrinter';
import { createDisk } from './disk';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeDocumentPicker, createFakeFileViewer, createFakeShareSheet } from './fakeSharing';
import {
  createFakeLinks,
  createFakeNotifications,
  createFakeSystem,
  createSettableClock,
} from './fakeSystem';
import { createNodeFileStore } from './nodeFileStore';
import { createSharpImageConverter } from './sharpImageConverter';
import { DEFAULT_LANGUAGE_TAG, DEFAULT_NOW } from './standInDefaults';

export interface NodeServicesOptions {
  /** Holds `documents/` and `cache/`. */
  rootDirectory: string;
  /** ISO 8601. Without an offset it is local time. */
  now?: string;
  languageTag?: string;
}

const nodeCryptography: Cryptography = {
  createId: () => randomUUID(),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};

const headlessDialogs: Dialogs = {
  showDialog: ({ title }) => Promise.reject(new Error(`Dialog "${title}" needs createOnScreenDialogs()`)),
  DatePicker: () => null,
};

/** Runs in plain Node. Each fake carries its own controls, such as `clock.setNow` and `disk.isFull`. */
export function createNodeServices(options: NodeServicesOptions) {
  const disk = createDisk(options.rootDirectory);
  const system = createFakeSystem(options.languageTag ?? DEFAULT_LANGUAGE_TAG);
  const services = {
    clock: createSettableClock(options.now ?? DEFAULT_NOW),
    cryptography: { ...nodeCryptography },
    dialogs: headlessDialogs,
    documentPicker: createFakeDocumentPicker(disk),
    files: createNodeFileStore(disk),
    fileViewer: createFakeFileViewer(disk),
    imageConverter: createSharpImageConverter(disk),
    links: createFakeLinks(),
    localization: createLocalization(system.getLocale()),
    notifications: createFakeNotifications(),
    photoPicker: createFakePhotoPicker(disk),
    printer: createChromiumPrinter(disk),
    shareSheet: createFakeShareSheet(disk),
    sqlite: createBetterSqliteEngine(disk),
    system,
  } satisfies AppServices;
  return { ...services, disk };
}

export type NodeServices = ReturnType<typeof createNodeServices>;
